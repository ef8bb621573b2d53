import {randomUUID} from 'node:crypto';

import {saveDraft, submitDraft} from '@actions/local/drafts';
import {enqueueOutboxItem, retryOutboxItem} from '@actions/local/outbox';
import {documentsApi} from '@client/rest/documents';
import {selectDraft} from '@selectors/drafts';
import {selectOutboxItems} from '@selectors/outbox';
import {isTransientError} from '@utils/errors';

function buildItem({type, marker, document, shownVersion}, files) {
    const item = {title: marker, files};
    if (type === 'scan') {
        const payload = {type: 'contract', title: marker, metadata: {contractNumber: 'A-1'}};
        return {...item, kind: 'scan', payload};
    }
    if (type === 'comment') {
        return {...item, kind: 'comment', payload: {documentId: document.id, body: marker}};
    }
    const input = {
        approve: {note: marker},
        reject: {reason: marker},
        supplement: {note: marker, metadata: {counterparty: marker}},
    }[type];
    const target = {documentId: document.id, taskId: document.taskId, version: shownVersion};
    return {...item, kind: 'taskAction', payload: {action: type, ...input, ...target}};
}

/** Loads the document in the app. When that fails, the user keeps seeing the version from before. */
export async function openDocument(phone, document) {
    const query = documentsApi.endpoints.getDocument.initiate(document.id, {subscribe: false, forceRefetch: true});
    const {data} = await phone.useApp((store) => store.dispatch(query));
    document.shownVersion = data?.version ?? document.shownVersion;
}

/** Fills in a form and submits it. After a kill, the user submits again only if the app still shows the draft. */
export async function performOperation(phone, operation) {
    const files = operation.type === 'scan' ? [{path: `outbox/${randomUUID()}.jpg`, mimeType: 'image/jpeg'}] : [];
    operation.shownVersion = operation.document?.shownVersion;

    await phone.useApp(async ({dispatch}) => {
        await Promise.all(files.map((file) => phone.services.files.importFile('e2e/support/page.jpg', file.path)));
        await dispatch(saveDraft(operation.marker, {files}));
    });
    await phone.useApp(async ({dispatch, getState}) => {
        if (selectDraft(getState(), operation.marker)) {
            await dispatch(submitDraft(operation.marker, buildItem(operation, files)));
        }
    });
}

export function listOutboxItems(phone) {
    return phone.useApp((store) => selectOutboxItems(store.getState()));
}

/** Reads the changed document and repeats the task action on the version that it now has. */
async function decideAgain(phone, item, operation) {
    const {document} = operation;
    await openDocument(phone, document);
    if (document.shownVersion < document.editedVersion) {
        return;
    }
    operation.shownVersion = document.shownVersion;
    await phone.useApp(({dispatch}) => dispatch(enqueueOutboxItem(buildItem(operation, []), item.id)));
}

/** Retries the items whose attempts ran out, and decides again after a conflict with the second user's edit. */
export async function resolveFailedItems(phone, operations) {
    for (const item of (await listOutboxItems(phone)).filter(({state}) => state === 'failed')) {
        const operation = operations.find(({marker}) => marker === item.title);
        const hasUnseenEdit = operation.document?.editedVersion > operation.shownVersion;
        if (isTransientError(item.error)) {
            operation.hasExhaustedAttempts = true;
            await phone.useApp(({dispatch}) => dispatch(retryOutboxItem(item)));
        } else if (item.error.code === 'version_conflict' && hasUnseenEdit) {
            operation.hasConflict = true;
            await decideAgain(phone, item, operation);
        } else if (item.error.status === 409) {
            operation.hasFalseConflict = true;
        }
    }
}
