import {useIntl} from 'react-intl';

import {useServices} from '@context/services';
import {useSnackBar} from '@context/snack_bar';
import {MAX_BULK_ITEM_COUNT} from '@contract/limits';
import {selectIsDocumentSelected, selectSelectedDocuments} from '@selectors/selection';
import {documentDeselected, documentSelected} from '@store/selection';

import {useAppSelector, useAppStore} from './store';
import {useAppNavigation} from './use_app_navigation';

import type {Document} from '@typings/api';

/**
 * Returns the `ListRow` props of a document: a long press selects it, and a tap opens it unless a selection exists.
 * A row subscribes only to its own state, so a selection change renders neither the list nor the other rows.
 */
export function useSelectableRow(document: Document, isSelectable = true, onOpen?: () => void) {
    const intl = useIntl();
    const store = useAppStore();
    const navigation = useAppNavigation();
    const showSnackBar = useSnackBar();
    const {playHapticFeedback} = useServices();
    const isSelected = useAppSelector((state) => selectIsDocumentSelected(state, document.id));

    const getSelectedCount = () => selectSelectedDocuments(store.getState()).length;
    const openDocument = onOpen ?? (() => navigation.navigate('DocumentDetail', {documentId: document.id}));

    function toggleSelection() {
        if (selectIsDocumentSelected(store.getState(), document.id)) {
            store.dispatch(documentDeselected(document.id));
        } else if (getSelectedCount() < MAX_BULK_ITEM_COUNT) {
            store.dispatch(documentSelected(document));
        } else {
            const text = intl.formatMessage({id: 'selection.limit', defaultMessage: 'You can select up to {maxCount} documents.'}, {maxCount: MAX_BULK_ITEM_COUNT});
            showSnackBar({tone: 'info', text});
        }
    }

    if (!isSelectable) {
        return {onPress: openDocument};
    }
    return {
        isSelected,
        onPress: () => (getSelectedCount() > 0 ? toggleSelection() : openDocument()),
        onLongPress() {
            playHapticFeedback('selection');
            toggleSelection();
        },
    };
}
