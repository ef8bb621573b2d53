import {useIntl} from 'react-intl';

import {defineMessages} from '@i18n/define_messages';
import {formatDateTime} from '@utils/format';

import {AppText} from './app_text';

type Props = {
    dueAt: string;
    isOverdue?: boolean;
};

const messages = defineMessages({
    due: {id: 'due_time.upcoming', defaultMessage: 'Due {dueTime}'},
    overdue: {id: 'due_time.overdue', defaultMessage: 'Overdue since {dueTime}'},
});

export function DueTime({dueAt, isOverdue}: Props) {
    const intl = useIntl();
    return (
        <AppText
            size='caption'
            color={isOverdue ? 'error' : 'secondaryText'}
            isBold={isOverdue}
        >
            {intl.formatMessage(isOverdue ? messages.overdue : messages.due, {dueTime: formatDateTime(intl, dueAt)})}
        </AppText>
    );
}
