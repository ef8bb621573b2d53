import { isValidKey, MAX_NAME_LENGTH } from '@contract/admin-input';
import { isValidEmail, normalizeEmail } from '@contract/sign-in-input';

import { selectText } from '@/i18n/language';

const text = selectText({
  en: {
    required: 'Fill in this field.',
    tooLong: `Use at most ${MAX_NAME_LENGTH} characters.`,
    invalidKey: 'Start with a lowercase Latin letter, then use letters, digits or “_”.',
    invalidEmail: 'Enter an email such as name@example.com.',
  },
  uk: {
    required: 'Заповніть це поле.',
    tooLong: `Не більше ніж ${MAX_NAME_LENGTH} символів.`,
    invalidKey: 'Почніть із малої латинської літери, далі — літери, цифри або «_».',
    invalidEmail: 'Введіть пошту, наприклад name@example.com.',
  },
});

export function validateRequired(value: string | string[]): string | null {
  return String(value).trim() ? null : text.required;
}

export function validateName(name: string): string | null {
  return name.trim().length > MAX_NAME_LENGTH ? text.tooLong : validateRequired(name);
}

export function validateKey(key: string): string | null {
  return isValidKey(key.trim()) ? null : text.invalidKey;
}

export function validateEmail(email: string): string | null {
  return isValidEmail(normalizeEmail(email)) ? null : text.invalidEmail;
}
