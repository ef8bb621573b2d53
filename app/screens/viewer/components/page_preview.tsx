import {useState} from 'react';
import {useIntl} from 'react-intl';

import {useGetCachedPathQuery} from '@client/rest/files';
import {Button} from '@components/button';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {useAppSelector} from '@hooks/store';
import {commonMessages} from '@i18n/common_messages';
import {defineMessages} from '@i18n/define_messages';

import {PageView} from './page_view';

type Props = {
    documentId: string;
    fileId: string;
    kind: 'pdf' | 'image';
    initialPageNumber: number;
};

const messages = defineMessages({
    downloading: {id: 'viewer.downloading', defaultMessage: 'Loading the file'},
    failedTitle: {id: 'viewer.failed.title', defaultMessage: 'Could not show this file'},
    failedDescription: {id: 'viewer.failed.description', defaultMessage: 'Try again, or download it to open it in another app.'},
});

/** Downloads the preview of a PDF or an image, unless it is cached, and shows it. */
export function PagePreview({documentId, fileId, kind, initialPageNumber}: Props) {
    const intl = useIntl();
    const query = useGetCachedPathQuery({documentId, fileId, kind: 'preview'});
    const downloadedFraction = useAppSelector((state) => state.previewProgress[fileId]);
    const [hasFailed, setHasFailed] = useState(false);

    if (query.isFetching && downloadedFraction !== undefined) {
        return (
            <EmptyState
                icon='download-outline'
                title={intl.formatMessage(messages.downloading)}
                description={intl.formatNumber(downloadedFraction, {style: 'percent'})}
            />
        );
    }
    if (hasFailed) {
        return (
            <EmptyState
                icon='exclamation-thick'
                title={intl.formatMessage(messages.failedTitle)}
                description={intl.formatMessage(messages.failedDescription)}
            >
                <Button
                    label={intl.formatMessage(commonMessages.retry)}
                    icon='refresh'
                    variant='tinted'
                    onPress={() => query.refetch().then(() => setHasFailed(false))}
                />
            </EmptyState>
        );
    }
    return (
        <QueryView query={query}>
            {(path) => (
                <PageView
                    key={path}
                    path={path}
                    kind={kind}
                    initialPageNumber={initialPageNumber}
                    onFailure={() => setHasFailed(true)}
                />
            )}
        </QueryView>
    );
}
