import {useIntl} from 'react-intl';
import {Pressable} from 'react-native';

import {Icon} from '@components/icon';
import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useSnackBarOffset} from '@hooks/use_snack_bar_offset';
import {selectSelectedDocuments} from '@selectors/selection';

const BUTTON_SIZE = 56;

/** The list padding that lets the last row scroll above the button. */
export const SCAN_BUTTON_CLEARANCE = {paddingBottom: BUTTON_SIZE + 2 * GUTTER};

const useStyles = createStylesHook((theme) => ({
    button: {
        position: 'absolute',
        right: GUTTER,
        bottom: GUTTER,
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        borderRadius: BUTTON_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: theme.primary,
        boxShadow: '0 4px 8px rgba(0, 0, 0, 0.24)',
    },
    pressed: {opacity: 0.72},
}));

export function ScanButton() {
    const intl = useIntl();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const hasSelection = useAppSelector((state) => selectSelectedDocuments(state).length > 0);
    useSnackBarOffset(hasSelection ? 0 : BUTTON_SIZE + GUTTER);

    return !hasSelection && (
        <Pressable
            role='button'
            aria-label={intl.formatMessage({id: 'documents.scan', defaultMessage: 'Scan a document'})}
            onPress={() => navigation.navigate('Scan')}
            style={({pressed}) => [styles.button, pressed && styles.pressed]}
            testID='documents.scan.button'
        >
            <Icon
                name='plus'
                size={28}
                color='lightLabel'
            />
        </Pressable>
    );
}
