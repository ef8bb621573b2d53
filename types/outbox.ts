import type {Comment, CreatedDocument, DocumentWriteResult, Message} from './api';
import type {Quadrilateral, Size} from './geometry';
import type {AppError} from './result';
import type {Metadata, MetadataInput} from '@contract/field-values';

export type OutboxFile = {

    /** Relative to the app's private directory, whose absolute path changes between iOS app updates. */
    path: string;
    mimeType: string;
};

export type NamedOutboxFile = OutboxFile & {name: string; byteCount: number};

/** The file is the whole photo. The server applies the crop and the rotation. */
export type ScanPage = OutboxFile & {
    size: Size;

    /** Fractions of `size`. Null keeps the whole photo. */
    corners: Quadrilateral | null;
    detectedCorners: Quadrilateral | null;

    /** Clockwise, from 0 to 3. */
    quarterTurnCount: number;

    /** Identifies the page's content. Undefined when it was captured without an outline. */
    fingerprint?: number[];
};

export type NewDocumentContent = {kind: 'scan'; files: ScanPage[]} | {kind: 'upload'; files: [NamedOutboxFile]};

export type NewDocumentPayload = {type: string; title: string; metadata: Metadata};

export type TaskDecision =
    | {action: 'approve'; note?: string}
    | {action: 'forward'; stageId: string; assigneeId: string; note?: string}
    | {action: 'supplement'; title?: string; metadata: MetadataInput; attachment?: NamedOutboxFile; note?: string}
    | {action: 'reject'; reason: string};

type TaskActionPayload = TaskDecision & {documentId: string; taskId: string; version: number};

type OutboxRequest =
    | (NewDocumentContent & {payload: NewDocumentPayload})
    | {kind: 'comment'; payload: {documentId: string; body: string}}
    | {kind: 'message'; payload: {documentId: string; discussionId: string; body: string}}
    | {kind: 'taskAction'; payload: TaskActionPayload}
    | {kind: 'fileReplacement'; payload: {documentId: string; version: number}; files: [NamedOutboxFile]};

export type NewOutboxItem = OutboxRequest & {

    /** The document's name, for display. */
    title: string;
    files: OutboxFile[];
};

export type OutboxItem = NewOutboxItem & {

    /** Also the request's Idempotency-Key. */
    id: string;

    /** The sending order. It does not depend on the device clock. */
    sequenceNumber: number;
    createdAt: string;
    state: 'pending' | 'sending' | 'failed';
    attempts: number;

    /** Epoch milliseconds of the next scheduled retry. */
    retryAt?: number;
    error?: AppError;
};

export type OutboxItemOfKind<Kind extends OutboxItem['kind']> = Extract<OutboxItem, {kind: Kind}>;

/** An item that carries the shown version of its document and increases it. */
export type VersionedOutboxItem = OutboxItemOfKind<'taskAction' | 'fileReplacement'>;

export type OutboxResponse = CreatedDocument | DocumentWriteResult | Comment | Message;
