import type { Request, Response } from 'express';
import { z } from 'zod';

import { authenticateToken } from '../access/authenticate-token.ts';
import { ApiError } from '../errors.ts';
import type { Session } from '../models/session.ts';
import type { User } from '../models/user.ts';
import type { ServerContext } from '../services.ts';
import { limitLargeUploads } from './limit-large-uploads.ts';
import { deleteTemporaryFiles, receiveFiles, type MultipartOptions } from './multipart.ts';
import { parseInput } from './parse-input.ts';

type AccessLevel = 'public' | 'user' | 'administrator';

export const idempotencyKeySchema = z.string().min(1).max(200).optional();

interface RouteContract<Access, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path, such as `/documents/:id`. */
  path: string;
  access: Access;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  /** The JSON body, or the text fields when `multipart` is set. */
  body?: z.ZodType<Body>;
  multipart?: MultipartOptions;
  /** The success status. The default is 200, or 204 for a route without a response body. */
  status?: number;
  /** Further success statuses, which the handler selects with `response.status()`. */
  alternativeStatuses?: number[];
  response?: z.ZodType<Result>;
  /** The content type of a non-JSON response. The handler then writes `response` itself. */
  rawContentType?: string;
}

type HandlerInput<Access, Params, Query, Body> = {
  params: Params;
  query: Query;
  body: Body;
  /** Paths of the multipart files, which are deleted when the handler ends. */
  filePaths: string[];
  idempotencyKey: string | undefined;
  context: ServerContext;
  request: Request;
  response: Response;
} & (Access extends 'public' ? unknown : { user: User; session: Session });

export interface Route extends RouteContract<AccessLevel, unknown, unknown, unknown, unknown> {
  status: number;
  handleRequest(request: Request, response: Response, context: ServerContext): Promise<void>;
}

async function authorizeRequest(request: Request, access: AccessLevel): Promise<Session | undefined> {
  if (access === 'public') {
    return undefined;
  }
  const session = await authenticateToken(request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1]);
  if (access === 'administrator' && !session.user.isAdministrator) {
    throw new ApiError('administrator_required', `user ${session.userId} is not an administrator`);
  }
  return session;
}

/** Declares a route once for authentication, validation, handler types and the OpenAPI document. */
export function defineRoute<Access extends AccessLevel, Params, Query, Body, Result = void>(
  definition: RouteContract<Access, Params, Query, Body, Result> & {
    handle(input: HandlerInput<Access, Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  const { handle, ...contract } = definition;
  const status = contract.status ?? (contract.response || contract.rawContentType ? 200 : 204);

  async function runHandler(request: Request, response: Response, context: ServerContext): Promise<Result> {
    const session = await authorizeRequest(request, contract.access);
    const filePaths = contract.multipart ? await receiveFiles(request, response, contract.multipart) : [];
    try {
      const input = {
        params: contract.params && parseInput(contract.params, request.params, 'params'),
        query: contract.query && parseInput(contract.query, request.query, 'query'),
        body: contract.body && parseInput(contract.body, request.body, 'body'),
        idempotencyKey: parseInput(idempotencyKeySchema, request.get('Idempotency-Key'), 'Idempotency-Key'),
        user: session?.user,
        session,
        filePaths,
        context,
        request,
        response,
      } as HandlerInput<Access, Params, Query, Body>;
      return await limitLargeUploads(filePaths, () => handle(input));
    } finally {
      await deleteTemporaryFiles(filePaths);
    }
  }

  return {
    ...contract,
    status,
    async handleRequest(request, response, context) {
      const result = await runHandler(request, response.status(status), context);
      if (!contract.rawContentType) {
        response.json(result);
      }
    },
  };
}
