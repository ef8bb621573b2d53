import { Card, Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

import { commonText } from '@/i18n/common-text';

export interface Column<Row> {
  /** Omitted for the column of row actions. */
  header?: string;
  isSingleLine?: boolean;
  render(row: Row): ReactNode;
}

interface Props<Row> {
  columns: Column<Row>[];
  rows: Row[];
  getRowKey(row: Row, index: number): string | number;
}

export function DataTable<Row>({ columns, rows, getRowKey }: Props<Row>) {
  return (
    // Focusable, so that a keyboard can scroll a table that is wider than the window.
    <Card p={0} tabIndex={0} style={{ overflowX: 'auto' }}>
      <Table horizontalSpacing="md" verticalSpacing="xs" tabularNums>
        <Table.Thead bg="var(--grouped-background)">
          <Table.Tr>
            {columns.map(({ header }, index) => (
              <Table.Th key={index} fw={600} w={header ? undefined : 1}>
                {header ?? <VisuallyHidden>{commonText.actions}</VisuallyHidden>}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, rowIndex) => (
            <Table.Tr key={getRowKey(row, rowIndex)}>
              {columns.map((column, index) => (
                <Table.Td key={index} maw={420} style={{ whiteSpace: column.isSingleLine ? 'nowrap' : undefined }}>
                  {column.render(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}
