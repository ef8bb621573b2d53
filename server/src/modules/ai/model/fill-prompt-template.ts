import type { DocumentType } from '../../../models/document-type.ts';
import type { Document } from '../../../models/document.ts';
import { describeLanguage } from './model-tasks.ts';

/**
 * Replaces `{{name}}` placeholders and leaves unknown ones unchanged. Values that users wrote become JSON literals,
 * and `{{text}}` only refers to the separate message that holds the document.
 */
export function fillPromptTemplate(
  template: string,
  document: Document,
  documentType: DocumentType,
  text: string,
): string {
  const valuesByName = new Map([
    ...documentType.fields.map(({ key }) => [key, JSON.stringify(document.metadata[key] ?? null)] as const),
    ['title', JSON.stringify(document.title)],
    ['type', JSON.stringify(documentType.name)],
    ['language', describeLanguage(text)],
    ['text', '(the document in the user message)'],
  ]);
  return template.replace(/\{\{ ?(\w+) ?\}\}/g, (placeholder, name: string) => valuesByName.get(name) ?? placeholder);
}
