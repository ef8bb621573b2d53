import {useState} from 'react';
import {useIntl} from 'react-intl';

import {AppText} from '@components/app_text';
import {useSnackBar} from '@context/snack_bar';
import {useDocumentWrite} from '@hooks/use_document_write';
import {defineMessages} from '@i18n/define_messages';

import {useShownVersion} from '../../use_shown_version';
import {WriteButton} from '../write_button';

import {ProposalRow} from './proposal_row';
import {ResultPanel} from './result_panel';

import type {AiRun, DocumentDetail, FieldProposal} from '@typings/api';

type Props = {
    document: DocumentDetail;
    run: AiRun;
    onSaved: () => void;
};

const messages = defineMessages({
    empty: {id: 'ai.proposal.empty', defaultMessage: 'No values could be identified with confidence.'},
    save: {id: 'ai.proposal.save', defaultMessage: 'Save selected values'},
    saved: {id: 'ai.proposal.saved', defaultMessage: 'Values saved.'},
});

function buildRows(document: DocumentDetail, proposals: FieldProposal[], choices: Map<string, boolean>) {
    return document.fields.flatMap((field) => {
        const proposal = proposals.find(({fieldKey}) => fieldKey === field.key);
        if (!proposal) {
            return [];
        }
        const currentValue = document.metadata[field.key];
        const isEditable = document.allowedActions.includes(field.editableAfterApproval ? 'edit' : 'edit_content');
        const isSelectable = isEditable && proposal.value !== currentValue;

        // Replacing a value that someone has entered takes an explicit choice.
        const isChecked = isSelectable && (choices.get(field.key) ?? currentValue === undefined);
        return [{field, proposal, currentValue, isSelectable, isChecked}];
    });
}

/** Shows current and proposed values, and saves the checked ones as an ordinary edit. */
export function ProposalForm({document, run, onSaved}: Props) {
    const intl = useIntl();
    const showSnackBar = useSnackBar();
    const shownVersion = useShownVersion(document);
    const {writeDocument, error, isWriting} = useDocumentWrite(document.id, shownVersion.version);
    const [choices, setChoices] = useState(new Map<string, boolean>());
    const rows = buildRows(document, run.proposals, choices);
    const checkedRows = rows.filter(({isChecked}) => isChecked);

    async function saveValues() {
        const metadata = Object.fromEntries(checkedRows.map(({proposal}) => [proposal.fieldKey, proposal.value]));
        if (await writeDocument({action: 'update', metadata})) {
            showSnackBar({tone: 'success', text: intl.formatMessage(messages.saved)});
            onSaved();
        }
    }

    return (
        <>
            <ResultPanel result={run}>
                {rows.map((row) => (
                    <ProposalRow
                        key={row.field.key}
                        {...row}
                        onToggle={() => setChoices(new Map(choices).set(row.field.key, !row.isChecked))}
                    />
                ))}
                {rows.length === 0 && <AppText>{intl.formatMessage(messages.empty)}</AppText>}
            </ResultPanel>
            {rows.some(({isSelectable}) => isSelectable) && (
                <WriteButton
                    shownVersion={shownVersion}
                    error={error}
                    label={intl.formatMessage(messages.save)}
                    isDisabled={checkedRows.length === 0}
                    isLoading={isWriting}
                    onPress={saveValues}
                    testID='ai_run_sheet.save.button'
                />
            )}
        </>
    );
}
