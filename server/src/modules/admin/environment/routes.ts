import { z } from 'zod';

import { defineRoute } from '../../../http/define-route.ts';
import { recordReferenceSchema } from '../schemas.ts';
import { runConfigurationTransaction } from '../write-routes.ts';
import { environmentSettingsSchema, updateEnvironment } from './update-environment.ts';

export const environmentRoutes = [
  defineRoute({
    operationId: 'getEnvironment',
    summary: "Returns the environment's settings",
    method: 'get',
    path: '/admin/environment',
    access: 'administrator',
    response: environmentSettingsSchema.extend({ host: z.string() }).meta({ id: 'AdminEnvironment' }),
    async handle({ user }) {
      const { host, name, timeZone, requireAppLock, blockScreenCapture, version } = user.environment;
      return { host, name, timeZone, requireAppLock, blockScreenCapture, version };
    },
  }),

  defineRoute({
    operationId: 'updateEnvironment',
    summary: 'Sets the name, time zone and device policy',
    method: 'put',
    path: '/admin/environment',
    access: 'administrator',
    body: environmentSettingsSchema,
    response: recordReferenceSchema,
    handle: ({ user, body, idempotencyKey }) =>
      runConfigurationTransaction(user, idempotencyKey, (transaction) => updateEnvironment(user, body, transaction)),
  }),
];
