import {useState} from 'react';
import {Pressable} from 'react-native';

import {createStylesHook} from '@context/theme';

import {AppText} from '../app_text';
import {Icon} from '../icon';
import {SelectSheet, type SelectOption} from '../sheet/select_sheet';

import {FieldFrame} from './field_frame';

type Props<Value> = {
    label: string;
    options: SelectOption<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    error?: string;
    testID?: string;
};

const useStyles = createStylesHook((theme) => ({
    control: {flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', paddingLeft: 12, paddingRight: 10},
    pressed: {backgroundColor: theme.pressedBackground},
    value: {flex: 1},
}));

export function SelectField<Value extends string>({label, options, value, onChange, error, testID}: Props<Value>) {
    const styles = useStyles();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <FieldFrame
            label={label}
            isLabelRaised={selectedOption !== undefined}
            error={error}
        >
            <Pressable
                role='button'
                aria-label={selectedOption ? `${label}: ${selectedOption.label}` : label}
                onPress={() => setIsOpen(true)}
                style={({pressed}) => [styles.control, pressed && styles.pressed]}
                testID={testID}
            >
                <AppText
                    color={selectedOption ? 'headerText' : 'secondaryText'}
                    style={styles.value}
                >
                    {selectedOption?.label ?? label}
                </AppText>
                <Icon name='chevron-down'/>
            </Pressable>
            {isOpen && (
                <SelectSheet
                    title={label}
                    options={options}
                    value={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </FieldFrame>
    );
}
