import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';

import {useGetFoldersQuery} from '@client/rest/folders';
import {QueryView} from '@components/query_view';
import {TabScreen} from '@components/tab_screen';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {tabMessages} from '@i18n/tab_messages';

import {FolderContents} from './components/folder_contents';
import {ScanButton} from './components/scan_button';

export function DocumentsScreen() {
    const intl = useIntl();
    const isFocused = useIsFocused();
    const foldersQuery = useGetFoldersQuery();
    const [openFolderId, setOpenFolderId] = useState<string | null>(null);
    const openFolder = foldersQuery.data?.items.find((folder) => folder.id === openFolderId);

    const openParentFolder = () => setOpenFolderId(openFolder?.parentId ?? null);
    useHardwareBack(openParentFolder, isFocused && openFolder !== undefined);

    return (
        <TabScreen
            title={openFolder?.name ?? intl.formatMessage(tabMessages.Documents)}
            onBack={openFolder && openParentFolder}
            testID='documents.screen'
        >
            <QueryView query={foldersQuery}>
                {({items}) => (
                    <FolderContents
                        key={openFolder?.id}
                        folderId={openFolder?.id}
                        subfolders={items.filter((folder) => folder.parentId === (openFolder?.id ?? null))}
                        onOpenFolder={setOpenFolderId}
                        onRefreshFolders={foldersQuery.refetch}
                    />
                )}
            </QueryView>
            <ScanButton/>
        </TabScreen>
    );
}
