import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {GroupHeading} from '@components/group_heading';
import {IconButton} from '@components/icon_button';
import {Notice} from '@components/notice';
import {OptionRow} from '@components/option_row';
import {QueryView} from '@components/query_view';
import {FilterRow} from '@components/search/filter_row';
import {SecondaryText} from '@components/secondary_text';
import {GUTTER} from '@constants/theme';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useFilters} from '@hooks/use_filters';
import {defineMessages} from '@i18n/define_messages';
import {filterMessages, searchMessages} from '@i18n/search_messages';
import {selectIsOnline} from '@selectors/device';
import {recentQueryRemoved} from '@store/recent_queries';

type Props = {
    onSelectQuery: (query: string) => void;
};

const messages = defineMessages({
    recent: {id: 'search.recent', defaultMessage: 'Recent searches'},
    removeRecent: {id: 'search.recent.remove', defaultMessage: 'Remove “{query}” from recent searches'},
    filters: {id: 'search.saved_filters', defaultMessage: 'Saved filters'},
    manageFilters: {id: 'search.manage_filters', defaultMessage: 'Manage'},
});

const styles = StyleSheet.create({
    notice: {paddingHorizontal: GUTTER, paddingTop: GUTTER},
    recentRow: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: GUTTER, paddingRight: 8},
    recentQuery: {flex: 1},
    filtersHeading: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingRight: 4},
    manageButton: {marginTop: 4},
    hint: {paddingHorizontal: GUTTER},
});

function RecentQueries({onSelectQuery}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const queries = useAppSelector((state) => state.recentQueries);

    return queries.length > 0 && (
        <>
            <GroupHeading title={intl.formatMessage(messages.recent)}/>
            {queries.map((query) => (
                <View
                    key={query}
                    style={styles.recentRow}
                >
                    <View style={styles.recentQuery}>
                        <OptionRow
                            icon='clock-outline'
                            label={query}
                            maxLabelLineCount={1}
                            onPress={() => onSelectQuery(query)}
                        />
                    </View>
                    <IconButton
                        icon='close'
                        color='secondaryText'
                        label={intl.formatMessage(messages.removeRecent, {query})}
                        onPress={() => dispatch(recentQueryRemoved(query))}
                    />
                </View>
            ))}
        </>
    );
}

function SavedFilters() {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const query = useFilters();

    const hint = (
        <SecondaryText style={styles.hint}>{intl.formatMessage(filterMessages.emptyDescription)}</SecondaryText>
    );
    return (
        <>
            <View style={styles.filtersHeading}>
                <GroupHeading title={intl.formatMessage(messages.filters)}/>
                <Button
                    label={intl.formatMessage(messages.manageFilters)}
                    variant='link'
                    isCompact={true}
                    onPress={() => navigation.navigate('Filters')}
                    style={styles.manageButton}
                    testID='search.filters.button'
                />
            </View>
            <QueryView query={query}>
                {(filters) => (filters.length === 0 ? hint : filters.map((filter) => (
                    <FilterRow
                        key={filter.id}
                        filter={filter}
                    />
                )))}
            </QueryView>
        </>
    );
}

/** The content of the Search tab while no query or chip is set. */
export function SearchStart({onSelectQuery}: Props) {
    const intl = useIntl();
    const isOnline = useAppSelector(selectIsOnline);
    return (
        <ScrollView
            keyboardShouldPersistTaps='handled'
            keyboardDismissMode='on-drag'
        >
            {!isOnline && (
                <View style={styles.notice}>
                    <Notice
                        tone='info'
                        text={intl.formatMessage(searchMessages.offlineTitle)}
                    />
                </View>
            )}
            <RecentQueries onSelectQuery={onSelectQuery}/>
            <SavedFilters/>
        </ScrollView>
    );
}
