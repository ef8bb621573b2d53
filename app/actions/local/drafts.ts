import {selectDraft} from '@selectors/drafts';
import {selectOutboxItem} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';
import {draftDeleted, draftSaved, draftsLoaded} from '@store/drafts';
import {logError} from '@utils/logger';

import {writeWithCacheEviction} from './document_cache';
import {enqueueOutboxItem} from './outbox';
import {deleteUnusedFiles, getFilePaths} from './outbox_files';

import type {AppThunk} from '@store/create_store';
import type {User} from '@typings/api';
import type {Draft, DraftValue} from '@typings/offline';
import type {NewOutboxItem, OutboxItem} from '@typings/outbox';
import type {Result} from '@typings/result';

/** Updates the store at once, so that typing never waits for the write. */
export function saveDraft(draftId: string, value: DraftValue, editedItemId?: string): AppThunk<Result<Draft>> {
    return async (dispatch, getState, {rows, services}) => {
        const owner = selectCurrentUser(getState());
        if (!owner) {
            return {error: {code: 'unauthenticated'}};
        }
        const stored = selectDraft(getState(), draftId);
        const draft: Draft = {
            id: draftId,
            value,
            filePaths: [...new Set([...stored?.filePaths ?? [], ...getFilePaths(value)])],
            outboxItemId: editedItemId ?? stored?.outboxItemId ?? services.generateId(),
            isEdit: editedItemId !== undefined,
        };

        dispatch(draftSaved(draft));
        try {
            await dispatch(writeWithCacheEviction(() => rows.writeRow(owner, 'draft', draft)));
            return {data: draft};
        } catch (cause) {
            logError(`writing draft ${draftId} failed`, cause);
            return {error: {code: 'storage_failed'}};
        }
    };
}

export function deleteDraft(draftId: string): AppThunk {
    return async (dispatch, getState, {rows}) => {
        const owner = selectCurrentUser(getState());
        const draft = selectDraft(getState(), draftId);
        if (!owner || !draft) {
            return;
        }
        dispatch(draftDeleted(draftId));
        try {
            await rows.deleteRow(owner, 'draft', draftId);
            await dispatch(deleteUnusedFiles(owner, draft.filePaths));
        } catch (cause) {
            logError(`deleting draft ${draftId} failed`, cause);
        }
    };
}

/** Writes the item before it deletes the draft. After a kill between the two, `loadDrafts` deletes the draft. */
export function submitDraft(
    draftId: string,
    newItem: NewOutboxItem,
    editedItemId?: string,
): AppThunk<Result<OutboxItem>> {
    return async (dispatch, getState) => {
        const itemId = editedItemId ?? selectDraft(getState(), draftId)?.outboxItemId;
        const result = await dispatch(enqueueOutboxItem(newItem, itemId));
        if (result.data) {
            await dispatch(deleteDraft(draftId));
        }
        return result;
    };
}

export function loadDrafts(owner: User): AppThunk {
    return async (dispatch, getState, {rows}) => {
        const drafts: Draft[] = [];
        for (const draft of await rows.readRows(owner, 'draft')) {
            const item = selectOutboxItem(getState(), draft.outboxItemId);
            const isObsolete = draft.isEdit ? item?.state !== 'failed' : item !== undefined;
            if (isObsolete) {
                await rows.deleteRow(owner, 'draft', draft.id);
            } else {
                drafts.push(draft);
            }
        }
        dispatch(draftsLoaded(drafts));
    };
}
