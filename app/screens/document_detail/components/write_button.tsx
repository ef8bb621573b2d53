import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';

import {ChangeNotice} from './change_notice';

import type {ShownVersion} from '../use_shown_version';
import type {AppError} from '@typings/result';
import type {ComponentProps} from 'react';

type Props = ComponentProps<typeof Button> & {
    shownVersion: ShownVersion;
    error: AppError | undefined;
};

/** The button that submits a write, with its error. It is disabled until a newer version is acknowledged. */
export function WriteButton({shownVersion, error, isDisabled, ...buttonProps}: Props) {
    // While a write is in flight, the newer version is usually its own result.
    const needsAcknowledgement = shownVersion.isOutdated && !buttonProps.isLoading;
    return (
        <>
            {needsAcknowledgement ? <ChangeNotice shownVersion={shownVersion}/> : <ErrorNotice error={error}/>}
            <Button
                {...buttonProps}
                isDisabled={isDisabled || needsAcknowledgement}
            />
        </>
    );
}
