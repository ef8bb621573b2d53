import {useMemo} from 'react';

import {useGetInboxQuery} from '@client/rest/tasks';
import {selectDecidedTaskIds} from '@selectors/outbox';

import {useAppSelector} from './store';
import {useOfflineQuery} from './use_offline_query';

export function useInbox() {
    const query = useOfflineQuery('inbox', useGetInboxQuery());
    const decidedTaskIds = useAppSelector(selectDecidedTaskIds);
    const openTasks = useMemo(
        () => query.data?.filter((task) => !decidedTaskIds.includes(task.id)),
        [query.data, decidedTaskIds],
    );
    return {...query, data: openTasks};
}
