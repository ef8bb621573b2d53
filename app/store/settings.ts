import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type SettingsState = {
    theme: 'system' | 'light' | 'dark';
    installationId?: string;
    isAppLockEnabled?: boolean;
    isManualCapture?: boolean;
    isNotificationPromptAnswered?: boolean;
};

const initialState: SettingsState = {theme: 'system'};

/** Preferences of this device. They survive sign-out. */
export const settingsSlice = createSlice({
    name: 'settings',
    initialState,
    reducers: {
        settingsChanged: (state, {payload}: PayloadAction<Partial<SettingsState>>) => ({...state, ...payload}),
    },
});

export const {settingsChanged} = settingsSlice.actions;
