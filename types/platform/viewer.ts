import type {ComponentType, Ref} from 'react';

/** What the app sends to the viewer page. */
export type ViewerCommand =
    | {type: 'open'; kind: 'pdf' | 'image'; byteCount: number; pageNumber: number; backgroundColor: string}
    | {type: 'chunk'; requestId: number; base64: string};

/** What the viewer page sends to the app. `read` asks for a `chunk` of the open file. */
export type ViewerEvent =
    | {type: 'ready'}
    | {type: 'read'; requestId: number; begin: number; end: number}
    | {type: 'rendered'}
    | {type: 'pageChanged'; pageNumber: number; pageCount: number}
    | {type: 'failed'; reason: string};

export type ViewerHandle = {
    sendCommand(command: ViewerCommand): void;
};

export type ViewerWebViewProps = {
    ref: Ref<ViewerHandle>;
    onEvent: (event: ViewerEvent) => void;
};

/** Hosts the page that viewer/build.mjs generates. The page has no access to files or to the network. */
export type ViewerWebViewComponent = ComponentType<ViewerWebViewProps>;
