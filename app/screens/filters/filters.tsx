import {useState} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {IconButton} from '@components/icon_button';
import {QueryView} from '@components/query_view';
import {RefreshableList} from '@components/refreshable_list';
import {Screen} from '@components/screen';
import {ScreenFooter} from '@components/screen_footer';
import {FilterRow} from '@components/search/filter_row';
import {useFilters} from '@hooks/use_filters';
import {defineMessages} from '@i18n/define_messages';
import {filterMessages} from '@i18n/search_messages';

import {FilterMenu} from './components/filter_menu';

import type {SavedFilter} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'filters.title', defaultMessage: 'Filters'},
    emptyTitle: {id: 'filters.empty.title', defaultMessage: 'No saved filters yet'},
    openMenu: {id: 'filters.open_menu', defaultMessage: 'Actions for {name}'},
});

export function FiltersScreen({navigation}: RootScreenProps<'Filters'>) {
    const intl = useIntl();
    const query = useFilters();
    const [menuFilter, setMenuFilter] = useState<SavedFilter>();

    function renderRow({item}: {item: SavedFilter}) {
        const menuButton = (
            <IconButton
                icon='dots-vertical'
                color='secondaryText'
                label={intl.formatMessage(messages.openMenu, {name: item.name})}
                onPress={() => setMenuFilter(item)}
                testID='filters.menu.button'
            />
        );
        return (
            <FilterRow
                filter={item}
                button={menuButton}
            />
        );
    }

    const emptyState = (
        <EmptyState
            icon='filter-variant'
            title={intl.formatMessage(messages.emptyTitle)}
            description={intl.formatMessage(filterMessages.emptyDescription)}
        />
    );
    return (
        <Screen
            title={intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            testID='filters.screen'
        >
            <QueryView query={query}>
                {(filters) => (
                    <RefreshableList
                        data={filters}
                        keyExtractor={(item) => item.id}
                        renderItem={renderRow}
                        onRefresh={query.refetch}
                        ListEmptyComponent={emptyState}
                    />
                )}
            </QueryView>
            <ScreenFooter>
                <Button
                    label={intl.formatMessage(filterMessages.create)}
                    icon='plus'
                    onPress={() => navigation.navigate('EditFilter', {criteria: {}})}
                    testID='filters.create.button'
                />
            </ScreenFooter>
            {menuFilter && (
                <FilterMenu
                    filter={menuFilter}
                    onClose={() => setMenuFilter(undefined)}
                />
            )}
        </Screen>
    );
}
