import { Badge } from '@mantine/core';
import { useState } from 'react';

import { api, getData } from '@/api/client';
import { usePagedQuery } from '@/api/queries';
import type { AdminUser, operations } from '@/api/schema';
import { BadgeList } from '@/components/badge-list';
import { CaptionedText } from '@/components/captioned-text';
import type { Column } from '@/components/data-table';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { LinkButton } from '@/components/link-button';
import { PagedTable } from '@/components/paged-table';
import { WriteDialog } from '@/components/write-dialog';
import { getLabels, useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { commonText, pageTitles } from '@/i18n/common-text';

import { text } from './text';

interface Props {
  filter: operations['listUsers']['parameters']['query'];
  onEdit(user: AdminUser): void;
}

function StatusBadge({ user }: { user: AdminUser }) {
  if (!user.active) {
    return <Badge color="red">{text.statusDisabled}</Badge>;
  }
  return user.isAdministrator ? <Badge>{text.isAdministrator}</Badge> : <Badge color="teal">{text.statusActive}</Badge>;
}

export function UserTable({ filter, onEdit }: Props) {
  const roleOptions = useRoleOptions();
  const departmentOptions = useDepartmentOptions();
  const [userToSignOut, setUserToSignOut] = useState<AdminUser>();
  const query = usePagedQuery(['users', filter], (cursor) =>
    getData(api.GET('/admin/users', { params: { query: { ...filter, cursor } } })),
  );

  const columns: Column<AdminUser>[] = [
    {
      header: commonText.user,
      render: (user) => (
        <CaptionedText caption={user.email}>
          <LinkButton onClick={() => onEdit(user)}>{user.displayName}</LinkButton>
        </CaptionedText>
      ),
    },
    { header: pageTitles.roles, render: (user) => <BadgeList labels={getLabels(roleOptions, user.roles)} /> },
    {
      header: pageTitles.departments,
      render: (user) => <BadgeList labels={getLabels(departmentOptions, user.departmentIds)} />,
    },
    { header: text.status, render: (user) => <StatusBadge user={user} /> },
    {
      render: (user) => (
        <IconButton
          icon="logout-variant"
          label={`${text.revokeSessions}: ${user.displayName}`}
          onClick={() => setUserToSignOut(user)}
        />
      ),
    },
  ];

  return (
    <>
      <PagedTable
        query={query}
        columns={columns}
        getRowKey={({ id }) => id}
        emptyState={<EmptyState icon="magnify">{text.empty}</EmptyState>}
      />
      {userToSignOut && (
        <WriteDialog
          title={`${text.revokeSessions}?`}
          description={text.revokeSessionsWarning(userToSignOut.displayName)}
          confirmLabel={text.revokeSessions}
          successMessage={text.sessionsRevoked}
          onConfirm={() => getData(api.DELETE('/admin/users/{id}/sessions', { params: { path: userToSignOut } }))}
          onClose={() => setUserToSignOut(undefined)}
        />
      )}
    </>
  );
}
