import type { Job } from '../../jobs/job.ts';
import { notifyDeadlinesJob } from './notify-deadlines-job.ts';
import { queueTaskEmailsJob, sendTaskEmailJob } from './task-email-jobs.ts';
import { queueUnassignedStageEmailsJob, sendUnassignedStageEmailJob } from './unassigned-stage-jobs.ts';

export const notificationJobs: Job[] = [
  notifyDeadlinesJob,
  queueTaskEmailsJob,
  sendTaskEmailJob,
  queueUnassignedStageEmailsJob,
  sendUnassignedStageEmailJob,
];
