import type { Transaction } from 'sequelize';

import { MAX_SAVED_FILTER_COUNT } from '../../contract/limits.ts';
import { ApiError } from '../../errors.ts';
import { SavedFilter } from '../../models/saved-filter.ts';
import { User } from '../../models/user.ts';
import type { FilterInput } from './schemas.ts';

export async function createFilter(owner: User, input: FilterInput, transaction: Transaction): Promise<SavedFilter> {
  // The lock serializes concurrent requests, which could otherwise exceed the limit together.
  await User.findByPk(owner.id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
  if ((await SavedFilter.count({ where: { ownerId: owner.id }, transaction })) >= MAX_SAVED_FILTER_COUNT) {
    const message = `a user can have at most ${MAX_SAVED_FILTER_COUNT} saved filters`;
    throw new ApiError('too_many_filters', message, { maxFilterCount: MAX_SAVED_FILTER_COUNT });
  }
  return SavedFilter.create({ ...input, ownerId: owner.id }, { transaction });
}
