import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {Sheet} from '@components/sheet/sheet';
import {useSnackBar} from '@context/snack_bar';
import {useDocumentWrite} from '@hooks/use_document_write';
import {actionMessages} from '@i18n/action_messages';
import {defineMessages} from '@i18n/define_messages';

import {WriteButton} from '../write_button';

import type {MenuItemName} from './document_menu';
import type {ShownVersion} from '../../use_shown_version';
import type {DocumentWrite} from '@client/rest/document_writes';
import type {DocumentDetail} from '@typings/api';
import type {ReactNode} from 'react';

export type WriteSheetProps = {
    document: DocumentDetail;
    shownVersion: ShownVersion;
    onClose: () => void;
};

type Props = WriteSheetProps & {
    action: Exclude<MenuItemName, 'replace_file'>;

    /** Undefined until the inputs in `children` are complete. */
    write: DocumentWrite | undefined;
    children?: ReactNode;
};

const descriptionMessages = defineMessages({
    move: {id: 'document_action.move.description', defaultMessage: 'The folder decides who can see this document and work on its tasks.'},
    withdraw: {id: 'document_action.withdraw.description', defaultMessage: 'Open tasks are cancelled and the document becomes a draft. You can correct it and submit it again.'},
    submit: {id: 'document_action.submit.description', defaultMessage: 'Approval starts from the first stage. A type that needs no approval goes straight to the archive.'},
    archive: {id: 'document_action.archive.description', defaultMessage: 'The document stays in its folder and in search. You can restore it later.'},
    restore: {id: 'document_action.restore.description', defaultMessage: 'The document returns to the status that it had before, or becomes a draft.'},
});

const successMessages = defineMessages({
    move: {id: 'document_action.move.success', defaultMessage: 'Document moved.'},
    withdraw: {id: 'document_action.withdraw.success', defaultMessage: 'Document withdrawn.'},
    submit: {id: 'document_action.submit.success', defaultMessage: 'Document submitted.'},
    archive: {id: 'document_action.archive.success', defaultMessage: 'Document archived.'},
    restore: {id: 'document_action.restore.success', defaultMessage: 'Document restored.'},
});

/** Explains one action of the document menu and sends it after confirmation. */
export function WriteSheet({action, write, document, shownVersion, onClose, children}: Props) {
    const intl = useIntl();
    const showSnackBar = useSnackBar();
    const {writeDocument, error, isWriting} = useDocumentWrite(document.id, shownVersion.version);
    const label = intl.formatMessage(actionMessages[action]);

    async function submitWrite() {
        if (write && await writeDocument(write)) {
            showSnackBar({tone: 'success', text: intl.formatMessage(successMessages[action])});
            onClose();
        }
    }

    return (
        <Sheet
            title={label}
            isLocked={isWriting}
            onClose={() => isWriting || onClose()}
            testID='write_sheet'
        >
            <AppText>{intl.formatMessage(descriptionMessages[action])}</AppText>
            {children}
            <WriteButton
                shownVersion={shownVersion}
                error={error}
                label={label}
                variant={action === 'withdraw' ? 'destructive' : 'filled'}
                isDisabled={!write}
                isLoading={isWriting}
                onPress={submitWrite}
                testID='write_sheet.submit.button'
            />
        </Sheet>
    );
}
