import {memo} from 'react';
import {useIntl} from 'react-intl';

import {DueTime} from '@components/due_time';
import {IconTile} from '@components/icon_tile';
import {ListRow} from '@components/list_row';
import {OutboxStateTag} from '@components/outbox/outbox_state_tag';
import {Tag} from '@components/tag';
import {useAppSelector} from '@hooks/store';
import {useSelectableRow} from '@hooks/use_selectable_row';
import {selectQueuedDecision} from '@selectors/outbox';
import {formatFieldValue} from '@utils/format';

import type {InboxTask} from '@typings/api';

type Props = {
    task: InboxTask;
    isOverdue: boolean;
};

export const TaskRow = memo(function TaskRow({task, isOverdue}: Props) {
    const intl = useIntl();
    const rowProps = useSelectableRow(task.document);
    const queuedDecision = useAppSelector((state) => selectQueuedDecision(state, task.documentId));
    const {title, typeName, listFields} = task.document;
    const fieldTexts = listFields.map(({label, dataType, value}) => (
        dataType === 'text' ? value : `${label}:\u00a0${formatFieldValue(intl, dataType, value)}`
    ));

    return (
        <ListRow
            title={title}
            subtitle={fieldTexts.join(' · ') || typeName}
            leading={(
                <IconTile
                    icon={isOverdue ? 'clock-outline' : 'file-text-outline'}
                    color={isOverdue ? 'error' : 'linkOnTint'}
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
            <DueTime
                dueAt={task.dueAt}
                isOverdue={isOverdue}
            />
        </ListRow>
    );
});
