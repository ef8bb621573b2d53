import { Button } from '@mantine/core';
import { useDebouncedValue, useSetState } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import { useCurrentUser, usePagedQuery } from '@/api/queries';
import type { AuditEvent } from '@/api/schema';
import { CaptionedText } from '@/components/captioned-text';
import type { Column } from '@/components/data-table';
import { EmptyState } from '@/components/empty-state';
import { ErrorNotice } from '@/components/error-notice';
import { Icon } from '@/components/icon';
import { Page } from '@/components/page';
import { PagedTable } from '@/components/paged-table';
import { INPUT_DEBOUNCE_MS } from '@/forms/input-debounce';
import { commonText, pageTitles } from '@/i18n/common-text';
import { formatDateTime } from '@/i18n/format';

import { AuditFilters, type AuditFilter } from './audit-filters';
import { EventDetails } from './event-details';
import { getActionLabel } from './event-text';
import { text } from './text';

/** A plain link cannot send the bearer token, so the file goes through a blob. */
async function downloadAuditLog(query: AuditFilter): Promise<void> {
  const blob = await getData(api.GET('/admin/audit-events/export', { params: { query }, parseAs: 'blob' }));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = 'audit-log.csv';
  link.click();
  URL.revokeObjectURL(link.href);
}

export function AuditPage() {
  const { timeZone } = useCurrentUser().environment;
  const [enteredFilter, updateFilter] = useSetState<AuditFilter>({});
  const [filter] = useDebouncedValue(enteredFilter, INPUT_DEBOUNCE_MS);
  const download = useMutation({ mutationFn: downloadAuditLog });
  const query = usePagedQuery(['auditEvents', filter], (cursor) =>
    getData(api.GET('/admin/audit-events', { params: { query: { ...filter, cursor } } })),
  );

  const columns: Column<AuditEvent>[] = [
    { header: text.time, isSingleLine: true, render: ({ at }) => formatDateTime(at, timeZone, 'medium') },
    {
      header: commonText.user,
      render: ({ actorName, actorEmail, category }) => (
        <CaptionedText caption={actorEmail}>
          {actorName ?? (category === 'sign_in' ? '—' : text.commandLine)}
        </CaptionedText>
      ),
    },
    {
      header: text.event,
      render: ({ action, category }) => (
        <CaptionedText caption={text.categories[category]}>{getActionLabel(action)}</CaptionedText>
      ),
    },
    { header: commonText.document, isSingleLine: true, render: ({ documentDisplayId }) => documentDisplayId },
    { header: text.details, render: ({ details }) => <EventDetails details={details} /> },
  ];

  const exportButton = (
    <Button
      variant="default"
      leftSection={<Icon name="download-outline" />}
      loading={download.isPending}
      onClick={() => download.mutate(enteredFilter)}
    >
      {text.export}
    </Button>
  );

  return (
    <Page title={pageTitles.audit} description={text.description(timeZone)} actions={exportButton}>
      <ErrorNotice error={download.error} />
      <AuditFilters onChange={updateFilter} />
      <PagedTable
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={<EmptyState icon="magnify">{text.empty}</EmptyState>}
      />
    </Page>
  );
}
