import {useState} from 'react';

import {FolderField} from '@components/form/folder_field';

import {DocumentMenu, type MenuItemName} from './document_menu';
import {ReplaceFileSheet} from './replace_file_sheet';
import {WriteSheet, type WriteSheetProps} from './write_sheet';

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
