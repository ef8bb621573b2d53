import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {getUniqueItems} from '@client/rest/api';
import {useGetFolderDocumentsInfiniteQuery} from '@client/rest/folders';
import {DocumentRow} from '@components/document_row';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {RefreshableList} from '@components/refreshable_list';
import {Spinner} from '@components/spinner';

import {FolderRow} from './folder_row';
import {SCAN_BUTTON_CLEARANCE} from './scan_button';

import type {Document, DocumentSort, Folder} from '@typings/api';

type Props = {
    folderId: string;
    sort: DocumentSort;

    /** The whole tree. */
    folders: Folder[];
    onOpenFolder: (folderId: string) => void;
    onRefreshFolders: () => Promise<unknown>;
};

/** Lists a folder's subfolders, then its documents. */
export function FolderContents({folderId, sort, folders, onOpenFolder, onRefreshFolders}: Props) {
    const intl = useIntl();
    const query = useGetFolderDocumentsInfiniteQuery({folderId, sort});
    const pages = query.currentData?.pages;

    const rows = useMemo(() => pages && [
        ...folders.filter(({parentId}) => parentId === folderId),
        ...getUniqueItems(pages),
    ], [folders, folderId, pages]);

    function renderRow({item}: {item: Folder | Document}) {
        return 'displayId' in item ? (
            <DocumentRow
                document={item}
                isSelectable={true}
                showsDueTime={sort === 'due'}
            />
        ) : (
            <FolderRow
                folder={item}
                onOpen={onOpenFolder}
            />
        );
    }

    return (
        <QueryView query={{...query, data: rows}}>
            {(data) => (
                <RefreshableList
                    data={data}
                    keyExtractor={(item) => item.id}
                    getItemType={(item) => ('displayId' in item ? 'document' : 'folder')}
                    renderItem={renderRow}
                    contentContainerStyle={SCAN_BUTTON_CLEARANCE}
                    onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                    onRefresh={() => Promise.all([onRefreshFolders(), query.refetch({refetchCachedPages: false})])}
                    ListFooterComponent={query.isFetchingNextPage ? Spinner : null}
                    ListEmptyComponent={(
                        <EmptyState
                            icon='folder-outline'
                            title={intl.formatMessage({id: 'documents.empty.title', defaultMessage: 'No documents here yet'})}
                            description={intl.formatMessage({id: 'documents.empty.description', defaultMessage: 'Tap + to scan one. Paraph files it for you.'})}
                        />
                    )}
                    testID='documents.list'
                />
            )}
        </QueryView>
    );
}
