import express, { type ErrorRequestHandler, type Express, type Request, type Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import { MAX_JSON_BODY_BYTES } from '../contract/limits.ts';
import { ApiError } from '../errors.ts';
import { measureRequest } from '../metrics/durations.ts';
import type { ServerContext } from '../services.ts';
import type { Route } from './define-route.ts';
import { createConsoleRouter } from './serve-console.ts';

/** Headers, query strings and bodies can hold tokens, codes and document content, so the log omits them. */
const LOG_SERIALIZERS = {
  req: ({ raw }: { raw: Request }) => ({ method: raw.method, path: raw.url.split('?')[0], clientAddress: raw.ip }),
  res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
};

function convertToApiError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser set `status` on client errors.
  if (error.status === 413) {
    const message = `a JSON body must be at most ${MAX_JSON_BODY_BYTES} bytes`;
    return new ApiError('request_too_large', message, { maxBytes: MAX_JSON_BODY_BYTES });
  }
  if (error.status === 400 || error.status === 415) {
    return new ApiError('malformed_request', error.message);
  }
  return new ApiError('internal_error', 'the request failed; the server log has the cause');
}

const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const { status, code, message, details } = convertToApiError(error);
  const isCancelledDownload = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (code === 'internal_error' && !isCancelledDownload) {
    request.log.error({ error }, 'request failed');
  }
  if (response.headersSent) {
    response.destroy();
    return;
  }
  response.status(status).type('json').json({ code, message, details });
};

export function createExpressApp(routes: Route[], context: ServerContext, extensionRouter?: Router): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', context.config.TRUSTED_PROXIES);
  app.use(measureRequest);
  app.use(pinoHttp({ logger: context.logger, serializers: LOG_SERIALIZERS }));
  if (extensionRouter) {
    app.use(extensionRouter);
  }
  app.use(helmet());
  app.use('/console', createConsoleRouter());
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      // The HTTP cache of a phone is not encrypted and survives sign-out.
      response.set('Cache-Control', 'no-store');
      return route.handleRequest(request, response, context);
    });
  }

  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
