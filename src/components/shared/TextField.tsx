import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import {
  createThemedStyles,
  fonts,
  maxVariantFontScale,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';

/** Keeps the keyboard from capitalizing or correcting commands, paths and credentials. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const satisfies TextInputProps;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  isMonospace?: boolean;
  /** A control inside the field's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isMonospace = false,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="caption" tone="textSecondary">
        {label}
      </AppText>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxVariantFontScale.bodyLarge}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isMonospace && styles.monospace]}
        />
        {accessory}
      </View>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="bodySmall" tone="error">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="bodySmall" tone="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.input,
    borderColor: colors.divider,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.bodyLarge.fontSize,
  },
  monospace: { fontFamily: fonts.monospace, fontSize: typography.body.fontSize },
}));
