import { Button } from '@mantine/core';
import { useState, type ComponentProps } from 'react';

import { commonText } from '@/i18n/common-text';

import { DataTable } from './data-table';

const ROW_COUNT_STEP = 100;

/** Renders an already loaded list in steps, since a preview can have thousands of rows. */
export function LongTable<Row>({ rows, ...tableProps }: ComponentProps<typeof DataTable<Row>>) {
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  return (
    <>
      <DataTable {...tableProps} rows={rows.slice(0, rowCount)} />
      {rows.length > rowCount && (
        <Button variant="default" mx="auto" onClick={() => setRowCount(rowCount + ROW_COUNT_STEP)}>
          {commonText.loadMore}
        </Button>
      )}
    </>
  );
}
