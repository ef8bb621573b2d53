/** Removes what PostgreSQL cannot store in `text` or `jsonb`: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
