import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { createLanguageModel } from '../src/adapters/language-model.ts';
import { createExpressApp } from '../src/http/create-express-app.ts';
import { routes } from '../src/routes.ts';
import { testServer } from './server.ts';

async function listenDuringTest(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export function buildCompletion(content, { finishReason = 'stop', usage } = {}) {
  return {
    body: { choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }], usage },
  };
}

/**
 * Gives the jobs and the later clients of this test a chat-completions server on loopback, and returns its requests.
 * `getReply(request, requestIndex)` returns `{ status?, headers?, body }`, or undefined to send no response.
 */
export async function connectFakeModel(getReply, configOverrides = {}) {
  const requests = [];
  const modelUrl = await listenDuringTest(async (message, response) => {
    const body = JSON.parse((await text(message)) || '{}');
    const [instruction, input] = body.messages?.map(({ content }) => content) ?? [];
    requests.push({ path: message.url, headers: message.headers, body, instruction, input });
    const reply = await getReply(requests.at(-1), requests.length - 1);
    if (reply) {
      response.writeHead(reply.status ?? 200, reply.headers);
      response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
    }
  });

  const { context, url } = testServer;
  const config = { ...context.config, AI_BASE_URL: `${modelUrl}/v1/`, AI_MODEL: 'test-model', ...configOverrides };
  testServer.context = { ...context, languageModel: { ...createLanguageModel(config), retryDelaysMs: [0, 0] } };
  testServer.url = await listenDuringTest(createExpressApp(routes, testServer.context));
  onTestFinished(() => Object.assign(testServer, { context, url }));
  return requests;
}
