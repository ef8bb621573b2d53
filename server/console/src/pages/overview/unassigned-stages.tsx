import { Button, Group } from '@mantine/core';
import { useState } from 'react';

import { api, getData } from '@/api/client';
import { useCurrentUser, usePagedQuery } from '@/api/queries';
import type { UnassignedStage } from '@/api/schema';
import { CaptionedText } from '@/components/captioned-text';
import type { Column } from '@/components/data-table';
import { EmptyState } from '@/components/empty-state';
import { PagedTable } from '@/components/paged-table';
import { Section } from '@/components/section';
import { WriteDialog } from '@/components/write-dialog';
import { getLabels, useRoleOptions } from '@/forms/options';
import { commonText } from '@/i18n/common-text';
import { formatDateTime } from '@/i18n/format';

import { ReassignDrawer } from './reassign-drawer';
import { text } from './text';

function withdrawDocument({ documentId: id, version }: UnassignedStage) {
  return getData(api.POST('/admin/documents/{id}/withdraw', { params: { path: { id } }, body: { version } }));
}

export function UnassignedStages() {
  const { timeZone } = useCurrentUser().environment;
  const roleOptions = useRoleOptions();
  const [stageToReassign, setStageToReassign] = useState<UnassignedStage>();
  const [stageToWithdraw, setStageToWithdraw] = useState<UnassignedStage>();
  const query = usePagedQuery(['unassignedStages'], (cursor) =>
    getData(api.GET('/admin/unassigned-stages', { params: { query: { cursor } } })),
  );

  const columns: Column<UnassignedStage>[] = [
    {
      header: commonText.document,
      isSingleLine: true,
      render: ({ displayId, folderName }) => <CaptionedText caption={folderName}>{displayId}</CaptionedText>,
    },
    {
      header: text.stage,
      render: ({ stageName, assigneeRole }) => (
        <CaptionedText caption={getLabels(roleOptions, [assigneeRole])}>{stageName}</CaptionedText>
      ),
    },
    { header: text.cause, render: ({ cause }) => text.causes[cause] },
    { header: text.due, render: ({ dueAt }) => dueAt && formatDateTime(dueAt, timeZone) },
    {
      render: (stage) => (
        <Group gap="xs" wrap="nowrap">
          <Button size="xs" variant="light" onClick={() => setStageToReassign(stage)}>
            {text.reassign}
          </Button>
          <Button size="xs" variant="default" onClick={() => setStageToWithdraw(stage)}>
            {text.withdraw}
          </Button>
        </Group>
      ),
    },
  ];

  return (
    <Section title={text.unassigned} description={text.unassignedDescription}>
      <PagedTable
        query={query}
        columns={columns}
        getRowKey={({ documentId }) => documentId}
        emptyState={<EmptyState icon="check">{text.noUnassigned}</EmptyState>}
      />
      {stageToReassign && <ReassignDrawer stage={stageToReassign} onClose={() => setStageToReassign(undefined)} />}
      {stageToWithdraw && (
        <WriteDialog
          title={`${text.withdraw} ${stageToWithdraw.displayId}?`}
          description={text.withdrawWarning}
          confirmLabel={text.withdraw}
          successMessage={text.withdrawn}
          onConfirm={() => withdrawDocument(stageToWithdraw)}
          onClose={() => setStageToWithdraw(undefined)}
        />
      )}
    </Section>
  );
}
