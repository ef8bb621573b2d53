import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {useGetOwnSubstitutionsQuery} from '@client/rest/substitutions';
import {AppText} from '@components/app_text';
import {Avatar} from '@components/avatar';
import {Caption, SecondaryText} from '@components/secondary_text';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {selectCurrentUser} from '@selectors/session';
import {formatCalendarDate} from '@utils/format';

import {SettingsGroup} from './settings_group';

import type {OwnSubstitution} from '@typings/api';

const messages = defineMessages({
    title: {id: 'substitutions.title', defaultMessage: 'Substitutes'},
    footer: {id: 'substitutions.footer', defaultMessage: 'Your administrator sets substitutes.'},
    ownTasks: {id: 'substitutions.own_tasks', defaultMessage: 'Also gets your tasks'},
    theirTasks: {id: 'substitutions.their_tasks', defaultMessage: 'You also get this colleague’s tasks'},
});

const useStyles = createStylesHook((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.divider,
    },
    texts: {flex: 1},
}));

function SubstitutionRow({substitution: {user, substitute, startsOn, endsOn}}: {substitution: OwnSubstitution}) {
    const intl = useIntl();
    const styles = useStyles();
    const isSubstitute = useAppSelector((state) => selectCurrentUser(state)?.id === substitute.id);
    const {displayName} = isSubstitute ? user : substitute;

    return (
        <View
            style={styles.row}
            testID='profile.substitution.row'
        >
            <Avatar
                name={displayName}
                size={40}
            />
            <View style={styles.texts}>
                <AppText color='headerText'>{displayName}</AppText>
                <SecondaryText>
                    {intl.formatMessage(isSubstitute ? messages.theirTasks : messages.ownTasks)}
                </SecondaryText>
                <Caption>{[startsOn, endsOn].map((date) => formatCalendarDate(intl, date)).join(' – ')}</Caption>
            </View>
        </View>
    );
}

/** The user's current and future substitutions. Most users have none, and then it renders nothing. */
export function SubstitutionsGroup() {
    const intl = useIntl();
    const substitutions = useGetOwnSubstitutionsQuery().data?.items ?? [];

    return substitutions.length > 0 && (
        <SettingsGroup
            title={intl.formatMessage(messages.title)}
            footer={intl.formatMessage(messages.footer)}
        >
            {substitutions.map((substitution) => (
                <SubstitutionRow
                    key={substitution.id}
                    substitution={substitution}
                />
            ))}
        </SettingsGroup>
    );
}
