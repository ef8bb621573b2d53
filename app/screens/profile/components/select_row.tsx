import {useState} from 'react';

import {SelectSheet, type SelectOption} from '@components/sheet/select_sheet';

import {SettingsRow} from './settings_row';

import type {IconName} from '@components/icon';

type Props<Value> = {
    icon: IconName;
    label: string;
    options: SelectOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    testID: string;
};

export function SelectRow<Value extends string>({icon, label, testID, ...selection}: Props<Value>) {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = selection.options.find(({value}) => value === selection.value);

    return (
        <>
            <SettingsRow
                icon={icon}
                label={label}
                value={selectedOption?.label}
                onPress={() => setIsOpen(true)}
                testID={testID}
            />
            {isOpen && (
                <SelectSheet
                    {...selection}
                    title={label}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
