import {useAppSelector} from './store';

import type {OfflineResponses} from '@store/offline';

/** Returns the query with its live data or, until that arrives, the stored response. */
export function useOfflineQuery<Name extends keyof OfflineResponses, Query extends {data?: OfflineResponses[Name]}>(
    name: Name,
    query: Query,
): Omit<Query, 'data'> & {data: OfflineResponses[Name]; isStored: boolean} {
    const storedData = useAppSelector((state) => state.offline[name]);
    return {...query, data: query.data ?? storedData, isStored: query.data === undefined};
}
