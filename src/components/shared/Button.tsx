import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  maxFontScale,
  radii,
  sizes,
  spacing,
  type Tone,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'filled' | 'outlined' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** Overrides the variant's label colour. */
  tone?: Tone;
  icon?: IconGlyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Sets a smaller label, in at most two lines. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  filled: 'onPrimary',
  outlined: 'text',
  destructive: 'onPrimary',
  plain: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = LABEL_TONES[variant],
  icon,
  isBusy = false,
  isDisabled = false,
  isCompact = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {/* The label keeps its space under the spinner, so the button keeps its size. */}
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon glyph={icon} tone={tone} />}
        <AppText
          variant={isCompact ? 'labelSmall' : 'label'}
          tone={tone}
          isCentered
          numberOfLines={isCompact ? 2 : undefined}
          maxFontSizeMultiplier={isCompact ? maxFontScale.compact : maxFontScale.content}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[tone]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: sizes.border, borderColor: colors.outline },
  destructive: { backgroundColor: colors.error },
  plain: { paddingHorizontal: spacing.sm },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
