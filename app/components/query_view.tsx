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
    };
    children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error and offline states, and calls `children` once there is data. */
export function QueryView<Data>({query: {data, error, isFetching, isStored, refetch}, children}: Props<Data>) {
    if (data !== undefined) {
        return (
            <>
                {error && !isFetching && <StaleDataBanner onRetry={refetch}/>}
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
