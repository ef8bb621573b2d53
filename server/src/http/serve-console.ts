import path from 'node:path';

import express, { Router } from 'express';
import helmet from 'helmet';

import { ApiError } from '../errors.ts';

/** The same relative path from src/http/ and from dist/http/. */
const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../console/dist');

/** The browser refuses any request to another host. Mantine sets its theme variables in an inline style element. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the console's build output. Every path outside /assets is a client-side route. */
export function createConsoleRouter(): Router {
  return Router()
    .use(helmet.contentSecurityPolicy({ useDefaults: false, directives: CONTENT_SECURITY_POLICY }))
    .use('/assets', express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }))
    .get(/^\/(?!assets\/)/, (_request, response, next) => {
      response.sendFile('index.html', { root: BUILD_DIRECTORY }, (error) => {
        if (error) {
          next(new ApiError('not_found', 'the console is not built; run: npm run build --prefix server'));
        }
      });
    });
}
