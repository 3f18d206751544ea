import { Component, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, sizes, useTheme } from '../../theme';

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

export function ShimmerBlock({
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

const styles = StyleSheet.create({ block: { borderRadius: radii.pill, maxWidth: '100%' } });
