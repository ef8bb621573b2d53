import {MAX_FIELD_VALUE_LENGTH} from '@contract/limits';

import {defineMessages} from './define_messages';

import type {FieldProblem} from '@contract/field-values';
import type {IntlShape} from 'react-intl';

const messages = defineMessages({
    required: {id: 'field.required', defaultMessage: 'Fill in this field.'},
    too_long: {id: 'field.too_long', defaultMessage: 'Use up to {maxLength, number} characters.'},
    invalid_number: {id: 'field.invalid_number', defaultMessage: 'Enter a number, such as 1000.20.'},
    ambiguous_number: {id: 'field.ambiguous_number', defaultMessage: 'Thousands or a fraction? Write 1234 for thousands, or 1.2340 for a fraction.'},
    invalid_date: {id: 'field.invalid_date', defaultMessage: 'Enter a date as day.month.year, such as 01.03.2025.'},
    ambiguous_date: {id: 'field.ambiguous_date', defaultMessage: 'Write the date with dots, day first, such as 01.03.2025.'},
    invalid_option: {id: 'field.invalid_option', defaultMessage: 'Choose one of the listed values.'},
    unknown_field: {id: 'field.unknown_field', defaultMessage: 'This document type has no such field.'},
});

export function formatFieldProblem(intl: IntlShape, problem: FieldProblem) {
    return intl.formatMessage(messages[problem], {maxLength: MAX_FIELD_VALUE_LENGTH});
}
