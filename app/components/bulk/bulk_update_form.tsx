import {useState} from 'react';
import {useIntl} from 'react-intl';

import {parseMetadata} from '@contract/field-values';
import {useDocumentTypes} from '@hooks/use_document_types';
import {defineMessages} from '@i18n/define_messages';

import {Button} from '../button';
import {MetadataField} from '../form/metadata_field';
import {SelectField} from '../form/select_field';
import {Notice} from '../notice';
import {QueryView} from '../query_view';

import {buildBulkItems, type BulkFormProps} from './bulk_form';

import type {Document, DocumentType, FieldDefinition} from '@typings/api';

type Props = BulkFormProps & {
    text: string;
    onChangeText: (text: string) => void;
};

const messages = defineMessages({
    field: {id: 'bulk.field', defaultMessage: 'Field'},
    noFields: {id: 'bulk.no_fields', defaultMessage: 'These documents have no fields.'},
    set: {id: 'bulk.set_field', defaultMessage: 'Set in all selected'},
    clear: {id: 'bulk.clear_field', defaultMessage: 'Clear in all selected'},
});

/** Returns each field that at least one document has. A document without the field is reported as a failure. */
function collectFields(documents: Document[], documentTypes: DocumentType[]) {
    const selectedTypes = documentTypes.filter(({key}) => documents.some((document) => document.type === key));
    const fields = selectedTypes.flatMap((documentType) => documentType.fields);
    return [...new Map(fields.map((field) => [field.key, field])).values()];
}

function FieldValueForm({field, text, onChangeText, ...formProps}: Props & {field: FieldDefinition}) {
    const intl = useIntl();
    const [isValidated, setIsValidated] = useState(false);
    const {metadata, problems} = parseMetadata([field], {[field.key]: text});
    const isClearing = text.trim() === '' && !field.required;

    function submitValue() {
        setIsValidated(true);
        if (problems.size === 0) {
            const items = buildBulkItems(formProps.documents);
            formProps.onSubmit([{action: 'update', items, metadata: {[field.key]: null, ...metadata}}]);
        }
    }

    return (
        <>
            <MetadataField
                field={field}
                value={text}
                problem={isValidated ? problems.get(field.key) : undefined}
                onChange={onChangeText}
            />
            <Button
                label={intl.formatMessage(isClearing ? messages.clear : messages.set)}
                variant={isClearing ? 'destructiveTinted' : 'filled'}
                isLoading={formProps.isSubmitting}
                onPress={submitValue}
                testID='bulk_sheet.submit.button'
            />
        </>
    );
}

export function BulkUpdateForm(props: Props) {
    const intl = useIntl();
    const query = useDocumentTypes();
    const [fieldKey, setFieldKey] = useState<string>();
    const fields = collectFields(props.documents, query.data ?? []);
    const field = fields.find(({key}) => key === fieldKey);

    function selectField(key: string) {
        setFieldKey(key);
        props.onChangeText('');
    }

    return (
        <QueryView query={query}>
            {() => (fields.length === 0 ? (
                <Notice
                    tone='info'
                    text={intl.formatMessage(messages.noFields)}
                />
            ) : (
                <>
                    <SelectField
                        label={intl.formatMessage(messages.field)}
                        options={fields.map(({key, label}) => ({value: key, label}))}
                        value={fieldKey}
                        onChange={selectField}
                        testID='bulk_sheet.field.select'
                    />
                    {field && (
                        <FieldValueForm
                            key={field.key}
                            {...props}
                            field={field}
                        />
                    )}
                </>
            ))}
        </QueryView>
    );
}
