import type { RequestHandler } from 'express';
import { Histogram, Registry } from 'prom-client';

export const durationRegistry = new Registry();

const requestDuration = new Histogram({
  name: 'paraph_http_request_duration_seconds',
  help: 'Time from the start of a request to the end of its response',
  labelNames: ['method', 'route', 'status'],
  registers: [durationRegistry],
});

const jobDuration = new Histogram({
  name: 'paraph_job_duration_seconds',
  help: 'Duration of a job attempt',
  labelNames: ['task', 'outcome'],
  buckets: [0.05, 0.25, 1, 5, 15, 60, 300],
  registers: [durationRegistry],
});

/** The label is the route's pattern, because a requested path holds ids and has unbounded values. */
export const measureRequest: RequestHandler = (request, response, next) => {
  const stopTimer = requestDuration.startTimer();
  response.once('finish', () => {
    stopTimer({ method: request.method, route: request.route?.path ?? 'other', status: response.statusCode });
  });
  next();
};

export async function measureJob(jobName: string, operation: () => Promise<void>): Promise<void> {
  const stopTimer = jobDuration.startTimer({ task: jobName });
  try {
    await operation();
    stopTimer({ outcome: 'success' });
  } catch (error) {
    stopTimer({ outcome: 'failure' });
    throw error;
  }
}
