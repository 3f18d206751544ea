import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, motion, sizes, useTheme } from '../../theme';
import { BottomBarItem, type BottomBarItemProps } from './BottomBarItem';

const BUMP_WIDTH = sizes.bottomBarBumpWidth;
const BUMP_HEIGHT = sizes.bottomBarBumpHeight;

/** A bell curve whose ends are tangent to the centre of the bar's top border. */
function buildBumpPath(): string {
  const top = sizes.border / 2;
  const base = BUMP_HEIGHT + top;
  const quarter = BUMP_WIDTH / 4;
  return `M0 ${base}C${quarter} ${base} ${quarter} ${top} ${2 * quarter} ${top}S${3 * quarter} ${base} ${BUMP_WIDTH} ${base}`;
}

const BUMP_PATH = buildBumpPath();

/** The bump is one static drawing that slides, so the animation changes only a transform. */
function Bump({ centerX }: { centerX: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const left = centerX - BUMP_WIDTH / 2;
  const translateX = useSharedValue(left);
  useEffect(() => translateX.set(withSpring(left, motion.spring)), [left, translateX]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  return (
    <Animated.View aria-hidden style={[styles.bump, slideStyle]}>
      <Svg width={BUMP_WIDTH} height={BUMP_HEIGHT + sizes.border}>
        <Path d={`${BUMP_PATH}v${sizes.border}H0z`} fill={colors.bottomBar} />
        <Path d={BUMP_PATH} fill="none" stroke={colors.cardBorder} strokeWidth={sizes.border} />
      </Svg>
    </Animated.View>
  );
}

export function BottomBar({ items }: { items: BottomBarItemProps[] }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const selectedIndex = items.findIndex(item => item.isSelected);
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        role="tablist"
        onLayout={event => setWidth(Math.round(event.nativeEvent.layout.width))}
        style={styles.items}
      >
        {width > 0 && <Bump centerX={((selectedIndex + 0.5) * width) / items.length} />}
        {items.map(item => (
          <BottomBarItem key={item.label} {...item} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.bottomBar,
    borderTopColor: colors.cardBorder,
    borderTopWidth: sizes.border,
  },
  items: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    height: sizes.bottomBar,
  },
  bump: { position: 'absolute', left: 0, top: -BUMP_HEIGHT - sizes.border, pointerEvents: 'none' },
}));
