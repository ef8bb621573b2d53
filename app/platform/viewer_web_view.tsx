import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';
import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';
import {WebView} from 'react-native-webview';

import viewerAsset from '@assets/generated/viewer.html';

import type {ViewerWebViewProps} from '@typings/platform/viewer';

/** Gives the page an origin, which its worker needs. The `.invalid` domain never resolves. */
const PAGE_URL = 'https://viewer.invalid/';

// The library opens a URL outside this list in another app, so every URL must reach onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

/** Android otherwise applies the system font size to the page, which misaligns the text layer and the PDF. */
const TEXT_ZOOM_PERCENT = 100;

async function loadPageSource() {
    const {localUri, uri} = await Asset.fromModule(viewerAsset).downloadAsync();
    return {html: await new File(localUri ?? uri).text(), baseUrl: PAGE_URL};
}

export function ViewerWebView({ref, onEvent}: ViewerWebViewProps) {
    const webView = useRef<WebView>(null);
    const [source, setSource] = useState<{html: string; baseUrl: string}>();
    const reportFailure = (cause: unknown) => onEvent({type: 'failed', reason: String(cause)});
    const reportLoadFailure = useEffectEvent(reportFailure);

    useImperativeHandle(ref, () => ({sendCommand: (command) => webView.current?.postMessage(JSON.stringify(command))}));
    useEffect(() => {
        loadPageSource().then(setSource, (cause) => reportLoadFailure(cause));
    }, []);

    return source && (
        <WebView
            ref={webView}
            source={source}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({url}) => url === PAGE_URL}
            allowsLinkPreview={false}
            setSupportMultipleWindows={false}
            textZoom={TEXT_ZOOM_PERCENT}
            onMessage={({nativeEvent}) => onEvent(JSON.parse(nativeEvent.data))}
            onError={({nativeEvent}) => reportFailure(nativeEvent.description)}
            onContentProcessDidTerminate={() => reportFailure('the content process ended')}
            onRenderProcessGone={() => reportFailure('the render process ended')}
        />
    );
}
