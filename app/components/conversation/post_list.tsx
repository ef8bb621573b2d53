import {FlashList, type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {useEffect, useMemo, useRef, type ComponentProps, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {GUTTER} from '@constants/theme';

import {Notice} from '../notice';
import {QueryView} from '../query_view';

import {PostRow, type Post} from './post_row';
import {QueuedPostRow, type QueuedPost} from './queued_post_row';

type Row = Post | QueuedPost;

type Props = {

    /** Its data is ordered newest first, and its next page holds older posts. */
    query: ComponentProps<typeof QueryView<Post[]>>['query'] & {hasNextPage: boolean; fetchNextPage: () => unknown};
    queuedPosts: QueuedPost[];
    emptyState: ReactElement;
};

const POSITION_OPTIONS = {startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2};

const styles = StyleSheet.create({
    content: {paddingHorizontal: GUTTER},
    header: {paddingVertical: 8},
});

// The key keeps a recycled row from inheriting the open sheet of another item.
function renderRow({item}: ListRenderItemInfo<Row>) {
    return 'payload' in item ? (
        <QueuedPostRow
            key={item.id}
            item={item}
        />
    ) : <PostRow post={item}/>;
}

/** A conversation with its newest post at the bottom, followed by the user's unsent posts. */
export function PostList({query, queuedPosts, emptyState}: Props) {
    const intl = useIntl();
    const list = useRef<FlashListRef<Row>>(null);
    const {data: posts, error, hasNextPage, fetchNextPage} = query;
    const rows = useMemo(() => [...[...posts ?? []].reverse(), ...queuedPosts], [posts, queuedPosts]);
    const lastQueuedId = queuedPosts.at(-1)?.id;

    useEffect(() => {
        if (lastQueuedId) {
            list.current?.scrollToEnd();
        }
    }, [lastQueuedId]);

    if (rows.length === 0) {
        return <QueryView query={query}>{() => emptyState}</QueryView>;
    }
    return (
        <QueryView query={{...query, data: rows}}>
            {() => (
                <FlashList
                    ref={list}
                    data={rows}
                    keyExtractor={({id}) => id}
                    renderItem={renderRow}
                    maintainVisibleContentPosition={POSITION_OPTIONS}
                    onStartReached={() => hasNextPage && fetchNextPage()}
                    keyboardShouldPersistTaps='handled'
                    contentContainerStyle={styles.content}
                    ListHeaderComponentStyle={styles.header}
                    ListHeaderComponent={error && !posts ? (
                        <Notice
                            tone='info'
                            text={intl.formatMessage({id: 'conversation.history_unavailable', defaultMessage: 'Earlier messages could not be loaded.'})}
                        />
                    ) : null}
                    testID='post.list'
                />
            )}
        </QueryView>
    );
}
