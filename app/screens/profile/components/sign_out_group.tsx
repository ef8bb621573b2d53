import {useState} from 'react';
import {useIntl} from 'react-intl';

import {signOut} from '@actions/remote/session';
import {ConfirmSheet} from '@components/confirm_sheet';
import {SettingsGroup} from '@components/settings_group';
import {SettingsRow} from '@components/settings_row';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {selectOutboxItems} from '@selectors/outbox';

const messages = defineMessages({
    signOut: {id: 'profile.sign_out', defaultMessage: 'Sign out'},
    unsentTitle: {id: 'profile.unsent.title', defaultMessage: 'Sign out with unsent items?'},
    unsentDescription: {id: 'profile.unsent.description', defaultMessage: 'They stay on this phone and are sent when you sign in again.'},
});

export function SignOutGroup() {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const hasUnsentItems = useAppSelector((state) => selectOutboxItems(state).length > 0);
    const [isConfirming, setIsConfirming] = useState(false);

    return (
        <SettingsGroup>
            <SettingsRow
                icon='exit-to-app'
                label={intl.formatMessage(messages.signOut)}
                isDestructive={true}
                onPress={() => (hasUnsentItems ? setIsConfirming(true) : dispatch(signOut()))}
                testID='profile.sign_out.button'
            />
            {isConfirming && (
                <ConfirmSheet
                    title={intl.formatMessage(messages.unsentTitle)}
                    description={intl.formatMessage(messages.unsentDescription)}
                    confirmLabel={intl.formatMessage(messages.signOut)}
                    isDestructive={true}
                    onConfirm={() => dispatch(signOut())}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </SettingsGroup>
    );
}
