import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {useGetReadersInfiniteQuery} from '@client/rest/discussions';
import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {TextField} from '@components/form/text_field';
import {OptionRow} from '@components/option_row';
import {QueryView} from '@components/query_view';
import {ScreenFooter} from '@components/screen_footer';
import {GUTTER} from '@constants/theme';
import {useSnackBar} from '@context/snack_bar';
import {MAX_INVITED_PARTICIPANT_COUNT, MAX_READER_QUERY_LENGTH} from '@contract/limits';
import {useAppSelector} from '@hooks/store';
import {SEARCH_DEBOUNCE_MS, useDebouncedValue} from '@hooks/use_debounced_value';
import {defineMessages} from '@i18n/define_messages';
import {selectCurrentUser} from '@selectors/session';

import type {Reader} from '@typings/api';

type Props = {
    documentId: string;
    participants: Reader[];
    onChange: (participants: Reader[]) => void;
    onDone: () => void;
};

const messages = defineMessages({
    search: {id: 'participant_picker.search', defaultMessage: 'Search by name or email'},
    emptyTitle: {id: 'participant_picker.empty.title', defaultMessage: 'Nobody found'},
    emptyDescription: {id: 'participant_picker.empty.description', defaultMessage: 'Only people who can open this document are listed.'},
    tooMany: {id: 'participant_picker.too_many', defaultMessage: 'You can choose up to {maxCount} people.'},
    done: {id: 'participant_picker.done', defaultMessage: '{count, plural, =0 {Done} other {Done (#)}}'},
});

const styles = StyleSheet.create({
    search: {paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8},
    list: {flexGrow: 1, paddingHorizontal: GUTTER},
});

/** Chooses among the document's readers. The server searches and pages them. */
export function ParticipantPicker({documentId, participants, onChange, onDone}: Props) {
    const intl = useIntl();
    const showSnackBar = useSnackBar();
    const currentUserId = useAppSelector((state) => selectCurrentUser(state)?.id);
    const [searchText, setSearchText] = useState('');
    const debouncedText = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
    const query = useGetReadersInfiniteQuery({documentId, query: debouncedText});
    const readers = useMemo(
        () => query.currentData?.pages.flatMap(({items}) => items).filter(({id}) => id !== currentUserId),
        [query.currentData, currentUserId],
    );
    const isParticipant = (reader: Reader) => participants.some(({id}) => id === reader.id);

    function toggleReader(reader: Reader) {
        if (isParticipant(reader)) {
            onChange(participants.filter(({id}) => id !== reader.id));
        } else if (participants.length < MAX_INVITED_PARTICIPANT_COUNT) {
            onChange([...participants, reader]);
        } else {
            const text = intl.formatMessage(messages.tooMany, {maxCount: MAX_INVITED_PARTICIPANT_COUNT});
            showSnackBar({tone: 'error', text});
        }
    }

    return (
        <>
            <View style={styles.search}>
                <TextField
                    label={intl.formatMessage(messages.search)}
                    value={searchText}
                    maxLength={MAX_READER_QUERY_LENGTH}
                    autoCorrect={false}
                    onChangeText={setSearchText}
                    testID='participant_picker.search.input'
                />
            </View>
            <QueryView query={{...query, data: readers}}>
                {(loadedReaders) => (
                    <FlashList
                        data={loadedReaders}
                        keyExtractor={({id}) => id}
                        keyboardShouldPersistTaps='handled'
                        contentContainerStyle={styles.list}
                        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
                        renderItem={({item}) => (
                            <OptionRow
                                role='checkbox'
                                label={item.displayName}
                                description={item.email}
                                isChecked={isParticipant(item)}
                                onPress={() => toggleReader(item)}
                            />
                        )}
                        ListEmptyComponent={(
                            <EmptyState
                                icon='account-outline'
                                title={intl.formatMessage(messages.emptyTitle)}
                                description={intl.formatMessage(messages.emptyDescription)}
                            />
                        )}
                    />
                )}
            </QueryView>
            <ScreenFooter>
                <Button
                    label={intl.formatMessage(messages.done, {count: participants.length})}
                    onPress={onDone}
                    testID='participant_picker.done.button'
                />
            </ScreenFooter>
        </>
    );
}
