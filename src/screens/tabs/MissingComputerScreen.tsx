import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../../api/computers';
import { Page, type PageProps } from '../../components/layout/Page';
import { QueryList } from '../../components/layout/QueryList';
import { EmptyState } from '../../components/shared/EmptyState';

interface MissingComputerScreenProps extends Pick<PageProps, 'onBack' | 'hasConnectionBanner'> {
  reason: 'removed' | 'none';
}

/** Stands in for Tabs while the computers load, and when there is no computer to show. */
export function MissingComputerScreen({
  reason,
  ...pageProps
}: MissingComputerScreenProps): ReactElement {
  const { t } = useTranslation('tabs');
  return (
    <Page title={t('title')} caption={t('caption')} {...pageProps}>
      <QueryList
        queries={[useComputers()]}
        rows={[]}
        emptyState={
          <EmptyState
            icon={MonitorOff}
            tone="textMuted"
            title={t(`missingComputer.${reason}.title`)}
            message={t(`missingComputer.${reason}.message`)}
          />
        }
        errorTitle={t('loadFailed')}
      />
    </Page>
  );
}
