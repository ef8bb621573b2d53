import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {BackHandler, Modal, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import type {PropsWithChildren} from 'react';

/**
 * A modal window keeps the back button and a hardware keyboard away from the hidden screens. iOS focuses no
 * transparent view, and it cannot present a modal while a share sheet or a file picker is open, so it gets none.
 */
export function LockWindow({children}: PropsWithChildren) {
    const content = <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
    if (Platform.OS === 'ios') {
        return content;
    }
    return (
        <Modal
            transparent={true}
            onRequestClose={() => BackHandler.exitApp()}
        >
            <GestureHandlerRootView>{content}</GestureHandlerRootView>
        </Modal>
    );
}
