import {useIntl} from 'react-intl';

import {ButtonRow} from '@components/button_row';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {actionMessages} from '@i18n/action_messages';

import type {DecisionRequest} from './decision_sheet';
import type {DocumentDetail} from '@typings/api';
import type {TaskDecision} from '@typings/outbox';

type Props = {
    document: DocumentDetail;
    onDecide: (request: DecisionRequest) => void;
};

const BUTTONS = [
    {action: 'supplement', icon: 'paperclip', variant: 'tinted', isCompact: true},
    {action: 'forward', icon: 'arrow-right', variant: 'tinted', isCompact: true},
    {action: 'reject', icon: 'close', variant: 'destructiveTinted', isCompact: false},
    {action: 'approve', icon: 'check', variant: 'filled', isCompact: false},
] as const;

export function TaskButtons({document, onDecide}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();

    function openForm(action: TaskDecision['action']) {
        if (action === 'supplement') {
            navigation.navigate('SupplementTask', {documentId: document.id});
        } else {
            onDecide({action});
        }
    }

    const allowedButtons = BUTTONS.filter(({action}) => document.allowedActions.includes(action));
    const buttons = allowedButtons.map(({action, ...appearance}) => ({
        ...appearance,
        label: intl.formatMessage(actionMessages[action]),
        onPress: () => openForm(action),
        testID: `document_detail.${action}.button`,
    }));

    return (
        <>
            <ButtonRow buttons={buttons.filter(({isCompact}) => isCompact)}/>
            <ButtonRow buttons={buttons.filter(({isCompact}) => !isCompact)}/>
        </>
    );
}
