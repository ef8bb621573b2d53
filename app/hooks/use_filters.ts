import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useGetFiltersQuery} from '@client/rest/filters';

import {useOfflineQuery} from './use_offline_query';

/** When the phone's clock is ahead of the server's, a response can hold a due time that seems to have passed. */
const PAST_DUE_TIME_DELAY_MS = 5000;
const DUE_TIME_MARGIN_MS = 100;

/** A timer overflows after 24 days. */
const MAX_DELAY_MS = 60 * 60 * 1000;

/** Returns the saved filters. Their counts are refetched when the screen gains focus and when a due time passes. */
export function useFilters() {
    const isFocused = useIsFocused();
    const query = useOfflineQuery('filters', useGetFiltersQuery(undefined, {skip: !isFocused}));
    const {isFetching, isError, refetch} = query;
    const filters = query.data?.items;
    const nextDueTime = Math.min(...(filters ?? []).flatMap(({nextDueAt}) => (nextDueAt ? Date.parse(nextDueAt) : [])));
    const isWaiting = isFocused && !isFetching && !isError && nextDueTime !== Infinity;

    useEffect(() => {
        if (!isWaiting) {
            return undefined;
        }
        const remainingMs = nextDueTime + DUE_TIME_MARGIN_MS - Date.now();
        const delayMs = remainingMs > 0 ? Math.min(remainingMs, MAX_DELAY_MS) : PAST_DUE_TIME_DELAY_MS;
        const timer = setTimeout(() => refetch(), delayMs);
        return () => clearTimeout(timer);
    }, [isWaiting, nextDueTime, refetch]);

    return {...query, data: filters};
}
