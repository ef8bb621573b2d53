import { ApiError } from '../../errors.ts';
import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { Device } from '../../models/device.ts';
import { Notification } from '../../models/notification.ts';
import { countUnreadNotifications, listNotifications } from './list-notifications.ts';
import { markNotificationsRead } from './mark-notifications-read.ts';
import { deviceSchema, notificationSchema, unreadCountSchema } from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "Lists the user's notifications, newest first",
    method: 'get',
    path: '/notifications',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ user, query }) => listNotifications(user, query),
  }),

  defineRoute({
    operationId: 'countUnreadNotifications',
    summary: "Counts the user's unread notifications",
    method: 'get',
    path: '/notifications/unread-count',
    access: 'user',
    response: unreadCountSchema,
    handle: ({ user }) => countUnreadNotifications(user),
  }),

  defineRoute({
    operationId: 'markNotificationRead',
    summary: 'Marks one notification as read',
    method: 'post',
    path: '/notifications/:id/read',
    access: 'user',
    params: idParamsSchema,
    response: unreadCountSchema,
    async handle({ user, params, idempotencyKey }) {
      const where = { id: params.id, userId: [user.id] };
      if (!(await Notification.findOne({ where }))) {
        throw new ApiError('not_found', `user ${user.id} has no notification ${params.id}`);
      }
      await runIdempotentTransaction(user, idempotencyKey, (transaction) => markNotificationsRead(where, transaction));
      return countUnreadNotifications(user);
    },
  }),

  defineRoute({
    operationId: 'markAllNotificationsRead',
    summary: "Marks all of the user's notifications as read",
    method: 'post',
    path: '/notifications/read-all',
    access: 'user',
    response: unreadCountSchema,
    async handle({ user, idempotencyKey }) {
      await runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        markNotificationsRead({ userId: [user.id] }, transaction),
      );
      return countUnreadNotifications(user);
    },
  }),

  defineRoute({
    operationId: 'registerDevice',
    summary: "Registers the session's installation, which can then open the WebSocket at /devices/events",
    method: 'post',
    path: '/devices',
    access: 'user',
    body: deviceSchema,
    handle: ({ user, session, body, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const device = { sessionId: session.id, userId: user.id, token: body.token, registeredAt: new Date() };
        await Device.upsert(device, { transaction });
      }),
  }),

  defineRoute({
    operationId: 'unregisterDevice',
    summary: "Unregisters the session's installation and closes its WebSocket",
    method: 'delete',
    path: '/devices/:token',
    access: 'user',
    params: deviceSchema,
    handle: ({ user, session, params, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        await Device.destroy({ where: { sessionId: session.id, token: params.token }, transaction });
      }),
  }),
];
