import {draftsAdapter} from '@store/drafts';

import type {RootState} from '@store/create_store';

export const {
    selectAll: selectDrafts,
    selectById: selectDraft,
} = draftsAdapter.getSelectors((state: RootState) => state.drafts);
