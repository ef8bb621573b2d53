import {useEffect, useEffectEvent, useRef} from 'react';

import type {SsoWebViewProps} from '@typings/platform/sso';

/** Shows the provider's pages in a frame. The development server posts the return URL from inside it. */
export function BrowserSsoView({url, returnUrl, onReturn, onLoad}: SsoWebViewProps) {
    const frame = useRef<HTMLIFrameElement>(null);
    const handleMessage = useEffectEvent(({source, data}: MessageEvent) => {
        if (source === frame.current?.contentWindow && String(data).startsWith(returnUrl)) {
            onReturn(data);
        }
    });

    useEffect(() => {
        const listener = (event: MessageEvent) => handleMessage(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    return (
        <iframe
            ref={frame}
            title='Identity provider'
            src={url}
            onLoad={onLoad}
            style={{flex: 1, border: 0}}
        />
    );
}
