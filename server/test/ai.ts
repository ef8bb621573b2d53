import { AiAction } from '../src/models/ai-action.ts';
import { DocumentFile } from '../src/models/document-file.ts';
import { FilePage } from '../src/models/file-page.ts';
import { createClient } from './client.ts';
import { createContractInProcess } from './factories.ts';
import { runJobs } from './server.ts';

/** Creates a contract whose extracted text is `pageTexts`, and returns it with the AI requests of `member`. */
export async function createAiFixture(pageTexts = ['The warehouse opens in May.']) {
  const organisation = await createContractInProcess({ file: { pageCount: pageTexts.length } });
  const documentId = organisation.document.id;
  const file = await DocumentFile.findOne({ where: { documentId } });
  await FilePage.bulkCreate(pageTexts.map((text, index) => ({ fileId: file.id, pageNumber: index + 1, text })));
  await file.update({ textExtractionStatus: 'ready' });

  const client = await createClient(organisation.member);
  const getOverview = async () => (await client.get('/ai/overview').query({ documentId })).body;
  const requestSummary = () => client.post('/ai/summary').send({ documentId });
  const startRun = (action) => client.post('/ai/run').send({ documentId, actionId: action.id });

  function createAction(overrides = {}) {
    const defaults = { name: 'Clean up', allowedRoles: ['member'], engine: 'text_cleanup', outputMode: 'text' };
    return AiAction.create({ ...defaults, environmentId: organisation.environment.id, ...overrides });
  }

  async function generateSummary() {
    await requestSummary();
    await runJobs();
    return (await getOverview()).summary;
  }

  async function runAction(actionOverrides) {
    const response = await startRun(await createAction(actionOverrides));
    await runJobs();
    return (await client.get(`/ai/runs/${response.body.id}`)).body;
  }

  return {
    ...organisation,
    file,
    client,
    getOverview,
    requestSummary,
    generateSummary,
    createAction,
    startRun,
    runAction,
  };
}
