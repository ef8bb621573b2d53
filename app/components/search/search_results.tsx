import {useMemo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {getUniqueItems} from '@client/rest/api';
import {useSearchDocumentsInfiniteQuery} from '@client/rest/search';
import {useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {searchMessages} from '@i18n/search_messages';
import {selectIsOnline} from '@selectors/device';
import {truncateText} from '@utils/format';

import {EmptyState} from '../empty_state';
import {QueryView} from '../query_view';
import {RefreshableList} from '../refreshable_list';
import {Spinner} from '../spinner';

import {SearchResultRow} from './search_result_row';

import type {SearchCriteria} from '@typings/api';

type Props = {
    criteria: SearchCriteria;
    header?: ReactElement;
    bottomInset?: number;
    onOpenResult?: () => void;
};

const MAX_QUOTED_QUERY_LENGTH = 32;

const messages = defineMessages({
    offlineDescription: {id: 'search.offline.description', defaultMessage: 'Results will appear when you are connected again. Recently opened documents are in the Documents tab.'},
    emptyTitle: {id: 'search.empty.title', defaultMessage: 'No matching documents'},
    emptyQueryTitle: {id: 'search.empty.query_title', defaultMessage: 'No results for “{query}”'},
    emptyDescription: {id: 'search.empty.description', defaultMessage: 'Try removing a condition.'},
    emptyQueryDescription: {id: 'search.empty.query_description', defaultMessage: 'Check the spelling, or try fewer words and conditions.'},
});

const styles = StyleSheet.create({
    results: {flex: 1},
    outdated: {opacity: 0.5},
});

function NoResults({query}: {query: string | undefined}) {
    const intl = useIntl();
    const quotedQuery = query && truncateText(query, MAX_QUOTED_QUERY_LENGTH);
    return (
        <EmptyState
            icon='magnify'
            title={intl.formatMessage(query ? messages.emptyQueryTitle : messages.emptyTitle, {query: quotedQuery})}
            description={intl.formatMessage(query ? messages.emptyQueryDescription : messages.emptyDescription)}
        />
    );
}

function OnlineResults({criteria, header, bottomInset, onOpenResult}: Props) {
    // Each criteria value has its own cache entry, so a late response cannot replace a newer one.
    const query = useSearchDocumentsInfiniteQuery(criteria);

    // The previous results stay, dimmed, while the next ones load, so that typing does not make the list flicker.
    const isOutdated = query.isFetching && !query.currentData && Boolean(query.data?.pages[0]?.items.length);
    const pages = (isOutdated ? query.data : query.currentData)?.pages;
    const results = useMemo(() => pages && getUniqueItems(pages), [pages]);

    return (
        <QueryView query={{...query, data: results}}>
            {(data) => (
                <View
                    aria-busy={isOutdated}
                    style={[styles.results, isOutdated && styles.outdated]}
                >
                    <RefreshableList
                        key={JSON.stringify(criteria)}
                        data={data}
                        keyExtractor={(item) => item.id}
                        renderItem={({item}) => (
                            <SearchResultRow
                                result={item}
                                onOpen={onOpenResult}
                            />
                        )}
                        keyboardDismissMode='on-drag'
                        contentContainerStyle={{paddingBottom: bottomInset}}
                        onEndReached={() => !isOutdated && query.hasNextPage && query.fetchNextPage()}
                        onRefresh={() => query.refetch({refetchCachedPages: false})}
                        ListHeaderComponent={header}
                        ListFooterComponent={query.isFetchingNextPage ? Spinner : null}
                        ListEmptyComponent={<NoResults query={criteria.query}/>}
                        testID='search.results.list'
                    />
                </View>
            )}
        </QueryView>
    );
}

/** The screen must also render `SelectionBar`. */
export function SearchResults(props: Props) {
    const intl = useIntl();
    const isOnline = useAppSelector(selectIsOnline);
    return isOnline ? <OnlineResults {...props}/> : (
        <EmptyState
            icon='airplane'
            title={intl.formatMessage(searchMessages.offlineTitle)}
            description={intl.formatMessage(messages.offlineDescription)}
        />
    );
}
