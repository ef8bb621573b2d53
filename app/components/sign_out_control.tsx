import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {signOut} from '@actions/remote/session';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {selectOutboxItems} from '@selectors/outbox';

import {ConfirmSheet} from './sheet/confirm_sheet';

type Props = {
    renderButton: (buttonProps: {label: string; onPress: () => void}) => ReactNode;
};

const messages = defineMessages({
    signOut: {id: 'profile.sign_out', defaultMessage: 'Sign out'},
    unsentTitle: {id: 'profile.unsent.title', defaultMessage: 'Sign out with unsent items?'},
    unsentDescription: {id: 'profile.unsent.description', defaultMessage: 'They stay on this phone and are sent when you sign in again.'},
});

/** Signs out, after a confirmation when the outbox has items. */
export function SignOutControl({renderButton}: Props) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const hasUnsentItems = useAppSelector((state) => selectOutboxItems(state).length > 0);
    const [isConfirming, setIsConfirming] = useState(false);
    const label = intl.formatMessage(messages.signOut);

    return (
        <>
            {renderButton({label, onPress: () => (hasUnsentItems ? setIsConfirming(true) : dispatch(signOut()))})}
            {isConfirming && (
                <ConfirmSheet
                    title={intl.formatMessage(messages.unsentTitle)}
                    description={intl.formatMessage(messages.unsentDescription)}
                    confirmLabel={label}
                    isDestructive={true}
                    onConfirm={() => dispatch(signOut())}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
