import {useIntl} from 'react-intl';

import {EmptyState} from '@components/empty_state';
import {RefreshableList} from '@components/refreshable_list';
import {defineMessages} from '@i18n/define_messages';

import {FolderRow} from './folder_row';
import {RecentDocumentsRow} from './recent_documents_row';
import {SCAN_BUTTON_CLEARANCE} from './scan_button';

import type {Folder} from '@typings/api';

type Props = {
    folders: Folder[];
    onOpenFolder: (folderId: string) => void;
    onRefreshFolders: () => Promise<unknown>;
};

const messages = defineMessages({
    emptyTitle: {id: 'documents.no_folders.title', defaultMessage: 'No folders for you yet'},
    emptyDescription: {id: 'documents.no_folders.description', defaultMessage: 'Ask your administrator for access to the folders that you need.'},
});

/** The top level of the tree, which holds folders only. */
export function RootFolderList({folders, onOpenFolder, onRefreshFolders}: Props) {
    const intl = useIntl();
    return (
        <RefreshableList
            data={folders.filter(({parentId}) => parentId === null)}
            keyExtractor={(folder) => folder.id}
            renderItem={({item}) => (
                <FolderRow
                    folder={item}
                    onOpen={onOpenFolder}
                />
            )}
            contentContainerStyle={SCAN_BUTTON_CLEARANCE}
            onRefresh={onRefreshFolders}
            ListHeaderComponent={RecentDocumentsRow}
            ListEmptyComponent={(
                <EmptyState
                    icon='folder-outline'
                    title={intl.formatMessage(messages.emptyTitle)}
                    description={intl.formatMessage(messages.emptyDescription)}
                />
            )}
        />
    );
}
