import { findStageProblem } from '@contract/workflow-graph';
import { Group, Text } from '@mantine/core';

import { getLabels, useRoleOptions } from '@/forms/options';

import { text } from './text';
import classes from './workflow-diagram.module.css';
import type { Stage } from './workflow-form';

const WIDTH = 330;
const NODE_WIDTH = 210;
const NODE_HEIGHT = 50;
const ROW_HEIGHT = 82;
const NODE_LEFT = (WIDTH - NODE_WIDTH) / 2;

/** An arc leaves below the middle of a node and arrives above it, so that the two do not overlap. */
const ARC_END_OFFSET = 8;

const EDGE_KINDS = ['approve', 'forward'] as const;

/** Row 0 is the start node, so the stage at index 0 is in row 1. */
interface Edge {
  kind: (typeof EDGE_KINDS)[number];
  fromRow: number;
  toRow: number;
}

function listEdges(stages: Stage[]): Edge[] {
  const stageEdges = stages.flatMap(({ nextStageIndexes }, index) => {
    const targetIndexes = index === stages.length - 1 ? [stages.length, ...nextStageIndexes] : nextStageIndexes;
    return targetIndexes.map((targetIndex, position): Edge => ({
      kind: position === 0 ? 'approve' : 'forward',
      fromRow: index + 1,
      toRow: targetIndex + 1,
    }));
  });
  return [{ kind: 'approve', fromRow: 0, toRow: 1 }, ...stageEdges];
}

/** A straight line to the next row; otherwise an arc, on the left for Approve and on the right for Forward. */
function getEdgePath({ kind, fromRow, toRow }: Edge): string {
  if (toRow === fromRow + 1) {
    return `M${WIDTH / 2} ${fromRow * ROW_HEIGHT + NODE_HEIGHT} V${toRow * ROW_HEIGHT}`;
  }
  const direction = kind === 'approve' ? -1 : 1;
  const nodeX = (WIDTH + direction * NODE_WIDTH) / 2;
  const controlX =
    nodeX + direction * Math.min(NODE_LEFT * 1.3, 20 + 14 * Math.abs(toRow - fromRow) + (toRow < fromRow ? 24 : 0));
  const startY = fromRow * ROW_HEIGHT + NODE_HEIGHT / 2 + ARC_END_OFFSET;
  const endY = toRow * ROW_HEIGHT + NODE_HEIGHT / 2 - ARC_END_OFFSET;
  return `M${nodeX} ${startY} C${controlX} ${startY} ${controlX} ${endY} ${nodeX} ${endY}`;
}

export function WorkflowDiagram({ stages }: { stages: Stage[] }) {
  const roleOptions = useRoleOptions();
  const nodes = [
    { kind: 'terminal', title: text.submitted, caption: '' },
    ...stages.map(({ name, assigneeRole, dueHours }, index) => ({
      kind: findStageProblem(stages, index) ? 'invalid' : 'stage',
      title: name || text.stageTitle(index + 1),
      caption: [...getLabels(roleOptions, [assigneeRole]), text.hours(dueHours)].join(' · '),
    })),
    { kind: 'terminal', title: text.approved, caption: '' },
  ];
  const height = (nodes.length - 1) * ROW_HEIGHT + NODE_HEIGHT;

  return (
    <>
      <svg
        role="img"
        aria-label={nodes.map(({ title }) => title).join(', ')}
        viewBox={`0 0 ${WIDTH} ${height}`}
        style={{ maxHeight: height }}
      >
        <marker
          id="arrow"
          viewBox="0 0 8 8"
          refX={7}
          refY={4}
          markerWidth={9}
          markerHeight={9}
          markerUnits="userSpaceOnUse"
          orient="auto"
        >
          <path d="M0 0 8 4 0 8z" fill="context-stroke" />
        </marker>
        {listEdges(stages).map((edge) => (
          <path
            key={`${edge.fromRow}-${edge.toRow}`}
            d={getEdgePath(edge)}
            className={classes[`${edge.kind}Edge`]}
            markerEnd="url(#arrow)"
          />
        ))}
        {nodes.map(({ kind, title, caption }, row) => (
          <foreignObject key={row} x={NODE_LEFT} y={row * ROW_HEIGHT} width={NODE_WIDTH} height={NODE_HEIGHT}>
            <div className={classes.node} data-kind={kind}>
              <Text size="sm" fw={600} truncate>
                {title}
              </Text>
              <Text size="xs" c="dimmed" truncate>
                {caption}
              </Text>
            </div>
          </foreignObject>
        ))}
      </svg>
      <Group justify="center" gap="lg">
        {EDGE_KINDS.map((kind) => (
          <Group key={kind} gap={6} fz="xs">
            <svg width={24} height={4} aria-hidden>
              <path d="M0 2H24" className={classes[`${kind}Edge`]} />
            </svg>
            {text[kind]}
          </Group>
        ))}
      </Group>
    </>
  );
}
