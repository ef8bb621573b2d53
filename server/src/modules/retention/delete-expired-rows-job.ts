import { executeScript } from '../../database/connection.ts';
import type { Job } from '../../jobs/job.ts';

const DELETE_STATEMENTS = [
  // An expired code still counts towards the limit of unused codes, so it is not deleted at once.
  "DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'",
  'DELETE FROM exchange_codes WHERE expires_at < now()',
  'DELETE FROM sessions WHERE refresh_expires_at < now()',
  // Without its record, a request would run again, and a phone can keep one in its outbox for months.
  "DELETE FROM idempotency_records WHERE created_at < now() - interval '2 years'",
  "DELETE FROM notifications WHERE read AND created_at < now() - interval '180 days'",
  "DELETE FROM notifications WHERE created_at < now() - interval '2 years'",
  // The notices of a document's current stage prevent repeated reminders. Those of earlier stages have no use.
  `DELETE FROM stage_notices USING documents
   WHERE documents.id = document_id AND documents.due_at IS DISTINCT FROM stage_notices.due_at`,
  `SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
   WHERE attempts >= max_attempts AND run_at < now() - interval '30 days'`,
];

export const deleteExpiredRowsJob: Job = {
  name: 'delete-expired-rows',
  schedule: '10 1 * * *',
  async run() {
    for (const statement of DELETE_STATEMENTS) {
      await executeScript(statement);
    }
  },
};
