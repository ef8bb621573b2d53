import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {FormScrollView} from '@components/form/form_scroll_view';
import {InvalidFieldsNotice} from '@components/form/invalid_fields_notice';
import {MetadataField} from '@components/form/metadata_field';
import {SelectField} from '@components/form/select_field';
import {TextField} from '@components/form/text_field';
import {ScreenFooter} from '@components/screen_footer';
import {parseMetadata} from '@contract/field-values';
import {MAX_TITLE_LENGTH} from '@contract/limits';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';

import type {DocumentType} from '@typings/api';
import type {NewDocumentPayload} from '@typings/outbox';

export type DocumentFormValues = {type?: string; title: string; fieldTexts: Record<string, string>};

type Props = {
    documentTypes: DocumentType[];
    values: DocumentFormValues;
    onChange: (values: DocumentFormValues) => void;
    onSubmit: (payload: NewDocumentPayload, documentType: DocumentType) => Promise<void>;

    /** Shows the field errors before the first submit. */
    isInitiallyValidated: boolean;

    /** The pages or the file, shown above the fields. */
    children: ReactNode;
};

const messages = defineMessages({
    type: {id: 'scan.form.type', defaultMessage: 'Document type'},
    typeRequired: {id: 'scan.form.type_required', defaultMessage: 'Choose a document type.'},
    title: {id: 'scan.form.title', defaultMessage: 'Title (optional)'},
    upload: {id: 'scan.form.upload', defaultMessage: 'Upload'},
});

export function DocumentForm({documentTypes, values, onChange, onSubmit, isInitiallyValidated, children}: Props) {
    const intl = useIntl();
    const [isValidated, setIsValidated] = useState(isInitiallyValidated);
    const {fieldTexts} = values;
    const documentType = documentTypes.find(({key}) => key === values.type);
    const fields = documentType?.fields ?? [];
    const metadataInput = Object.fromEntries(fields.map(({key}) => [key, fieldTexts[key] ?? null]));
    const {metadata, problems} = parseMetadata(fields, metadataInput);

    const [submitForm, isSubmitting] = useSubmit(async () => {
        setIsValidated(true);
        if (documentType && problems.size === 0) {
            await onSubmit({type: documentType.key, title: values.title.trim(), metadata}, documentType);
        }
    });

    return (
        <>
            <FormScrollView>
                {children}
                <SelectField
                    label={intl.formatMessage(messages.type)}
                    options={documentTypes.map(({key, name}) => ({value: key, label: name}))}
                    value={values.type}
                    error={isValidated && !documentType ? intl.formatMessage(messages.typeRequired) : undefined}
                    onChange={(type) => onChange({...values, type})}
                    testID='scan.type.select'
                />
                {fields.map((field) => (
                    <MetadataField
                        key={field.key}
                        field={field}
                        value={fieldTexts[field.key]}
                        problem={isValidated ? problems.get(field.key) : undefined}
                        onChange={(text) => onChange({...values, fieldTexts: {...fieldTexts, [field.key]: text}})}
                    />
                ))}
                <TextField
                    label={intl.formatMessage(messages.title)}
                    value={values.title}
                    maxLength={MAX_TITLE_LENGTH}
                    onChangeText={(title) => onChange({...values, title})}
                    testID='scan.title.input'
                />
            </FormScrollView>
            <ScreenFooter>
                {isValidated && problems.size > 0 && <InvalidFieldsNotice/>}
                <Button
                    label={intl.formatMessage(messages.upload)}
                    icon='upload-outline'
                    isLoading={isSubmitting}
                    onPress={submitForm}
                    testID='scan.upload.button'
                />
            </ScreenFooter>
        </>
    );
}
