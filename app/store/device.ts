import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
    name: 'device',
    initialState: {isOnline: true, isForeground: true, disconnectCount: 0},
    reducers: {
        connectivityChanged(state, {payload}: PayloadAction<boolean>) {
            state.isOnline = payload;
            state.disconnectCount += payload ? 0 : 1;
        },
        foregroundChanged(state, {payload}: PayloadAction<boolean>) {
            state.isForeground = payload;
        },
    },
});

export const {connectivityChanged, foregroundChanged} = deviceSlice.actions;
