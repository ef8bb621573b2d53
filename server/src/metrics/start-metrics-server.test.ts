import supertest from 'supertest';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createAnonymousClient, createClient } from '../../test/client.ts';
import { createContractInProcess } from '../../test/factories.ts';
import { runJobs, testServer } from '../../test/server.ts';
import { getDatabase } from '../database/connection.ts';
import { startMetricsServer } from './start-metrics-server.ts';

let metricsServer;

beforeAll(async () => {
  metricsServer = await startMetricsServer(0, testServer.context);
  return metricsServer.stop;
});

async function fetchMetrics() {
  return (await supertest(`http://127.0.0.1:${metricsServer.port}`).get('/metrics').expect(200)).text;
}

describe('metrics', () => {
  it('are not served on the API port', async () => {
    expect((await createAnonymousClient().get('/metrics')).status).toBe(404);
  });

  it('label a request with its route pattern', async () => {
    const { member, document } = await createContractInProcess();

    await (await createClient(member)).get(`/documents/${document.id}`);

    expect(await fetchMetrics()).toContain('_seconds_count{method="GET",route="/documents/:id",status="200"}');
  });

  it('count waiting jobs', async () => {
    await createContractInProcess();

    expect(await fetchMetrics()).toContain('paraph_jobs{task="extract-text",state="waiting"} 1');
  });

  it('report the delay of a due job', async () => {
    await createContractInProcess();

    expect(await fetchMetrics()).toMatch(/^paraph_job_delay_seconds\{task="extract-text"\} \d/m);
  });

  it('time finished jobs', async () => {
    await createContractInProcess();

    await runJobs();

    expect(await fetchMetrics()).toContain('paraph_job_duration_seconds_count{task="extract-text",outcome="success"}');
  });

  it('stay available without the database', async () => {
    vi.spyOn(testServer.context.logger, 'warn').mockReturnValue();
    vi.spyOn(getDatabase(), 'query').mockRejectedValue(new Error('connection refused'));

    expect(await fetchMetrics()).toMatch(/^process_resident_memory_bytes \d/m);
  });
});
