import { expect, it, vi } from 'vitest';

import { Document } from '../../src/models/document.ts';
import { testServer } from '../../test/server.ts';
import { buildDemoDocuments } from './demo-documents.ts';
import { seedDemoData } from './seed-demo-data.ts';

it('seeds every document after an interrupted attempt', { timeout: 60_000 }, async () => {
  vi.spyOn(testServer.context.storage, 'writeFile').mockRejectedValueOnce(new Error('interrupted'));
  await expect(seedDemoData(testServer.context)).rejects.toThrow('interrupted');

  await seedDemoData(testServer.context);

  expect(await Document.count()).toBe(buildDemoDocuments().length);
});
