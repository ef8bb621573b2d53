import { describe, expect, it, vi } from 'vitest';

import { queryRows, runTransaction } from './connection.ts';
import { getReadPool, MAX_PREPARED_SQL_LENGTH, queryPreparedRows } from './read-pool.ts';

async function getConnectionId() {
  const [{ id }] = await queryPreparedRows('SELECT pg_backend_pid() AS id');
  return id;
}

describe('queryPreparedRows', () => {
  it('reuses one plan for a repeated statement', async () => {
    const sql = 'SELECT $1::integer AS value';
    await queryPreparedRows(sql, [1]);
    await queryPreparedRows(sql, [2]);

    const rows = await queryPreparedRows(
      'SELECT generic_plans::integer FROM pg_prepared_statements WHERE statement = $1',
      [sql],
    );

    expect(rows).toEqual([{ generic_plans: 2 }]);
  });

  it('replaces a connection whose statements exceed the length limit', async () => {
    const initialConnectionId = await getConnectionId();

    await queryPreparedRows('SELECT 1'.padEnd(MAX_PREPARED_SQL_LENGTH));

    expect(await getConnectionId()).not.toBe(initialConnectionId);
  });

  it('replaces a connection that is terminated during a statement', async () => {
    await expect(queryPreparedRows('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toThrow('terminat');

    expect(await queryPreparedRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('replaces a connection that is terminated while idle', async () => {
    await queryRows('SELECT pg_terminate_backend($id)', { id: await getConnectionId() });
    await vi.waitUntil(() => getReadPool().totalCount === 0);

    expect(await queryPreparedRows('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });

  it('answers a lookup while more searches and counts are blocked than the pool has connections', async () => {
    const blockedReads = [];

    const rows = await runTransaction(async (transaction) => {
      await queryRows('SELECT pg_advisory_xact_lock(1)', {}, transaction);
      for (const kind of Array(10).fill(['search', 'count']).flat()) {
        blockedReads.push(queryPreparedRows('SELECT pg_advisory_xact_lock(1)', [], { kind }));
      }
      await vi.waitUntil(() => getReadPool().idleCount === 0);
      return queryPreparedRows('SELECT 1 AS value');
    });

    expect(rows).toEqual([{ value: 1 }]);
    await Promise.all(blockedReads);
  });

  it('cancels a queued count when its signal aborts', async () => {
    const controller = new AbortController();
    const count = queryPreparedRows('SELECT 1', [], { kind: 'count', signal: controller.signal });

    controller.abort();

    await expect(count).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('refuses a write', async () => {
    await expect(queryPreparedRows('DELETE FROM sessions')).rejects.toThrow('read-only');
  });
});
