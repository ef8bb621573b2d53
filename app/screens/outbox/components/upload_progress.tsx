import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {Caption} from '@components/secondary_text';
import {createStylesHook} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {selectUploadProgress} from '@selectors/outbox';

type Props = {
    itemId: string;
};

const useStyles = createStylesHook((theme) => ({
    progress: {flexGrow: 1, flexBasis: 96, flexDirection: 'row', alignItems: 'center', gap: 8},
    track: {flex: 1, height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.border},
    fill: {height: 4, backgroundColor: theme.link},
}));

export function UploadProgress({itemId}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const percentage = useAppSelector((state) => Math.floor(selectUploadProgress(state, itemId) * 100));

    return (
        <View style={styles.progress}>
            <View style={styles.track}>
                <View style={[styles.fill, {width: `${percentage}%`}]}/>
            </View>
            <Caption>{intl.formatNumber(percentage / 100, {style: 'percent'})}</Caption>
        </View>
    );
}
