import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, motion, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsTopOverlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

export interface SheetPanelProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
  /** False if `children` bring their own list. */
  isScrollable?: boolean;
}

export function SheetPanel({
  isOpen,
  title,
  onClose,
  children,
  isScrollable = true,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCentered = Math.min(width, height) > sizes.sheetMaxWidth;
  const isTopOverlay = useIsTopOverlay();
  // Centred sheets have the same width, so a covered one would protrude above and below the next.
  const isVisible = isOpen && (isTopOverlay || !isCentered);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = isVisible ? motion.sheetOpenMs : motion.sheetCloseMs;
    progress.set(withTiming(isVisible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isVisible, progress]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      const isFlick = event.velocityY > motion.sheetDismissVelocity;
      if (!event.canceled && (isFlick || dragOffset.get() > sizes.sheetDismissDistance)) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withSpring(0, motion.spring));
    },
  });

  const travel = isCentered ? spacing.xl : height;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isCentered ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * travel + dragOffset.get() }],
  }));
  const contentStyle = [
    styles.content,
    { paddingBottom: spacing.md + (isCentered ? 0 : insets.bottom) },
  ];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden accessible={false} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <View
        style={[
          styles.frame,
          isCentered && styles.centeredFrame,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, isCentered && styles.centeredPanel, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, isCentered && styles.hidden]} />
              <View style={styles.header}>
                <AppText role="heading" variant="titleLarge" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon={X} label={t('close')} variant="plain" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <SheetScrollView contentStyle={contentStyle}>{children}</SheetScrollView>
          ) : (
            <View style={[contentStyle, styles.shrinkable]}>{children}</View>
          )}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  hidden: { opacity: 0 },
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { justifyContent: 'center', paddingBottom: spacing.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  centeredPanel: { borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: sizes.sheetHandleWidth,
    height: sizes.sheetHandleHeight,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
}));
