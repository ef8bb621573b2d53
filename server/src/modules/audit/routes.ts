import { pipeline } from 'node:stream/promises';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { exportAuditEvents } from './export-audit-events.ts';
import { auditEventSchema, auditFilterSchema, listAuditEvents } from './list-audit-events.ts';
import { recordAuditEvent } from './record-audit-event.ts';

export const auditRoutes = [
  defineRoute({
    operationId: 'listAuditEvents',
    summary: 'Lists audit events, newest first',
    method: 'get',
    path: '/admin/audit-events',
    access: 'administrator',
    query: auditFilterSchema.extend(pageQuerySchema.shape),
    response: createPageSchema(auditEventSchema),
    handle: ({ user, query }) => listAuditEvents(user.environment, query),
  }),

  defineRoute({
    operationId: 'exportAuditEvents',
    summary: 'Streams the matching audit events as CSV',
    method: 'get',
    path: '/admin/audit-events/export',
    access: 'administrator',
    query: auditFilterSchema,
    rawContentType: 'text/csv',
    async handle({ user, query, response }) {
      await recordAuditEvent(user, { category: 'download', action: 'audit_log_exported' });
      await pipeline(exportAuditEvents(user.environment, query), response.attachment('audit-log.csv'));
    },
  }),
];
