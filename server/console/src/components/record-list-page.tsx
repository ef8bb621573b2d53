import { Group } from '@mantine/core';
import { useState, type ComponentType, type ReactNode } from 'react';

import { commonText } from '@/i18n/common-text';

import { AddButton } from './add-button';
import { DataTable, type Column } from './data-table';
import { EmptyState } from './empty-state';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { LinkButton } from './link-button';
import { Page } from './page';
import { WriteDialog } from './write-dialog';

export interface EditorProps<Row> {
  /** The record as it was when the editor opened. Undefined for a new record. */
  record?: Row;
  onClose(): void;
}

interface Props<Row> {
  title: string;
  icon: IconName;
  text: { description: string; add: string; empty: string; deleteWarning?: string };
  /** Shown above the list. */
  notice?: ReactNode;
  records: Row[];
  /** The columns between the name and the delete button. */
  columns: Column<Row>[];
  Editor: ComponentType<EditorProps<Row>>;
  getDepth?(record: Row): number;
  onDelete(record: Row): Promise<unknown>;
}

const INDENT_WIDTH = 24;

/** A page that lists named records and creates, edits and deletes them. */
export function RecordListPage<Row extends { id: string; name: string }>(props: Props<Row>) {
  const { title, icon, text, records, Editor, getDepth, onDelete } = props;
  const [editor, setEditor] = useState<{ record?: Row }>();
  const [recordToDelete, setRecordToDelete] = useState<Row>();

  const columns: Column<Row>[] = [
    {
      header: commonText.name,
      render: (record) => (
        <Group gap="xs" wrap="nowrap" c="dimmed" pl={(getDepth?.(record) ?? 0) * INDENT_WIDTH}>
          <Icon name={icon} />
          <LinkButton onClick={() => setEditor({ record })}>{record.name}</LinkButton>
        </Group>
      ),
    },
    ...props.columns,
    {
      render: (record) => (
        <IconButton
          icon="trash-can-outline"
          label={`${commonText.delete}: ${record.name}`}
          onClick={() => setRecordToDelete(record)}
        />
      ),
    },
  ];

  return (
    <Page
      title={title}
      description={text.description}
      actions={
        <AddButton variant="filled" onClick={() => setEditor({})}>
          {text.add}
        </AddButton>
      }
    >
      {props.notice}
      {records.length > 0 ? (
        <DataTable columns={columns} rows={records} getRowKey={({ id }) => id} />
      ) : (
        <EmptyState icon={icon}>{text.empty}</EmptyState>
      )}
      {editor && <Editor record={editor.record} onClose={() => setEditor(undefined)} />}
      {recordToDelete && (
        <WriteDialog
          title={commonText.deleteQuestion(recordToDelete.name)}
          description={text.deleteWarning ?? commonText.deleteWarning}
          confirmLabel={commonText.delete}
          successMessage={commonText.deleted}
          onConfirm={() => onDelete(recordToDelete)}
          onClose={() => setRecordToDelete(undefined)}
        />
      )}
    </Page>
  );
}
