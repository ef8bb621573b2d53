import {useState} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {Sheet} from '@components/sheet/sheet';
import {useAppStore} from '@hooks/store';
import {useDraft} from '@hooks/use_draft';
import {useSubmit} from '@hooks/use_submit';
import {actionMessages} from '@i18n/action_messages';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedFileReplacement} from '@selectors/outbox';

import {FileField} from '../file_field';
import {WriteButton} from '../write_button';

import type {WriteSheetProps} from './write_sheet';
import type {NamedOutboxFile} from '@typings/outbox';
import type {AppError} from '@typings/result';

const messages = defineMessages({
    description: {id: 'document_action.replace_file.description', defaultMessage: 'The new file takes the place of the main file. Attachments stay.'},
});

/** Queues a new main file. When the document has a failed replacement, the sheet edits that item. */
export function ReplaceFileSheet({document: {id: documentId, title}, shownVersion, onClose}: WriteSheetProps) {
    const intl = useIntl();
    const store = useAppStore();
    const [editedItem] = useState(() => selectQueuedFileReplacement(store.getState(), documentId));
    const initialFiles: NamedOutboxFile[] = editedItem?.files ?? [];
    const draft = useDraft(`replace_file/${documentId}`, {files: initialFiles}, editedItem);
    const [error, setError] = useState<AppError>();
    const [file] = draft.value.files;
    const label = intl.formatMessage(actionMessages.replace_file);

    const [submitFile, isSubmitting] = useSubmit(async (newFile: NamedOutboxFile) => {
        const payload = {documentId, version: shownVersion.version};
        const result = await draft.enqueueDraft({kind: 'fileReplacement', payload, title, files: [newFile]});
        setError(result.error);
        if (result.data) {
            onClose();
        }
    });

    function cancelReplacement() {
        draft.discardDraft();
        onClose();
    }

    return (
        <Sheet
            title={label}
            onClose={cancelReplacement}
            testID='write_sheet'
        >
            <AppText>{intl.formatMessage(messages.description)}</AppText>
            <FileField
                label={intl.formatMessage(commonMessages.chooseFile)}
                file={file}
                onChange={(newFile) => draft.setValue({files: newFile ? [newFile] : []})}
            />
            <WriteButton
                shownVersion={shownVersion}
                error={error}
                label={label}
                isDisabled={!file}
                isLoading={isSubmitting}
                onPress={() => file && submitFile(file)}
                testID='write_sheet.submit.button'
            />
        </Sheet>
    );
}
