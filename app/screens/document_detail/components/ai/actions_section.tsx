import {useState} from 'react';
import {useIntl} from 'react-intl';

import {useStartAiRunMutation} from '@client/rest/ai';
import {Button} from '@components/button';
import {ErrorNotice} from '@components/error_notice';
import {Section} from '@components/section';
import {useAppSelector} from '@hooks/store';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {useSubmit} from '@hooks/use_submit';
import {defineMessages} from '@i18n/define_messages';
import {selectIsOnline} from '@selectors/device';

import {ActionsMenu} from './actions_menu';
import {Hint} from './hint';
import {RunRow} from './run_row';
import {RunSheet} from './run_sheet';

import type {AiOverview, AiRunStatus, DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
    overview: AiOverview | undefined;
    hasLoadFailed: boolean;
    onReload: () => void;
};

const messages = defineMessages({
    title: {id: 'ai.actions.title', defaultMessage: 'AI actions'},
    run: {id: 'ai.actions.run', defaultMessage: 'Run an action'},
    offline: {id: 'ai.actions.offline', defaultMessage: 'AI actions need a connection.'},
    loadFailed: {id: 'ai.actions.load_failed', defaultMessage: 'Could not load the AI actions and results.'},
    reload: {id: 'ai.actions.reload', defaultMessage: 'Load again'},
});

export function ActionsSection({document, overview, hasLoadFailed, onReload}: Props) {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const isOnline = useAppSelector(selectIsOnline);
    const [startAiRun, {error}] = useStartAiRunMutation();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const [shownRun, setShownRun] = useState<AiRunStatus>();
    const [runAction, isStarting] = useSubmit((actionId: string) => {
        setIsMenuOpen(false);
        return startAiRun({documentId: document.id, actionId});
    });
    const {actions = [], runs = []} = overview ?? {};
    const needsReload = isOnline && hasLoadFailed;

    function openResult(run: AiRunStatus) {
        if (run.createdDocumentId) {
            navigation.push('DocumentDetail', {documentId: run.createdDocumentId});
        } else {
            setShownRun(run);
        }
    }

    function getRetryHandler(run: AiRunStatus) {
        const action = actions.find(({id}) => id === run.actionId);
        return action && isOnline ? () => runAction(action.id) : undefined;
    }

    if (overview && actions.length === 0 && runs.length === 0 && !error) {
        return null;
    }
    return (
        <Section
            title={intl.formatMessage(messages.title)}
            testID='document_detail.ai_actions'
        >
            {!isOnline && <Hint message={messages.offline}/>}
            {needsReload && <Hint message={messages.loadFailed}/>}
            <Button
                label={intl.formatMessage(needsReload ? messages.reload : messages.run)}
                icon={needsReload ? 'refresh' : 'lightning-bolt-outline'}
                variant='tinted'
                isCompact={true}
                isDisabled={!isOnline || (actions.length === 0 && !needsReload)}
                isLoading={isStarting}
                onPress={needsReload ? onReload : () => setIsMenuOpen(true)}
                testID='document_detail.ai_actions.button'
            />
            {isOnline && <ErrorNotice error={error}/>}
            {runs.map((run) => (
                <RunRow
                    key={run.id}
                    run={run}
                    onOpen={() => openResult(run)}
                    onRetry={getRetryHandler(run)}
                />
            ))}
            {isMenuOpen && (
                <ActionsMenu
                    title={intl.formatMessage(messages.title)}
                    actions={actions}
                    onSelect={runAction}
                    onClose={() => setIsMenuOpen(false)}
                />
            )}
            {shownRun && (
                <RunSheet
                    document={document}
                    runStatus={shownRun}
                    onClose={() => setShownRun(undefined)}
                />
            )}
        </Section>
    );
}
