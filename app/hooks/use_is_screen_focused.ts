import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Unlike `useIsFocused`, which throws outside a navigation container, this returns true there. */
export function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);

    const subscribeToFocus = useCallback((onChange: () => void) => {
        const removeFocusListener = navigation?.addListener('focus', onChange);
        const removeBlurListener = navigation?.addListener('blur', onChange);
        return () => {
            removeFocusListener?.();
            removeBlurListener?.();
        };
    }, [navigation]);

    return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
