import { z } from 'zod';

import { queryRows } from '../../database/connection.ts';
import {
  bigintKeySchema,
  buildPage,
  decodeCursor,
  timestampKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { calendarDateSchema, textSchema } from '../../http/schemas.ts';
import { AUDIT_CATEGORIES } from '../../models/audit-event.ts';
import type { Environment } from '../../models/environment.ts';
import { getDayEnd, getDayStart } from '../../text-processing/calendar-dates.ts';

export const auditFilterSchema = z.object({
  category: z.enum(AUDIT_CATEGORIES).optional(),
  actorId: z.uuid().optional(),
  documentDisplayId: textSchema.max(50).toUpperCase().optional(),
  from: calendarDateSchema.optional().meta({ description: "The first day, in the environment's time zone" }),
  to: calendarDateSchema.optional().meta({ description: 'The last day' }),
});

export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditEventSchema = z
  .object({
    id: z.string(),
    at: z.iso.datetime(),
    actorName: z.string().nullable().meta({ description: 'Null for a command-line operation' }),
    actorEmail: z.string().nullable(),
    category: z.enum(AUDIT_CATEGORIES),
    action: z.string(),
    documentDisplayId: z.string().nullable(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string())])),
  })
  .meta({ id: 'AuditEvent' });

export type SerializedAuditEvent = z.infer<typeof auditEventSchema>;

const cursorSchema = z.tuple([timestampKeySchema, bigintKeySchema]);

/** Each condition applies when its parameter has a value. */
const CONDITIONS_BY_PARAMETER = {
  environmentId: 'events.environment_id = $environmentId',
  category: 'category = $category',
  actorId: 'actor_id = $actorId',
  documentDisplayId: 'document_display_id = $documentDisplayId',
  startTime: 'at >= $startTime',
  endTime: 'at <= $endTime',
  cursorId: '(at, events.id) < ($cursorTime, $cursorId)',
};

/** Lists events newest first. */
export async function listAuditEvents(
  environment: Environment,
  { from, to, cursor, limit, ...filter }: AuditFilter & PageQuery,
): Promise<Page<SerializedAuditEvent>> {
  const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, cursorSchema) : [];
  const parameters: Record<string, unknown> = {
    ...filter,
    environmentId: environment.id,
    startTime: from && getDayStart(from, environment.timeZone),
    endTime: to && getDayEnd(to, environment.timeZone),
    cursorTime,
    cursorId,
    rowCount: limit + 1,
  };
  const conditions = Object.entries(CONDITIONS_BY_PARAMETER).flatMap(([name, sql]) => (parameters[name] ? sql : []));

  const rows = await queryRows<Omit<SerializedAuditEvent, 'at'> & { at: Date }>(
    `SELECT events.id, at, display_name AS "actorName", email AS "actorEmail", category, action,
       document_display_id AS "documentDisplayId", details
     FROM audit_events AS events LEFT JOIN users ON users.id = actor_id
     WHERE ${conditions.join(' AND ')}
     ORDER BY at DESC, events.id DESC LIMIT $rowCount`,
    parameters,
  );
  const events = rows.map((row) => ({ ...row, at: row.at.toISOString() }));
  return buildPage(events, limit, (event) => [event.at, event.id]);
}
