import { defineRoute } from '../../http/define-route.ts';
import { userSchema } from './schemas.ts';
import { serializeUser } from './serialize-user.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Returns the signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    response: userSchema,
    handle: ({ user }) => serializeUser(user),
  }),
];
