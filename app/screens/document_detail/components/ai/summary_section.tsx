import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useRequestSummaryMutation} from '@client/rest/ai';
import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {Notice} from '@components/notice';
import {Section} from '@components/section';
import {useSnackBar} from '@context/snack_bar';
import {useTheme} from '@context/theme';
import {useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';
import {selectIsOnline} from '@selectors/device';

import {formatRunError} from './ai_messages';
import {Hint} from './hint';
import {KeySentenceLink} from './key_sentence_link';
import {ResultPanel} from './result_panel';
import {isUnfinished} from './use_ai_overview';

import type {DocumentDetail, Summary} from '@typings/api';

type Props = {
    document: DocumentDetail;
    summary: Summary | undefined;
};

const messages = defineMessages({
    title: {id: 'ai.summary.title', defaultMessage: 'AI summary'},
    summarise: {id: 'ai.summary.summarise', defaultMessage: 'Summarise'},
    description: {id: 'ai.summary.description', defaultMessage: 'Get the main points of this version in a few sentences.'},
    waitingForText: {id: 'ai.summary.waiting_for_text', defaultMessage: 'Waiting for the text to be read…'},
    generating: {id: 'ai.summary.generating', defaultMessage: 'Summarising. You can leave this screen.'},
    upToDate: {id: 'ai.summary.up_to_date', defaultMessage: 'The summary is up to date.'},
    mainFileOnly: {id: 'ai.summary.main_file_only', defaultMessage: 'AI reads the main file, without attachments.'},
    offline: {id: 'ai.summary.offline', defaultMessage: 'Summaries need a connection.'},
});

const styles = StyleSheet.create({
    progress: {flexDirection: 'row', alignItems: 'center', gap: 12},
    progressText: {flex: 1},
});

function SummaryProgress({isTextPending}: {isTextPending: boolean}) {
    const theme = useTheme();
    return (
        <View
            aria-live='polite'
            style={styles.progress}
        >
            <ActivityIndicator
                aria-hidden={true}
                color={theme.link}
            />
            <View style={styles.progressText}>
                <Hint message={isTextPending ? messages.waitingForText : messages.generating}/>
            </View>
        </View>
    );
}

function SummaryPanel({summary}: {summary: Summary}) {
    return (
        <ResultPanel
            result={summary}
            testID='document_detail.summary.panel'
        >
            {summary.sentences.map((sentence, index) => (
                <KeySentenceLink
                    key={index}
                    summary={summary}
                    sentence={sentence}
                />
            ))}
            {summary.sentences.length === 0 && <AppText selectable={true}>{summary.text}</AppText>}
        </ResultPanel>
    );
}

export function SummarySection({document, summary}: Props) {
    const intl = useIntl();
    const showSnackBar = useSnackBar();
    const isOnline = useAppSelector(selectIsOnline);
    const [requestSummary, {error, isLoading}] = useRequestSummaryMutation();

    async function summariseDocument() {
        const {data} = await requestSummary({documentId: document.id});
        if (data?.state === 'done') {
            showSnackBar({tone: 'info', text: intl.formatMessage(messages.upToDate)});
        }
    }

    return (
        <Section
            title={intl.formatMessage(messages.title)}
            testID='document_detail.summary'
        >
            {summary?.state === 'done' && <SummaryPanel summary={summary}/>}
            {isOnline && !summary && <Hint message={messages.description}/>}
            {isOnline && isUnfinished(summary) && (
                <SummaryProgress isTextPending={document.textExtractionStatus === 'pending'}/>
            )}
            {document.files.length > 1 && <Hint message={messages.mainFileOnly}/>}
            {summary?.error && !error && (
                <Notice
                    tone='error'
                    text={formatRunError(intl, summary.error)}
                />
            )}
            {isOnline ? <ErrorNotice error={error}/> : <Hint message={messages.offline}/>}
            <Button
                label={intl.formatMessage(messages.summarise)}
                icon='creation-outline'
                variant='tinted'
                isCompact={true}
                isDisabled={!isOnline}
                isLoading={isLoading}
                onPress={summariseDocument}
                testID='document_detail.summarise.button'
            />
        </Section>
    );
}
