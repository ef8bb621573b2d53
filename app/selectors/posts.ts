import {createSelector} from '@reduxjs/toolkit';

import {selectOutboxItems} from './outbox';

import type {RootState} from '@store/create_store';

const selectId = (_state: RootState, id: string) => id;

/** Returns the unsent comments of the document with the given id. */
export const selectQueuedComments = createSelector(selectOutboxItems, selectId, (items, documentId) => (
    items.filter((item) => item.kind === 'comment').filter(({payload}) => payload.documentId === documentId)
));

/** Returns the unsent messages of the discussion with the given id. */
export const selectQueuedMessages = createSelector(selectOutboxItems, selectId, (items, discussionId) => (
    items.filter((item) => item.kind === 'message').filter(({payload}) => payload.discussionId === discussionId)
));
