import {api, callApi} from './api';

import type {AdminDocumentType} from '@typings/api';

export type RulesConfiguration = {
    documentTypes: AdminDocumentType[];
    folderNamesById: Record<string, string>;
    roleNamesByKey: Record<string, string>;
};

const rulesApi = api.injectEndpoints({
    endpoints: (build) => ({
        getRules: build.query<RulesConfiguration, void>({
            async queryFn(_argument, queryApi) {
                const [documentTypes, folders, roles] = await Promise.all([
                    callApi(queryApi, (http) => http.GET('/admin/document-types')),
                    callApi(queryApi, (http) => http.GET('/admin/folders')),
                    callApi(queryApi, (http) => http.GET('/admin/roles')),
                ]);
                if (documentTypes.error) {
                    return documentTypes;
                }
                if (folders.error) {
                    return folders;
                }
                if (roles.error) {
                    return roles;
                }
                return {
                    data: {
                        documentTypes: documentTypes.data.items,
                        folderNamesById: Object.fromEntries(folders.data.items.map(({id, name}) => [id, name])),
                        roleNamesByKey: Object.fromEntries(roles.data.items.map(({key, name}) => [key, name])),
                    },
                };
            },
        }),
    }),
});

export const {useGetRulesQuery} = rulesApi;
