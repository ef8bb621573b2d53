/** Reduces a typed or pasted address, such as ` HTTPS://Docs.Example.com/ `, to its host. */
export function normalizeHost(input: string): string {
  return input
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/[/?#].*/s, '');
}

export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

export function isValidHost(host: string): boolean {
  return /^[\p{L}\d][\p{L}\d.-]*(:\d{1,5})?$/u.test(host);
}

export function isValidEmail(email: string): boolean {
  return /^[^\s@,;<>]+@[^\s@,;<>]+$/.test(email);
}
