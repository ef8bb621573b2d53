import {api} from '@client/rest/api';
import {commentsApi} from '@client/rest/comments';
import {discussionsApi} from '@client/rest/discussions';
import {documentsApi} from '@client/rest/documents';
import {outboxItemSent} from '@store/outbox';

import type {ManagerContext} from './manager';

/** A live update can deliver the post before the response to its request does. */
function prependPost<Post extends {id: string}>(posts: Post[] | undefined, post: Post) {
    if (!posts?.some(({id}) => id === post.id)) {
        posts?.unshift(post);
    }
}

/** Puts a sent comment or message into the cached lists, so that it stays visible between outbox and refetch. */
export function startPostManager({dispatch, startListening}: ManagerContext) {
    return startListening({
        actionCreator: outboxItemSent,
        effect({payload: {item, response: post}}) {
            if ((item.kind !== 'comment' && item.kind !== 'message') || !('body' in post)) {
                return;
            }
            const {documentId} = item.payload;

            if ('discussionId' in post) {
                const ids = {documentId, discussionId: post.discussionId};
                dispatch(discussionsApi.util.updateQueryData('getMessages', ids, ({pages}) => {
                    prependPost(pages[0]?.items, post);
                }));
            } else {
                dispatch(commentsApi.util.updateQueryData('getComments', documentId, ({pages}) => {
                    prependPost(pages[0]?.items, post);
                }));
                dispatch(documentsApi.util.updateQueryData('getDocument', documentId, ({latestComments}) => {
                    prependPost(latestComments, post);
                }));
            }
            dispatch(api.util.invalidateTags([{type: 'Document', id: documentId}]));
        },
    });
}
