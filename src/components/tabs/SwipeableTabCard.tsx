import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles, radii } from '../../theme';
import { IconButton } from '../shared/IconButton';
import { PressSuppression } from '../shared/Touchable';
import { SwipeCloseAction } from './SwipeCloseAction';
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
  const optionsButton = (
    <IconButton
      variant="plain"
      tone="textMuted"
      icon={Ellipsis}
      label={t('options', { title: cardProps.tab.title })}
      onPress={onShowOptions}
    />
  );
  return (
    <ReanimatedSwipeable
      enabled={cardProps.computer.online}
      overshootRight={false}
      childrenContainerStyle={styles.front}
      renderRightActions={(_progress, translation, swipeable) => (
        <SwipeCloseAction
          translation={translation}
          isRevealed={isRevealed}
          onRevealedChange={setIsRevealed}
          onPress={() => {
            swipeable.close();
            onRequestClose();
          }}
        />
      )}
    >
      {/* A swipe that starts on an answer button must not end as a press of it. */}
      <PressSuppression value={isRevealed}>
        <TabCard {...cardProps} accessory={optionsButton} />
      </PressSuppression>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The card's fill is translucent, and would show the action under it.
  front: { backgroundColor: colors.page, borderRadius: radii.lg },
}));
