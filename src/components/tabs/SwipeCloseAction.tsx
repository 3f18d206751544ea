import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface SwipeCloseActionProps {
  /** The card's horizontal offset, which is negative while it uncovers the action. */
  translation: SharedValue<number>;
  isRevealed: boolean;
  onRevealedChange(isRevealed: boolean): void;
  onPress(): void;
}

export function SwipeCloseAction({
  translation,
  isRevealed,
  onRevealedChange,
  onPress,
}: SwipeCloseActionProps): ReactElement {
  const { t } = useTranslation('tabs');
  const styles = useStyles();
  // The swipeable's own callbacks miss a cancelled drag.
  useAnimatedReaction(
    () => translation.get() <= -1,
    (isUncovered, wasUncovered) => {
      if (isUncovered !== wasUncovered) {
        scheduleOnRN(onRevealedChange, isUncovered);
      }
    },
  );
  return (
    <Touchable
      aria-hidden={!isRevealed}
      onPress={onPress}
      style={[styles.action, !isRevealed && styles.hidden]}
    >
      <Icon glyph={X} tone="onPrimary" />
      <AppText variant="labelSmall" tone="onPrimary">
        {t('close.swipe')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    width: sizes.swipeAction,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.error,
  },
  hidden: { opacity: 0 },
}));
