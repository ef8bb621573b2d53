import {View, type ViewProps} from 'react-native';

import {useLayoutSize} from '@hooks/use_layout_size';
import {useSnackBarOffset} from '@hooks/use_snack_bar_offset';

/** A view at the bottom of a screen that the snack bar must not cover. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>) {
    const [size, measureBar] = useLayoutSize();
    useSnackBarOffset(size?.height ?? 0);

    return (
        <View
            {...props}
            onLayout={measureBar}
        />
    );
}
