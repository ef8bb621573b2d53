import {useState} from 'react';
import {useIntl} from 'react-intl';

import {IconButton} from '@components/icon_button';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {useDocument} from '@hooks/use_document';
import {defineMessages} from '@i18n/define_messages';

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
    const documentQuery = useDocument(route.params.documentId);
    const [sheetName, setSheetName] = useState<DocumentSheetName>();
    const hasMenu = documentQuery.data && getMenuItems(documentQuery.data).length > 0;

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
