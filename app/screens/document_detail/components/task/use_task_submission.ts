import {useRef, useState} from 'react';

import type {DocumentDetail} from '@typings/api';
import type {NewOutboxItem, OutboxFile, OutboxItem, TaskDecision} from '@typings/outbox';
import type {AppError, Result} from '@typings/result';

type EnqueueItem = (item: NewOutboxItem) => Promise<Result<OutboxItem>>;

const TASK_CLOSED_ERROR: AppError = {code: 'task_not_open'};

/** Queues an action on the user's task. `error` also reports a task that closed while the form was open. */
export function useTaskSubmission(document: DocumentDetail, version: number, enqueueItem: EnqueueItem) {
    const [storageError, setStorageError] = useState<AppError>();
    const {id: documentId, title, currentUserTask: task} = document;

    // A form still receives taps while it slides away.
    const isQueued = useRef(false);

    /** Resolves with whether this call put the action in the outbox. */
    async function enqueueAction(decision: TaskDecision, files: OutboxFile[] = []) {
        if (!task || isQueued.current) {
            return false;
        }
        const payload = {...decision, documentId, taskId: task.id, version};
        const {error} = await enqueueItem({kind: 'taskAction', payload, title, files});
        setStorageError(error);
        isQueued.current = error === undefined;
        return isQueued.current;
    }

    return {enqueueAction, isTaskClosed: !task, error: task ? storageError : TASK_CLOSED_ERROR};
}
