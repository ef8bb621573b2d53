import {useIntl} from 'react-intl';

import {defineMessages} from '@i18n/define_messages';

import {Tag} from '../tag';

import type {OutboxItem} from '@typings/outbox';

type Props = {
    state: OutboxItem['state'];
};

const messages = defineMessages({
    pending: {id: 'outbox_state.pending', defaultMessage: 'Pending'},
    sending: {id: 'outbox_state.sending', defaultMessage: 'Sending'},
    failed: {id: 'outbox_state.failed', defaultMessage: 'Not sent'},
});

export function OutboxStateTag({state}: Props) {
    const intl = useIntl();
    return (
        <Tag
            label={intl.formatMessage(messages[state])}
            tone={state === 'failed' ? 'error' : 'warning'}
        />
    );
}
