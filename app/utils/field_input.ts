import type {FieldValue} from '@contract/field-values';
import type {FieldDefinition} from '@typings/api';

/** Returns the text that an input shows for a stored value. Dates are written as `DD.MM.YYYY`. */
export function formatFieldInput(dataType: FieldDefinition['dataType'], value: FieldValue | null | undefined) {
    const text = String(value ?? '');
    if (dataType === 'date') {
        return text.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$3.$2.$1');
    }

    // One fraction digit is padded like an amount. Three are padded because they could be read as thousands.
    return dataType === 'number' && /\.(\d|\d{3})$/.test(text) ? `${text}0` : text;
}
