import {useState} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {Button} from '@components/button';
import {Notice} from '@components/notice';
import {useServices} from '@context/services';
import {defineMessages} from '@i18n/define_messages';

import {Hint} from './hint';
import {ResultPanel} from './result_panel';

import type {AiRun} from '@typings/api';

type Props = {
    run: AiRun;
};

// The output can be 200 pages long, which one native text view cannot draw.
const MAX_SHOWN_LENGTH = 6000;

const messages = defineMessages({
    copy: {id: 'ai.text.copy', defaultMessage: 'Copy text'},
    copied: {id: 'ai.text.copied', defaultMessage: 'Copied'},
    copyFailed: {id: 'ai.text.copy_failed', defaultMessage: 'Could not copy. The text may be too long for this device.'},
    shortened: {id: 'ai.text.shortened', defaultMessage: 'Only the beginning is shown. Copy the text to get all of it.'},
});

export function TextResult({run}: Props) {
    const intl = useIntl();
    const services = useServices();
    const [isCopied, setIsCopied] = useState<boolean>();
    const text = run.output ?? '';
    const isShortened = text.length > MAX_SHOWN_LENGTH;

    return (
        <>
            <Button
                label={intl.formatMessage(isCopied ? messages.copied : messages.copy)}
                icon={isCopied ? 'check' : 'content-copy'}
                variant='tinted'
                onPress={async () => setIsCopied(await services.copyText(text))}
                testID='ai_run_sheet.copy.button'
            />
            {isCopied === false && (
                <Notice
                    tone='error'
                    text={intl.formatMessage(messages.copyFailed)}
                />
            )}
            {isShortened && <Hint message={messages.shortened}/>}
            <ResultPanel result={run}>
                <AppText
                    size='small'
                    selectable={true}
                >
                    {isShortened ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text}
                </AppText>
            </ResultPanel>
        </>
    );
}
