import SquareX from 'lucide-react-native/icons/square-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useComputers } from '../../api/computers';
import { useTabs } from '../../api/tabs';
import { Page, usePageContentStyle } from '../../components/layout/Page';
import { EmptyState } from '../../components/shared/EmptyState';
import { ErrorState } from '../../components/shared/ErrorState';
import { TerminalShimmer } from '../../components/terminal/TerminalShimmer';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useIsLive } from '../../store/connectionStore';

/** Takes the terminal's position while its tab is loading, failed to load, or is gone. */
export function MissingTabPane({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const contentStyle = usePageContentStyle();
  const isLive = useIsLive();
  const queries = [useComputers(), useTabs()];
  const error = queries.find(query => query.isLoadingError)?.error;
  // Without the socket the cached list may predate the tab, as it does after a pushed notification.
  const isLoading = !error && (!isLive || queries.some(query => query.isPending));

  function renderState(): ReactElement {
    if (error) {
      return (
        <ErrorState
          title={t('loadFailed')}
          message={getErrorMessage(error)}
          onRetry={() => queries.forEach(query => void query.refetch())}
        />
      );
    }
    return (
      <EmptyState
        icon={SquareX}
        tone="textMuted"
        title={t('closed.title')}
        message={t('closed.message')}
        action={{ label: t('common:done'), onPress: onBack }}
      />
    );
  }

  return (
    <Page title={t('title')} onBack={onBack}>
      {isLoading ? (
        <TerminalShimmer />
      ) : (
        <ScrollView contentContainerStyle={contentStyle}>{renderState()}</ScrollView>
      )}
    </Page>
  );
}
