import {createSlice} from '@reduxjs/toolkit';

/** This slice is not persisted, so each start of the app needs an unlock. */
export const appLockSlice = createSlice({
    name: 'appLock',
    initialState: {isUnlocked: false},
    reducers: {
        appLocked: () => ({isUnlocked: false}),
        appUnlocked: () => ({isUnlocked: true}),
    },
});

export const {appLocked, appUnlocked} = appLockSlice.actions;
