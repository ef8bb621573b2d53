import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet} from 'react-native';

import {TabScreen} from '@components/tab_screen';
import {GUTTER} from '@constants/theme';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {defineMessages} from '@i18n/define_messages';
import {tabMessages} from '@i18n/tab_messages';
import {selectCurrentUser} from '@selectors/session';

import {AccountCard} from './components/account_card';
import {NotificationGroup} from './components/notification_group';
import {PreferencesGroup} from './components/preferences_group';
import {SecurityGroup} from './components/security_group';
import {SettingsGroup} from './components/settings_group';
import {SettingsRow} from './components/settings_row';
import {SignOutGroup} from './components/sign_out_group';
import {SubstitutionsGroup} from './components/substitutions_group';

const messages = defineMessages({
    administration: {id: 'profile.administration', defaultMessage: 'Administration'},
    rules: {id: 'profile.rules', defaultMessage: 'Rules'},
});

const styles = StyleSheet.create({
    content: {gap: 20, padding: GUTTER},
});

export function ProfileScreen() {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const user = useAppSelector(selectCurrentUser);

    return user && (
        <TabScreen
            title={intl.formatMessage(tabMessages.Profile)}
            isGrouped={true}
            testID='profile.screen'
        >
            <ScrollView
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={styles.content}
            >
                <AccountCard user={user}/>
                <PreferencesGroup user={user}/>
                <SubstitutionsGroup/>
                <NotificationGroup notifyPrefs={user.notifyPrefs}/>
                <SecurityGroup/>
                {user.isAdministrator && (
                    <SettingsGroup title={intl.formatMessage(messages.administration)}>
                        <SettingsRow
                            icon='sitemap-outline'
                            label={intl.formatMessage(messages.rules)}
                            onPress={() => navigation.navigate('Rules')}
                            testID='profile.rules.row'
                        />
                    </SettingsGroup>
                )}
                <SignOutGroup/>
            </ScrollView>
        </TabScreen>
    );
}
