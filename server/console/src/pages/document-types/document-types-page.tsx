import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

import { api, getData } from '@/api/client';
import { getFolderPath } from '@/api/folder-tree';
import { useDocumentTypes, useFolders } from '@/api/queries';
import { getDeleteOptions } from '@/api/use-write';
import { BadgeList } from '@/components/badge-list';
import { RecordListPage } from '@/components/record-list-page';
import { pageTitles } from '@/i18n/common-text';

import { DocumentTypeEditor } from './document-type-editor';
import { text } from './text';

function CountLink({ to, count }: { to: string; count: number }) {
  return (
    <Anchor component={Link} to={to} size="sm" fw={600} p="xs" m="-xs">
      {count}
    </Anchor>
  );
}

export function DocumentTypesPage() {
  const folders = useFolders();
  return (
    <RecordListPage
      title={pageTitles.documentTypes}
      icon="file-text-outline"
      text={text}
      records={useDocumentTypes()}
      columns={[
        { header: text.fields, render: ({ fields }) => <BadgeList labels={fields.map(({ label }) => label)} /> },
        { header: text.defaultFolder, render: ({ defaultFolderId }) => getFolderPath(folders, defaultFolderId) },
        {
          header: pageTitles.folderRules,
          render: ({ key, rules }) => <CountLink to={`/folder-rules?type=${key}`} count={rules.length} />,
        },
        {
          header: text.stageCount,
          render: ({ key, stages }) => <CountLink to={`/workflows?type=${key}`} count={stages.length} />,
        },
      ]}
      Editor={DocumentTypeEditor}
      onDelete={(documentType) => getData(api.DELETE('/admin/document-types/{id}', getDeleteOptions(documentType)))}
    />
  );
}
