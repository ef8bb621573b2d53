import {toAppError} from '@utils/errors';

import {ErrorState} from './error_state';
import {Spinner} from './spinner';
import {SlowRefreshBanner, StaleDataBanner} from './stale_data_banner';

import type {SerializedError} from '@reduxjs/toolkit';
import type {AppError} from '@typings/result';
import type {ReactNode} from 'react';

type Props<Data> = {
    query: {
        data?: Data;
        error?: AppError | SerializedError;
        isFetching: boolean;

        /** True while `data` is the copy stored on the device. */
        isStored?: boolean;
        refetch: () => unknown;
        isFetchNextPageError?: boolean;
        fetchNextPage?: () => unknown;
    };
    children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error and offline states, and calls `children` once there is data. */
export function QueryView<Data>({query, children}: Props<Data>) {
    const {data, error, isFetching, isStored, refetch, isFetchNextPageError, fetchNextPage} = query;
    if (data !== undefined) {
        // `refetch` requests only the pages that are already loaded.
        const retryRequest = isFetchNextPageError && fetchNextPage ? fetchNextPage : refetch;
        return (
            <>
                {error && !isFetching && (
                    <StaleDataBanner
                        isNextPage={isFetchNextPageError}
                        onRetry={retryRequest}
                    />
                )}
                {isStored && isFetching && <SlowRefreshBanner/>}
                {children(data)}
            </>
        );
    }
    if (error && !isFetching) {
        return (
            <ErrorState
                error={toAppError(error)}
                onRetry={refetch}
            />
        );
    }
    return <Spinner/>;
}
