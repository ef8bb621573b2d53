import {StyleSheet, View} from 'react-native';

import {AppText} from './app_text';
import {SecondaryText} from './secondary_text';

type Props = {
    label: string;
    value: string;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: 12},
    label: {flex: 2},
    value: {flex: 3, minWidth: 0},
});

export function LabelledValue({label, value}: Props) {
    return (
        <View style={styles.row}>
            <SecondaryText style={styles.label}>{label}</SecondaryText>
            <AppText
                size='small'
                color='headerText'
                selectable={true}
                style={styles.value}
            >
                {value}
            </AppText>
        </View>
    );
}
