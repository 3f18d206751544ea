import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { IconButton } from '../shared/IconButton';
import { Touchable } from '../shared/Touchable';
import { TabCard, type TabCardProps } from './TabCard';

interface SwipeableTabCardProps extends TabCardProps {
  onShowOptions(): void;
  onRequestClose(): void;
}

/** A swipe reveals Close. The options button leads to it too, for those who cannot swipe. */
export function SwipeableTabCard({
  onShowOptions,
  onRequestClose,
  ...cardProps
}: SwipeableTabCardProps): ReactElement {
  const { t } = useTranslation('tabs');
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <ReanimatedSwipeable
      enabled={cardProps.computer.online}
      overshootRight={false}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableWillClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.front}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden={!isRevealed}
          onPress={() => {
            swipeable.close();
            onRequestClose();
          }}
          style={styles.closeAction}
        >
          <Icon glyph={X} tone="onPrimary" />
          <AppText variant="labelSmall" tone="onPrimary">
            {t('close.swipe')}
          </AppText>
        </Touchable>
      )}
    >
      <TabCard
        {...cardProps}
        accessory={
          <IconButton
            variant="plain"
            tone="textMuted"
            icon={Ellipsis}
            label={t('options', { title: cardProps.tab.title })}
            onPress={onShowOptions}
          />
        }
      />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The card's fill is translucent, and would show the action under it.
  front: { backgroundColor: colors.page, borderRadius: radii.lg },
  closeAction: {
    width: sizes.swipeAction,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.error,
  },
}));
