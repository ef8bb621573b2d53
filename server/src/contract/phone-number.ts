export const MAX_PHONE_NUMBER_LENGTH = 30;

const MIN_DIGIT_COUNT = 3;
/** The limit of E.164. */
const MAX_DIGIT_COUNT = 15;

/** Accepts a number as people write it, from an office extension to `+380 (44) 123-45-67`. */
export function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return /^\+?[\d ().-]+$/.test(text) && digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}
