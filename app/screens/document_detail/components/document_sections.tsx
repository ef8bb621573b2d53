import {memo} from 'react';

import {AiSections} from './ai/ai_sections';
import {CommentsSection} from './comments_section';
import {DiscussionsSection} from './discussions_section';
import {DocumentHeading} from './document_heading';
import {FilesSection} from './files/files_section';
import {MetadataSection} from './metadata_section';
import {TimelineSection} from './timeline/timeline_section';

import type {DocumentDetail} from '@typings/api';

type Props = {
    document: DocumentDetail;
};

export const DocumentSections = memo(function DocumentSections({document}: Props) {
    return (
        <>
            <DocumentHeading document={document}/>
            <FilesSection document={document}/>
            <MetadataSection document={document}/>
            <TimelineSection document={document}/>
            <CommentsSection document={document}/>
            <DiscussionsSection document={document}/>
            <AiSections document={document}/>
        </>
    );
});
