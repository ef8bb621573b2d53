import {FlashList} from '@shopify/flash-list';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {DocumentRow} from '@components/document_row';
import {EmptyState} from '@components/empty_state';
import {Screen} from '@components/screen';
import {Spinner} from '@components/spinner';
import {MAX_RECENT_DOCUMENT_COUNT} from '@constants/cache_limits';
import {useAppSelector} from '@hooks/store';
import {selectIsCacheLoaded, selectRecentDocuments} from '@selectors/document_cache';

import type {RootScreenProps} from '@typings/navigation';

export function RecentDocumentsScreen({navigation}: RootScreenProps<'RecentDocuments'>) {
    const intl = useIntl();
    const insets = useSafeAreaInsets();
    const documents = useAppSelector(selectRecentDocuments);
    const isLoaded = useAppSelector(selectIsCacheLoaded);

    return (
        <Screen
            title={intl.formatMessage({id: 'recent.title', defaultMessage: 'Recent'})}
            onBack={navigation.goBack}
            testID='recent_documents.screen'
        >
            <FlashList
                data={documents}
                keyExtractor={(document) => document.id}
                renderItem={({item}) => <DocumentRow document={item}/>}
                maintainVisibleContentPosition={{disabled: true}}
                contentContainerStyle={{flexGrow: 1, paddingBottom: insets.bottom}}
                ListEmptyComponent={isLoaded ? (
                    <EmptyState
                        icon='clock-outline'
                        title={intl.formatMessage({id: 'recent.empty.title', defaultMessage: 'No recent documents'})}
                        description={intl.formatMessage({id: 'recent.empty.description', defaultMessage: 'The last {count} documents that you open stay here and work without a connection.'}, {count: MAX_RECENT_DOCUMENT_COUNT})}
                    />
                ) : <Spinner/>}
            />
        </Screen>
    );
}
