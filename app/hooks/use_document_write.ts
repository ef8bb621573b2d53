import {useState} from 'react';

import {applyDocumentWrite} from '@actions/remote/document_writes';

import {useAppDispatch} from './store';
import {useIdempotencyKeys} from './use_idempotency_keys';

import type {DocumentWrite} from '@client/rest/document_writes';
import type {AppError} from '@typings/result';

/** Sends the writes that need a connection. `error` belongs to the last write that carried `shownVersion`. */
export function useDocumentWrite(documentId: string, shownVersion: number) {
    const dispatch = useAppDispatch();
    const getIdempotencyKey = useIdempotencyKeys();
    const [isWriting, setIsWriting] = useState(false);
    const [failure, setFailure] = useState<{error: AppError; version: number}>();

    /** Resolves with whether the server accepted the write. A double tap repeats the key, so it is applied once. */
    async function writeDocument(write: DocumentWrite) {
        const request = {...write, documentId, version: shownVersion};
        setIsWriting(true);
        const {error} = await dispatch(applyDocumentWrite(request, getIdempotencyKey(request)));
        setIsWriting(false);
        setFailure(error && {error, version: shownVersion});
        return error === undefined;
    }

    return {writeDocument, isWriting, error: failure?.version === shownVersion ? failure.error : undefined};
}
