import {useContext, useLayoutEffect} from 'react';

import {SnackBarOffsetContext} from '@context/snack_bar';

import {useIsScreenFocused} from './use_is_screen_focused';

/** Raises the snack bar by `height` while the caller's screen is focused. The heights of all callers add up. */
export function useSnackBarOffset(height: number) {
    const addOffset = useContext(SnackBarOffsetContext);
    const offset = useIsScreenFocused() ? Math.round(height) : 0;

    useLayoutEffect(() => {
        addOffset(offset);
        return () => addOffset(-offset);
    }, [addOffset, offset]);
}
