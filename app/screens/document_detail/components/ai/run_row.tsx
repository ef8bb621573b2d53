import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {Caption} from '@components/secondary_text';
import {Tag} from '@components/tag';
import {createStylesHook} from '@context/theme';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';
import {formatDateTime} from '@utils/format';

import {formatRunError} from './ai_messages';

import type {AiRunStatus} from '@typings/api';

type Props = {
    run: AiRunStatus;
    onOpen: () => void;

    /** Undefined when the action cannot run now. */
    onRetry: (() => void) | undefined;
};

const TONES_BY_STATE = {queued: 'neutral', running: 'info', done: 'success', failed: 'error'} as const;

const stateMessages = defineMessages({
    queued: {id: 'ai.state.queued', defaultMessage: 'Queued'},
    running: {id: 'ai.state.running', defaultMessage: 'Running'},
    done: {id: 'ai.state.done', defaultMessage: 'Done'},
    failed: {id: 'ai.state.failed', defaultMessage: 'Failed'},
});

const openMessages = defineMessages({
    text: {id: 'ai.open.text', defaultMessage: 'Show text'},
    metadata: {id: 'ai.open.metadata', defaultMessage: 'Review'},
    new_document: {id: 'ai.open.new_document', defaultMessage: 'Open draft'},
});

const useStyles = createStylesHook((theme) => ({
    run: {gap: 8, padding: 12, borderWidth: 1, borderRadius: 4, borderColor: theme.divider},
    row: {flexDirection: 'row', alignItems: 'center', gap: 8},
    texts: {flex: 1, gap: 4},
    status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4},
    button: {maxWidth: '50%', marginRight: -8},
}));

export function RunRow({run, onOpen, onRetry}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const isDone = run.state === 'done';
    const onPress = isDone ? onOpen : run.state === 'failed' && onRetry;

    return (
        <View
            style={styles.run}
            testID='document_detail.ai_run.row'
        >
            <View style={styles.row}>
                <View style={styles.texts}>
                    <AppText color='headerText'>{run.actionName}</AppText>
                    <View
                        aria-live='polite'
                        style={styles.status}
                    >
                        <Tag
                            label={intl.formatMessage(stateMessages[run.state])}
                            tone={TONES_BY_STATE[run.state]}
                        />
                        <Caption>{formatDateTime(intl, run.createdAt)}</Caption>
                    </View>
                </View>
                {onPress && (
                    <Button
                        label={intl.formatMessage(isDone ? openMessages[run.outputMode] : commonMessages.retry)}
                        variant='link'
                        isCompact={true}
                        onPress={onPress}
                        style={styles.button}
                    />
                )}
            </View>
            {run.error && <AppText size='small'>{formatRunError(intl, run.error)}</AppText>}
        </View>
    );
}
