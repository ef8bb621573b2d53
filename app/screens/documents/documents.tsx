import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {useGetFoldersQuery} from '@client/rest/folders';
import {SelectionBar} from '@components/bulk/selection_bar';
import {QueryView} from '@components/query_view';
import {TabScreen} from '@components/tab_screen';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {useOfflineQuery} from '@hooks/use_offline_query';
import {tabMessages} from '@i18n/tab_messages';
import {createAncestorLookup} from '@utils/folder_tree';

import {Breadcrumbs} from './components/breadcrumbs';
import {FolderContents} from './components/folder_contents';
import {RootFolderList} from './components/root_folder_list';
import {ScanButton} from './components/scan_button';
import {SortButton} from './components/sort_button';

import type {DocumentSort} from '@typings/api';

export function DocumentsScreen() {
    const intl = useIntl();
    const isFocused = useIsFocused();
    const foldersQuery = useOfflineQuery('folders', useGetFoldersQuery());
    const [openFolderId, setOpenFolderId] = useState<string | null>(null);
    const [sort, setSort] = useState<DocumentSort>('updated');
    const openFolder = foldersQuery.data?.items.find((folder) => folder.id === openFolderId);

    // A tab stays mounted, and other users' uploads change the counts meanwhile.
    const {refetch: refetchFolders} = foldersQuery;
    useEffect(() => {
        if (isFocused) {
            refetchFolders();
        }
    }, [isFocused, refetchFolders]);

    const openParentFolder = () => setOpenFolderId(openFolder?.parentId ?? null);
    useHardwareBack(openParentFolder, isFocused && openFolder !== undefined);

    const listProps = {onOpenFolder: setOpenFolderId, onRefreshFolders: refetchFolders};
    return (
        <TabScreen
            title={openFolder?.name ?? intl.formatMessage(tabMessages.Documents)}
            actions={openFolder && (
                <SortButton
                    sort={sort}
                    onChange={setSort}
                />
            )}
            onBack={openFolder && openParentFolder}
            testID='documents.screen'
        >
            <QueryView query={foldersQuery}>
                {({items: folders}) => (openFolder ? (
                    <>
                        <Breadcrumbs
                            folder={openFolder}
                            ancestors={createAncestorLookup(folders)(openFolder)}
                            onOpenFolder={setOpenFolderId}
                        />
                        <FolderContents
                            key={`${openFolder.id}/${sort}`}
                            {...listProps}
                            folders={folders}
                            folderId={openFolder.id}
                            sort={sort}
                        />
                    </>
                ) : (
                    <RootFolderList
                        {...listProps}
                        folders={folders}
                    />
                ))}
            </QueryView>
            <ScanButton/>
            <SelectionBar/>
        </TabScreen>
    );
}
