import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {useIntl} from 'react-intl';

import {DueTime} from '@components/due_time';
import {Caption} from '@components/secondary_text';
import {useAppSelector} from '@hooks/store';
import {useCurrentTime} from '@hooks/use_current_time';
import {defineMessages} from '@i18n/define_messages';
import {selectCurrentUser} from '@selectors/session';
import {formatDateTime} from '@utils/format';

type Props = {
    dueAt: string;
};

const messages = defineMessages({
    officeTime: {id: 'timeline.office_time', defaultMessage: '{dueTime} office time'},
});

/** Returns undefined when `timeZone` has the phone's UTC offset at `timestamp`, or when the phone does not know it. */
function getZonedTimestamp(timestamp: string, timeZone: string) {
    const zonedDate = toZonedTime(timestamp, timeZone);
    const differenceMs = zonedDate.getTime() - Date.parse(timestamp);
    return Number.isNaN(differenceMs) || differenceMs === 0 ? undefined : zonedDate.toISOString();
}

/** The due time on the phone's clock and, for a user in another time zone, on the organisation's clock. */
export function StageDueTime({dueAt}: Props) {
    const intl = useIntl();
    const currentTime = useCurrentTime([dueAt]);
    const timeZone = useAppSelector((state) => selectCurrentUser(state)?.environment.timeZone);
    const zonedDueAt = timeZone && getZonedTimestamp(dueAt, timeZone);

    return (
        <>
            <DueTime
                dueAt={dueAt}
                isOverdue={Date.parse(dueAt) < currentTime}
            />
            {zonedDueAt ? (
                <Caption>
                    {intl.formatMessage(messages.officeTime, {dueTime: formatDateTime(intl, zonedDueAt)})}
                </Caption>
            ) : null}
        </>
    );
}
