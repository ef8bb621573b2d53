import {useIntl, type IntlShape} from 'react-intl';
import {View} from 'react-native';

import {createStylesHook} from '@context/theme';
import {useAppNavigation} from '@hooks/use_app_navigation';
import {defineMessages} from '@i18n/define_messages';

import {AppText} from '../app_text';
import {DocumentRow} from '../document_row';
import {IconButton} from '../icon_button';
import {Caption} from '../secondary_text';

import {HighlightedText} from './highlighted_text';

import type {SearchResult, Snippet} from '@typings/api';

type Props = {
    result: SearchResult;
    onOpen?: () => void;
};

const messages = defineMessages({
    page: {id: 'search.result.page', defaultMessage: 'Page {pageNumber, number}'},
    openDetails: {id: 'search.result.open_details', defaultMessage: 'Details of {title}'},
});

const useStyles = createStylesHook((theme) => ({
    snippet: {gap: 2, marginTop: 4, padding: 8, borderRadius: 4, backgroundColor: theme.panel},
}));

/** Returns undefined for a snippet of the title or the ID, which the row already shows. */
function formatSnippetSource(intl: IntlShape, {page, fieldLabel}: Snippet) {
    if (!page) {
        return fieldLabel;
    }
    const pageText = intl.formatMessage(messages.page, {pageNumber: page.pageNumber});
    return page.attachmentName === null ? pageText : `${pageText} · ${page.attachmentName}`;
}

/** A match in a file opens the viewer at its page, and has a separate button for the document's details. */
export function SearchResultRow({result, onOpen}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const navigation = useAppNavigation();
    const {id: documentId, displayId, title, titleHighlights, snippet} = result;
    const source = formatSnippetSource(intl, snippet);

    function openResult(page?: Snippet['page']) {
        onOpen?.();
        if (page) {
            navigation.navigate('Viewer', {documentId, fileId: page.fileId, pageNumber: page.pageNumber});
        } else {
            navigation.navigate('DocumentDetail', {documentId});
        }
    }

    const highlightedTitle = (
        <HighlightedText
            text={title}
            highlights={titleHighlights}
        />
    );
    const highlightedId = (
        <HighlightedText
            text={displayId}
            highlights={snippet.text === displayId ? snippet.highlights : []}
        />
    );
    const detailsButton = snippet.page && (
        <IconButton
            icon='information-outline'
            color='secondaryText'
            label={intl.formatMessage(messages.openDetails, {title})}
            onPress={openResult}
        />
    );
    return (
        <DocumentRow
            document={result}
            title={highlightedTitle}
            truncatesTitle={titleHighlights.length === 0}
            displayId={highlightedId}
            button={detailsButton}
            isSelectable={true}
            onOpen={() => openResult(snippet.page)}
        >
            {source !== undefined && (
                <View style={styles.snippet}>
                    <Caption
                        isBold={true}
                        numberOfLines={1}
                    >
                        {source}
                    </Caption>
                    <AppText size='small'>
                        <HighlightedText
                            text={snippet.text}
                            highlights={snippet.highlights}
                        />
                    </AppText>
                </View>
            )}
        </DocumentRow>
    );
}
