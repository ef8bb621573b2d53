import {useIntl} from 'react-intl';

import {getShareableFile} from '@client/rest/file_resources';
import {DownloadButton} from '@components/download_button';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {Screen} from '@components/screen';
import {useDocument} from '@hooks/use_document';
import {defineMessages} from '@i18n/define_messages';

import {NoPreview} from './components/no_preview';
import {PagePreview} from './components/page_preview';
import {TextPreview} from './components/text_preview';

import type {RootScreenProps} from '@typings/navigation';

const messages = defineMessages({
    title: {id: 'viewer.title', defaultMessage: 'File'},
    replacedTitle: {id: 'viewer.replaced.title', defaultMessage: 'This file was replaced'},
    replacedDescription: {id: 'viewer.replaced.description', defaultMessage: 'Go back to the document to open the new one.'},
});

export function ViewerScreen({navigation, route}: RootScreenProps<'Viewer'>) {
    const {documentId, fileId, pageNumber = 1} = route.params;
    const intl = useIntl();
    const documentQuery = useDocument(documentId);
    const file = documentQuery.data?.files.find(({id}) => id === fileId);

    function renderPreview() {
        if (!file) {
            return (
                <EmptyState
                    icon='sync'
                    title={intl.formatMessage(messages.replacedTitle)}
                    description={intl.formatMessage(messages.replacedDescription)}
                />
            );
        }
        if (file.previewKind === 'pdf' || file.previewKind === 'image') {
            return (
                <PagePreview
                    resource={{documentId, fileId, kind: 'preview'}}
                    kind={file.previewKind}
                    initialPageNumber={pageNumber}
                />
            );
        }
        if (file.previewKind === 'text' && file.textExtractionStatus === 'ready') {
            return (
                <TextPreview
                    documentId={documentId}
                    fileId={fileId}
                    initialPageNumber={pageNumber}
                />
            );
        }
        return (
            <NoPreview
                documentId={documentId}
                file={file}
            />
        );
    }

    return (
        <Screen
            title={file?.fileName ?? intl.formatMessage(messages.title)}
            onBack={navigation.goBack}
            actions={file && <DownloadButton file={getShareableFile(documentId, file)}/>}
            testID='viewer.screen'
        >
            <QueryView query={documentQuery}>{renderPreview}</QueryView>
        </Screen>
    );
}
