import {useState} from 'react';
import {useIntl} from 'react-intl';

import {actionMessages} from '@i18n/action_messages';

import {Button} from '../button';
import {FolderField} from '../form/folder_field';

import {buildBulkItems, type BulkFormProps} from './bulk_form';

export function BulkMoveForm({documents, isSubmitting, onSubmit}: BulkFormProps) {
    const intl = useIntl();
    const [folderId, setFolderId] = useState<string>();

    return (
        <>
            <FolderField
                value={folderId}
                onChange={setFolderId}
            />
            <Button
                label={intl.formatMessage(actionMessages.move)}
                isDisabled={!folderId}
                isLoading={isSubmitting}
                onPress={() => folderId && onSubmit([{action: 'move', items: buildBulkItems(documents), folderId}])}
                testID='bulk_sheet.submit.button'
            />
        </>
    );
}
