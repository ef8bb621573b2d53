import { api, getData } from '@/api/client';
import { useFolders } from '@/api/queries';
import { getDeleteOptions } from '@/api/use-write';
import { BadgeList } from '@/components/badge-list';
import { RecordListPage } from '@/components/record-list-page';
import { getLabels, useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { commonText, pageTitles } from '@/i18n/common-text';

import { FolderEditor } from './folder-editor';
import { text } from './text';

export function FoldersPage() {
  const options = [...useRoleOptions(), ...useDepartmentOptions()];
  const renderAccess = (roles: string[], departmentIds: string[]) => (
    <BadgeList labels={getLabels(options, [...roles, ...departmentIds])} emptyLabel={commonText.nobody} />
  );

  return (
    <RecordListPage
      title={pageTitles.folders}
      icon="folder-outline"
      text={text}
      records={useFolders()}
      columns={[
        { header: text.readers, render: (folder) => renderAccess(folder.allowedRoles, folder.allowedDepartments) },
        { header: text.writers, render: (folder) => renderAccess(folder.writeRoles, folder.writeDepartments) },
      ]}
      Editor={FolderEditor}
      getDepth={(folder) => folder.ancestorIds.length}
      onDelete={(folder) => getData(api.DELETE('/admin/folders/{id}', getDeleteOptions(folder)))}
    />
  );
}
