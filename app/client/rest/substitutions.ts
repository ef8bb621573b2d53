import {api, callApi, type Page} from './api';

import type {OwnSubstitution} from '@typings/api';

const substitutionsApi = api.injectEndpoints({
    endpoints: (build) => ({
        getOwnSubstitutions: build.query<Page<OwnSubstitution>, void>({
            queryFn: (_argument, queryApi) => callApi(queryApi, (http) => http.GET('/me/substitutions')),
        }),
    }),
});

export const {useGetOwnSubstitutionsQuery} = substitutionsApi;
