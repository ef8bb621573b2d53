import { MAX_RULE_COUNT } from '@contract/admin-input';
import { Grid, Text } from '@mantine/core';
import { randomId } from '@mantine/hooks';

import { api, getData } from '@/api/client';
import { getFolderPath } from '@/api/folder-tree';
import { useFolders } from '@/api/queries';
import { AddButton } from '@/components/add-button';
import { DocumentTypePage, type DocumentTypeEditorProps } from '@/components/document-type-page';
import { PageForm } from '@/forms/page-form';
import { pageTitles } from '@/i18n/common-text';

import { RuleCard } from './rule-card';
import { RuleTester } from './rule-tester';
import { useRulesForm } from './rules-form';
import { text } from './text';

function RulesEditor({ documentType, onReset }: DocumentTypeEditorProps) {
  const { id, fields, defaultFolderId } = documentType;
  const form = useRulesForm(documentType);
  const { rules } = form.values;

  const saveRules = (body: typeof form.values) =>
    getData(api.PUT('/admin/document-types/{id}/rules', { params: { path: { id } }, body }));

  function addRule() {
    const conditions = fields.slice(0, 1).map(({ key }) => ({ field: key, op: 'eq' as const, value: '' }));
    form.insertListItem('rules', { listKey: randomId(), conditions, targetFolderId: '' });
  }

  return (
    <Grid gap="xl">
      <Grid.Col span={{ base: 12, lg: 7.5 }}>
        <PageForm form={form} currentVersion={documentType.version} onSave={saveRules} onReset={onReset}>
          {rules.map(({ listKey }, index) => (
            <RuleCard key={listKey} form={form} index={index} fields={fields} />
          ))}
          <Text size="sm" c="dimmed">
            {text.otherwise(getFolderPath(useFolders(), defaultFolderId))}
          </Text>
          <AddButton disabled={rules.length >= MAX_RULE_COUNT} onClick={addRule}>
            {text.addRule}
          </AddButton>
        </PageForm>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 4.5 }}>
        <RuleTester documentType={documentType} editedRules={rules} />
      </Grid.Col>
    </Grid>
  );
}

export function FolderRulesPage() {
  return <DocumentTypePage title={pageTitles.folderRules} description={text.description} Editor={RulesEditor} />;
}
