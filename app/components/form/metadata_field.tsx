import {useIntl} from 'react-intl';

import {NUMERIC_KEYBOARD} from '@constants/keyboard';
import {commonMessages} from '@i18n/common_messages';
import {formatFieldProblem} from '@i18n/field_problem_messages';

import {DateField} from './date_field';
import {SelectField} from './select_field';
import {TextField} from './text_field';

import type {FieldProblem} from '@contract/field-values';
import type {FieldDefinition} from '@typings/api';

type Props = {
    field: FieldDefinition;

    /** The text as typed. `parseMetadata` converts it. */
    value: string | undefined;
    problem?: FieldProblem;
    onChange: (value: string) => void;
};

/** The input for one field of a document type, chosen by its `dataType`. */
export function MetadataField({field, value, problem, onChange}: Props) {
    const intl = useIntl();
    const commonProps = {
        label: field.required ? `${field.label} *` : field.label,
        error: problem && formatFieldProblem(intl, problem),
        testID: `metadata.${field.key}.input`,
    };

    if (field.dataType === 'enum') {
        const options = field.options.map((option) => ({value: option, label: option}));
        const emptyOption = {value: '', label: intl.formatMessage(commonMessages.notSet)};
        return (
            <SelectField
                {...commonProps}
                options={field.required ? options : [emptyOption, ...options]}
                value={value}
                onChange={onChange}
            />
        );
    }

    if (field.dataType === 'date') {
        return (
            <DateField
                {...commonProps}
                value={value ?? ''}
                onChange={onChange}
            />
        );
    }

    return (
        <TextField
            {...commonProps}
            value={value ?? ''}
            keyboardType={field.dataType === 'text' ? 'default' : NUMERIC_KEYBOARD}
            onChangeText={onChange}
        />
    );
}
