import {useState} from 'react';

import type {Size} from '@typings/geometry';
import type {LayoutChangeEvent} from 'react-native';

/** Returns a view's size, which is undefined before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize() {
    const [size, setSize] = useState<Size>();
    return [size, ({nativeEvent}: LayoutChangeEvent) => setSize(nativeEvent.layout)] as const;
}
