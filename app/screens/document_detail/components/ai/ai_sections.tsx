import {ActionsSection} from './actions_section';
import {SummarySection} from './summary_section';
import {useAiOverview} from './use_ai_overview';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

export function AiSections({document}: Props) {
    const {overview, isError, refetch} = useAiOverview(document);
    const summary = overview?.summary ?? undefined;

    return (
        <>
            <SummarySection
                key={document.version}
                document={document}
                summary={summary && summary.version >= document.version ? summary : undefined}
            />
            <ActionsSection
                document={document}
                overview={overview}
                hasLoadFailed={isError}
                onReload={refetch}
            />
        </>
    );
}
