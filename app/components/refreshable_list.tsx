import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import {useSubmit} from '@hooks/use_submit';

type Props<Item> = Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> & {
    onRefresh: () => Promise<unknown>;
};

// FlashList keeps the first visible row in position by default, which hides rows that arrive at the top.
const POSITION_OPTIONS = {disabled: true};

const styles = StyleSheet.create({
    emptyContent: {flexGrow: 1},
});

/** A virtualized list with pull to refresh. Background refetches show no indicator. */
export function RefreshableList<Item>({onRefresh, ...listProps}: Props<Item>) {
    const [refreshList, isRefreshing] = useSubmit(onRefresh);
    return (
        <FlashList
            maintainVisibleContentPosition={POSITION_OPTIONS}
            keyboardShouldPersistTaps='handled'
            {...listProps}
            contentContainerStyle={listProps.data?.length ? listProps.contentContainerStyle : styles.emptyContent}
            refreshing={isRefreshing}
            onRefresh={refreshList}
        />
    );
}
