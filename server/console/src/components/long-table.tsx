import { useState, type ComponentProps } from 'react';

import { DataTable } from './data-table';
import { LoadMoreButton } from './load-more-button';

const ROW_COUNT_STEP = 100;

/** Renders an already loaded list in steps, since a preview can have thousands of rows. */
export function LongTable<Row>({ rows, ...tableProps }: ComponentProps<typeof DataTable<Row>>) {
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  return (
    <>
      <DataTable {...tableProps} rows={rows.slice(0, rowCount)} />
      {rows.length > rowCount && <LoadMoreButton onClick={() => setRowCount(rowCount + ROW_COUNT_STEP)} />}
    </>
  );
}
