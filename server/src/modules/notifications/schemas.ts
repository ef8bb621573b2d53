import { z } from 'zod';

import { NOTIFICATION_EVENTS, NOTIFICATION_KINDS } from '../../models/notification.ts';

export const notificationSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    kind: z.enum(NOTIFICATION_KINDS),
    event: z.enum(NOTIFICATION_EVENTS),
    headline: z.string().meta({ description: "What happened, in the user's language." }),
    text: z.string().meta({ description: 'The headline, displayId and stage. It holds no title or content.' }),
    displayId: z.string(),
    documentId: z.uuid().nullable().meta({ description: 'Null, like the next four fields, for a hidden document.' }),
    discussionId: z.uuid().nullable(),
    documentTitle: z.string().nullable(),
    stageName: z.string().nullable(),
    actorName: z.string().nullable(),
    read: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Notification' });

export type SerializedNotification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() }).meta({ id: 'UnreadCount' });

export const deviceSchema = z.object({
  token: z
    .string()
    .regex(/^[\w-]{1,200}$/)
    .meta({ description: 'A random installation id.' }),
});
