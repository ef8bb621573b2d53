import {useIntl} from 'react-intl';

import {MetadataField} from '@components/form/metadata_field';
import {TextField} from '@components/form/text_field';
import {MAX_TITLE_LENGTH} from '@contract/limits';
import {formatFieldProblem} from '@i18n/field_problem_messages';
import {formatFieldInput} from '@utils/field_input';

import {parseEdits, type EditableValues, type TypedEdits} from '../parse_edits';

type Props = {
    current: EditableValues;
    edits: TypedEdits;

    /** Hides the inputs that an approval covers, except those that already hold typed text. */
    isContentLocked?: boolean;
    isValidated: boolean;
    onChange: (edits: TypedEdits) => void;
};

export function EditFields({current, edits, isContentLocked = false, isValidated, onChange}: Props) {
    const intl = useIntl();
    const {fieldTexts} = edits;
    const {changes, problems} = parseEdits(current, edits);
    const fields = current.fields.filter((field) => (
        !isContentLocked || field.editableAfterApproval || field.key in fieldTexts
    ));

    return (
        <>
            {(!isContentLocked || edits.title !== undefined) && (
                <TextField
                    label={intl.formatMessage({id: 'edit_document.title_field', defaultMessage: 'Title'})}
                    value={edits.title ?? current.title}
                    error={isValidated && changes.title === '' ? formatFieldProblem(intl, 'required') : undefined}
                    maxLength={MAX_TITLE_LENGTH}
                    onChangeText={(title) => onChange({...edits, title})}
                    testID='edit_document.title.input'
                />
            )}
            {fields.map((field) => (
                <MetadataField
                    key={field.key}
                    field={field}
                    value={fieldTexts[field.key] ?? formatFieldInput(field.dataType, current.metadata[field.key])}
                    problem={isValidated ? problems.get(field.key) : undefined}
                    onChange={(text) => onChange({...edits, fieldTexts: {...fieldTexts, [field.key]: text}})}
                />
            ))}
        </>
    );
}
