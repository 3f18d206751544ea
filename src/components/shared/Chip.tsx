import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, maxFontScale, radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';

/** Each state has its own marker shape, so that colour is never the only cue. */
export type ChipMarker = 'dot' | 'ring' | 'dash' | 'none';

interface ChipProps {
  label: string;
  tone: Tone;
  marker?: ChipMarker;
}

export function Chip({ label, tone, marker = 'dot' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone];
  const markerColors = marker === 'ring' ? { borderColor: color } : { backgroundColor: color };
  return (
    <View style={[styles.chip, getTint(colors, tone)]}>
      {marker !== 'none' && <View style={[styles[marker], markerColors]} />}
      <AppText
        variant="labelSmall"
        // Muted text on its own tint is under 4.5:1 in the dark theme.
        tone={tone === 'textMuted' ? 'text' : tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: sizes.chipDot,
    paddingHorizontal: spacing.sm,
    paddingVertical: sizes.chipPaddingVertical,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  dot: { width: sizes.chipDot, height: sizes.chipDot, borderRadius: radii.pill },
  ring: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radii.pill,
    borderWidth: spacing.xxs,
  },
  dash: { width: sizes.chipDot, height: spacing.xxs, borderRadius: radii.pill },
});
