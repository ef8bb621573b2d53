import { Button, Group, Select, TextInput } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { useState } from 'react';
import { Link } from 'react-router';

import type { AdminUser } from '@/api/schema';
import { AddButton } from '@/components/add-button';
import { Icon } from '@/components/icon';
import { Page } from '@/components/page';
import { INPUT_DEBOUNCE_MS } from '@/forms/input-debounce';
import { useDepartmentOptions, useRoleOptions } from '@/forms/options';
import { pageTitles } from '@/i18n/common-text';

import { text } from './text';
import { UserEditor } from './user-editor';
import { UserTable } from './user-table';

export function UsersPage() {
  const [search, setSearch] = useDebouncedState('', INPUT_DEBOUNCE_MS);
  const [role, setRole] = useState<string | null>(null);
  const [departmentId, setDepartmentId] = useState<string | null>(null);
  const [editor, setEditor] = useState<{ record?: AdminUser }>();

  const actions = (
    <>
      <Button component={Link} to="import" variant="default" leftSection={<Icon name="upload-outline" />}>
        {text.import}
      </Button>
      <AddButton variant="filled" onClick={() => setEditor({})}>
        {text.add}
      </AddButton>
    </>
  );

  return (
    <Page title={pageTitles.users} description={text.description} actions={actions}>
      <Group gap="sm" role="search">
        <TextInput
          type="search"
          flex="2 1 240px"
          label={text.search}
          leftSection={<Icon name="magnify" />}
          onChange={(event) => setSearch(event.target.value)}
        />
        <Select flex="1 1 130px" clearable searchable label={text.role} data={useRoleOptions()} onChange={setRole} />
        <Select
          flex="1 1 130px"
          clearable
          searchable
          label={text.department}
          data={useDepartmentOptions()}
          onChange={setDepartmentId}
        />
      </Group>
      <UserTable
        filter={{ search, role: role ?? undefined, departmentId: departmentId ?? undefined }}
        onEdit={(record) => setEditor({ record })}
      />
      {editor && <UserEditor record={editor.record} onClose={() => setEditor(undefined)} />}
    </Page>
  );
}
