import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DataTable, type Column } from './data-table';
import { ErrorNotice } from './error-notice';
import { LoadMoreButton } from './load-more-button';
import { Spinner } from './spinner';

interface Props<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  columns: Column<Row>[];
  emptyState: ReactNode;
  getRowKey(row: Row): string;
}

export function PagedTable<Row>({ query, emptyState, ...tableProps }: Props<Row>) {
  if (query.isPending) {
    return <Spinner />;
  }
  return (
    <>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {query.data && (query.data.length > 0 ? <DataTable {...tableProps} rows={query.data} /> : emptyState)}
      {query.hasNextPage && <LoadMoreButton loading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()} />}
    </>
  );
}
