import type { StageProblem } from '@contract/workflow-graph';
import { Alert, Checkbox, Group, MultiSelect, NumberInput, Select, SimpleGrid, TextInput } from '@mantine/core';

import { ListItemCard } from '@/forms/list-item-card';
import { useRoleOptions } from '@/forms/options';
import { commonText } from '@/i18n/common-text';

import { text } from './text';
import type { StageValues, WorkflowForm } from './workflow-form';

interface Props {
  form: WorkflowForm;
  stage: StageValues;
  index: number;
  problem?: StageProblem;
}

export function StageCard({ form, stage, index, problem }: Props) {
  const { stages } = form.values;
  const path = `stages.${index}`;
  const isFinal = index === stages.length - 1;
  const targetOptions = stages
    .map(({ listKey, name }, stageIndex) => ({ value: listKey, label: name || text.stageTitle(stageIndex + 1) }))
    .toSpliced(index, 1);
  const isTarget = (key: string | null) => targetOptions.some(({ value }) => value === key);

  return (
    <ListItemCard
      title={text.stageTitle(index + 1)}
      form={form}
      listPath="stages"
      index={index}
      itemCount={stages.length}
    >
      <Group gap="sm" align="flex-start">
        <TextInput flex="3 1 160px" label={commonText.name} {...form.getInputProps(`${path}.name`)} />
        <Select
          flex="3 1 160px"
          label={text.assigneeRole}
          searchable
          data={useRoleOptions()}
          {...form.getInputProps(`${path}.assigneeRole`)}
        />
        <NumberInput
          flex="1 1 130px"
          label={text.dueHours}
          hideControls
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps(`${path}.dueHours`)}
        />
      </Group>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <Select
          label={text.approveTarget}
          placeholder={isFinal ? text.finalStage : text.nextStage}
          clearable
          disabled={isFinal}
          data={targetOptions}
          {...form.getInputProps(`${path}.approveTargetKey`)}
          value={!isFinal && isTarget(stage.approveTargetKey) ? stage.approveTargetKey : null}
        />
        <MultiSelect
          label={text.forwardTargets}
          data={targetOptions}
          {...form.getInputProps(`${path}.forwardTargetKeys`)}
          value={stage.forwardTargetKeys.filter(isTarget)}
        />
      </SimpleGrid>
      <Checkbox
        label={text.allowOwnerApproval}
        {...form.getInputProps(`${path}.allowOwnerApproval`, { type: 'checkbox' })}
      />
      {problem && (
        <Alert color="red" p="xs">
          {text.problems[problem]}
        </Alert>
      )}
    </ListItemCard>
  );
}
