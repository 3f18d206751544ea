import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, sizes, type Tone, useTheme } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
  tone?: Tone;
  badgeCount?: number;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  tone = variant === 'filled' ? 'onPrimary' : 'text',
  badgeCount = 0,
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.circle, styles[variant]]}>
        {isBusy ? <ActivityIndicator color={colors[tone]} /> : <Icon glyph={icon} tone={tone} />}
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: sizes.border,
  },
  filled: { backgroundColor: colors.primary },
  plain: {},
}));
