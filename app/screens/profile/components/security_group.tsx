import {useIntl} from 'react-intl';

import {setAppLockEnabled} from '@actions/local/app_lock';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useErrorSnackBar} from '@hooks/use_error_snack_bar';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';
import {selectIsAppLockEnabled, selectIsAppLockRequired, selectIsCaptureBlocked} from '@selectors/app_lock';

import {SettingsGroup} from './settings_group';
import {SettingsSwitchRow} from './settings_row';

const messages = defineMessages({
    title: {id: 'profile.security', defaultMessage: 'Security'},
    appLock: {id: 'profile.app_lock', defaultMessage: 'App lock'},
    description: {id: 'profile.app_lock.description', defaultMessage: 'Ask for your face, fingerprint or passcode after a minute away'},
    required: {id: 'profile.app_lock.required', defaultMessage: 'Required by your organisation'},
    captureBlocked: {id: 'profile.capture_blocked', defaultMessage: 'Your organisation blocks screenshots and screen recording.'},
});

export function SecurityGroup() {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const showError = useErrorSnackBar();
    const isEnabled = useAppSelector(selectIsAppLockEnabled);
    const isRequired = useAppSelector(selectIsAppLockRequired);
    const isCaptureBlocked = useAppSelector(selectIsCaptureBlocked);

    const [changeAppLock] = useSubmit(async (isOn: boolean) => {
        const error = await dispatch(setAppLockEnabled(isOn));
        if (error) {
            showError(error);
        }
    });

    return (
        <SettingsGroup
            title={intl.formatMessage(messages.title)}
            footer={isCaptureBlocked ? intl.formatMessage(messages.captureBlocked) : undefined}
        >
            <SettingsSwitchRow
                icon='lock-outline'
                label={intl.formatMessage(messages.appLock)}
                description={intl.formatMessage(isRequired ? messages.required : messages.description)}
                isOn={isEnabled}
                isDisabled={isRequired}
                onChange={changeAppLock}
                testID='profile.app_lock.row'
            />
        </SettingsGroup>
    );
}
