import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@components/app_text';
import {Avatar} from '@components/avatar';
import {LabelledValue} from '@components/labelled_value';
import {SecondaryText} from '@components/secondary_text';
import {GUTTER} from '@constants/theme';
import {defineMessages} from '@i18n/define_messages';

import {SettingsGroup} from './settings_group';

import type {User} from '@typings/api';

const messages = defineMessages({
    organisation: {id: 'profile.organisation', defaultMessage: 'Organisation'},
    departments: {id: 'profile.departments', defaultMessage: 'Departments'},
    roles: {id: 'profile.roles', defaultMessage: 'Roles'},
});

const styles = StyleSheet.create({
    card: {gap: 8, padding: GUTTER},
    identity: {flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8},
    names: {flex: 1},
});

export function AccountCard({user}: {user: User}) {
    const intl = useIntl();
    return (
        <SettingsGroup>
            <View style={styles.card}>
                <View style={styles.identity}>
                    <Avatar
                        name={user.displayName}
                        size={56}
                    />
                    <View style={styles.names}>
                        <AppText
                            size='heading'
                            color='headerText'
                            isBold={true}
                        >
                            {user.displayName}
                        </AppText>
                        <SecondaryText>{user.email}</SecondaryText>
                    </View>
                </View>
                <LabelledValue
                    label={intl.formatMessage(messages.organisation)}
                    value={user.environment.name}
                />
                <LabelledValue
                    label={intl.formatMessage(messages.departments)}
                    value={user.departmentNames.join(', ') || '—'}
                />
                <LabelledValue
                    label={intl.formatMessage(messages.roles)}
                    value={user.roleNames.join(', ') || '—'}
                />
            </View>
        </SettingsGroup>
    );
}
