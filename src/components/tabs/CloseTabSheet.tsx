import type { Tab } from '@roamtab/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseTab } from '../../api/tabs';
import { DestructiveActionSheet } from '../shared/DestructiveActionSheet';

interface CloseTabSheetProps {
  /** The sheet is open while this is defined. */
  tab: Tab | undefined;
  onClose(): void;
}

export function CloseTabSheet({ tab, onClose }: CloseTabSheetProps): ReactElement {
  const { t } = useTranslation('tabs');
  const { mutateAsync: closeTab } = useCloseTab();
  return (
    <DestructiveActionSheet
      isOpen={tab !== undefined}
      title={t('close.title', { title: tab?.title })}
      message={t('close.message')}
      confirmLabel={t('close.action')}
      onConfirm={() => tab && closeTab(tab.id)}
      onClose={onClose}
    />
  );
}
