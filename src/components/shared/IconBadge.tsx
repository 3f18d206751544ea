import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, type Tone, useTheme } from '../../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconBadgeProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({
  icon,
  tone = 'accent',
  size = sizes.badge,
}: IconBadgeProps): ReactElement {
  const { backgroundColor } = getTint(useTheme().colors, tone);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon glyph={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
