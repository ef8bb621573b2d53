import {useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';

import {useSnackBar} from '@context/snack_bar';
import {useAppStore} from '@hooks/store';
import {useDraft} from '@hooks/use_draft';
import {selectOutboxItem} from '@selectors/outbox';
import {formatFieldInput} from '@utils/field_input';

import type {DocumentFormValues} from './components/document_form';
import type {DocumentType} from '@typings/api';
import type {NewDocumentContent, OutboxItemOfKind, ScanPage} from '@typings/outbox';

export type ScanDraft = NewDocumentContent & {formValues: DocumentFormValues};

const EMPTY_DRAFT: ScanDraft = {kind: 'scan', files: [], formValues: {title: '', fieldTexts: {}}};

function buildDraft(item: OutboxItemOfKind<'scan' | 'upload'>, documentTypes: DocumentType[] = []): ScanDraft {
    const {type, title, metadata} = item.payload;
    const fields = documentTypes.find(({key}) => key === type)?.fields;
    const fieldTexts = Object.fromEntries(Object.entries(metadata).map(([key, value]) => {
        const dataType = typeof value === 'number' ? 'number' : fields?.find((field) => field.key === key)?.dataType;
        return [key, formatFieldInput(dataType ?? 'text', value)];
    }));
    const formValues = {type, title, fieldTexts};
    if (item.kind === 'upload') {
        return {kind: 'upload', files: item.files, formValues};
    }
    return {kind: 'scan', files: item.files, formValues};
}

/** Appends the page, or replaces the page at `replacedIndex`. */
export function addPage(draft: ScanDraft, page: ScanPage, replacedIndex?: number): ScanDraft {
    const files = draft.kind === 'scan' ? [...draft.files] : [];
    files.splice(replacedIndex ?? files.length, 1, page);
    return {...draft, kind: 'scan', files};
}

/** The user's unfinished scan or, with `outboxItemId`, a correction of that outbox item. */
export function useScanDraft(outboxItemId: string | undefined, documentTypes: DocumentType[] | undefined) {
    const intl = useIntl();
    const store = useAppStore();
    const showSnackBar = useSnackBar();

    // Read once, because the corrected item leaves the outbox while the screen closes.
    const [item] = useState(() => selectOutboxItem(store.getState(), outboxItemId));
    const editedItem = item?.kind === 'scan' || item?.kind === 'upload' ? item : undefined;
    const initialDraft = useMemo(
        () => (editedItem ? buildDraft(editedItem, documentTypes) : EMPTY_DRAFT),
        [editedItem, documentTypes],
    );
    const {value, setValue, ...actions} = useDraft('scan', initialDraft, editedItem);
    const hasChanges = value !== initialDraft;

    const [isRestored] = useState(hasChanges);
    useEffect(() => {
        if (isRestored) {
            showSnackBar({tone: 'info', text: intl.formatMessage({id: 'scan.restored', defaultMessage: 'Your unfinished document was restored.'})});
        }
    }, [intl, isRestored, showSnackBar]);

    return {draft: value, setDraft: setValue, hasChanges, editedItem, ...actions};
}
