import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import {
  getTint,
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

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconGlyph;
  /** Shows a spinner in the icon's position. */
  isBusy?: boolean;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** An opaque strip, so that it can lie over the terminal. */
export function Banner({
  message,
  tone = 'waiting',
  icon,
  isBusy = false,
  action,
  style,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = colors[tone];
  const { borderColor } = getTint(colors, tone);
  const textProps = {
    variant: 'labelSmall',
    tone,
    maxFontSizeMultiplier: maxFontScale.compact,
  } as const;
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { borderColor }, style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} />
      )}
      <AppText {...textProps} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <View style={[styles.pill, { borderColor: color }]}>
            <AppText {...textProps}>{action.label}</AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    backgroundColor: colors.containerLow,
    borderRadius: radii.md,
    borderWidth: sizes.border,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
}));
