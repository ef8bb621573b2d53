import type {ForwardTarget} from '@typings/api';

export type ForwardChoice = {stageId?: string; assigneeId?: string};

/** Drops a stage or user that `targets` does not offer, and selects an option that is the only one. */
export function resolveForwardChoice(targets: ForwardTarget[], choice: ForwardChoice = {}): ForwardChoice {
    const target = targets.length === 1 ? targets[0] : targets.find(({stageId}) => stageId === choice.stageId);
    const assignees = target?.assignees ?? [];
    const assignee = assignees.length === 1 ? assignees[0] : assignees.find(({id}) => id === choice.assigneeId);
    return {stageId: target?.stageId, assigneeId: assignee?.id};
}
