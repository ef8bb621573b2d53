import { stringify } from 'csv-stringify/sync';

import type { Environment } from '../../models/environment.ts';
import { listAuditEvents, type AuditFilter, type SerializedAuditEvent } from './list-audit-events.ts';

const BATCH_SIZE = 1000;

const COLUMNS: (keyof SerializedAuditEvent)[] = [
  'at',
  'actorName',
  'actorEmail',
  'category',
  'action',
  'documentDisplayId',
  'details',
];

/** A spreadsheet whose locale splits at semicolons ignores our quotes, so a cell can also start inside a value. */
const FORMULA_START = /(^|[;\t\r\n])([ "]*[=+\-@＝＋－＠])/g;

function formatCell(value: SerializedAuditEvent[keyof SerializedAuditEvent]): string {
  const text = value && typeof value === 'object' ? JSON.stringify(value) : (value ?? '');
  return text.replace(FORMULA_START, "$1'$2");
}

/** Yields CSV text one batch at a time, so memory does not grow with the log and no connection is held between batches. */
export async function* exportAuditEvents(environment: Environment, filter: AuditFilter): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only with the byte order mark.
  yield stringify([COLUMNS], { bom: true });

  let cursor: string | undefined;
  do {
    const page = await listAuditEvents(environment, { ...filter, cursor, limit: BATCH_SIZE });
    const records = page.items.map((event) => COLUMNS.map((column) => formatCell(event[column])));
    yield stringify(records, { quoted: true });
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
