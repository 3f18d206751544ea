import type { TabState } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

export const TAB_STATE_APPEARANCES = {
  waiting: { tone: 'waiting', marker: 'dot' },
  running: { tone: 'accent', marker: 'ring' },
  exited: { tone: 'textMuted', marker: 'dash' },
} as const;

interface TabStateChipProps {
  state: TabState;
  /** For a last known state. */
  isGreyed?: boolean;
  /** Shortens the label, for a row that it shares with the tab's title. */
  isCompact?: boolean;
}

export function TabStateChip({
  state,
  isGreyed = false,
  isCompact = false,
}: TabStateChipProps): ReactElement {
  const { t } = useTranslation();
  const { tone, marker } = TAB_STATE_APPEARANCES[state];
  const labelKey = isCompact && state === 'waiting' ? 'waitingShort' : state;
  return (
    <Chip label={t(`tabState.${labelKey}`)} tone={isGreyed ? 'textMuted' : tone} marker={marker} />
  );
}
