import {useIntl} from 'react-intl';

import {commonMessages} from '@i18n/common_messages';

import {ConfirmSheet} from './confirm_sheet';

type Props = {
    onDiscard: () => void;
    onCancel: () => void;
};

export function DiscardSheet({onDiscard, onCancel}: Props) {
    const intl = useIntl();
    return (
        <ConfirmSheet
            title={intl.formatMessage({id: 'discard.title', defaultMessage: 'Discard your changes?'})}
            description={intl.formatMessage({id: 'discard.description', defaultMessage: 'What you added here has not been sent and will be lost.'})}
            confirmLabel={intl.formatMessage(commonMessages.discard)}
            isDestructive={true}
            onConfirm={onDiscard}
            onCancel={onCancel}
        />
    );
}
