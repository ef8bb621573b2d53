import {Fragment, useState} from 'react';
import {useIntl} from 'react-intl';

import {useGetForwardGroupsQuery} from '@client/rest/bulk';
import {useAppStore} from '@hooks/store';
import {actionMessages} from '@i18n/action_messages';
import {defineMessages} from '@i18n/define_messages';
import {selectQueuedDecision} from '@selectors/outbox';
import {resolveForwardChoice, type ForwardChoice} from '@utils/forward_choice';

import {AppText} from '../app_text';
import {Button} from '../button';
import {ForwardFields} from '../form/forward_fields';
import {Notice} from '../notice';
import {QueryView} from '../query_view';

import {buildBulkItems, type BulkFormProps} from './bulk_form';

import type {BulkRequest, ForwardGroup} from '@typings/api';

const messages = defineMessages({
    group: {id: 'bulk.forward_group', defaultMessage: '{typeName}: {stageName} · {documentCount, plural, one {# document} other {# documents}}'},
    skipped: {id: 'bulk.forward_skipped', defaultMessage: 'You cannot forward {skippedCount, number} of the selected documents: there is no task for you, or nobody to forward it to.'},
});

// A refetch after a lost response would drop the forwarded documents, and a retry would report them as failures.
const QUERY_OPTIONS = {refetchOnFocus: false, refetchOnReconnect: false};

/** Asks for one target per current stage, and sends one request for each. */
export function BulkForwardForm({documents, isSubmitting, onSubmit}: BulkFormProps) {
    const intl = useIntl();
    const store = useAppStore();
    const [undecidedIds] = useState(() => (
        documents.map(({id}) => id).filter((id) => !selectQueuedDecision(store.getState(), id))
    ));
    const query = useGetForwardGroupsQuery({documentIds: undecidedIds}, QUERY_OPTIONS);
    const [choicesByStageId, setChoicesByStageId] = useState<Record<string, ForwardChoice>>({});
    const [isValidated, setIsValidated] = useState(false);

    const groups = query.data?.groups.filter(({targets}) => targets.length > 0) ?? [];
    const skippedCount = documents.length - groups.flatMap(({documentIds}) => documentIds).length;
    const getChoice = (group: ForwardGroup) => resolveForwardChoice(group.targets, choicesByStageId[group.stageId]);

    function submitGroups() {
        setIsValidated(true);
        const requests = groups.flatMap((group): BulkRequest[] => {
            const {stageId, assigneeId} = getChoice(group);
            const items = buildBulkItems(documents.filter(({id}) => group.documentIds.includes(id)));
            return stageId && assigneeId ? [{action: 'forward', items, stageId, assigneeId}] : [];
        });
        if (requests.length === groups.length) {
            onSubmit(requests);
        }
    }

    function renderGroup(group: ForwardGroup) {
        const {stageId, stageName, documentIds, targets} = group;
        const typeName = documents.find(({id}) => documentIds.includes(id))?.typeName;
        return (
            <Fragment key={stageId}>
                <AppText
                    role='heading'
                    isBold={true}
                >
                    {intl.formatMessage(messages.group, {typeName, stageName, documentCount: documentIds.length})}
                </AppText>
                <ForwardFields
                    targets={targets}
                    choice={getChoice(group)}
                    isValidated={isValidated}
                    onChange={(choice) => setChoicesByStageId({...choicesByStageId, [stageId]: choice})}
                />
            </Fragment>
        );
    }

    return (
        <QueryView query={query}>
            {() => (
                <>
                    {skippedCount > 0 && (
                        <Notice
                            tone='warning'
                            text={intl.formatMessage(messages.skipped, {skippedCount})}
                        />
                    )}
                    {groups.map(renderGroup)}
                    <Button
                        label={intl.formatMessage(actionMessages.forward)}
                        isDisabled={groups.length === 0}
                        isLoading={isSubmitting}
                        onPress={submitGroups}
                        testID='bulk_sheet.submit.button'
                    />
                </>
            )}
        </QueryView>
    );
}
