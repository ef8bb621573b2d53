import type { Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import type { User } from '../../models/user.ts';
import { buildEntryQuery, runSearchTransaction } from './entry-query.ts';
import type { SearchCriteria } from './schemas.ts';
import { buildFilterConditions, buildQueryConditions, prepareSearch, type Search } from './search-conditions.ts';
import { SqlParameters } from './sql-parameters.ts';

function buildConditions(search: Search, parameters: SqlParameters) {
  return [...buildFilterConditions(search, parameters), ...buildQueryConditions(search, 'document', parameters)];
}

async function countDocuments(search: Search, transaction: Transaction): Promise<number> {
  const parameters = new SqlParameters();
  const sql = `SELECT count(*)::integer FROM (${buildEntryQuery(buildConditions(search, parameters))}) AS matches`;
  const [row] = await queryRows<{ count: number }>(sql, parameters.values, transaction);
  return row?.count ?? 0;
}

/** Returns the next due time among the documents that match all criteria except `overdueOnly`. */
async function findNextDueTime(search: Search, transaction: Transaction): Promise<Date | null> {
  const parameters = new SqlParameters();
  const upcomingTasks = `FROM tasks WHERE state = 'open' AND due_at >= ${parameters.bindValue(search.currentTime)}`;
  const entryQuery = buildEntryQuery([
    ...buildConditions({ ...search, criteria: { ...search.criteria, overdueOnly: false } }, parameters),
    { sql: `document_id = ANY(ARRAY(SELECT document_id ${upcomingTasks}))`, isIndexed: true },
  ]);
  const [row] = await queryRows<{ due_at: Date | null }>(
    `WITH matches AS MATERIALIZED (${entryQuery})
     SELECT min(due_at) AS due_at ${upcomingTasks} AND document_id IN (SELECT document_id FROM matches)`,
    parameters.values,
    transaction,
  );
  return row?.due_at ?? null;
}

/** Returns the exact number of results, and the time at which that number next increases without a write. */
export async function countMatches(user: User, criteria: SearchCriteria) {
  const search = await prepareSearch(user, criteria);
  return runSearchTransaction(async (transaction) => ({
    documentCount: await countDocuments(search, transaction),
    nextDueAt: criteria.overdueOnly ? await findNextDueTime(search, transaction) : null,
  }));
}
