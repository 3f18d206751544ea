import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../store/toastStore';
import { createThemedStyles, motion, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3500;

/** Shows the toast under the top bar, where no keyboard or sheet covers it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(hideToast, TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  useEffect(() => hideToast, []);

  return (
    toast && (
      <View style={[styles.frame, { top: insets.top + sizes.topBar + spacing.sm }]}>
        <Animated.View entering={FadeIn.duration(motion.fadeMs)} style={styles.toast}>
          <AppText role="alert" variant="label" isCentered style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.card,
    borderRadius: radii.lg,
    // The light theme's fill is as dark as the terminal.
    borderColor: colors.outline,
    borderWidth: sizes.border,
    backgroundColor: colors.text,
  },
  message: { color: colors.page },
}));
