import {useGetAiRunQuery} from '@client/rest/ai';
import {QueryView} from '@components/query_view';
import {Sheet} from '@components/sheet/sheet';

import {ProposalForm} from './proposal_form';
import {TextResult} from './text_result';

import type {AiRunStatus, DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
    runStatus: AiRunStatus;
    onClose: () => void;
};

export function RunSheet({document, runStatus, onClose}: Props) {
    const query = useGetAiRunQuery(runStatus.id);
    return (
        <Sheet
            title={runStatus.actionName}
            onClose={onClose}
            testID='ai_run_sheet'
        >
            <QueryView query={query}>
                {(run) => (run.outputMode === 'metadata' ? (
                    <ProposalForm
                        document={document}
                        run={run}
                        onSaved={onClose}
                    />
                ) : <TextResult run={run}/>)}
            </QueryView>
        </Sheet>
    );
}
