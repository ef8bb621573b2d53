import { z } from 'zod';

import { queryRows } from '../../../database/connection.ts';

export const stageTaskCountSchema = z
  .object({
    documentTypeName: z.string(),
    stageName: z.string(),
    documentCount: z.int(),
    openTaskCount: z.int().meta({ description: 'One per assignee, including the overdue ones' }),
    overdueTaskCount: z.int(),
  })
  .meta({ id: 'StageTaskCount' });

// Grouped by name, so that the same stage of several workflow revisions is one row.
const SQL = `
  SELECT types.name AS "documentTypeName", stages.name AS "stageName",
    count(DISTINCT tasks.document_id)::int AS "documentCount",
    count(*)::int AS "openTaskCount",
    count(*) FILTER (WHERE tasks.due_at < $now)::int AS "overdueTaskCount"
  FROM tasks
  JOIN stages ON stages.id = tasks.stage_id
  JOIN workflows ON workflows.id = stages.workflow_id
  JOIN document_types AS types ON (types.environment_id, types.key) = (workflows.environment_id, workflows.document_type)
  WHERE tasks.state = 'open' AND workflows.environment_id = $environmentId
  GROUP BY types.id, stages.name
  ORDER BY types.name, min(stages."order"), stages.name`;

export function countTasksByStage(environmentId: string): Promise<z.infer<typeof stageTaskCountSchema>[]> {
  return queryRows(SQL, { environmentId, now: new Date() });
}
