import {useState} from 'react';
import {useIntl} from 'react-intl';

import {IconButton} from '@components/icon_button';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {useAppSelector} from '@hooks/store';
import {useDocument} from '@hooks/use_document';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedFileReplacement} from '@selectors/outbox';

import {getMenuItems} from './components/actions/document_menu';
import {DocumentView} from './components/document_view';

import type {DocumentSheetName} from './components/actions/document_sheet';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'document_detail.title', defaultMessage: 'Document'},
    menu: {id: 'document_detail.menu', defaultMessage: 'More actions'},
});

export function DocumentDetailScreen({navigation, route}: RootScreenProps<'DocumentDetail'>) {
    const intl = useIntl();
    const {documentId} = route.params;
    const documentQuery = useDocument(documentId);
    const [sheetName, setSheetName] = useState<DocumentSheetName>();

    // The menu's writes bypass the outbox, so Submit would start the approval of the old file.
    const isReplacingFile = useAppSelector((state) => selectQueuedFileReplacement(state, documentId) !== undefined);
    const hasMenu = documentQuery.data && getMenuItems(documentQuery.data).length > 0 && !isReplacingFile;

    return (
        <Screen
            title={documentQuery.data?.displayId ?? intl.formatMessage(messages.title)}
            actions={hasMenu && (
                <IconButton
                    icon='dots-horizontal'
                    label={intl.formatMessage(messages.menu)}
                    onPress={() => setSheetName('menu')}
                    testID='document_detail.menu.button'
                />
            )}
            onBack={navigation.goBack}
            testID='document_detail.screen'
        >
            <QueryView query={documentQuery}>
                {(document) => (
                    <DocumentView
                        key={document.id}
                        document={document}
                        sheetName={sheetName}
                        onChangeSheet={setSheetName}
                        onRefresh={documentQuery.refetch}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
