import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createThemedStyles, maxFontScale, motion, radii, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { CountBadge } from '../shared/CountBadge';
import { Icon, type IconGlyph } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

export interface BottomBarItemProps {
  label: string;
  accessibleName: string;
  icon: IconGlyph;
  badgeCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function BottomBarItem({
  label,
  accessibleName,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: BottomBarItemProps): ReactElement {
  const styles = useStyles();
  const translateY = isSelected ? -spacing.sm : 0;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(translateY, motion.spring) }],
  }));
  return (
    <Touchable
      role="tab"
      aria-label={accessibleName}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View style={[styles.badge, isSelected && styles.selectedBadge, liftStyle]}>
        <Icon
          glyph={icon}
          tone={isSelected ? 'onPrimary' : 'textMuted'}
          size={isSelected ? sizes.icon : sizes.iconLarge}
        />
        <CountBadge count={badgeCount} />
      </Animated.View>
      <AppText
        variant="caption"
        tone={isSelected ? 'accent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { flex: 1, alignItems: 'center', paddingTop: spacing.xxs },
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedBadge: { backgroundColor: colors.primary },
}));
