import {useGetDocumentQuery} from '@client/rest/documents';

/** Loads a document's detail. A document that the user can no longer read has an error and no data. */
export function useDocument(documentId: string) {
    const {currentData, error, isFetching, refetch} = useGetDocumentQuery(documentId);
    const isHidden = error?.code === 'document_read_forbidden';
    return {data: isHidden ? undefined : currentData, error, isFetching, refetch};
}
