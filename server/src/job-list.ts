import type { Job } from './jobs/job.ts';
import { aiRunJob } from './modules/ai/ai-run-job.ts';
import { sendSignInCodeJob } from './modules/auth/send-sign-in-code-job.ts';
import { extractTextJob } from './modules/documents/text-extraction/extract-text-job.ts';
import { recognizeTextJob } from './modules/documents/text-extraction/recognize-text-job.ts';
import { notificationJobs } from './modules/notifications/jobs.ts';
import { deleteExpiredRowsJob } from './modules/retention/delete-expired-rows-job.ts';
import { deleteOrphanedFilesJob } from './modules/retention/delete-orphaned-files-job.ts';
import { rebuildSearchIndexJob } from './modules/search-index/rebuild-search-index.ts';
import { reconciliationJobs } from './modules/tasks/reconciliation-jobs.ts';

export const jobs: Job[] = [
  sendSignInCodeJob,
  extractTextJob,
  recognizeTextJob,
  aiRunJob,
  ...notificationJobs,
  ...reconciliationJobs,
  rebuildSearchIndexJob,
  deleteExpiredRowsJob,
  deleteOrphanedFilesJob,
];
