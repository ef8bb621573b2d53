import {createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

import type {OutboxItem, OutboxResponse} from '@typings/outbox';

export const outboxAdapter = createEntityAdapter<OutboxItem>({
    sortComparer: (left, right) => left.sequenceNumber - right.sequenceNumber,
});

type SendingState = {

    /** The uploaded fraction of each item, by item id. */
    progressById: Record<string, number>;

    /** Tasks whose decision the server accepted. They stay hidden while cached responses still list them. */
    decidedTaskIds: string[];
};

const initialState = outboxAdapter.getInitialState<SendingState>({progressById: {}, decidedTaskIds: []});

/** Mirrors the signed-in user's outbox rows. The rows are the durable copy. */
export const outboxSlice = createSlice({
    name: 'outbox',
    initialState,
    reducers: {
        outboxLoaded: outboxAdapter.setAll,
        outboxItemSaved: outboxAdapter.setOne,
        outboxProgressChanged(state, {payload}: PayloadAction<{itemId: string; fraction: number}>) {
            state.progressById[payload.itemId] = payload.fraction;
        },
        outboxItemSent(state, {payload: {item}}: PayloadAction<{item: OutboxItem; response: OutboxResponse}>) {
            outboxAdapter.removeOne(state, item.id);
            delete state.progressById[item.id];
            if (item.kind === 'taskAction') {
                state.decidedTaskIds.push(item.payload.taskId);
            }
        },
        outboxItemDiscarded: outboxAdapter.removeOne,
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
    },
});

export const {
    outboxLoaded,
    outboxItemSaved,
    outboxProgressChanged,
    outboxItemSent,
    outboxItemDiscarded,
} = outboxSlice.actions;
