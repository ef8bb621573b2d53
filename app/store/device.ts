import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
    name: 'device',
    initialState: {isOnline: true, isForeground: true},
    reducers: {
        connectivityChanged(state, {payload}: PayloadAction<boolean>) {
            state.isOnline = payload;
        },
        foregroundChanged(state, {payload}: PayloadAction<boolean>) {
            state.isForeground = payload;
        },
    },
});

export const {connectivityChanged, foregroundChanged} = deviceSlice.actions;
