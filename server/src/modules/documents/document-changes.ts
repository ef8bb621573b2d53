import { parseMetadata } from '../../contract/field-values.ts';
import type { FieldDefinition, Metadata, MetadataInput } from '../../contract/field-values.ts';
import type { DocumentType } from '../../models/document-type.ts';
import type { Document } from '../../models/document.ts';
import type { DocumentChange } from '../../models/movement-event.ts';
import { validateMetadata } from '../document-types/validate-metadata.ts';

// These functions set attributes on a locked document and return the changes for its timeline.

export interface DocumentEdits {
  title?: string;
  /** The changed fields only. `null` or blank text clears a field. */
  metadata?: MetadataInput;
}

export function describeChange(
  subject: Exclude<DocumentChange['subject'], 'field'>,
  oldValue: string | null,
  newValue: string,
): DocumentChange {
  return { subject, field: null, oldValue, newValue };
}

function describeFieldChanges(fields: FieldDefinition[], oldValues: Metadata, newValues: Metadata): DocumentChange[] {
  return fields
    .filter(({ key }) => oldValues[key] !== newValues[key])
    .map(({ key, label, dataType }) => ({
      subject: 'field',
      field: { key, label, dataType },
      oldValue: oldValues[key] ?? null,
      newValue: newValues[key] ?? null,
    }));
}

/** Validates only the edited fields, so that a field that became required later does not block other edits. */
export function applyEdits(document: Document, fields: FieldDefinition[], edits: DocumentEdits): DocumentChange[] {
  const { title = document.title, metadata: input = {} } = edits;
  const editedFields = fields.filter(({ key }) => Object.hasOwn(input, key));
  const editedValues = validateMetadata(editedFields, input);
  const keptEntries = Object.entries(document.metadata).filter(
    ([key]) => !editedFields.some((field) => field.key === key),
  );

  const titleChanges = title === document.title ? [] : [describeChange('title', document.title, title)];
  const fieldChanges = describeFieldChanges(editedFields, document.metadata, editedValues);
  document.set({ title, metadata: { ...Object.fromEntries(keptEntries), ...editedValues } });
  return [...titleChanges, ...fieldChanges];
}

/** Keeps the values that are valid in `newType`. The others remain in the timeline as old values. */
export function applyTypeChange(document: Document, oldType: DocumentType, newType: DocumentType): DocumentChange[] {
  const { metadata } = parseMetadata(newType.fields, document.metadata);
  const fieldChanges = describeFieldChanges(oldType.fields, document.metadata, metadata);
  document.set({ type: newType.key, metadata, hasTypeChange: true });
  return [describeChange('type', oldType.name, newType.name), ...fieldChanges];
}

/** Content is what an approval covers: everything except the fields marked `editableAfterApproval`. */
export function hasContentChange(changes: DocumentChange[], fields: FieldDefinition[]): boolean {
  return changes.some((change) => !fields.find(({ key }) => key === change.field?.key)?.editableAfterApproval);
}
