import {useEffect} from 'react';
import {WebView} from 'react-native-webview';

import {deviceSecurity} from './device_security';

import type {SsoWebViewProps} from '@typings/platform/sso';

export function SsoWebView({url, returnUrl, onReturn, onLoad, onError}: SsoWebViewProps) {
    // On Android, `incognito` clears the app's shared cookies only when the view is created.
    useEffect(() => deviceSecurity.clearCookies, []);

    /** Returns whether `targetUrl` ends the sign-in. */
    function reportReturn(targetUrl: string | undefined) {
        if (!targetUrl?.startsWith(returnUrl)) {
            return false;
        }
        onReturn(targetUrl);
        return true;
    }

    // Android starts a navigation that JavaScript has not refused within 250 ms. The return URL then fails to load.
    const handleLoadError = (failedUrl: string | undefined) => reportReturn(failedUrl) || onError();

    // The library opens other schemes, such as an authenticator app's, outside the web view.
    const allowedOrigins = ['https://*', 'http://*', `${returnUrl}*`];

    return (
        <WebView
            source={{uri: url}}
            incognito={true}
            originWhitelist={allowedOrigins}
            allowsLinkPreview={false}
            onShouldStartLoadWithRequest={(request) => !reportReturn(request.url)}
            onLoad={onLoad}
            onError={({nativeEvent}) => handleLoadError(nativeEvent.url)}
            onHttpError={({nativeEvent}) => nativeEvent.statusCode >= 500 && onError()}
            onContentProcessDidTerminate={onError}
            onRenderProcessGone={onError}
        />
    );
}
