import {parseMetadata, type Metadata, type MetadataInput} from '@contract/field-values';

import type {FieldDefinition} from '@typings/api';

/** Only what the user typed. The other inputs follow the document, so a reload keeps the typed text alone. */
export type TypedEdits = {title?: string; fieldTexts: Record<string, string>};

export type EditableValues = {title: string; fields: FieldDefinition[]; metadata: Metadata};

/** Validates the typed text and returns the values that differ from `current`. */
export function parseEdits(current: EditableValues, {title: titleText, fieldTexts}: TypedEdits) {
    const typedFields = current.fields.filter(({key}) => key in fieldTexts);
    const input = Object.fromEntries(typedFields.map(({key}) => [key, fieldTexts[key] ?? null]));
    const {metadata: values, problems} = parseMetadata(typedFields, input);

    const changedFields = typedFields.filter(({key}) => values[key] !== current.metadata[key]);
    const metadata: MetadataInput = Object.fromEntries(changedFields.map(({key}) => [key, values[key] ?? null]));
    const title = titleText?.trim() === current.title ? undefined : titleText?.trim();

    return {
        changes: {title, metadata},
        problems,
        hasChanges: title !== undefined || changedFields.length > 0 || problems.size > 0,
        isValid: title !== '' && problems.size === 0,
    };
}
