import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';

const APPEARANCES = {
  waiting: { tone: 'waiting', marker: 'dot' },
  running: { tone: 'accent', marker: 'ring' },
  exited: { tone: 'textMuted', marker: 'dash' },
} as const;

export function TabStateChip({ state }: { state: keyof typeof APPEARANCES }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`tabState.${state}`)} {...APPEARANCES[state]} />;
}
