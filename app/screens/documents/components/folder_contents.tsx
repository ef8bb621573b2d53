import {skipToken} from '@reduxjs/toolkit/query/react';
import {useIntl} from 'react-intl';

import {useGetFolderDocumentsInfiniteQuery} from '@client/rest/folders';
import {DocumentRow} from '@components/document_row';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {RefreshableList} from '@components/refreshable_list';

import {FolderRow} from './folder_row';
import {SCAN_BUTTON_CLEARANCE} from './scan_button';

import type {Folder} from '@typings/api';

type Props = {

    /** Undefined at the top level, which holds folders only. */
    folderId: string | undefined;
    subfolders: Folder[];
    onOpenFolder: (folderId: string) => void;
    onRefreshFolders: () => Promise<unknown>;
};

export function FolderContents({folderId, subfolders, onOpenFolder, onRefreshFolders}: Props) {
    const intl = useIntl();
    const query = useGetFolderDocumentsInfiniteQuery(folderId ? {folderId} : skipToken);

    return (
        <QueryView query={{...query, data: folderId ? query.currentData?.pages : []}}>
            {(pages) => (
                <RefreshableList
                    data={[...subfolders, ...pages.flatMap((page) => page.items)]}
                    keyExtractor={(item) => item.id}
                    getItemType={(item) => ('displayId' in item ? 'document' : 'folder')}
                    renderItem={({item}) => ('displayId' in item ? <DocumentRow document={item}/> : (
                        <FolderRow
                            folder={item}
                            onOpen={onOpenFolder}
                        />
                    ))}
                    contentContainerStyle={SCAN_BUTTON_CLEARANCE}
                    onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                    onRefresh={() => Promise.all([onRefreshFolders(), folderId && query.refetch()])}
                    ListEmptyComponent={(
                        <EmptyState
                            icon='folder-outline'
                            title={intl.formatMessage({id: 'documents.empty.title', defaultMessage: 'No documents here yet'})}
                            description={intl.formatMessage({id: 'documents.empty.description', defaultMessage: 'Tap + to scan one. Paraph files it for you.'})}
                        />
                    )}
                />
            )}
        </QueryView>
    );
}
