import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { createThemedStyles, motion, opacities, radii, sizes, spacing } from '../../theme';
import type { IconGlyph } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';
import { Touchable } from '../shared/Touchable';

interface SwitchRowProps {
  icon: IconGlyph;
  title: string;
  description: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/**
 * The whole row is the control. The indicator only follows `isOn`: a native switch moves when it is
 * touched, and would show the lock as off before the user has authenticated.
 */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const translateX = isOn ? sizes.switchTravel : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(translateX, motion.spring) }],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      isDimmed={false}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    padding: spacing.xxs,
    paddingRight: spacing.xxs + sizes.switchTravel,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));
