import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {defineMessages} from '@i18n/define_messages';
import {selectSelectedDocuments} from '@selectors/selection';
import {selectionCleared} from '@store/selection';

import {AppText} from '../app_text';
import {BottomBar} from '../bottom_bar';
import {Button} from '../button';
import {IconButton} from '../icon_button';

import {BulkSheet} from './bulk_sheet';

type Props = {

    /** Set on a screen that has no tab bar under it. */
    hasBottomInset?: boolean;
};

const MIN_SELECTED_COUNT = 2;
const VERTICAL_PADDING = 8;

const messages = defineMessages({
    count: {id: 'selection.count', defaultMessage: '{selectedCount, number} selected'},
    hint: {id: 'selection.hint', defaultMessage: 'Select at least one more'},
    clear: {id: 'selection.clear', defaultMessage: 'Clear the selection'},
    actions: {id: 'selection.actions', defaultMessage: 'Actions'},
});

const useStyles = createStylesHook((theme) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: VERTICAL_PADDING,
        paddingLeft: 4,
        paddingRight: GUTTER,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: theme.border,
        backgroundColor: theme.background,
    },
    texts: {flex: 1},
}));

/** Shown under a list while documents are selected. It opens the Bulk action sheet. */
export function SelectionBar({hasBottomInset = false}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const dispatch = useAppDispatch();
    const documents = useAppSelector(selectSelectedDocuments);
    const isVisible = useIsFocused() && documents.length > 0;
    const isTooSmall = documents.length < MIN_SELECTED_COUNT;
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function clearSelection() {
        setIsSheetOpen(false);
        dispatch(selectionCleared());
    }

    useHardwareBack(clearSelection, isVisible);

    return isVisible && (
        <BottomBar
            style={[styles.bar, hasBottomInset && {paddingBottom: VERTICAL_PADDING + insets.bottom}]}
            testID='selection.bar'
        >
            <IconButton
                icon='close'
                label={intl.formatMessage(messages.clear)}
                onPress={clearSelection}
                testID='selection.clear.button'
            />
            <View
                aria-live='polite'
                style={styles.texts}
            >
                <AppText isBold={true}>{intl.formatMessage(messages.count, {selectedCount: documents.length})}</AppText>
                {isTooSmall && <AppText size='caption'>{intl.formatMessage(messages.hint)}</AppText>}
            </View>
            <Button
                label={intl.formatMessage(messages.actions)}
                isCompact={true}
                isDisabled={isTooSmall}
                onPress={() => setIsSheetOpen(true)}
                testID='selection.actions.button'
            />
            {isSheetOpen && (
                <BulkSheet
                    documents={documents}
                    onCancel={() => setIsSheetOpen(false)}
                    onDone={clearSelection}
                />
            )}
        </BottomBar>
    );
}
