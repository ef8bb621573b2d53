import {useEffect, useEffectEvent, useState} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {DiscardGuard} from '@components/form/discard_guard';
import {FormScrollView} from '@components/form/form_scroll_view';
import {InvalidFieldsNotice} from '@components/form/invalid_fields_notice';
import {TextField} from '@components/form/text_field';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {ScreenFooter} from '@components/screen_footer';
import {MAX_NOTE_LENGTH} from '@contract/limits';
import {useAppSelector} from '@hooks/store';
import {useDocument} from '@hooks/use_document';
import {useDraft} from '@hooks/use_draft';
import {useSubmit} from '@hooks/use_submit';
import {actionMessages} from '@i18n/action_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectOutboxItem} from '@selectors/outbox';
import {formatFieldInput} from '@utils/field_input';

import {EditFields} from './components/edit_fields';
import {FileField} from './components/file_field';
import {taskMessages} from './components/task/task_messages';
import {useTaskSubmission} from './components/task/use_task_submission';
import {WriteButton} from './components/write_button';
import {parseEdits, type TypedEdits} from './parse_edits';
import {useShownVersion, type OpenedVersion} from './use_shown_version';

import type {DocumentDetail} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';
import type {NamedOutboxFile, OutboxItem} from '@typings/outbox';

type FormProps = {
    document: DocumentDetail;

    /** The failed supplement that this one replaces. */
    editedItem: OutboxItem | undefined;
};

type SupplementInput = {edits: TypedEdits; note: string; files: NamedOutboxFile[]; openedVersion?: OpenedVersion};

const messages = defineMessages({
    description: {id: 'supplement.description', defaultMessage: 'Attach a file or correct the details. The task stays with you.'},
    attach: {id: 'supplement.attach', defaultMessage: 'Attach a file'},
});

function getInitialInput({document, editedItem}: FormProps): SupplementInput {
    if (editedItem?.kind !== 'taskAction' || editedItem.payload.action !== 'supplement') {
        return {edits: {fieldTexts: {}}, note: '', files: []};
    }
    const {title, metadata, note = '', attachment} = editedItem.payload;
    const editedFields = document.fields.filter(({key}) => key in metadata);
    const entries = editedFields.map(({key, dataType}) => [key, formatFieldInput(dataType, metadata[key])]);
    return {edits: {title, fieldTexts: Object.fromEntries(entries)}, note, files: attachment ? [attachment] : []};
}

function SupplementForm(props: FormProps) {
    const {document, editedItem} = props;
    const intl = useIntl();
    const draft = useDraft(`supplement/${document.id}`, getInitialInput(props), editedItem);
    const shownVersion = useShownVersion(document, draft.value.openedVersion);
    const {enqueueAction, isTaskClosed, error} = useTaskSubmission(document, shownVersion.version, draft.enqueueDraft);
    const [isValidated, setIsValidated] = useState(false);
    const [isSaved, setIsSaved] = useState(false);

    const {edits, note, files} = draft.value;
    const {changes, isValid, hasChanges} = parseEdits(document, edits);
    const isEmpty = !hasChanges && files.length === 0;
    const hasUnsentInput = !isEmpty || note.trim() !== '';

    function updateInput(update: Partial<SupplementInput>) {
        draft.setValue((input) => ({...input, ...update, openedVersion: shownVersion.openedVersion}));
    }

    // A value that was typed and then restored would become a change once someone else edits that field.
    const discardUnchangedDraft = useEffectEvent(() => {
        if (!hasUnsentInput) {
            draft.discardDraft();
        }
    });
    useEffect(() => () => discardUnchangedDraft(), []);

    const [submitSupplement, isSubmitting] = useSubmit(async () => {
        setIsValidated(true);
        if (isValid) {
            const content = {...changes, note: note.trim(), attachment: files[0]};
            setIsSaved(await enqueueAction({action: 'supplement', ...content}, files));
        }
    });

    return (
        <>
            <FormScrollView>
                <AppText color='secondaryText'>{intl.formatMessage(messages.description)}</AppText>
                <FileField
                    label={intl.formatMessage(messages.attach)}
                    file={files[0]}
                    onChange={(file) => updateInput({files: file ? [file] : []})}
                />
                <EditFields
                    current={document}
                    edits={edits}
                    isValidated={isValidated}
                    onChange={(newEdits) => updateInput({edits: newEdits})}
                />
                <TextField
                    label={intl.formatMessage(taskMessages.note)}
                    value={note}
                    multiline={true}
                    maxLength={MAX_NOTE_LENGTH}
                    onChangeText={(text) => updateInput({note: text})}
                    testID='supplement.note.input'
                />
            </FormScrollView>
            <ScreenFooter>
                {isValidated && !isValid && <InvalidFieldsNotice/>}
                <WriteButton
                    shownVersion={shownVersion}
                    error={error}
                    label={intl.formatMessage(actionMessages.supplement)}
                    isDisabled={isEmpty || isTaskClosed}
                    isLoading={isSubmitting}
                    onPress={submitSupplement}
                    testID='supplement.submit.button'
                />
            </ScreenFooter>
            <DiscardGuard
                hasChanges={hasUnsentInput}
                isSaved={isSaved}
                onDiscard={draft.discardDraft}
            />
        </>
    );
}

export function SupplementTaskScreen({navigation, route: {params}}: RootScreenProps<'SupplementTask'>) {
    const intl = useIntl();
    const documentQuery = useDocument(params.documentId);
    const editedItem = useAppSelector((state) => selectOutboxItem(state, params.outboxItemId));

    return (
        <Screen
            title={intl.formatMessage(actionMessages.supplement)}
            onBack={navigation.goBack}
            testID='supplement.screen'
        >
            <QueryView query={documentQuery}>
                {(document) => (
                    <SupplementForm
                        document={document}
                        editedItem={editedItem}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
