import {useIntl} from 'react-intl';
import {RefreshControl, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {useDocument} from '@hooks/use_document';
import {useSubmit} from '@hooks/use_submit';

import {DocumentHeading} from './components/document_heading';
import {MetadataSection} from './components/metadata_section';
import {TaskFooter} from './components/task/task_footer';
import {TimelineSection} from './components/timeline/timeline_section';

import type {RootScreenProps} from '@typings/navigation';

export function DocumentDetailScreen({navigation, route}: RootScreenProps<'DocumentDetail'>) {
    const intl = useIntl();
    const insets = useSafeAreaInsets();
    const documentQuery = useDocument(route.params.documentId);
    const [refreshDocument, isRefreshing] = useSubmit(documentQuery.refetch);

    return (
        <Screen
            title={documentQuery.data?.displayId ?? intl.formatMessage({id: 'document_detail.title', defaultMessage: 'Document'})}
            onBack={navigation.goBack}
            testID='document_detail.screen'
        >
            <QueryView query={documentQuery}>
                {(document) => (
                    <>
                        <ScrollView
                            contentContainerStyle={{paddingBottom: insets.bottom}}
                            refreshControl={(
                                <RefreshControl
                                    refreshing={isRefreshing}
                                    onRefresh={refreshDocument}
                                />
                            )}
                        >
                            <DocumentHeading document={document}/>
                            <MetadataSection document={document}/>
                            <TimelineSection document={document}/>
                        </ScrollView>
                        <TaskFooter document={document}/>
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
