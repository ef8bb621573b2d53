import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, ScrollView, View} from 'react-native';

import {SelectionBar} from '@components/bulk/selection_bar';
import {Button} from '@components/button';
import {CriteriaChips} from '@components/search/criteria_chips';
import {SearchResults} from '@components/search/search_results';
import {TabScreen} from '@components/tab_screen';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppDispatch} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {SEARCH_DEBOUNCE_MS, useDebouncedValue} from '@hooks/use_debounced_value';
import {defineMessages} from '@i18n/define_messages';
import {tabMessages} from '@i18n/tab_messages';
import {recentQueryAdded} from '@store/recent_queries';
import {areCriteriaEqual} from '@utils/search_criteria';

import {SearchField} from './components/search_field';
import {SearchStart} from './components/search_start';

import type {SearchCriteria} from '@typings/api';

const messages = defineMessages({
    saveAsFilter: {id: 'search.save_as_filter', defaultMessage: 'Save as filter'},
    reset: {id: 'search.reset', defaultMessage: 'Reset'},
});

const useStyles = createStylesHook((theme) => ({
    controls: {paddingBottom: 4, backgroundColor: theme.groupedBackground},
    chips: {gap: 8, paddingHorizontal: GUTTER},
    actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 4},
}));

export function SearchScreen() {
    const intl = useIntl();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const navigation = useAppNavigation();
    const [text, setText] = useState('');
    const [chipCriteria, setChipCriteria] = useState<SearchCriteria>({});

    const typedQuery = text.trim() || undefined;
    const criteria = {...chipCriteria, query: useDebouncedValue(typedQuery, typedQuery ? SEARCH_DEBOUNCE_MS : 0)};

    function commitQuery() {
        Keyboard.dismiss();
        if (typedQuery) {
            dispatch(recentQueryAdded(typedQuery));
        }
    }

    function resetSearch() {
        setText('');
        setChipCriteria({});
    }

    const resultActions = (
        <View style={styles.actions}>
            <Button
                label={intl.formatMessage(messages.saveAsFilter)}
                icon='bookmark-outline'
                variant='link'
                isCompact={true}
                onPress={() => navigation.navigate('EditFilter', {criteria: {...chipCriteria, query: typedQuery}})}
                testID='search.save_filter.button'
            />
            <Button
                label={intl.formatMessage(messages.reset)}
                variant='link'
                isCompact={true}
                onPress={resetSearch}
                testID='search.reset.button'
            />
        </View>
    );
    return (
        <TabScreen
            title={intl.formatMessage(tabMessages.Search)}
            testID='search.screen'
        >
            <View style={styles.controls}>
                <SearchField
                    value={text}
                    onChange={setText}
                    onSubmit={commitQuery}
                />
                <ScrollView
                    horizontal={true}
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps='handled'
                    contentContainerStyle={styles.chips}
                >
                    <CriteriaChips
                        criteria={chipCriteria}
                        onChange={setChipCriteria}
                    />
                </ScrollView>
            </View>
            {areCriteriaEqual(criteria, {}) ? <SearchStart onSelectQuery={setText}/> : (
                <SearchResults
                    criteria={criteria}
                    header={resultActions}
                    onOpenResult={commitQuery}
                />
            )}
            <SelectionBar/>
        </TabScreen>
    );
}
