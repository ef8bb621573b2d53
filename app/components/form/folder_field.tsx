import {useIntl} from 'react-intl';

import {useGetFoldersQuery} from '@client/rest/folders';
import {useOfflineQuery} from '@hooks/use_offline_query';
import {defineMessages} from '@i18n/define_messages';
import {createAncestorLookup} from '@utils/folder_tree';

import {Notice} from '../notice';
import {QueryView} from '../query_view';

import {SelectField} from './select_field';

import type {Folder} from '@typings/api';

type Props = {
    value: string | undefined;
    excludedFolderId?: string;
    onChange: (folderId: string) => void;
};

const messages = defineMessages({
    folder: {id: 'move.folder', defaultMessage: 'Destination folder'},
    noFolders: {id: 'move.no_folders', defaultMessage: 'There is no other folder that you can add documents to.'},
});

function buildOptions(folders: Folder[], excludedFolderId: string | undefined) {
    const getAncestors = createAncestorLookup(folders);
    return folders.filter(({id, canWrite}) => canWrite && id !== excludedFolderId).map((folder) => ({
        value: folder.id,
        label: folder.name,
        description: getAncestors(folder).map(({name}) => name).join(' / ') || undefined,
    }));
}

/** Selects the target of a move from the folders that the user can write to. */
export function FolderField({value, excludedFolderId, onChange}: Props) {
    const intl = useIntl();
    const query = useOfflineQuery('folders', useGetFoldersQuery());

    return (
        <QueryView query={{...query, data: query.data && buildOptions(query.data.items, excludedFolderId)}}>
            {(options) => (options.length === 0 ? (
                <Notice
                    tone='info'
                    text={intl.formatMessage(messages.noFolders)}
                />
            ) : (
                <SelectField
                    label={intl.formatMessage(messages.folder)}
                    options={options}
                    value={value}
                    onChange={onChange}
                    testID='move.folder.select'
                />
            ))}
        </QueryView>
    );
}
