import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {useEffect, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGetFileTextInfiniteQuery} from '@client/rest/files';
import {AppText} from '@components/app_text';
import {QueryView} from '@components/query_view';
import {GUTTER} from '@constants/theme';

type Props = {
    documentId: string;
    fileId: string;
    initialPageNumber: number;
};

const styles = StyleSheet.create({
    page: {paddingHorizontal: GUTTER, paddingTop: GUTTER},
});

function renderPage({item}: ListRenderItemInfo<{text: string}>) {
    // Tabs separate table cells, and a phone draws a tab no wider than a space.
    return (
        <AppText
            selectable={true}
            style={styles.page}
        >
            {item.text.replaceAll('\t', '  |  ')}
        </AppText>
    );
}

/** Shows the extracted text of an Office or plain-text file, as native text. */
export function TextPreview({documentId, fileId, initialPageNumber}: Props) {
    const insets = useSafeAreaInsets();
    const query = useGetFileTextInfiniteQuery({documentId, fileId});
    const {currentData, hasNextPage, fetchNextPage} = query;
    const pages = useMemo(() => currentData?.pages.flatMap(({items}) => items), [currentData]);
    const isInitialPageMissing = pages !== undefined && pages.length < initialPageNumber && hasNextPage;

    useEffect(() => {
        if (isInitialPageMissing) {
            fetchNextPage();
        }
    }, [isInitialPageMissing, pages, fetchNextPage]);

    return (
        <QueryView query={{...query, data: isInitialPageMissing && !query.isError ? undefined : pages}}>
            {(loadedPages) => (
                <FlashList
                    data={loadedPages}
                    renderItem={renderPage}
                    initialScrollIndex={Math.min(initialPageNumber, loadedPages.length) - 1}
                    onEndReached={() => hasNextPage && fetchNextPage()}
                    contentContainerStyle={{paddingBottom: GUTTER + insets.bottom}}
                />
            )}
        </QueryView>
    );
}
