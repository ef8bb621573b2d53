import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {EmptyState} from '@components/empty_state';
import {GroupHeading} from '@components/group_heading';
import {RefreshableList} from '@components/refreshable_list';
import {useCurrentTime} from '@hooks/use_current_time';
import {defineMessages} from '@i18n/define_messages';

import {TaskRow} from './task_row';

import type {InboxTask} from '@typings/api';

type Props = {
    tasks: InboxTask[];
    onRefresh: () => Promise<unknown>;
};

type Row = {key: string; isOverdue: boolean} & ({type: 'heading'; taskCount: number} | {type: 'task'; task: InboxTask});

const messages = defineMessages({
    overdueGroup: {id: 'inbox.group.overdue', defaultMessage: 'Overdue · {taskCount, number}'},
    upcomingGroup: {id: 'inbox.group.upcoming', defaultMessage: 'Waiting for you · {taskCount, number}'},
    emptyTitle: {id: 'inbox.empty.title', defaultMessage: 'No tasks waiting for you.'},
    emptyDescription: {id: 'inbox.empty.description', defaultMessage: 'Documents that need your decision will appear here.'},
});

function buildGroupRows(tasks: InboxTask[], isOverdue: boolean): Row[] {
    if (tasks.length === 0) {
        return [];
    }
    return [
        {type: 'heading', key: isOverdue ? 'overdue' : 'upcoming', isOverdue, taskCount: tasks.length},
        ...tasks.map((task): Row => ({type: 'task', key: task.id, isOverdue, task})),
    ];
}

function TaskGroupHeading({isOverdue, taskCount}: {isOverdue: boolean; taskCount: number}) {
    const intl = useIntl();
    return (
        <GroupHeading
            title={intl.formatMessage(isOverdue ? messages.overdueGroup : messages.upcomingGroup, {taskCount})}
            color={isOverdue ? 'error' : 'secondaryText'}
        />
    );
}

function renderRow({item}: {item: Row}) {
    return item.type === 'task' ? (
        <TaskRow
            task={item.task}
            isOverdue={item.isOverdue}
        />
    ) : (
        <TaskGroupHeading
            taskCount={item.taskCount}
            isOverdue={item.isOverdue}
        />
    );
}

export function TaskList({tasks, onRefresh}: Props) {
    const intl = useIntl();
    const currentTime = useCurrentTime(tasks.map((task) => task.dueAt));
    const rows = useMemo(() => [
        ...buildGroupRows(tasks.filter((task) => Date.parse(task.dueAt) < currentTime), true),
        ...buildGroupRows(tasks.filter((task) => Date.parse(task.dueAt) >= currentTime), false),
    ], [tasks, currentTime]);

    return (
        <RefreshableList
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            onRefresh={onRefresh}
            ListEmptyComponent={(
                <EmptyState
                    icon='check'
                    title={intl.formatMessage(messages.emptyTitle)}
                    description={intl.formatMessage(messages.emptyDescription)}
                />
            )}
        />
    );
}
