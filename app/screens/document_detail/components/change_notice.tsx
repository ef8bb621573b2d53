import {useIntl} from 'react-intl';

import {Button} from '@components/button';
import {Notice} from '@components/notice';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';
import {truncateText} from '@utils/format';

import {formatEventDetails, formatEventTitle} from '../format_event';

import type {ShownVersion} from '../use_shown_version';

type Props = {
    shownVersion: ShownVersion;
};

// The notice is pinned, so it must leave room for the document.
const MAX_LINE_COUNT = 3;
const MAX_LINE_LENGTH = 90;

const messages = defineMessages({
    more: {id: 'change_notice.more', defaultMessage: 'See Movement for all changes.'},
    acknowledge: {id: 'change_notice.acknowledge', defaultMessage: 'Continue with the new version'},
});

/** Says what changed since the shown version, and takes the user's acknowledgement. */
export function ChangeNotice({shownVersion: {unseenEvents, acknowledgeChange}}: Props) {
    const intl = useIntl();
    const lines = unseenEvents.flatMap((event) => [
        `${formatEventTitle(intl, event)} · ${event.actorName}`,
        ...formatEventDetails(intl, event),
    ]);
    const shownLines = lines.slice(0, MAX_LINE_COUNT).map((line) => truncateText(line, MAX_LINE_LENGTH));
    if (lines.length > MAX_LINE_COUNT) {
        shownLines.push(intl.formatMessage(messages.more));
    }

    return (
        <Notice
            tone='warning'
            title={formatError(intl, {code: 'version_conflict'})}
            text={shownLines.join('\n')}
            testID='change_notice'
        >
            <Button
                label={intl.formatMessage(messages.acknowledge)}
                isCompact={true}
                onPress={acknowledgeChange}
                style={{flexShrink: 1}}
                testID='change_notice.acknowledge.button'
            />
        </Notice>
    );
}
