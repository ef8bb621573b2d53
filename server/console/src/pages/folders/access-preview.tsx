import { Badge, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import type { AccessChange, operations } from '@/api/schema';
import { CaptionedText } from '@/components/captioned-text';
import type { Column } from '@/components/data-table';
import { ErrorNotice } from '@/components/error-notice';
import { LongTable } from '@/components/long-table';
import { Section } from '@/components/section';
import { commonText } from '@/i18n/common-text';

import { text } from './text';

type Props = operations['previewFolderAccess']['requestBody']['content']['application/json'];

const isGain = ({ before, after }: AccessChange) => before === 'none' || after === 'write';

const COLUMNS: Column<AccessChange>[] = [
  {
    header: commonText.user,
    render: ({ displayName, email }) => <CaptionedText caption={email}>{displayName}</CaptionedText>,
  },
  { header: text.before, render: ({ before }) => text.levels[before] },
  {
    header: text.after,
    render: (change) => <Badge color={isGain(change) ? 'teal' : 'red'}>{text.levels[change.after]}</Badge>,
  },
];

export function AccessPreview(body: Props) {
  const { data, error, refetch } = useQuery({
    queryKey: ['accessPreview', body],
    queryFn: () => getData(api.POST('/admin/folders/access-preview', { body })),
    placeholderData: keepPreviousData,
  });
  const changes = data?.changes ?? [];
  const gains = changes.filter(isGain);
  const losses = changes.filter((change) => !isGain(change));

  return (
    <Section title={text.preview} headingLevel={3}>
      <ErrorNotice error={error} onRetry={refetch} />
      <Text size="sm" role="status">
        {data && (changes.length > 0 ? text.changeCounts(gains.length, losses.length) : text.noChanges)}
      </Text>
      {changes.length > 0 && (
        <LongTable columns={COLUMNS} rows={[...losses, ...gains]} getRowKey={({ email }) => email} />
      )}
    </Section>
  );
}
