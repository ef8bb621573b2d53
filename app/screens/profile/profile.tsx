import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';

import {signOut} from '@actions/remote/session';
import {AppText} from '@components/app_text';
import {Avatar} from '@components/avatar';
import {ConfirmSheet} from '@components/confirm_sheet';
import {LabelledValue} from '@components/labelled_value';
import {OptionRow} from '@components/option_row';
import {TabScreen} from '@components/tab_screen';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {tabMessages} from '@i18n/tab_messages';
import {selectOutboxItems} from '@selectors/outbox';
import {selectCurrentUser} from '@selectors/session';

const messages = defineMessages({
    email: {id: 'profile.email', defaultMessage: 'Email'},
    departments: {id: 'profile.departments', defaultMessage: 'Departments'},
    roles: {id: 'profile.roles', defaultMessage: 'Roles'},
    signOut: {id: 'profile.sign_out', defaultMessage: 'Sign out'},
    unsentTitle: {id: 'profile.unsent.title', defaultMessage: 'Sign out with unsent items?'},
    unsentDescription: {id: 'profile.unsent.description', defaultMessage: 'They stay on this phone and are sent when you sign in again.'},
});

const useStyles = createStylesHook((theme) => ({
    content: {gap: GUTTER, padding: GUTTER},
    group: {gap: 12, padding: GUTTER, borderRadius: 12, backgroundColor: theme.background},
    singleRowGroup: {paddingVertical: 4},
}));

export function ProfileScreen() {
    const intl = useIntl();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const user = useAppSelector(selectCurrentUser);
    const hasUnsentItems = useAppSelector((state) => selectOutboxItems(state).length > 0);
    const [isConfirming, setIsConfirming] = useState(false);

    return user && (
        <TabScreen
            title={intl.formatMessage(tabMessages.Profile)}
            isGrouped={true}
            testID='profile.screen'
        >
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.group}>
                    <Avatar
                        name={user.displayName}
                        size={56}
                    />
                    <AppText
                        size='heading'
                        isBold={true}
                    >
                        {user.displayName}
                    </AppText>
                    <LabelledValue
                        label={intl.formatMessage(messages.email)}
                        value={user.email}
                    />
                    <LabelledValue
                        label={intl.formatMessage(messages.departments)}
                        value={user.departmentNames.join(', ')}
                    />
                    <LabelledValue
                        label={intl.formatMessage(messages.roles)}
                        value={user.roleNames.join(', ')}
                    />
                </View>
                <View style={[styles.group, styles.singleRowGroup]}>
                    <OptionRow
                        label={intl.formatMessage(messages.signOut)}
                        icon='exit-to-app'
                        isDestructive={true}
                        onPress={() => (hasUnsentItems ? setIsConfirming(true) : dispatch(signOut()))}
                        testID='profile.sign_out.button'
                    />
                </View>
            </ScrollView>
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
        </TabScreen>
    );
}
