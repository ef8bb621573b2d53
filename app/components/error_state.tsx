import {useIntl} from 'react-intl';

import {useAppSelector} from '@hooks/store';
import {formatError} from '@i18n/error_messages';
import {selectIsOnline} from '@selectors/device';

import {EmptyState} from './empty_state';
import {RetryButton} from './retry_button';

import type {AppError} from '@typings/result';

type Props = {
    error: AppError;
    onRetry: () => void;
};

export function ErrorState({error, onRetry}: Props) {
    const intl = useIntl();
    const isOnline = useAppSelector(selectIsOnline);

    if (!isOnline && error.code === 'network_error') {
        return (
            <EmptyState
                icon='airplane'
                title={intl.formatMessage({id: 'error_state.offline_title', defaultMessage: 'Not available offline'})}
                description={intl.formatMessage({id: 'error_state.offline_description', defaultMessage: 'This will load as soon as you are connected again.'})}
            />
        );
    }
    return (
        <EmptyState
            icon='exclamation-thick'
            title={intl.formatMessage({id: 'error_state.title', defaultMessage: 'Could not load'})}
            description={formatError(intl, error)}
        >
            <RetryButton onPress={onRetry}/>
        </EmptyState>
    );
}
