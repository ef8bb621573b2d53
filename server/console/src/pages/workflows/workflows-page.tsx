import { MAX_STAGE_COUNT } from '@contract/admin-input';
import { findStageProblem } from '@contract/workflow-graph';
import { Card, Grid } from '@mantine/core';

import { api, getData } from '@/api/client';
import { getUpdateOptions } from '@/api/use-write';
import { AddButton } from '@/components/add-button';
import { DocumentTypePage, type DocumentTypeEditorProps } from '@/components/document-type-page';
import { EmptyState } from '@/components/empty-state';
import { Section } from '@/components/section';
import { PageForm } from '@/forms/page-form';
import { pageTitles } from '@/i18n/common-text';

import { StageCard } from './stage-card';
import { text } from './text';
import { WorkflowDiagram } from './workflow-diagram';
import { buildEmptyStage, convertToStages, useWorkflowForm } from './workflow-form';

function WorkflowEditor({ documentType, onReset }: DocumentTypeEditorProps) {
  const { id, workflowRevision } = documentType;
  const form = useWorkflowForm(documentType);
  const stages = convertToStages(form.values.stages);

  const saveWorkflow = ({ version }: typeof form.values) =>
    getData(api.PUT('/admin/document-types/{id}/workflow', getUpdateOptions({ id, version }, { stages })));

  return (
    <Grid gap="xl">
      <Grid.Col span={{ base: 12, lg: 7.5 }}>
        <PageForm form={form} currentVersion={documentType.version} onSave={saveWorkflow} onReset={onReset}>
          {stages.length === 0 && <EmptyState icon="archive-outline">{text.empty}</EmptyState>}
          {form.values.stages.map((stage, index) => (
            <StageCard
              key={stage.listKey}
              form={form}
              stage={stage}
              index={index}
              problem={findStageProblem(stages, index)}
            />
          ))}
          <AddButton
            disabled={stages.length >= MAX_STAGE_COUNT}
            onClick={() => form.insertListItem('stages', buildEmptyStage())}
          >
            {text.addStage}
          </AddButton>
        </PageForm>
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 4.5 }}>
        {stages.length > 0 && (
          <Card bg="var(--grouped-background)">
            <Section title={text.diagram} description={workflowRevision ? text.revision(workflowRevision) : undefined}>
              <WorkflowDiagram stages={stages} />
            </Section>
          </Card>
        )}
      </Grid.Col>
    </Grid>
  );
}

export function WorkflowsPage() {
  return <DocumentTypePage title={pageTitles.workflows} description={text.description} Editor={WorkflowEditor} />;
}
