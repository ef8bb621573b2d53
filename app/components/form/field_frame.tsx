import {View} from 'react-native';

import {TYPE_SCALE} from '@constants/theme';
import {createStylesHook} from '@context/theme';

import {AppText} from '../app_text';

import type {ReactNode} from 'react';

type Props = {
    label: string;
    isLabelRaised: boolean;
    isFocused?: boolean;
    error?: string;
    children: ReactNode;
};

/** The floating label is centered on the top border, so half of it lies above the frame. */
const LABEL_OVERLAP = TYPE_SCALE.caption.lineHeight / 2;

const useStyles = createStylesHook((theme) => ({
    field: {paddingTop: LABEL_OVERLAP},
    frame: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        padding: 1,
        borderWidth: 1,
        borderRadius: 4,
        borderColor: theme.disabled,
    },
    focused: {padding: 0, borderWidth: 2, borderColor: theme.primary},
    invalid: {borderColor: theme.error},
    label: {
        position: 'absolute',
        top: 0,
        left: 10,
        maxWidth: '92%',
        paddingHorizontal: 4,
        backgroundColor: theme.background,
    },
    error: {marginTop: 4},
}));

/** The border, floating label and error text that all inputs share. */
export function FieldFrame({label, isLabelRaised, isFocused, error, children}: Props) {
    const styles = useStyles();
    const labelColor = isFocused ? 'link' : 'secondaryText';

    return (
        <View style={styles.field}>
            <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
                {children}
            </View>
            {isLabelRaised && (
                <AppText
                    aria-hidden={true}
                    size='caption'
                    color={error ? 'error' : labelColor}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.label}
                >
                    {label}
                </AppText>
            )}
            {error !== undefined && (
                <AppText
                    role='alert'
                    size='small'
                    color='error'
                    style={styles.error}
                >
                    {error}
                </AppText>
            )}
        </View>
    );
}
