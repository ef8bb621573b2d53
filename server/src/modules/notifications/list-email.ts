import type { Mailer } from '../../adapters/smtp-mailer.ts';
import { User, type Language } from '../../models/user.ts';

/** These emails are sent one at a time, so that a slow mail server leaves job slots free for sign-in codes. */
export const NOTIFICATION_EMAIL_QUEUE = 'notification-email';

const MAX_LISTED_ITEM_COUNT = 50;

const OMISSION_TEMPLATES: Record<Language, (omittedCount: number) => string> = {
  en: (omittedCount) => `And ${omittedCount} more.`,
  uk: (omittedCount) => `І ще ${omittedCount}.`,
};

export type ListEmailTemplates = Record<Language, { subject: string; instruction: string }>;

/** Returns null when the account is disabled or its environment is inactive. */
export function findEmailRecipient(userId: string): Promise<User | null> {
  return User.findOne({
    where: { id: userId, active: true },
    include: { association: 'environment', where: { active: true } },
  });
}

/** Sends `items` as one email in the user's language. An empty list sends nothing. */
export async function sendListEmail(
  mailer: Mailer,
  user: User,
  templates: ListEmailTemplates,
  items: string[],
): Promise<void> {
  if (items.length === 0) {
    return;
  }
  const { subject, instruction } = templates[user.language];
  const paragraphs = [instruction, ...items.slice(0, MAX_LISTED_ITEM_COUNT)];
  if (items.length > MAX_LISTED_ITEM_COUNT) {
    paragraphs.push(OMISSION_TEMPLATES[user.language](items.length - MAX_LISTED_ITEM_COUNT));
  }
  await mailer.sendMail({ to: user.email, subject: `${subject} (${items.length})`, text: paragraphs.join('\n\n') });
}
