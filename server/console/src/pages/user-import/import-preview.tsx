import { Alert, Badge, Button, Group } from '@mantine/core';

import type { UserImportPreview, UserImportProblem } from '@/api/schema';
import { BadgeList } from '@/components/badge-list';
import { CaptionedText } from '@/components/captioned-text';
import { DataTable, type Column } from '@/components/data-table';
import { LongTable } from '@/components/long-table';
import { Section } from '@/components/section';
import { buildOptions, getLabels, useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { commonText, pageTitles } from '@/i18n/common-text';
import { formatNumber } from '@/i18n/format';

import { text } from './text';

interface Props {
  preview: UserImportPreview;
  isImporting: boolean;
  onImport(): void;
}

const OUTCOME_COLORS = { create: 'teal', update: 'blue', unchanged: 'gray' };

const PROBLEM_COLUMNS: Column<UserImportProblem>[] = [
  { header: text.row, render: ({ rowNumber }) => rowNumber },
  { header: text.column, render: ({ column }) => column },
  { header: text.value, render: ({ value }) => value || '—' },
  { header: text.cause, render: ({ code }) => text.problems[code] },
];

export function ImportPreview({
  preview: { problems, problemCount, ignoredColumns, rows },
  isImporting,
  onImport,
}: Props) {
  const roleOptions = useRoleOptions();
  const departmentOptions = useDepartmentOptions();

  if (problemCount > 0) {
    return (
      <>
        <Alert color="red">{text.problemCount(problemCount)}</Alert>
        <DataTable columns={PROBLEM_COLUMNS} rows={problems} getRowKey={(_problem, index) => index} />
      </>
    );
  }

  const columns: Column<(typeof rows)[number]>[] = [
    { header: commonText.user, render: (row) => <CaptionedText caption={row.email}>{row.displayName}</CaptionedText> },
    { header: pageTitles.roles, render: (row) => <BadgeList labels={getLabels(roleOptions, row.roles)} /> },
    {
      header: pageTitles.departments,
      render: (row) => <BadgeList labels={getLabels(departmentOptions, row.departmentIds)} />,
    },
    {
      header: text.outcome,
      render: ({ outcome }) => <Badge color={OUTCOME_COLORS[outcome]}>{text.outcomes[outcome]}</Badge>,
    },
  ];

  return (
    <Section
      title={text.preview}
      description={ignoredColumns.length > 0 ? text.ignoredColumns(ignoredColumns.join(', ')) : undefined}
    >
      <Group gap="xs">
        {buildOptions(text.outcomes).map(({ value, label }) => (
          <Badge key={value} size="lg" color={OUTCOME_COLORS[value]}>
            {label}: {formatNumber(rows.filter(({ outcome }) => outcome === value).length)}
          </Badge>
        ))}
        <Button
          ml="auto"
          disabled={rows.every(({ outcome }) => outcome === 'unchanged')}
          loading={isImporting}
          onClick={onImport}
        >
          {text.submit}
        </Button>
      </Group>
      <LongTable columns={columns} rows={rows} getRowKey={({ email }) => email} />
    </Section>
  );
}
