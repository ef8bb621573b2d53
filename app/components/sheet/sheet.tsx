import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useEffect, useRef, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {MAX_CONTENT_WIDTH} from '@constants/theme';
import {createStylesHook} from '@context/theme';
import {useHardwareBack} from '@hooks/use_hardware_back';
import {useIsScreenFocused} from '@hooks/use_is_screen_focused';
import {useSnackBarOffset} from '@hooks/use_snack_bar_offset';
import {commonMessages} from '@i18n/common_messages';

import {AppText} from '../app_text';
import {IconButton} from '../icon_button';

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
    content: {gap: 16, paddingHorizontal: PADDING, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    header: {flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -8},
    title: {flex: 1, paddingVertical: 8},
}));

function PresentedSheet({title, onClose, isLocked = false, testID, children}: Props) {
    const intl = useIntl();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const modal = useRef<BottomSheetModal>(null);

    useEffect(() => {
        // The library avoids the keyboard only for an input inside the sheet.
        Keyboard.dismiss();
        const sheet = modal.current;
        sheet?.present();

        // Without this, the library keeps a sheet that unmounts before its opening animation starts.
        return () => sheet?.dismiss();
    }, []);
    useHardwareBack(onClose);
    useSnackBarOffset(useWindowDimensions().height);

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

/** A bottom sheet that is open while it is mounted. It is drawn above all screens, so it needs its screen's focus. */
export function Sheet(props: Props) {
    return useIsScreenFocused() && <PresentedSheet {...props}/>;
}
