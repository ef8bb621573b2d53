interface StageLinks {
  /** Indexes into the list of stages. Approve goes to the first entry; Forward goes to any entry. */
  nextStageIndexes: number[];
}

export type StageProblem = 'invalid_next_stage' | 'no_next_stage' | 'approval_cycle' | 'unreachable';

/** Returns the stages that can be reached from `startIndex` in one or more steps. */
function findSuccessors(startIndex: number, getNextIndexes: (stageIndex: number) => number[]): Set<number> {
  const successors = new Set(getNextIndexes(startIndex));
  // A Set iterator also visits the entries that the loop adds.
  for (const stageIndex of successors) {
    getNextIndexes(stageIndex).forEach((nextIndex) => successors.add(nextIndex));
  }
  return successors;
}

/**
 * The last stage is final. When no stage has a problem, every stage can be entered, and repeated Approve reaches the
 * final stage from each of them.
 */
export function findStageProblem(stages: StageLinks[], stageIndex: number): StageProblem | undefined {
  const finalIndex = stages.length - 1;
  const getForwardTargets = (index: number) => stages[index]?.nextStageIndexes ?? [];
  const getApprovalTargets = (index: number) => (index === finalIndex ? [] : getForwardTargets(index).slice(0, 1));
  const targets = getForwardTargets(stageIndex);

  if (targets.some((index) => index === stageIndex || !stages[index]) || new Set(targets).size < targets.length) {
    return 'invalid_next_stage';
  }
  if (stageIndex !== finalIndex && targets.length === 0) {
    return 'no_next_stage';
  }
  if (findSuccessors(stageIndex, getApprovalTargets).has(stageIndex)) {
    return 'approval_cycle';
  }
  if (stageIndex > 0 && !findSuccessors(0, getForwardTargets).has(stageIndex)) {
    return 'unreachable';
  }
  return undefined;
}
