import type { Transaction } from 'sequelize';
import { z } from 'zod';

import { isPhoneNumber, MAX_PHONE_NUMBER_LENGTH } from '../../contract/phone-number.ts';
import { textSchema } from '../../http/schemas.ts';
import { User } from '../../models/user.ts';
import { userSchema } from './schemas.ts';

const phoneSchema = textSchema
  .max(MAX_PHONE_NUMBER_LENGTH)
  .refine((text) => text === '' || isPhoneNumber(text), 'must be a phone number');

export const profileChangesSchema = z
  .object({
    phone: phoneSchema.nullable().meta({ description: 'Null or an empty string deletes the number' }),
    language: userSchema.shape.language,
    notifyPrefs: userSchema.shape.notifyPrefs.partial(),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export async function updateProfile(
  user: User,
  changes: z.infer<typeof profileChangesSchema>,
  transaction: Transaction,
): Promise<void> {
  // The lock keeps concurrent changes of different notifyPrefs keys from overwriting each other.
  await user.reload({ include: 'environment', lock: { level: transaction.LOCK.NO_KEY_UPDATE, of: User }, transaction });

  const { phone = user.phone, language = user.language } = changes;
  const notifyPrefs = { ...user.notifyPrefs, ...changes.notifyPrefs };
  await user.update({ phone: phone === '' ? null : phone, language, notifyPrefs }, { transaction });
}
