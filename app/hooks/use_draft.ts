import {deleteDraft, saveDraft, submitDraft} from '@actions/local/drafts';
import {selectDraft} from '@selectors/drafts';

import {useAppDispatch, useAppSelector, useAppStore} from './store';
import {useErrorSnackBar} from './use_error_snack_bar';

import type {RootState} from '@store/create_store';
import type {DraftValue} from '@typings/offline';
import type {NewOutboxItem, OutboxItem} from '@typings/outbox';

/**
 * Form state that survives a kill. The draft owns the files in `value.files` and deletes them when it ends.
 * With `editedItem`, the form gets a separate draft, and `enqueueDraft` replaces that item.
 */
export function useDraft<Value extends DraftValue>(formId: string, initialValue: Value, editedItem?: OutboxItem) {
    const store = useAppStore();
    const dispatch = useAppDispatch();
    const showError = useErrorSnackBar();
    const draftId = editedItem ? `edit/${editedItem.id}` : formId;
    const selectValue = (state: RootState) => selectDraft(state, draftId)?.value as Value | undefined;
    const value = useAppSelector(selectValue) ?? initialValue;

    async function setValue(update: Value | ((currentValue: Value) => Value)) {
        const newValue = typeof update === 'function' ? update(selectValue(store.getState()) ?? initialValue) : update;
        const {error} = await dispatch(saveDraft(draftId, newValue, editedItem?.id));
        if (error) {
            showError(error);
        }
    }

    return {
        value,
        setValue,
        discardDraft: () => dispatch(deleteDraft(draftId)),
        enqueueDraft: (newItem: NewOutboxItem) => dispatch(submitDraft(draftId, newItem, editedItem?.id)),
    };
}
