import {TextLayer, type PDFDocumentProxy, type PDFPageProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** 32 MB of pixels, which is half of the largest canvas that iOS allows. */
const MAX_CANVAS_PIXEL_COUNT = 8_000_000;

async function renderCanvas(page: PDFPageProxy, requestedScale: number) {
    const {width, height} = page.getViewport({scale: 1});
    const maxScale = Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height));
    const viewport = page.getViewport({scale: Math.min(requestedScale, maxScale)});

    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    await page.render({canvas, viewport}).promise;
    return canvas;
}

/** Lays invisible text over the canvas, for selection and for screen readers. Links and forms stay inert. */
async function renderTextLayer(page: PDFPageProxy, scale: number) {
    const container = document.createElement('div');
    container.className = 'textLayer';
    container.style.setProperty('--total-scale-factor', String(scale * page.userUnit));

    const viewport = page.getViewport({scale});
    await new TextLayer({textContentSource: page.streamTextContent(), container, viewport}).render();
    return container;
}

/** One page of the scrolling column. It is an empty box of the page's shape until it is rendered. */
export class PdfPage {
    readonly element = document.createElement('div');
    private rendering?: {page: PDFPageProxy; canvas: HTMLCanvasElement; zoomedWidth: number};

    constructor(private readonly pdf: PDFDocumentProxy, readonly pageNumber: number, estimatedAspectRatio: number) {
        this.element.className = 'pdf-page';
        this.element.style.aspectRatio = String(estimatedAspectRatio);
    }

    isRenderedAt(zoom: number) {
        return this.rendering?.zoomedWidth === this.element.clientWidth * zoom;
    }

    async render(zoom: number) {
        const page = await this.pdf.getPage(this.pageNumber);
        const {width, height} = page.getViewport({scale: 1});
        const {clientWidth} = this.element;
        this.setAspectRatio(width / height);

        const canvas = await renderCanvas(page, (clientWidth / width) * zoom * window.devicePixelRatio);
        const textLayer = await renderTextLayer(page, clientWidth / width);
        this.releaseCanvas();
        this.element.replaceChildren(canvas, textLayer);
        this.rendering = {page, canvas, zoomedWidth: clientWidth * zoom};
    }

    release() {
        if (this.rendering) {
            this.releaseCanvas();
            this.rendering.page.cleanup();
            this.rendering = undefined;
            this.element.replaceChildren();
        }
    }

    /** iOS frees a canvas's pixels when its size becomes 0, and otherwise only much later. */
    private releaseCanvas() {
        this.rendering?.canvas.setAttribute('width', '0');
    }

    private setAspectRatio(aspectRatio: number) {
        const {bottom, height: previousHeight} = this.element.getBoundingClientRect();
        this.element.style.aspectRatio = String(aspectRatio);
        const heightChange = this.element.getBoundingClientRect().height - previousHeight;
        if (bottom <= 0 && heightChange !== 0) {
            window.scrollBy(0, heightChange);
        }
    }
}
