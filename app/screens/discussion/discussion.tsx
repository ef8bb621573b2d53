import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {useGetDiscussionQuery, useGetMessagesInfiniteQuery} from '@client/rest/discussions';
import {Composer} from '@components/conversation/composer';
import {VISIBILITY_ICONS} from '@components/conversation/discussion_row';
import {KeyboardAvoidingScreen} from '@components/conversation/keyboard_avoiding_screen';
import {PostList} from '@components/conversation/post_list';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {useAppSelector} from '@hooks/store';
import {visibilityDescriptionMessages} from '@i18n/conversation_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectCacheEntry} from '@selectors/document_cache';
import {selectQueuedMessages} from '@selectors/posts';
import {isTransientError, toAppError} from '@utils/errors';

import {ParticipantsBar} from './components/participants_bar';

import type {Discussion} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'discussion.title', defaultMessage: 'Discussion'},
    composerLabel: {id: 'discussion.composer', defaultMessage: 'Write a message'},
    emptyTitle: {id: 'discussion.empty.title', defaultMessage: 'No messages yet'},
});

/** Falls back to the copy in the stored document. A refused discussion has no data, and a shown one has no error. */
function useDiscussion(documentId: string, discussionId: string) {
    const {currentData, error, isFetching, refetch} = useGetDiscussionQuery({documentId, discussionId});
    const storedDiscussion = useAppSelector((state) => (
        selectCacheEntry(state, documentId)?.document.discussions.find(({id}) => id === discussionId)
    ));
    const isRefused = error !== undefined && !isTransientError(toAppError(error));
    const data = isRefused ? undefined : currentData ?? storedDiscussion;
    return {data, error: data ? undefined : error, isFetching, refetch};
}

function MessageList({discussion: {id: discussionId, documentId, visibility}}: {discussion: Discussion}) {
    const intl = useIntl();
    const query = useGetMessagesInfiniteQuery({documentId, discussionId});
    const posts = useMemo(() => query.currentData?.pages.flatMap(({items}) => items), [query.currentData]);
    const queuedPosts = useAppSelector((state) => selectQueuedMessages(state, discussionId));

    return (
        <PostList
            query={{...query, data: posts}}
            queuedPosts={queuedPosts}
            emptyState={(
                <EmptyState
                    icon={VISIBILITY_ICONS[visibility]}
                    title={intl.formatMessage(messages.emptyTitle)}
                    description={intl.formatMessage(visibilityDescriptionMessages[visibility])}
                />
            )}
        />
    );
}

export function DiscussionScreen({navigation, route}: RootScreenProps<'Discussion'>) {
    const {documentId, discussionId} = route.params;
    const intl = useIntl();
    const discussionQuery = useDiscussion(documentId, discussionId);
    const title = discussionQuery.data?.title ?? intl.formatMessage(messages.title);

    return (
        <KeyboardAvoidingScreen
            title={title}
            onBack={navigation.goBack}
            testID='discussion.screen'
        >
            <QueryView query={discussionQuery}>
                {(discussion) => (
                    <>
                        <ParticipantsBar discussion={discussion}/>
                        <MessageList discussion={discussion}/>
                        <Composer
                            draftId={`message/${discussionId}`}
                            label={intl.formatMessage(messages.composerLabel)}
                            buildOutboxItem={(body) => (
                                {kind: 'message', payload: {documentId, discussionId, body}, title, files: []}
                            )}
                        />
                    </>
                )}
            </QueryView>
        </KeyboardAvoidingScreen>
    );
}
