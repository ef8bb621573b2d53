import {useIntl} from 'react-intl';

import {useAppDispatch, useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {settingsChanged} from '@store/settings';

import {useChangeSetting} from '../use_change_setting';

import {PhoneRow} from './phone_row';
import {SelectRow} from './select_row';
import {SettingsGroup} from './settings_group';

import type {SelectOption} from '@components/sheet/select_sheet';
import type {User} from '@typings/api';

/** Each language is named in itself, so that a user can leave a language that they do not read. */
const LANGUAGE_OPTIONS: SelectOption<User['language']>[] = [
    {value: 'uk', label: 'Українська'},
    {value: 'en', label: 'English'},
];

const THEME_NAMES = ['system', 'light', 'dark'] as const;

const messages = defineMessages({
    language: {id: 'profile.language', defaultMessage: 'Language'},
    theme: {id: 'profile.theme', defaultMessage: 'Theme'},
    system: {id: 'profile.theme.system', defaultMessage: 'System'},
    light: {id: 'profile.theme.light', defaultMessage: 'Light'},
    dark: {id: 'profile.theme.dark', defaultMessage: 'Dark'},
});

export function PreferencesGroup({user}: {user: User}) {
    const intl = useIntl();
    const dispatch = useAppDispatch();
    const changeSetting = useChangeSetting();
    const themeName = useAppSelector((state) => state.settings.theme);

    return (
        <SettingsGroup>
            <PhoneRow phone={user.phone}/>
            <SelectRow
                icon='globe'
                label={intl.formatMessage(messages.language)}
                options={LANGUAGE_OPTIONS}
                value={user.language}
                onChange={(language) => changeSetting({language}, {language: user.language})}
                testID='profile.language.row'
            />
            <SelectRow
                icon='palette-outline'
                label={intl.formatMessage(messages.theme)}
                options={THEME_NAMES.map((value) => ({value, label: intl.formatMessage(messages[value])}))}
                value={themeName}
                onChange={(theme) => dispatch(settingsChanged({theme}))}
                testID='profile.theme.row'
            />
        </SettingsGroup>
    );
}
