import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './session';

import type {Notification} from '@typings/api';

type NotificationsState = {
    bannerNotification?: Notification;

    /** A `paraph://` URL that opens as soon as the signed-in screens exist. */
    pendingLink?: string;
};

const initialState: NotificationsState = {};

export const notificationsSlice = createSlice({
    name: 'notifications',
    initialState,
    reducers: {
        bannerChanged(state, {payload}: PayloadAction<Notification | undefined>) {
            state.bannerNotification = payload;
        },
        pendingLinkChanged(state, {payload}: PayloadAction<string | undefined>) {
            state.pendingLink = payload;
        },
    },
    extraReducers(builder) {
        builder.addCase(sessionEnded, (state) => {
            state.bannerNotification = undefined;
        });
    },
});

export const {bannerChanged, pendingLinkChanged} = notificationsSlice.actions;
