import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {RefreshControl} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@components/button';
import {ScreenFooter} from '@components/screen_footer';
import {GUTTER} from '@constants/theme';
import {useSubmit} from '@hooks/use_submit';
import {actionMessages} from '@i18n/action_messages';

import {useShownVersion} from '../use_shown_version';

import {DocumentSheet, type DocumentSheetName} from './actions/document_sheet';
import {ChangeNotice} from './change_notice';
import {DocumentSections} from './document_sections';
import {DecisionSheet, type DecisionRequest} from './task/decision_sheet';
import {NextTaskOffer} from './task/next_task_offer';
import {QueuedActionNotice} from './task/queued_action_notice';
import {TaskButtons} from './task/task_buttons';
import {useTaskState} from './task/use_task_state';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
    sheetName: DocumentSheetName | undefined;
    onChangeSheet: (sheetName: DocumentSheetName | undefined) => void;
    onRefresh: () => Promise<unknown>;
};

/** A loaded document: its sections, the pinned actions and the open sheet. */
export function DocumentView({document, sheetName, onChangeSheet, onRefresh}: Props) {
    const intl = useIntl();
    const insets = useSafeAreaInsets();
    const shownVersion = useShownVersion(document);
    const {canDecide, queuedAction} = useTaskState(document);
    const [refreshDocument, isRefreshing] = useSubmit(onRefresh);
    const [decisionRequest, setDecisionRequest] = useState<DecisionRequest>();
    const [hasDecided, setHasDecided] = useState(false);

    // An open sheet shows the notice itself, and the result of an action in flight is no one else's change.
    const isFocused = useIsFocused() && !sheetName && !decisionRequest;
    const showsChangeNotice = shownVersion.isOutdated && isFocused && queuedAction?.state !== 'sending';
    const showsTaskButtons = canDecide && !shownVersion.isOutdated;
    const canSubmit = document.allowedActions.includes('submit') && !queuedAction;
    const showsSubmit = canSubmit && !shownVersion.isOutdated && !hasDecided;
    const showsNextTask = hasDecided && !canDecide && queuedAction?.state !== 'failed';
    const showsFooter = showsChangeNotice || showsTaskButtons || showsSubmit || showsNextTask || Boolean(queuedAction);

    return (
        <>
            <KeyboardAwareScrollView
                bottomOffset={GUTTER}
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={{paddingBottom: insets.bottom}}
                refreshControl={(
                    <RefreshControl
                        refreshing={isRefreshing}
                        onRefresh={refreshDocument}
                    />
                )}
            >
                <DocumentSections document={document}/>
            </KeyboardAwareScrollView>
            {showsFooter && (
                <ScreenFooter>
                    {showsChangeNotice && <ChangeNotice shownVersion={shownVersion}/>}
                    {queuedAction && !showsChangeNotice && (
                        <QueuedActionNotice
                            item={queuedAction}
                            document={document}
                            onDecide={setDecisionRequest}
                            onReplaceFile={() => onChangeSheet('replace_file')}
                        />
                    )}
                    {showsTaskButtons && (
                        <TaskButtons
                            document={document}
                            onDecide={setDecisionRequest}
                        />
                    )}
                    {showsSubmit && (
                        <Button
                            label={intl.formatMessage(actionMessages.submit)}
                            icon='send-outline'
                            onPress={() => onChangeSheet('submit')}
                            testID='document_detail.submit.button'
                        />
                    )}
                    {showsNextTask && <NextTaskOffer currentDocumentId={document.id}/>}
                </ScreenFooter>
            )}
            {decisionRequest && (
                <DecisionSheet
                    {...decisionRequest}
                    document={document}
                    shownVersion={shownVersion}
                    onDecided={() => setHasDecided(true)}
                    onClose={() => setDecisionRequest(undefined)}
                />
            )}
            {sheetName && (
                <DocumentSheet
                    name={sheetName}
                    document={document}
                    shownVersion={shownVersion}
                    onChangeSheet={onChangeSheet}
                />
            )}
        </>
    );
}
