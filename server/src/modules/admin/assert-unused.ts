import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';

const MAX_LISTED_NAME_COUNT = 10;

type ReferenceKind = 'users' | 'folders' | 'documents' | 'documentTypes' | 'folderRules' | 'workflows' | 'aiActions';

interface UsageCheck {
  /** The name or key of what is being deleted. */
  subject: string;
  /** For each kind, a query that selects the `name` of every record that uses the subject. */
  queries: Partial<Record<ReferenceKind, string>>;
  parameters: Record<string, unknown>;
}

/** The `details` of the `record_in_use` error list, by kind, the first names and the number of further ones. */
export async function assertUnused(check: UsageCheck, transaction: Transaction): Promise<void> {
  const namesByKind = new Map<string, string>();
  for (const [kind, query] of Object.entries(check.queries)) {
    const rows = await queryRows<{ name: string; totalCount: number }>(
      `SELECT name, count(*) OVER ()::int AS "totalCount" FROM (${query}) AS usages
       ORDER BY name LIMIT ${MAX_LISTED_NAME_COUNT}`,
      check.parameters,
      transaction,
    );
    if (rows[0]) {
      const names = rows.map(({ name }) => name).join(', ');
      const omittedCount = rows[0].totalCount - rows.length;
      namesByKind.set(kind, omittedCount > 0 ? `${names} (+${omittedCount})` : names);
    }
  }

  if (namesByKind.size > 0) {
    const usages = [...namesByKind].map(([kind, names]) => `${kind}: ${names}`).join('; ');
    const details = { subject: check.subject, ...Object.fromEntries(namesByKind) };
    throw new ApiError('record_in_use', `${check.subject} is used by ${usages}`, details);
  }
}
