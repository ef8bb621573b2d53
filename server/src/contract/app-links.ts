/** @public The app imports it to parse links. */
export const APP_LINK_PREFIX = 'paraph://';

export function buildDocumentLink(documentId: string): string {
  return `${APP_LINK_PREFIX}documents/${documentId}`;
}
