import {StyleSheet, View} from 'react-native';

import {Button} from './button';

import type {ComponentProps} from 'react';

type Props = {
    buttons: ComponentProps<typeof Button>[];
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {flexGrow: 1, minWidth: '48.5%', paddingHorizontal: 8},
});

/** Two buttons side by side. With large text they wrap onto separate lines. */
export function ButtonRow({buttons}: Props) {
    return buttons.length > 0 && (
        <View style={styles.row}>
            {buttons.map((buttonProps) => (
                <Button
                    key={buttonProps.label}
                    {...buttonProps}
                    style={styles.button}
                />
            ))}
        </View>
    );
}
