import { MAX_DUE_HOURS } from '@contract/admin-input';
import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';

import type { AdminDocumentType } from '@/api/schema';
import { validateName, validateRequired } from '@/forms/validators';

import { text } from './text';

const DEFAULT_DUE_HOURS = 48;

export type Stage = AdminDocumentType['stages'][number];
export type WorkflowForm = ReturnType<typeof useWorkflowForm>;

/** The form links stages by `listKey` instead of by index, so that links survive reordering and removal. */
export interface StageValues extends Omit<Stage, 'nextStageIndexes'> {
  listKey: string;
  /** Null means whichever stage follows in the list. */
  approveTargetKey: string | null;
  forwardTargetKeys: string[];
}

export function buildEmptyStage(): StageValues {
  const links = { approveTargetKey: null, forwardTargetKeys: [] };
  return {
    listKey: randomId(),
    name: '',
    assigneeRole: '',
    dueHours: DEFAULT_DUE_HOURS,
    allowOwnerApproval: false,
    ...links,
  };
}

function convertToValues(stages: Stage[]): StageValues[] {
  return stages.map(({ nextStageIndexes, ...stage }, index) => {
    const targetKeys = nextStageIndexes.map(String);
    const isFinal = index === stages.length - 1;
    const hasDefaultTarget = isFinal || nextStageIndexes[0] === index + 1;
    return {
      ...stage,
      listKey: String(index),
      approveTargetKey: hasDefaultTarget ? null : String(nextStageIndexes[0]),
      forwardTargetKeys: isFinal ? targetKeys : targetKeys.slice(1),
    };
  });
}

/** A link to a removed stage is dropped. */
export function convertToStages(values: StageValues[]): Stage[] {
  const indexesByKey = new Map<string | null, number>(values.map(({ listKey }, index) => [listKey, index]));

  return values.map(({ name, assigneeRole, dueHours, allowOwnerApproval, ...links }, index) => {
    const isFinal = index === values.length - 1;
    const approveIndexes = isFinal ? [] : [indexesByKey.get(links.approveTargetKey) ?? index + 1];
    const forwardIndexes = links.forwardTargetKeys.flatMap((key) => indexesByKey.get(key) ?? []);
    const nextStageIndexes = [...new Set([...approveIndexes, ...forwardIndexes])];
    return { name, assigneeRole, dueHours, allowOwnerApproval, nextStageIndexes };
  });
}

export function useWorkflowForm({ stages, version }: AdminDocumentType) {
  return useForm({
    initialValues: { version, stages: convertToValues(stages) },
    validate: {
      stages: {
        name: validateName,
        assigneeRole: validateRequired,
        dueHours: (hours) =>
          Number.isInteger(hours) && hours >= 1 && hours <= MAX_DUE_HOURS ? null : text.invalidDueHours,
      },
    },
  });
}
