import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {FolderField} from '@components/folder_field';
import {useServices} from '@context/services';
import {logError} from '@utils/logger';

import {FileField} from '../file_field';

import {DocumentMenu, type MenuItemName} from './document_menu';
import {WriteSheet, type WriteSheetProps} from './write_sheet';

import type {NamedOutboxFile} from '@typings/outbox';

export type DocumentSheetName = 'menu' | MenuItemName;

type Props = Omit<WriteSheetProps, 'onClose'> & {
    name: DocumentSheetName;
    onChangeSheet: (name: DocumentSheetName | undefined) => void;
};

function MoveSheet(props: WriteSheetProps) {
    const [folderId, setFolderId] = useState<string>();
    return (
        <WriteSheet
            {...props}
            action='move'
            write={folderId ? {action: 'move', folderId} : undefined}
        >
            <FolderField
                value={folderId}
                excludedFolderId={props.document.folderId}
                onChange={setFolderId}
            />
        </WriteSheet>
    );
}

function ReplaceFileSheet(props: WriteSheetProps) {
    const intl = useIntl();
    const {files} = useServices();
    const [file, setFile] = useState<NamedOutboxFile>();

    // The picked file is the app's own copy, which nothing needs once it is removed or the sheet closes.
    useEffect(() => function deletePickedFile() {
        if (file) {
            files.deleteFile(file.path).catch((cause) => logError(`deleting ${file.path} failed`, cause));
        }
    }, [file, files]);

    return (
        <WriteSheet
            {...props}
            action='replace_file'
            write={file && {action: 'replace_file', file}}
        >
            <FileField
                label={intl.formatMessage({id: 'document_action.choose_file', defaultMessage: 'Choose a file'})}
                file={file}
                onChange={setFile}
            />
        </WriteSheet>
    );
}

/** Shows the document menu, or the sheet of one of its items. */
export function DocumentSheet({name, document, shownVersion, onChangeSheet}: Props) {
    const sheetProps = {document, shownVersion, onClose: () => onChangeSheet(undefined)};

    switch (name) {
        case 'menu':
            return (
                <DocumentMenu
                    document={document}
                    onSelect={onChangeSheet}
                    onClose={sheetProps.onClose}
                />
            );
        case 'move':
            return <MoveSheet {...sheetProps}/>;
        case 'replace_file':
            return <ReplaceFileSheet {...sheetProps}/>;
        default:
            return (
                <WriteSheet
                    {...sheetProps}
                    action={name}
                    write={{action: name}}
                />
            );
    }
}
