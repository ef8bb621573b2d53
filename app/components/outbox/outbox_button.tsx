import {useIntl} from 'react-intl';

import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {defineMessages} from '@i18n/define_messages';
import {selectOutboxItems} from '@selectors/outbox';

import {IconButton} from '../icon_button';

const messages = defineMessages({
    label: {id: 'outbox.button', defaultMessage: 'Outbox: {waitingCount} waiting, {failedCount} not sent'},
});

/** The header button that opens the outbox. It is hidden while the outbox is empty. */
export function OutboxButton() {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const items = useAppSelector(selectOutboxItems);
    const failedCount = items.filter((item) => item.state === 'failed').length;

    return items.length > 0 && (
        <IconButton
            icon={failedCount > 0 ? 'alert-circle-outline' : 'clock-send-outline'}
            color={failedCount > 0 ? 'error' : 'headerText'}
            label={intl.formatMessage(messages.label, {waitingCount: items.length - failedCount, failedCount})}
            badgeCount={items.length}
            onPress={() => navigation.navigate('Outbox')}
            testID='header.outbox.button'
        />
    );
}
