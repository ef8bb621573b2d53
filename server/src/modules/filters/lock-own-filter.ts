import type { Transaction } from 'sequelize';

import { ApiError } from '../../errors.ts';
import { SavedFilter } from '../../models/saved-filter.ts';
import type { User } from '../../models/user.ts';

export async function lockOwnFilter(owner: User, filterId: string, transaction: Transaction): Promise<SavedFilter> {
  const filter = await SavedFilter.findOne({ where: { id: filterId, ownerId: owner.id }, lock: true, transaction });
  if (!filter) {
    throw new ApiError('not_found', `the user has no filter ${filterId}`);
  }
  return filter;
}
