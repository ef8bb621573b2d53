import {createAction, createEntityAdapter, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

import type {WriteReceipt} from '@typings/offline';
import type {OutboxItem, OutboxResponse} from '@typings/outbox';

export const outboxAdapter = createEntityAdapter<OutboxItem>({
    sortComparer: (left, right) => left.sequenceNumber - right.sequenceNumber,
});

type SendingState = {

    /** The uploaded fraction of each item, by item id. */
    progressById: Record<string, number>;
    lastSequenceNumber: number;

    /** Oldest first. They correct responses that were loaded or stored before these writes. */
    receipts: WriteReceipt[];
};

const initialState = outboxAdapter.getInitialState<SendingState>({
    progressById: {},
    lastSequenceNumber: 0,
    receipts: [],
});

/** Mirrors the signed-in user's outbox rows. The rows are the durable copy. */
export const outboxSlice = createSlice({
    name: 'outbox',
    initialState,
    reducers: {
        outboxLoaded(state, {payload}: PayloadAction<{items: OutboxItem[]; receipts: WriteReceipt[]}>) {
            outboxAdapter.setAll(state, payload.items);
            state.lastSequenceNumber = Math.max(0, ...payload.items.map((item) => item.sequenceNumber));
            state.receipts = payload.receipts;
        },
        sequenceNumberReserved(state) {
            state.lastSequenceNumber += 1;
        },
        outboxItemSaved(state, {payload: item}: PayloadAction<OutboxItem>) {
            outboxAdapter.setOne(state, item);
            delete state.progressById[item.id];
        },
        outboxProgressChanged(state, {payload}: PayloadAction<{itemId: string; fraction: number}>) {
            state.progressById[payload.itemId] = payload.fraction;
        },
        outboxItemSent(state, {payload: {item}}: PayloadAction<{item: OutboxItem; response: OutboxResponse}>) {
            outboxAdapter.removeOne(state, item.id);
            delete state.progressById[item.id];
        },
        outboxItemDiscarded: outboxAdapter.removeOne,
        receiptsChanged(state, {payload: receipts}: PayloadAction<WriteReceipt[]>) {
            state.receipts = receipts;
        },
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, () => initialState);
    },
});

export const {
    outboxLoaded,
    sequenceNumberReserved,
    outboxItemSaved,
    outboxProgressChanged,
    outboxItemSent,
    outboxItemDiscarded,
    receiptsChanged,
} = outboxSlice.actions;

/** Makes the outbox manager send the pending items without waiting for their retry delays. */
export const outboxFlushRequested = createAction('outbox/flushRequested');
