import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createEnvironment, createUser } from '../../test/factories.ts';
import { Notification } from '../models/notification.ts';
import { User } from '../models/user.ts';
import { encodeCursor, findPage, timestampKeySchema } from './pagination.ts';
import { textSchema } from './schemas.ts';

it.each(['ASC', 'DESC'])('continues inside a run of equal sort keys in %s order', async (direction) => {
  const environment = await createEnvironment();
  await Promise.all(['A', 'B', 'B', 'C'].map((displayName) => createUser(environment, { displayName })));
  const sortOrder = { attribute: 'displayName', direction, keySchema: textSchema };
  const options = { where: { environmentId: environment.id }, sortOrder, raw: true };

  const firstPage = await findPage(User, { limit: 2 }, options);
  const secondPage = await findPage(User, { limit: 2, cursor: firstPage.nextCursor }, options);

  expect([...firstPage.items, ...secondPage.items]).toEqual((await findPage(User, { limit: 4 }, options)).items);
});

it('refuses a cursor whose timestamp PostgreSQL cannot store', async () => {
  const cursor = encodeCursor(['0000-01-01T00:00:00.000Z', randomUUID()]);
  const sortOrder = { attribute: 'createdAt', direction: 'ASC', keySchema: timestampKeySchema };

  await expect(findPage(Notification, { limit: 1, cursor }, { sortOrder })).rejects.toMatchObject({ status: 422 });
});
