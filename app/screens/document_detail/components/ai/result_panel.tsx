import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {Caption} from '@components/secondary_text';
import {createStylesHook} from '@context/theme';
import {formatDateTime} from '@utils/format';

import {aiMessages, methodMessages} from './ai_messages';
import {Hint} from './hint';

import type {AiRunStatus} from '@typings/api';
import type {ReactNode} from 'react';

type Props = {
    result: Pick<AiRunStatus, 'method' | 'createdAt'>;
    testID?: string;
    children: ReactNode;
};

const useStyles = createStylesHook((theme) => ({
    panel: {gap: 8, padding: 16, borderRadius: 12, backgroundColor: theme.panel},
    header: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
    method: {textTransform: 'uppercase', letterSpacing: 0.5},
}));

/** A tinted panel that says which method produced its content, and when. */
export function ResultPanel({result: {method, createdAt}, testID, children}: Props) {
    const intl = useIntl();
    const styles = useStyles();

    return (
        <View
            style={styles.panel}
            testID={testID}
        >
            <View style={styles.header}>
                <Caption
                    isBold={true}
                    style={styles.method}
                >
                    {intl.formatMessage(methodMessages[method])}
                </Caption>
                <Caption>{formatDateTime(intl, createdAt)}</Caption>
            </View>
            {children}
            {method === 'language_model' && <Hint message={aiMessages.modelCaution}/>}
        </View>
    );
}
