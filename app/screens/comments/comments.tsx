import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {useGetCommentsInfiniteQuery} from '@client/rest/comments';
import {Composer} from '@components/conversation/composer';
import {KeyboardAvoidingScreen} from '@components/conversation/keyboard_avoiding_screen';
import {PostList} from '@components/conversation/post_list';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {useAppSelector} from '@hooks/store';
import {useDocument} from '@hooks/use_document';
import {conversationMessages} from '@i18n/conversation_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedComments} from '@selectors/posts';

import type {DocumentDetail} from '@typings/api';
import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    composerLabel: {id: 'comments.composer', defaultMessage: 'Write a comment'},
    emptyDescription: {id: 'comments.empty.description', defaultMessage: 'Comments stay with the document, and everyone who can open it sees them.'},
});

/** Shows the comments that came with the document until their own query has data, which offline it never has. */
function CommentList({document}: {document: DocumentDetail}) {
    const intl = useIntl();
    const query = useGetCommentsInfiniteQuery(document.id);
    const comments = useMemo(() => query.currentData?.pages.flatMap(({items}) => items), [query.currentData]);
    const queuedComments = useAppSelector((state) => selectQueuedComments(state, document.id));

    return (
        <PostList
            query={{...query, data: comments ?? document.latestComments}}
            queuedPosts={queuedComments}
            emptyState={(
                <EmptyState
                    icon='message-text-outline'
                    title={intl.formatMessage(conversationMessages.noComments)}
                    description={intl.formatMessage(messages.emptyDescription)}
                />
            )}
        />
    );
}

export function CommentsScreen({navigation, route}: RootScreenProps<'Comments'>) {
    const {documentId, shouldFocusComposer} = route.params;
    const intl = useIntl();
    const documentQuery = useDocument(documentId);

    // Once there is a document, the list reports a failed refresh.
    return (
        <KeyboardAvoidingScreen
            title={intl.formatMessage(conversationMessages.comments)}
            onBack={navigation.goBack}
            testID='comments.screen'
        >
            <QueryView query={documentQuery.data ? {...documentQuery, error: undefined} : documentQuery}>
                {(document) => (
                    <>
                        <CommentList document={document}/>
                        <Composer
                            draftId={`comment/${documentId}`}
                            label={intl.formatMessage(messages.composerLabel)}
                            shouldFocus={shouldFocusComposer}
                            buildOutboxItem={(body) => (
                                {kind: 'comment', payload: {documentId, body}, title: document.title, files: []}
                            )}
                        />
                    </>
                )}
            </QueryView>
        </KeyboardAvoidingScreen>
    );
}
