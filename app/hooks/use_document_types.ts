import {useGetDocumentTypesQuery} from '@client/rest/document_types';

import {useOfflineQuery} from './use_offline_query';

export function useDocumentTypes() {
    const query = useOfflineQuery('documentTypes', useGetDocumentTypesQuery());
    return {...query, data: query.data?.items};
}
