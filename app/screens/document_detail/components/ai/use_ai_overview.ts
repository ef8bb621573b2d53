import {useEffect} from 'react';

import {aiApi, useGetAiOverviewQuery} from '@client/rest/ai';
import {useAppSelector} from '@hooks/store';
import {selectIsOnline} from '@selectors/device';

import type {AiRunStatus, DocumentDetail} from '@typings/api';

const POLLING_INTERVAL_MS = 2000;

export function isUnfinished(run: Pick<AiRunStatus, 'state'> | null | undefined) {
    return run?.state === 'queued' || run?.state === 'running';
}

/** A socket event reports the end of a run. Polling shows its start, and covers a disconnected socket. */
export function useAiOverview({id, version}: DocumentDetail) {
    const isOnline = useAppSelector(selectIsOnline);
    const {currentData: overview} = aiApi.endpoints.getAiOverview.useQueryState(id);
    const isWaiting = isUnfinished(overview?.summary) || overview?.runs.some(isUnfinished);
    const pollingInterval = isOnline && isWaiting ? POLLING_INTERVAL_MS : 0;
    const {isError, refetch} = useGetAiOverviewQuery(id, {pollingInterval, skipPollingIfUnfocused: true});

    // Pull to refresh loads a new version without invalidating a tag. On mount this joins the first request.
    useEffect(() => {
        refetch();
    }, [refetch, version]);

    return {overview, isError, refetch};
}
