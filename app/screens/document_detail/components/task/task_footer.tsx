import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {ScreenFooter} from '@components/screen_footer';
import {useAppSelector} from '@hooks/store';
import {selectDecidedTaskIds, selectQueuedDecision} from '@selectors/outbox';

import {DecisionSheet} from './decision_sheet';
import {QueuedDecisionNotice} from './queued_decision_notice';
import {taskActionMessages} from './task_messages';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const DECISION_BUTTONS = [
    {action: 'reject', icon: 'close', variant: 'destructiveTinted'},
    {action: 'approve', icon: 'check', variant: 'filled'},
] as const;

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: 8},
    button: {flex: 1},
});

export function TaskFooter({document}: Props) {
    const intl = useIntl();
    const queuedDecision = useAppSelector((state) => selectQueuedDecision(state, document.id));
    const decidedTaskIds = useAppSelector(selectDecidedTaskIds);
    const [openAction, setOpenAction] = useState<'approve' | 'reject'>();
    const task = document.currentUserTask;

    if (queuedDecision) {
        return <ScreenFooter><QueuedDecisionNotice item={queuedDecision}/></ScreenFooter>;
    }
    if (!task || decidedTaskIds.includes(task.id)) {
        return null;
    }

    const allowedButtons = DECISION_BUTTONS.filter(({action}) => document.allowedActions.includes(action));
    return (
        <ScreenFooter>
            <View style={styles.buttons}>
                {allowedButtons.map(({action, icon, variant}) => (
                    <Button
                        key={action}
                        label={intl.formatMessage(taskActionMessages[action])}
                        icon={icon}
                        variant={variant}
                        onPress={() => setOpenAction(action)}
                        style={styles.button}
                        testID={`document_detail.${action}.button`}
                    />
                ))}
            </View>
            {openAction && (
                <DecisionSheet
                    action={openAction}
                    document={document}
                    taskId={task.id}
                    onClose={() => setOpenAction(undefined)}
                />
            )}
        </ScreenFooter>
    );
}
