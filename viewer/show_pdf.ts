import {sendEvent} from './app_bridge';
import {PdfPage} from './pdf_page';

import type {PDFDocumentProxy} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the visible part of the column. The web view's own pinch zoom shrinks it. */
function getVisibleArea() {
    const {pageTop = window.scrollY, height = window.innerHeight, scale = 1} = window.visualViewport ?? {};

    // Whole steps keep a pinch gesture from starting a rendering on each frame.
    return {top: pageTop, height, zoom: Math.max(1, Math.round(scale))};
}

/** Returns the pages that are at most `distance` CSS pixels from the visible area. */
function findPagesWithin(pages: PdfPage[], distance: number) {
    const {top, height} = getVisibleArea();
    return pages.filter(({element: {offsetTop, offsetHeight}}) => (
        offsetTop + offsetHeight > top - distance && offsetTop < top + height + distance
    ));
}

/** The current page is the first that is at least half visible or that fills half of the visible area. */
function getCurrentPageNumber(pages: PdfPage[]) {
    const {top, height} = getVisibleArea();
    const isScrolledToEnd = top > 0 && top + height >= document.body.offsetHeight - 1;
    const currentPage = pages.find(({element: {offsetTop, offsetHeight}}) => (
        offsetTop + offsetHeight - top >= Math.min(offsetHeight, height) / 2
    ));
    return currentPage && !isScrolledToEnd ? currentPage.pageNumber : pages.length;
}

/** Releases distant pages, then renders one page, a visible one first. Returns false when none needs rendering. */
async function renderNextPage(pages: PdfPage[]) {
    const {height, zoom} = getVisibleArea();
    const visiblePages = findPagesWithin(pages, 0);
    const nearbyPages = findPagesWithin(pages, height);
    pages.filter((page) => !nearbyPages.includes(page)).forEach((page) => page.release());

    const getZoom = (page: PdfPage) => (visiblePages.includes(page) ? zoom : 1);
    const nextPage = [...visiblePages, ...nearbyPages].find((page) => !page.isRenderedAt(getZoom(page)));
    await nextPage?.render(getZoom(nextPage));
    return nextPage !== undefined;
}

function followVisibleArea(pages: PdfPage[]) {
    let reportedPageNumber: number | undefined;
    let isRendering = false;

    async function updatePages() {
        const pageNumber = getCurrentPageNumber(pages);
        if (pageNumber !== reportedPageNumber) {
            reportedPageNumber = pageNumber;
            sendEvent({type: 'pageChanged', pageNumber, pageCount: pages.length});
        }
        if (!isRendering) {
            isRendering = true;
            while (isRendering) {
                isRendering = await renderNextPage(pages);
            }
        }
    }

    window.addEventListener('scroll', updatePages);
    window.visualViewport?.addEventListener('scroll', updatePages);
    window.visualViewport?.addEventListener('resize', updatePages);
    updatePages();
}

/** Shows the pages in a column, and resolves once the first visible one is rendered. */
export async function showPdf(pdf: PDFDocumentProxy, initialPageNumber: number) {
    const initialPage = await pdf.getPage(Math.min(Math.max(initialPageNumber, 1), pdf.numPages));
    const {width, height} = initialPage.getViewport({scale: 1});
    const pages = Array.from({length: pdf.numPages}, (_, index) => new PdfPage(pdf, index + 1, width / height));
    pages.forEach(({element}) => document.body.append(element));
    if (initialPage.pageNumber > 1) {
        window.scrollTo({top: pages[initialPage.pageNumber - 1]?.element.offsetTop});
    }

    await renderNextPage(pages);
    followVisibleArea(pages);
}
