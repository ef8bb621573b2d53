import { describe, expect, it } from 'vitest';

import { createAiFixture } from '../../../test/ai.ts';
import { createClient } from '../../../test/client.ts';
import { getDetail, patchDocument } from '../../../test/document-requests.ts';
import { runJobs, testServer } from '../../../test/server.ts';
import { queryRows } from '../../database/connection.ts';
import { AiRun } from '../../models/ai-run.ts';
import { AuditEvent } from '../../models/audit-event.ts';
import { Document } from '../../models/document.ts';
import { FilePage } from '../../models/file-page.ts';
import { aiRunJob } from './ai-run-job.ts';

const FIELD_EXTRACTION = { engine: 'field_extraction', outputMode: 'metadata' };

function getStoredRun(document) {
  return AiRun.findOne({ where: { documentId: document.id } });
}

async function executeJob(document, attemptNumber = 1) {
  const { id: runId } = await getStoredRun(document);
  await aiRunJob.run({ runId }, testServer.context, attemptNumber, new AbortController().signal);
}

function listQueuedJobs() {
  return queryRows('SELECT id FROM graphile_worker.jobs WHERE task_identifier = $name', { name: aiRunJob.name });
}

describe('POST /ai/summary', () => {
  it('responds 202 while the summary is being generated', async () => {
    const { requestSummary } = await createAiFixture();

    expect(await requestSummary()).toMatchObject({ status: 202, body: { state: 'queued' } });
  });

  it('gives another reader the stored summary', async () => {
    const { generateSummary, legal, document } = await createAiFixture(['The warehouse opens in May.']);
    const { createdAt } = await generateSummary();

    const response = await (await createClient(legal)).post('/ai/summary').send({ documentId: document.id });

    expect(response).toMatchObject({ status: 200, body: { text: 'The warehouse opens in May.', createdAt } });
  });

  it('enqueues one job for simultaneous requests', async () => {
    const { requestSummary } = await createAiFixture();

    await Promise.all(Array.from({ length: 6 }, () => requestSummary().expect(202)));

    expect(await listQueuedJobs()).toHaveLength(1);
  });

  it('starts a new summary for a new version', async () => {
    const { generateSummary, requestSummary, member, document } = await createAiFixture();
    await generateSummary();

    await patchDocument(member, document, { title: 'Renamed' });

    expect(await requestSummary()).toMatchObject({ status: 202, body: { version: 2 } });
  });

  it.each([
    [200, { state: 'queued' }],
    [201, { code: 'document_too_long', details: { maxPageCount: 200 } }],
  ])('answers %i pages with %j', async (pageCount, expectedBody) => {
    const { requestSummary } = await createAiFixture(Array(pageCount).fill('Text'));

    expect((await requestSummary()).body).toMatchObject(expectedBody);
  });

  it('refuses a document without text', async () => {
    const { requestSummary, file } = await createAiFixture();
    await file.update({ textExtractionStatus: 'unavailable', unavailableReason: 'no_text' });

    expect(await requestSummary()).toMatchObject({ status: 422, body: { code: 'document_has_no_text' } });
  });

  it('keeps a job queued while the text is pending', async () => {
    const { generateSummary, file } = await createAiFixture();
    await file.update({ textExtractionStatus: 'pending' });

    expect(await generateSummary()).toMatchObject({ state: 'queued' });
    expect(await listQueuedJobs()).toHaveLength(1);
  });

  it.each([
    [{ textExtractionStatus: 'ready' }, { state: 'done' }],
    [{ textExtractionStatus: 'ready', pageCount: 201 }, { error: 'document_too_long' }],
    [{ textExtractionStatus: 'unavailable', unavailableReason: 'no_text' }, { error: 'document_has_no_text' }],
  ])('ends a waiting summary when extraction gives %j', async (fileChanges, expectedSummary) => {
    const { requestSummary, getOverview, document, file } = await createAiFixture();
    await file.update({ textExtractionStatus: 'pending' });
    await requestSummary();

    await file.update(fileChanges);
    await executeJob(document);

    expect((await getOverview()).summary).toMatchObject(expectedSummary);
  });

  it('hides a stored summary from a user who cannot read the document', async () => {
    const { generateSummary, requestSummary, folder } = await createAiFixture();
    await generateSummary();

    await folder.update({ allowedRoles: ['legal'] });

    expect(await requestSummary()).toMatchObject({ status: 403, body: { code: 'document_read_forbidden' } });
  });
});

describe('GET /ai/overview', () => {
  it("lists an action of the user's role", async () => {
    const { createAction, getOverview } = await createAiFixture();
    const { id } = await createAction();

    expect((await getOverview()).actions).toEqual([
      { id, name: 'Clean up', engine: 'text_cleanup', outputMode: 'text' },
    ]);
  });

  it.each([
    ['belongs to another role', { allowedRoles: ['legal'] }],
    ['needs a model', { engine: 'language_model' }],
    ['creates a draft in a read-only folder', { outputMode: 'new_document' }],
    ['proposes values for read-only fields', FIELD_EXTRACTION],
  ])('omits an action that %s', async (_description, actionOverrides) => {
    const { createAction, getOverview, folder } = await createAiFixture();
    await folder.update({ writeRoles: [] });
    await createAction(actionOverrides);

    expect((await getOverview()).actions).toEqual([]);
  });

  it("omits another user's runs", async () => {
    const { runAction, legal, document } = await createAiFixture();
    await runAction();

    const response = await (await createClient(legal)).get('/ai/overview').query({ documentId: document.id });

    expect(response.body.runs).toEqual([]);
  });
});

describe('POST /ai/run', () => {
  it('refuses an action of another role', async () => {
    const { createAction, startRun } = await createAiFixture();

    const response = await startRun(await createAction({ allowedRoles: ['legal'] }));

    expect(response).toMatchObject({ status: 403, body: { code: 'ai_action_unavailable' } });
  });

  it('returns the unfinished run for a repeated request', async () => {
    const { createAction, startRun, getOverview } = await createAiFixture();
    const action = await createAction();

    await Promise.all([startRun(action), startRun(action)]);

    expect((await getOverview()).runs).toMatchObject([{ state: 'queued' }]);
  });

  it('stores text output', async () => {
    const { runAction } = await createAiFixture(['The ware-\nhouse opens\nin May.\n1']);

    expect(await runAction()).toMatchObject({ state: 'done', output: 'The warehouse opens in May.' });
  });

  it('proposes values without saving them', async () => {
    const { runAction, document } = await createAiFixture(['Договір № K-118']);

    const { proposals } = await runAction(FIELD_EXTRACTION);

    expect(proposals).toEqual([
      { fieldKey: 'contractNumber', value: 'K-118', source: { text: 'Договір № K-118', pageNumber: 1 } },
    ]);
    expect((await document.reload()).metadata).toEqual({ contractNumber: 'A-1' });
  });

  it("creates a draft PDF with the output in the source's folder", async () => {
    const { runAction, member, folder } = await createAiFixture(['Склад відкри-\nється у травні.']);

    const { createdDocumentId } = await runAction({ outputMode: 'new_document' });

    const draft = await getDetail(member, { id: createdDocumentId });
    expect(draft).toMatchObject({ status: 'draft', folderId: folder.id, files: [{ mimeType: 'application/pdf' }] });
    expect((await FilePage.findOne({ where: { fileId: draft.files[0].id } })).text).toContain(
      'Склад відкриється у травні.',
    );
  });

  it('creates one draft when the job runs twice', async () => {
    const { createAction, startRun, document, folder } = await createAiFixture();
    await startRun(await createAction({ outputMode: 'new_document' }));

    await Promise.all([executeJob(document), executeJob(document)]);

    expect(await Document.count({ where: { folderId: folder.id, status: 'draft' } })).toBe(1);
  });

  it.each([
    ['read access is lost', ({ folder }) => folder.update({ allowedRoles: ['legal'] }), 'document_read_forbidden'],
    ['the account is disabled', ({ member }) => member.update({ active: false }), 'document_read_forbidden'],
    ['the action is deleted', ({ action }) => action.destroy(), 'ai_action_unavailable'],
  ])('fails a queued run when %s', async (_description, applyChange, error) => {
    const contract = await createAiFixture();
    const action = await contract.createAction();
    await contract.startRun(action);

    await applyChange({ ...contract, action });
    await runJobs();

    expect(await getStoredRun(contract.document)).toMatchObject({ state: 'failed', error, output: null });
  });

  it('fails a run after three interrupted attempts', async () => {
    const { createAction, startRun, document } = await createAiFixture();
    await startRun(await createAction());

    await executeJob(document, 4);

    expect(await getStoredRun(document)).toMatchObject({ state: 'failed', error: 'internal_error' });
  });

  it('records an audit event without the output', async () => {
    const { runAction, member } = await createAiFixture();

    await runAction();

    const event = await AuditEvent.findOne({ where: { actorId: member.id, category: 'ai_run' } });
    expect(event.details).toEqual({ name: 'Clean up', engine: 'text_cleanup', version: 1 });
  });
});

describe('GET /ai/runs/:id', () => {
  it("responds 404 for another user's run", async () => {
    const { runAction, legal } = await createAiFixture();
    const { id } = await runAction();

    expect((await (await createClient(legal)).get(`/ai/runs/${id}`)).status).toBe(404);
  });

  it('responds 403 after the user loses access to the document', async () => {
    const { runAction, client, folder } = await createAiFixture();
    const { id } = await runAction();

    await folder.update({ allowedRoles: ['legal'] });

    expect((await client.get(`/ai/runs/${id}`)).status).toBe(403);
  });
});
