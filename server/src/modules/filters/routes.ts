import { defineRoute } from '../../http/define-route.ts';
import { runIdempotentTransaction } from '../../http/idempotency.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { SavedFilter } from '../../models/saved-filter.ts';
import { createFilter } from './create-filter.ts';
import { lockOwnFilter } from './lock-own-filter.ts';
import { filterInputSchema, savedFilterSchema } from './schemas.ts';
import { serializeFilter, serializeFilters } from './serialize-filter.ts';

export const filterRoutes = [
  defineRoute({
    operationId: 'listFilters',
    summary: "Lists the user's saved filters with exact document counts, in one page",
    method: 'get',
    path: '/filters',
    access: 'user',
    response: createPageSchema(savedFilterSchema),
    async handle({ user }) {
      const filters = await SavedFilter.findAll({ where: { ownerId: user.id }, order: ['name', 'id'] });
      return { items: await serializeFilters(user, filters), nextCursor: null };
    },
  }),

  defineRoute({
    operationId: 'createFilter',
    summary: 'Saves a filter',
    method: 'post',
    path: '/filters',
    access: 'user',
    status: 201,
    body: filterInputSchema,
    response: savedFilterSchema,
    async handle({ user, body, idempotencyKey }) {
      const filter = await runIdempotentTransaction(user, idempotencyKey, (transaction) =>
        createFilter(user, body, transaction),
      );
      return serializeFilter(user, filter);
    },
  }),

  defineRoute({
    operationId: 'updateFilter',
    summary: 'Renames a filter or replaces its criteria',
    method: 'patch',
    path: '/filters/:id',
    access: 'user',
    params: idParamsSchema,
    body: filterInputSchema.partial(),
    response: savedFilterSchema,
    async handle({ user, params, body, idempotencyKey }) {
      const updatedFilter = await runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const filter = await lockOwnFilter(user, params.id, transaction);
        return filter.update(body, { transaction });
      });
      return serializeFilter(user, updatedFilter);
    },
  }),

  defineRoute({
    operationId: 'deleteFilter',
    summary: 'Deletes a filter',
    method: 'delete',
    path: '/filters/:id',
    access: 'user',
    params: idParamsSchema,
    handle: ({ user, params, idempotencyKey }) =>
      runIdempotentTransaction(user, idempotencyKey, async (transaction) => {
        const filter = await lockOwnFilter(user, params.id, transaction);
        await filter.destroy({ transaction });
      }),
  }),
];
