// The entry point of the viewer page, which runs in a web view. types/platform/viewer.ts defines its messages.
import {readFileRange, receiveChunk, sendEvent} from './app_bridge';
import {loadPdf} from './load_pdf';
import {showPdf} from './show_pdf';

import type {ViewerCommand} from '@typings/platform/viewer';

/** The server converts every image preview to JPEG. The fixed type keeps other content from being parsed as SVG. */
async function showImage(byteCount: number) {
    const image = document.body.appendChild(new Image());
    image.src = URL.createObjectURL(new Blob([await readFileRange(0, byteCount)], {type: 'image/jpeg'}));
    await image.decode();
}

async function runCommand(command: ViewerCommand) {
    if (command.type === 'chunk') {
        receiveChunk(command.requestId, command.base64);
        return;
    }

    document.documentElement.style.backgroundColor = command.backgroundColor;
    if (command.kind === 'image') {
        await showImage(command.byteCount);
    } else {
        await showPdf(await loadPdf(command.byteCount), command.pageNumber);
    }
    sendEvent({type: 'rendered'});
}

// iOS dispatches a message at `window` and Android at `document`. The capture phase receives both.
window.addEventListener('message', ({data}) => runCommand(JSON.parse(data)), {capture: true});
window.addEventListener('unhandledrejection', ({reason}) => sendEvent({type: 'failed', reason: String(reason)}));
window.addEventListener('error', ({message}) => sendEvent({type: 'failed', reason: message}));
sendEvent({type: 'ready'});
