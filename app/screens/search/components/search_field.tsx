import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';

import {Icon} from '@components/icon';
import {IconButton} from '@components/icon_button';
import {GUTTER, MIN_TOUCH_SIZE} from '@constants/theme';
import {createStylesHook, useTheme} from '@context/theme';
import {MAX_SEARCH_QUERY_LENGTH} from '@contract/limits';
import {defineMessages} from '@i18n/define_messages';
import {tabMessages} from '@i18n/tab_messages';

type Props = {
    value: string;
    onChange: (value: string) => void;
    onSubmit: () => void;
};

const messages = defineMessages({
    placeholder: {id: 'search.placeholder', defaultMessage: 'Title, number or text'},
    clear: {id: 'search.clear_query', defaultMessage: 'Clear the search text'},
});

const useStyles = createStylesHook((theme) => ({
    field: {flexDirection: 'row', alignItems: 'center', gap: 8, marginHorizontal: GUTTER, paddingLeft: 10},

    // The visible field is 36 points high, and the input around it is a full touch target.
    fill: {
        position: 'absolute',
        top: 4,
        right: 0,
        bottom: 4,
        left: 0,
        borderRadius: 8,
        backgroundColor: theme.chip,
        pointerEvents: 'none',
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        padding: 0,
        fontSize: 16,
        color: theme.headerText,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));

export function SearchField({value, onChange, onSubmit}: Props) {
    const intl = useIntl();
    const theme = useTheme();
    const styles = useStyles();

    return (
        <View style={styles.field}>
            <View style={styles.fill}/>
            <Icon
                name='magnify'
                size={20}
            />
            <TextInput
                role='searchbox'
                aria-label={intl.formatMessage(tabMessages.Search)}
                value={value}
                placeholder={intl.formatMessage(messages.placeholder)}
                placeholderTextColor={theme.secondaryText}
                maxLength={MAX_SEARCH_QUERY_LENGTH}
                autoCapitalize='none'
                autoCorrect={false}
                returnKeyType='search'
                keyboardAppearance={theme.isDark ? 'dark' : 'light'}
                onChangeText={onChange}
                onSubmitEditing={onSubmit}
                style={styles.input}
                testID='search.query.input'
            />
            {value !== '' && (
                <IconButton
                    icon='close-circle'
                    color='secondaryText'
                    label={intl.formatMessage(messages.clear)}
                    onPress={() => onChange('')}
                    testID='search.clear.button'
                />
            )}
        </View>
    );
}
