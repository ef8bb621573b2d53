import {Asset} from 'expo-asset';
import {useEffect, useEffectEvent, useImperativeHandle, useRef, useState} from 'react';

import viewerAsset from '@assets/generated/viewer.html';

import type {ViewerWebViewProps} from '@typings/platform/viewer';

const BRIDGE_SCRIPT = '<script>ReactNativeWebView = {postMessage: (text) => parent.postMessage(text, "*")}</script>';

// A phone has the page in its bundle. Loading it at the start lets the preview open files offline too.
const pageHtml = fetch(Asset.fromModule(viewerAsset).uri).then((response) => response.text());

/** Runs the real viewer page in a sandboxed frame. */
export function BrowserViewer({ref, onEvent}: ViewerWebViewProps) {
    const frame = useRef<HTMLIFrameElement>(null);
    const [html, setHtml] = useState<string>();
    const reportEvent = useEffectEvent(onEvent);

    useImperativeHandle(ref, () => ({
        sendCommand: (command) => frame.current?.contentWindow?.postMessage(JSON.stringify(command), '*'),
    }));
    useEffect(() => {
        function handleMessage({source, data}: MessageEvent) {
            if (source === frame.current?.contentWindow) {
                reportEvent(JSON.parse(data));
            }
        }

        pageHtml.then(setHtml, (cause) => reportEvent({type: 'failed', reason: String(cause)}));
        window.addEventListener('message', handleMessage);
        return () => window.removeEventListener('message', handleMessage);
    }, []);

    return html !== undefined && (
        <iframe
            ref={frame}
            title='File preview'
            sandbox='allow-scripts'
            srcDoc={BRIDGE_SCRIPT + html}
            style={{flex: 1, border: 0}}
        />
    );
}
