import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useEffect, useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {commonMessages} from '@i18n/common_messages';

import {AppText} from './app_text';
import {IconButton} from './icon_button';

type Props = {
    title: string;
    onClose: () => void;

    /** Disables closing by a swipe or a tap on the backdrop, for a sheet that holds typed text. */
    isLocked?: boolean;
    testID?: string;
    children: ReactNode;
};

const PADDING = 20;

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);

const useStyles = createStylesHook((theme) => ({
    background: {borderTopLeftRadius: 24, borderTopRightRadius: 24, borderRadius: 0, backgroundColor: theme.background},
    handle: {backgroundColor: theme.disabled},
    content: {gap: 12, paddingHorizontal: PADDING, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    header: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
    title: {flex: 1},
}));

/** A bottom sheet that is open while it is mounted. */
export function Sheet({title, onClose, isLocked = false, testID, children}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const modal = useRef<BottomSheetModal>(null);

    useEffect(() => modal.current?.present(), []);
    useHardwareBack(onClose);

    // The library also reports the dismissal that follows an unmount, when the caller may already show another sheet.
    const handleDismiss = () => modal.current && onClose();

    const renderBackdrop = useCallback((backdropProps: BottomSheetBackdropProps) => (
        <BottomSheetBackdrop
            {...backdropProps}
            accessible={false}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={0.6}
            pressBehavior={isLocked ? 'none' : 'close'}
        />
    ), [isLocked]);

    return (
        <BottomSheetModal
            ref={modal}
            accessible={false}
            stackBehavior='push'
            topInset={insets.top + PADDING}
            enablePanDownToClose={!isLocked}
            keyboardBlurBehavior='restore'
            backdropComponent={renderBackdrop}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
                <View
                    role='dialog'
                    aria-modal={true}
                    aria-label={title}
                    style={[styles.content, {paddingBottom: PADDING + insets.bottom}]}
                    testID={testID}
                >
                    <View style={styles.header}>
                        <AppText
                            role='heading'
                            size='heading'
                            color='headerText'
                            isBold={true}
                            style={styles.title}
                        >
                            {title}
                        </AppText>
                        <IconButton
                            icon='close'
                            label={intl.formatMessage(commonMessages.close)}
                            onPress={onClose}
                        />
                    </View>
                    <IsInSheetContext value={true}>{children}</IsInSheetContext>
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
