import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { showErrorToast } from '../../hooks/showErrorToast';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useTheme } from '../../theme';
import { ErrorState } from '../shared/ErrorState';
import { ShimmerList } from '../shared/ShimmerList';
import { usePageContentStyle } from './Page';

interface QueryListProps {
  /** The queries that the rows come from. A pull refetches them. */
  queries: UseQueryResult[];
  /** Keyed elements, of which only those near the viewport are rendered. */
  rows: ReactElement[];
  emptyState: ReactElement;
  errorTitle: string;
}

/** A page's list, with its loading, error and empty states. */
export function QueryList({ queries, rows, emptyState, errorTitle }: QueryListProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const unloadedQueries = queries.filter(query => query.data === undefined);
  const error = unloadedQueries.find(query => query.isError)?.error;

  async function refetchQueries(): Promise<Error | null | undefined> {
    const results = await Promise.all(queries.map(query => query.refetch()));
    return results.find(result => result.isRefetchError)?.error;
  }

  async function handlePull(): Promise<void> {
    setIsRefreshing(true);
    const refetchError = await refetchQueries();
    setIsRefreshing(false);
    if (refetchError) {
      showErrorToast(refetchError);
    }
  }

  function renderPlaceholder(): ReactElement {
    if (error) {
      return (
        <ErrorState title={errorTitle} message={getErrorMessage(error)} onRetry={refetchQueries} />
      );
    }
    return unloadedQueries.length > 0 ? <ShimmerList /> : emptyState;
  }

  return (
    <FlatList
      data={unloadedQueries.length > 0 ? [] : rows}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
      ListEmptyComponent={renderPlaceholder()}
      contentContainerStyle={usePageContentStyle()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handlePull}
          tintColor={colors.textMuted}
          colors={[colors.primary]}
          progressBackgroundColor={colors.container}
        />
      }
    />
  );
}
