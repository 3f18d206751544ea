import type { UseQueryResult } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { ListRow } from '../shared/ListRow';
import { RowGroup } from '../shared/RowGroup';
import { ShimmerList } from '../shared/ShimmerList';

interface QueryRowGroupProps<Data> {
  query: UseQueryResult<Data>;
  errorTitle: string;
  renderRows(data: Data): ReactNode;
}

/** A settings card whose rows come from the relay. */
export function QueryRowGroup<Data>({
  query,
  errorTitle,
  renderRows,
}: QueryRowGroupProps<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) {
    return <RowGroup>{renderRows(query.data)}</RowGroup>;
  }
  if (!query.isError) {
    return <ShimmerList rowCount={1} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={TriangleAlert}
        tone="textMuted"
        title={errorTitle}
        accessory={<Button variant="plain" label={t('retry')} onPress={() => query.refetch()} />}
      />
    </RowGroup>
  );
}
