import {memo} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {IconTile} from '@components/icon_tile';
import {ListRow} from '@components/list_row';
import {OutboxStateTag} from '@components/outbox_state_tag';
import {Tag} from '@components/tag';
import {useAppSelector} from '@hooks/store';
import {useSelectableRow} from '@hooks/use_selectable_row';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedDecision} from '@selectors/outbox';
import {formatDateTime, formatFieldValue} from '@utils/format';

import type {InboxTask} from '@typings/api';

type Props = {
    task: InboxTask;
    isOverdue: boolean;
};

const messages = defineMessages({
    due: {id: 'inbox.due', defaultMessage: 'Due {dueTime}'},
    overdue: {id: 'inbox.overdue_since', defaultMessage: 'Overdue since {dueTime}'},
});

export const TaskRow = memo(function TaskRow({task, isOverdue}: Props) {
    const intl = useIntl();
    const rowProps = useSelectableRow(task.document);
    const queuedDecision = useAppSelector((state) => selectQueuedDecision(state, task.documentId));
    const {title, typeName, listFields} = task.document;
    const fieldTexts = listFields.map(({label, dataType, value}) => (
        dataType === 'text' ? value : `${label}:\u00a0${formatFieldValue(intl, dataType, value)}`
    ));
    const dueTime = formatDateTime(intl, task.dueAt);

    return (
        <ListRow
            title={title}
            subtitle={fieldTexts.join(' · ') || typeName}
            leading={(
                <IconTile
                    icon={isOverdue ? 'clock-outline' : 'file-text-outline'}
                    color={isOverdue ? 'error' : 'link'}
                    backgroundColor={isOverdue ? 'errorTint' : 'primaryTint'}
                />
            )}
            hasErrorEdge={isOverdue}
            {...rowProps}
            testID='inbox.task.row'
        >
            <Tag
                label={task.stageName}
                tone='info'
            />
            {queuedDecision && <OutboxStateTag state={queuedDecision.state}/>}
            <AppText
                size='caption'
                color={isOverdue ? 'error' : 'secondaryText'}
                isBold={isOverdue}
            >
                {intl.formatMessage(isOverdue ? messages.overdue : messages.due, {dueTime})}
            </AppText>
        </ListRow>
    );
});
