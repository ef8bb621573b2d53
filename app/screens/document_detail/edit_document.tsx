import {useState} from 'react';
import {useIntl} from 'react-intl';

import {DiscardGuard} from '@components/form/discard_guard';
import {FormScrollView} from '@components/form/form_scroll_view';
import {InvalidFieldsNotice} from '@components/form/invalid_fields_notice';
import {SelectField} from '@components/form/select_field';
import {Notice} from '@components/notice';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {ScreenFooter} from '@components/screen_footer';
import {parseMetadata} from '@contract/field-values';
import {useDocument} from '@hooks/use_document';
import {useDocumentTypes} from '@hooks/use_document_types';
import {useDocumentWrite} from '@hooks/use_document_write';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {EditFields} from './components/edit_fields';
import {WriteButton} from './components/write_button';
import {parseEdits, type EditableValues, type TypedEdits} from './parse_edits';
import {useShownVersion} from './use_shown_version';

import type {DocumentDetail, DocumentType} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'edit_document.title', defaultMessage: 'Edit document'},
    type: {id: 'edit_document.type', defaultMessage: 'Document type'},
    typeChange: {id: 'edit_document.type_change', defaultMessage: 'Fields that the new type does not have are removed. When you submit, the document is filed by the rules of the new type.'},
    locked: {id: 'edit_document.locked', defaultMessage: 'This document has an approval, so only some fields can change.'},
});

/** Like the server, keeps the values that are valid in the new type. */
function getValuesInType({title, metadata}: DocumentDetail, {fields}: DocumentType): EditableValues {
    return {title, fields, metadata: parseMetadata(fields, metadata).metadata};
}

function EditDocumentForm({document}: {document: DocumentDetail}) {
    const intl = useIntl();
    const documentTypes = useDocumentTypes().data;
    const shownVersion = useShownVersion(document);
    const {writeDocument, error, isWriting} = useDocumentWrite(document.id, shownVersion.version);
    const [edits, setEdits] = useState<TypedEdits>({fieldTexts: {}});
    const [typeKey, setTypeKey] = useState<string>();
    const [isValidated, setIsValidated] = useState(false);
    const [isSaved, setIsSaved] = useState(false);

    const newType = documentTypes?.find(({key}) => key === typeKey && key !== document.type);
    const current = newType ? getValuesInType(document, newType) : document;
    const {changes, isValid, hasChanges: hasEdits} = parseEdits(current, edits);
    const hasChanges = hasEdits || newType !== undefined;
    const isContentLocked = !document.allowedActions.includes('edit_content');

    async function saveChanges() {
        setIsValidated(true);
        if (isValid) {
            setIsSaved(!hasChanges || await writeDocument({action: 'update', type: newType?.key, ...changes}));
        }
    }

    return (
        <>
            <FormScrollView>
                {documentTypes && document.allowedActions.includes('change_type') && (
                    <SelectField
                        label={intl.formatMessage(messages.type)}
                        options={documentTypes.map(({key, name}) => ({value: key, label: name}))}
                        value={typeKey ?? document.type}
                        onChange={setTypeKey}
                        testID='edit_document.type.select'
                    />
                )}
                {(isContentLocked || newType) && (
                    <Notice
                        tone='info'
                        text={intl.formatMessage(isContentLocked ? messages.locked : messages.typeChange)}
                    />
                )}
                <EditFields
                    current={current}
                    edits={edits}
                    isContentLocked={isContentLocked}
                    isValidated={isValidated}
                    onChange={setEdits}
                />
            </FormScrollView>
            <ScreenFooter>
                {isValidated && !isValid && <InvalidFieldsNotice/>}
                <WriteButton
                    shownVersion={shownVersion}
                    error={error}
                    label={intl.formatMessage(commonMessages.save)}
                    isLoading={isWriting}
                    onPress={saveChanges}
                    testID='edit_document.save.button'
                />
            </ScreenFooter>
            <DiscardGuard
                hasChanges={hasChanges}
                isSaved={isSaved}
            />
        </>
    );
}

export function EditDocumentScreen({navigation, route}: RootScreenProps<'EditDocument'>) {
    const intl = useIntl();
    const documentQuery = useDocument(route.params.documentId);

    return (
        <Screen
            title={intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            testID='edit_document.screen'
        >
            <QueryView query={documentQuery}>{(document) => <EditDocumentForm document={document}/>}</QueryView>
        </Screen>
    );
}
