import type { SavedDirectory } from '@roamtab/protocol';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../shared/IconButton';

interface ReorderButtonsProps {
  label: string;
  previous: SavedDirectory | undefined;
  next: SavedDirectory | undefined;
  onSwap(neighbor: SavedDirectory): void;
}

export function ReorderButtons({
  label,
  previous,
  next,
  onSwap,
}: ReorderButtonsProps): ReactElement {
  const { t } = useTranslation('directories');
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('moveUp', { label })}
        isDisabled={!previous}
        onPress={() => previous && onSwap(previous)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('moveDown', { label })}
        isDisabled={!next}
        onPress={() => next && onSwap(next)}
      />
    </>
  );
}
