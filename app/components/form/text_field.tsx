import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useContext, useState, type ReactNode} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {createStylesHook, useTheme} from '@context/theme';

import {IsInSheetContext} from '../sheet/sheet';

import {FieldFrame} from './field_frame';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    label: string;
    value: string;
    error?: string;

    /** An icon button inside the border. */
    trailing?: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        paddingHorizontal: 12,
        fontSize: 16,
        color: theme.headerText,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: {minHeight: 96, maxHeight: 160, paddingVertical: 12, textAlignVertical: 'top'},
}));

export function TextField({label, error, trailing, placeholder, ...inputProps}: Props) {
    const theme = useTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
    const isLabelRaised = isFocused || inputProps.value !== '';

    return (
        <FieldFrame
            label={label}
            isLabelRaised={isLabelRaised}
            isFocused={isFocused}
            error={error}
        >
            <Input
                {...inputProps}
                aria-label={label}
                placeholder={isLabelRaised ? placeholder : label}
                placeholderTextColor={theme.secondaryText}
                keyboardAppearance={theme.isDark ? 'dark' : 'light'}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[styles.input, inputProps.multiline && styles.multiline]}
            />
            {trailing}
        </FieldFrame>
    );
}
