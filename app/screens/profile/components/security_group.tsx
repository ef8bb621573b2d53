import {useIntl} from 'react-intl';

import {setAppLockEnabled} from '@actions/local/app_lock';
import {SettingsGroup} from '@components/settings_group';
import {SettingsSwitchRow} from '@components/settings_row';
import {useSnackBar} from '@context/snack_bar';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';
import {formatError} from '@i18n/error_messages';
import {selectIsAppLockEnabled, selectIsAppLockRequired, selectIsCaptureBlocked} from '@selectors/app_lock';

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
    const showSnackBar = useSnackBar();
    const isEnabled = useAppSelector(selectIsAppLockEnabled);
    const isRequired = useAppSelector(selectIsAppLockRequired);
    const isCaptureBlocked = useAppSelector(selectIsCaptureBlocked);

    const [changeAppLock] = useSubmit(async (isOn: boolean) => {
        const error = await dispatch(setAppLockEnabled(isOn));
        if (error) {
            showSnackBar({tone: 'error', text: formatError(intl, error)});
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
