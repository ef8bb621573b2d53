import {useImperativeHandle} from 'react';
import {View} from 'react-native';

export const postMessage = jest.fn();

/** Exposes its props on a view with the testID `web_view`. */
export function WebView({ref, ...props}) {
    useImperativeHandle(ref, () => ({postMessage}));
    return (
        <View
            {...props}
            testID='web_view'
        />
    );
}
