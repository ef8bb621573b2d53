import {useIntl} from 'react-intl';

import {defineMessages} from '@i18n/define_messages';

import {useChangeSetting} from '../use_change_setting';

import {SettingsGroup} from './settings_group';
import {SettingsSwitchRow} from './settings_row';

import type {User} from '@typings/api';

const SWITCHES = [
    {kind: 'task', icon: 'inbox'},
    {kind: 'approval', icon: 'check-circle-outline'},
    {kind: 'comment', icon: 'message-text-outline'},
    {kind: 'status', icon: 'flag-outline'},
] as const;

const messages = defineMessages({
    title: {id: 'profile.notify.title', defaultMessage: 'Notify me about'},
    task: {id: 'profile.notify.task', defaultMessage: 'New tasks'},
    approval: {id: 'profile.notify.approval', defaultMessage: 'Approvals'},
    comment: {id: 'profile.notify.comment', defaultMessage: 'Comments'},
    status: {id: 'profile.notify.status', defaultMessage: 'Status changes'},
});

export function NotificationGroup({notifyPrefs}: Pick<User, 'notifyPrefs'>) {
    const intl = useIntl();
    const changeSetting = useChangeSetting();

    return (
        <SettingsGroup title={intl.formatMessage(messages.title)}>
            {SWITCHES.map(({kind, icon}) => (
                <SettingsSwitchRow
                    key={kind}
                    icon={icon}
                    label={intl.formatMessage(messages[kind])}
                    isOn={notifyPrefs[kind]}
                    onChange={(isOn) => changeSetting({notifyPrefs: {[kind]: isOn}}, {notifyPrefs: {[kind]: !isOn}})}
                    testID={`profile.notify_${kind}.switch`}
                />
            ))}
        </SettingsGroup>
    );
}
