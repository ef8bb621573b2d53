import {createSlice} from '@reduxjs/toolkit';

import {previewProgressChanged} from '@client/rest/files';

const initialState: Record<string, number> = {};

/** The downloaded fraction of each incomplete preview, by file id. */
export const previewProgressSlice = createSlice({
    name: 'previewProgress',
    initialState,
    reducers: {},
    extraReducers(builder) {
        builder.addCase(previewProgressChanged, (state, {payload: {fileId, fraction}}) => {
            if (fraction < 1) {
                state[fileId] = fraction;
            } else {
                delete state[fileId];
            }
        });
    },
});
