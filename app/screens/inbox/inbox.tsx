import {useIntl} from 'react-intl';

import {SelectionBar} from '@components/bulk/selection_bar';
import {QueryView} from '@components/query_view';
import {TabScreen} from '@components/tab_screen';
import {useInbox} from '@hooks/use_inbox';
import {tabMessages} from '@i18n/tab_messages';

import {PermissionPrompt} from './components/permission_prompt';
import {TaskList} from './components/task_list';

export function InboxScreen() {
    const intl = useIntl();
    const inboxQuery = useInbox();

    return (
        <TabScreen
            title={intl.formatMessage(tabMessages.Inbox)}
            testID='inbox.screen'
        >
            <PermissionPrompt/>
            <QueryView query={inboxQuery}>
                {(tasks) => (
                    <TaskList
                        tasks={tasks}
                        onRefresh={inboxQuery.refetch}
                    />
                )}
            </QueryView>
            <SelectionBar/>
        </TabScreen>
    );
}
