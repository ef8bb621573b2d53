import type {DocumentDetail} from './api';
import type {OutboxFile} from './outbox';

/** The JSON input of a form. */
export type DraftValue = object & {files?: OutboxFile[]};

/** Input that the user has not submitted yet. */
export type Draft = {
    id: string;
    value: DraftValue;

    /** Every file that `value.files` has held, so that a removed file can be restored until the draft ends. */
    filePaths: string[];

    /** The id of the outbox item that the draft becomes. */
    outboxItemId: string;

    /** True when that item already exists and the draft corrects it. */
    isEdit: boolean;
};

/** A write of this user that the server accepted. */
export type WriteReceipt = {documentId: string; sentVersion: number; newVersion: number; decidedTaskId?: string};

export type CachedDocument = {
    id: string;
    document: DocumentDetail;

    /** Epoch milliseconds. Undefined for a document that was only prefetched. */
    openedAt?: number;

    /** True when the user read the stored copy and the server's audit log has not recorded that yet. */
    hasUnreportedView?: boolean;
};
