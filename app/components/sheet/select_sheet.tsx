import {View} from 'react-native';

import {OptionRow} from '../option_row';

import {Sheet} from './sheet';

export type SelectOption<Value> = {value: Value; label: string; description?: string};

type Props<Value> = {
    title: string;
    options: SelectOption<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    onClose: () => void;
};

export function SelectSheet<Value extends string>({title, options, value, onChange, onClose}: Props<Value>) {
    return (
        <Sheet
            title={title}
            onClose={onClose}
        >
            <View role='radiogroup'>
                {options.map((option) => (
                    <OptionRow
                        key={option.value}
                        role='radio'
                        label={option.label}
                        description={option.description}
                        isChecked={option.value === value}
                        onPress={() => {
                            onClose();
                            onChange(option.value);
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}
