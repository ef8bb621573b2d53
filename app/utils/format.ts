import {lightFormat} from 'date-fns/lightFormat';

import type {FieldValue} from '@contract/field-values';
import type {FieldDefinition} from '@typings/api';
import type {IntlShape} from 'react-intl';

/** Formats an instant in the device's time zone. The year is omitted when it is the current one. */
export function formatDateTime(intl: IntlShape, isoTimestamp: string) {
    const date = new Date(isoTimestamp);
    const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
    return intl.formatDate(date, {year, month: 'short', day: 'numeric', hour: '2-digit', minute: '2-digit'});
}

/** Returns the day of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date) {
    return lightFormat(instant, 'yyyy-MM-dd');
}

/** Formats `YYYY-MM-DD`. Parsing and formatting both use UTC, so the device's time zone cannot shift the day. */
export function formatCalendarDate(intl: IntlShape, isoDate: string) {
    return intl.formatDate(new Date(isoDate), {year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC'});
}

export function formatFieldValue(intl: IntlShape, dataType: FieldDefinition['dataType'], value: FieldValue) {
    if (typeof value === 'number') {
        const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
        return intl.formatNumber(value, {minimumFractionDigits, maximumFractionDigits: 14});
    }
    return dataType === 'date' ? formatCalendarDate(intl, value) : value;
}

/** Keeps the first `maxLength` code points of a longer `text` and appends an ellipsis. */
export function truncateText(text: string, maxLength: number) {
    const characters = [...text];
    return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}…` : text;
}
