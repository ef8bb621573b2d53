import { language } from './language';

const locale = language === 'uk' ? 'uk-UA' : 'en-GB';

export function formatNumber(value: number): string {
  return value.toLocaleString(locale);
}

export function formatDateTime(timestamp: string, timeZone: string, timeStyle: 'short' | 'medium' = 'short'): string {
  return new Date(timestamp).toLocaleString(locale, { dateStyle: 'medium', timeStyle, timeZone });
}
