import { Component, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Card } from './Card';

// A class, because the library's `LinearGradient` prop is typed as one.
class ShimmerGradient extends Component<{ colors: string[] }> {
  render(): ReactElement {
    const { colors } = this.props;
    return (
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="shimmer">
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#shimmer)" />
      </Svg>
    );
  }
}

function ShimmerBlock({
  width,
  height = sizes.shimmerLine,
}: {
  width: number;
  height?: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <ShimmerPlaceholder
      LinearGradient={ShimmerGradient}
      width={width}
      height={height}
      isInteraction={false}
      stopAutoRun={useReducedMotion()}
      shimmerColors={[colors.containerHighest, colors.container, colors.containerHighest]}
      style={styles.block}
    />
  );
}

/** Card-shaped placeholders for a list that is loading. */
export function ShimmerList({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <ShimmerBlock width={sizes.badgeLarge} height={sizes.badgeLarge} />
          <View style={[styles.stack, styles.lines]}>
            <ShimmerBlock width={sizes.shimmerTitleWidth} />
            <ShimmerBlock width={sizes.shimmerDetailWidth} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
  block: { borderRadius: radii.pill, maxWidth: '100%' },
});
