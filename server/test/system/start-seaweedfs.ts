import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PORT_OPTIONS = ['master', 'volume', 'filer', 's3'].flatMap((name) => [`-${name}.port`, `-${name}.port.grpc`]);
const LOOPBACK_OPTIONS = ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-s3.port.iceberg=0'];
const VOLUME_OPTIONS = ['-master.volumeSizeLimitMB=256', '-volume.max=32'];

async function assignFreePorts(optionNames) {
  const servers = optionNames.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const options = servers.map((server, index) => `${optionNames[index]}=${server.address().port}`);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return options;
}

/** Starts the `weed` program on PATH, with a temporary data directory. It accepts requests a few seconds later. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-s3-'));
  const [accessKeyId, secretAccessKey] = [randomUUID(), randomUUID()];
  const portOptions = await assignFreePorts(PORT_OPTIONS);
  const s3Port = portOptions.find((option) => option.startsWith('-s3.port=')).split('=')[1];

  const options = ['-s3', `-dir=${directory}`, ...portOptions, ...LOOPBACK_OPTIONS, ...VOLUME_OPTIONS];
  const child = spawn('weed', ['server', ...options], {
    cwd: directory,
    env: { PATH: process.env.PATH, AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey },
    stdio: 'ignore',
  });
  await once(child, 'spawn').catch((cause) => {
    throw new Error('set TEST_S3_URL to an S3 server, or put the `weed` program of SeaweedFS on PATH', { cause });
  });
  const exit = once(child, 'exit');

  return {
    url: `http://127.0.0.1:${s3Port}`,
    accessKeyId,
    secretAccessKey,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
