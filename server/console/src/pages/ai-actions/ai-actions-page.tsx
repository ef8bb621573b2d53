import { useSuspenseQuery } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import { getDeleteOptions } from '@/api/use-write';
import { BadgeList } from '@/components/badge-list';
import { RecordListPage } from '@/components/record-list-page';
import { getLabels, useRoleOptions } from '@/forms/options';
import { commonText, pageTitles } from '@/i18n/common-text';

import { AiActionEditor } from './ai-action-editor';
import { ModelStatus } from './model-status';
import { text } from './text';

export function AiActionsPage() {
  const roleOptions = useRoleOptions();
  const { data } = useSuspenseQuery({ queryKey: ['aiActions'], queryFn: () => getData(api.GET('/admin/ai-actions')) });

  return (
    <RecordListPage
      title={pageTitles.aiActions}
      icon="creation-outline"
      text={text}
      notice={<ModelStatus />}
      records={data.items}
      columns={[
        { header: text.engine, render: ({ engine }) => text.engines[engine] },
        { header: text.outputMode, render: ({ outputMode }) => text.outputModes[outputMode] },
        {
          header: pageTitles.roles,
          render: ({ allowedRoles }) => (
            <BadgeList labels={getLabels(roleOptions, allowedRoles)} emptyLabel={commonText.nobody} />
          ),
        },
      ]}
      Editor={AiActionEditor}
      onDelete={(aiAction) => getData(api.DELETE('/admin/ai-actions/{id}', getDeleteOptions(aiAction)))}
    />
  );
}
