import { Gauge, type Registry } from 'prom-client';

import { queryRows } from '../database/connection.ts';

/** Each row of `sql` has one column per label, and `value`. Every process reports the same values. */
const GAUGE_DEFINITIONS = [
  {
    name: 'paraph_jobs',
    help: 'Number of jobs in the queue',
    labelNames: ['task', 'state'],
    sql: `SELECT task_identifier AS task, count(*)::float AS value,
            CASE WHEN locked_at IS NOT NULL THEN 'running'
                 WHEN attempts >= max_attempts THEN 'failed'
                 WHEN attempts > 0 THEN 'retrying'
                 ELSE 'waiting' END AS state
          FROM graphile_worker.jobs GROUP BY task, state`,
  },
  {
    name: 'paraph_job_delay_seconds',
    help: 'Time that the oldest due job has waited',
    labelNames: ['task'],
    sql: `SELECT task_identifier AS task, extract(epoch FROM now() - min(run_at))::float AS value
          FROM graphile_worker.jobs WHERE locked_at IS NULL AND attempts < max_attempts AND run_at <= now()
          GROUP BY task`,
  },
  {
    name: 'paraph_database_connections',
    help: 'Number of connections to the database',
    labelNames: ['state'],
    sql: `SELECT state, count(*)::float AS value FROM pg_stat_activity
          WHERE datname = current_database() AND state IS NOT NULL GROUP BY state`,
  },
];

/** A gauge whose query fails has no samples, so that the other metrics stay available during a database outage. */
export function registerDatabaseGauges(registry: Registry, onError: (error: unknown) => void): void {
  for (const { sql, ...definition } of GAUGE_DEFINITIONS) {
    new Gauge({
      ...definition,
      registers: [registry],
      async collect() {
        const rows = await queryRows<{ value: number }>(sql).catch(onError);
        this.reset();
        rows?.forEach(({ value, ...labels }) => this.set(labels, value));
      },
    });
  }
}
