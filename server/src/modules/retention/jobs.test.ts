import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { describe, expect, it, vi } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createContractInProcess } from '../../../test/factories.ts';
import { testServer } from '../../../test/server.ts';
import { listAllFiles, writeTestFile } from '../../../test/storage-contract.ts';
import { queryRows } from '../../database/connection.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { ExchangeCode } from '../../models/exchange-code.ts';
import { Notification } from '../../models/notification.ts';
import { SignInCode } from '../../models/sign-in-code.ts';
import { deleteExpiredRowsJob } from './delete-expired-rows-job.ts';
import { deleteOrphanedFilesJob } from './delete-orphaned-files-job.ts';

function createNotification(userId, createdAt, document, read) {
  return Notification.create({ userId, createdAt, documentId: document.id, kind: 'status', event: 'approved', read });
}

const ROW_FACTORIES = {
  sign_in_codes: ({ id: userId }, createdAt) => SignInCode.create({ userId, createdAt }),
  exchange_codes: ({ id: userId }, expiresAt) =>
    ExchangeCode.create({ userId, expiresAt, codeHash: randomUUID(), codeChallenge: 'challenge' }),
  sessions: (user, signedInAt) => {
    vi.setSystemTime(signedInAt);
    return createClient(user).finally(vi.useRealTimers);
  },
  idempotency_records: ({ id: userId }, createdAt) =>
    queryRows("INSERT INTO idempotency_records VALUES ($userId, 'key', '{}', $createdAt)", { userId, createdAt }),
  notifications: ({ id: userId }, createdAt, document) => createNotification(userId, createdAt, document, true),
};

describe('deleteExpiredRowsJob', () => {
  it.each([
    ['sign_in_codes', 0, 1],
    ['sign_in_codes', 2, 0],
    ['exchange_codes', -1, 1],
    ['exchange_codes', 1, 0],
    ['sessions', 29, 1],
    ['sessions', 31, 0],
    ['idempotency_records', 700, 1],
    ['idempotency_records', 740, 0],
    ['notifications', 179, 1],
    ['notifications', 181, 0],
  ])('leaves, of one row of %s that is %i days old, %i', async (tableName, ageDays, expectedCount) => {
    const { member, document } = await createContractInProcess();
    await ROW_FACTORIES[tableName](member, subDays(new Date(), ageDays), document);

    await deleteExpiredRowsJob.run();

    const rows = await queryRows(`SELECT FROM ${tableName} WHERE user_id = $userId`, { userId: member.id });
    expect(rows).toHaveLength(expectedCount);
  });

  it('keeps an unread notification longer than a read one', async () => {
    const { member, document } = await createContractInProcess();
    const { id } = await createNotification(member.id, subDays(new Date(), 400), document, false);

    await deleteExpiredRowsJob.run();

    expect(await Notification.count({ where: { id } })).toBe(1);
  });

  it("keeps only the notices of a document's current stage", async () => {
    const { id, dueAt } = (await createContractInProcess()).document;
    const insertSql = "INSERT INTO stage_notices VALUES ($id, $dueAt, 'due_soon'), ($id, '2020-01-01', 'overdue')";
    await queryRows(insertSql, { id, dueAt });

    await deleteExpiredRowsJob.run();

    expect(await queryRows('SELECT notice FROM stage_notices')).toEqual([{ notice: 'due_soon' }]);
  });
});

describe('deleteOrphanedFilesJob', () => {
  const listKeys = async () => (await listAllFiles(testServer.context.storage)).map(({ key }) => key);

  function runJobAfter(dayCount) {
    vi.setSystemTime(addDays(new Date(), dayCount));
    return deleteOrphanedFilesJob.run({}, testServer.context, 1, new AbortController().signal);
  }

  /** Returns a referenced file's row, and the key of a stored file that nothing refers to. */
  async function createFiles(extraKey) {
    const { document } = await createContractInProcess();
    const file = await DocumentFile.findOne({ where: { documentId: document.id } });
    return { file, extraKey: await writeTestFile(testServer.context.storage, undefined, extraKey) };
  }

  it('deletes an unreferenced file after 7 days', async () => {
    const { extraKey } = await createFiles();

    await runJobAfter(8);

    expect(await listKeys()).not.toContain(extraKey);
  });

  it('keeps a newer unreferenced file', async () => {
    const { extraKey } = await createFiles();

    await runJobAfter(6);

    expect(await listKeys()).toContain(extraKey);
  });

  it('keeps the original and the derived content of a replaced file', async () => {
    const { file, extraKey } = await createFiles();
    await file.update({ derivedStorageKey: extraKey, replacedAt: new Date() });

    await runJobAfter(8);

    expect(await listKeys()).toEqual(expect.arrayContaining([file.storageKey, extraKey]));
  });

  it('keeps a file whose name is not a storage key', async () => {
    await createFiles('readme.txt');

    await runJobAfter(8);

    expect(await listKeys()).toContain('readme.txt');
  });

  it('deletes nothing when most files are unknown to the database', async () => {
    const { extraKey } = await createFiles();
    vi.spyOn(DocumentFile, 'count').mockResolvedValue(0);

    await expect(runJobAfter(8)).rejects.toThrow('nothing was deleted');

    expect(await listKeys()).toContain(extraKey);
  });
});
