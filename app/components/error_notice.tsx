import {useIntl} from 'react-intl';

import {formatError} from '@i18n/error_messages';
import {toAppError} from '@utils/errors';

import {Notice} from './notice';

import type {SerializedError} from '@reduxjs/toolkit';
import type {AppError} from '@typings/result';

type Props = {
    error: AppError | SerializedError | undefined;
};

/** The inline error of a form. It renders nothing without an error. */
export function ErrorNotice({error}: Props) {
    const intl = useIntl();
    return error && (
        <Notice
            tone='error'
            text={formatError(intl, toAppError(error))}
        />
    );
}
