import { z } from 'zod';

import { getDatabase } from '../database/connection.ts';
import { defineRoute } from './define-route.ts';

export const healthRoute = defineRoute({
  operationId: 'getHealth',
  summary: 'Responds 200 when the server is ready and reaches its database',
  method: 'get',
  path: '/health',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
  async handle() {
    await getDatabase().authenticate();
    return { status: 'ok' as const };
  },
});
