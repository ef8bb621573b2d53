import {useState} from 'react';
import {useIntl} from 'react-intl';

import {useGetCachedPathQuery} from '@client/rest/files';
import {EmptyState} from '@components/empty_state';
import {QueryView} from '@components/query_view';
import {RetryButton} from '@components/retry_button';
import {useAppSelector} from '@hooks/store';
import {defineMessages} from '@i18n/define_messages';

import {PageView} from './page_view';

import type {FileResource} from '@client/rest/file_resources';

type Props = {
    resource: FileResource;
    kind: 'pdf' | 'image';
    initialPageNumber: number;
};

const messages = defineMessages({
    downloading: {id: 'viewer.downloading', defaultMessage: 'Loading the file'},
    failedTitle: {id: 'viewer.failed.title', defaultMessage: 'Could not show this file'},
    failedDescription: {id: 'viewer.failed.description', defaultMessage: 'Try again, or download it to open it in another app.'},
});

/** Downloads the preview of a PDF or an image, unless it is cached, and shows it. */
export function PagePreview({resource, kind, initialPageNumber}: Props) {
    const intl = useIntl();
    const query = useGetCachedPathQuery(resource);
    const downloadedFraction = useAppSelector((state) => state.previewProgress[resource.fileId]);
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
                <RetryButton onPress={() => query.refetch().then(() => setHasFailed(false))}/>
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
