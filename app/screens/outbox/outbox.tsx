import {useState} from 'react';
import {useIntl} from 'react-intl';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {flushOutbox} from '@actions/remote/outbox';
import {EmptyState} from '@components/empty_state';
import {OutboxItemSheet} from '@components/outbox/outbox_item_sheet';
import {RefreshableList} from '@components/refreshable_list';
import {Screen} from '@components/screen';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {selectOutboxItems} from '@selectors/outbox';

import {OutboxRow} from './components/outbox_row';

import type {RootScreenProps} from '@typings/navigation';

export function OutboxScreen({navigation}: RootScreenProps<'Outbox'>) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const insets = useSafeAreaInsets();
    const items = useAppSelector(selectOutboxItems);
    const [openItemId, setOpenItemId] = useState<string>();
    const openItem = items.find((item) => item.id === openItemId);

    return (
        <Screen
            title={intl.formatMessage({id: 'outbox.title', defaultMessage: 'Outbox'})}
            onBack={navigation.goBack}
            testID='outbox.screen'
        >
            <RefreshableList
                data={items}
                keyExtractor={(item) => item.id}
                renderItem={({item}) => (
                    <OutboxRow
                        item={item}
                        onPress={() => setOpenItemId(item.id)}
                    />
                )}
                contentContainerStyle={{paddingBottom: insets.bottom}}
                onRefresh={() => dispatch(flushOutbox())}
                ListEmptyComponent={(
                    <EmptyState
                        icon='check'
                        title={intl.formatMessage({id: 'outbox.empty.title', defaultMessage: 'Everything is sent'})}
                        description={intl.formatMessage({id: 'outbox.empty.description', defaultMessage: 'Decisions, comments and scans wait here when there is no connection.'})}
                    />
                )}
            />
            {openItem && (
                <OutboxItemSheet
                    item={openItem}
                    onClose={() => setOpenItemId(undefined)}
                />
            )}
        </Screen>
    );
}
