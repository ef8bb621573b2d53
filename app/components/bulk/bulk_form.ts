import type {BulkRequest, Document} from '@typings/api';

export type BulkFormProps = {
    documents: Document[];
    isSubmitting: boolean;
    onSubmit: (requests: BulkRequest[]) => void;
};

export function buildBulkItems(documents: Document[]) {
    return documents.map(({id, version}) => ({documentId: id, version}));
}
