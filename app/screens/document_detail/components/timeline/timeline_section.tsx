import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {Section} from '@components/section';
import {defineMessages} from '@i18n/define_messages';

import {ApprovalSheetRow} from './approval_sheet_row';
import {EventStep} from './event_step';
import {StageDueTime} from './stage_due_time';
import {TimelineStep} from './timeline_step';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

const messages = defineMessages({
    title: {id: 'timeline.title', defaultMessage: 'Movement'},
    assignees: {id: 'timeline.assignees', defaultMessage: 'Now with {names}'},
    noAssignee: {id: 'timeline.no_assignee', defaultMessage: 'Waiting for an administrator to assign someone'},
    next: {id: 'timeline.next', defaultMessage: 'Upcoming stage'},
});

export function TimelineSection({document}: Props) {
    const intl = useIntl();
    const {movementEvents, stages, currentStageId, upcomingStageIds, currentAssignees, dueAt} = document;
    const currentStage = stages.find((stage) => stage.id === currentStageId);
    const upcomingStages = upcomingStageIds.flatMap((stageId) => stages.filter((stage) => stage.id === stageId));
    const names = intl.formatList(currentAssignees.map((assignee) => assignee.displayName));

    return (
        <Section
            title={intl.formatMessage(messages.title)}
            testID='document_detail.timeline'
        >
            <View>
                {movementEvents.map((event, index) => (
                    <EventStep
                        key={event.id}
                        event={event}
                        isLast={!currentStage && index === movementEvents.length - 1}
                    />
                ))}
                {currentStage && dueAt && (
                    <TimelineStep
                        kind='current'
                        title={currentStage.name}
                        caption={intl.formatMessage(names ? messages.assignees : messages.noAssignee, {names})}
                        isLast={upcomingStages.length === 0}
                    >
                        <StageDueTime dueAt={dueAt}/>
                    </TimelineStep>
                )}
                {upcomingStages.map((stage, index) => (
                    <TimelineStep
                        key={stage.id}
                        kind='next'
                        title={stage.name}
                        caption={intl.formatMessage(messages.next)}
                        isLast={index === upcomingStages.length - 1}
                    />
                ))}
            </View>
            <ApprovalSheetRow document={document}/>
        </Section>
    );
}
