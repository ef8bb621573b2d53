import type { Job } from './jobs/job.ts';
import { sendSignInCodeJob } from './modules/auth/send-sign-in-code-job.ts';
import { notificationJobs } from './modules/notifications/jobs.ts';

export const jobs: Job[] = [sendSignInCodeJob, ...notificationJobs];
