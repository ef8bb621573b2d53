import { createHmac } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';
import { Op } from 'sequelize';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_FAILED_ATTEMPT_COUNT = 5;
export const MAX_UNUSED_CODE_COUNT = 5;
export const UNUSED_CODE_WINDOW_MINUTES = 15;

/** The hash is keyed because an unkeyed hash of six digits is reversed by enumeration. */
export function hashSignInCode(code: string, userId: string, secretKey: string): string {
  return createHmac('sha256', secretKey).update(`${userId}:${code}`).digest('hex');
}

export function getCreatedWithinCondition(minuteCount: number) {
  return { createdAt: { [Op.gt]: subMinutes(new Date(), minuteCount) } };
}
