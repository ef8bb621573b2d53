body {
    margin: 0;
    padding: 8px 8px 96px;

    /* PdfPage keeps the scroll position itself, because iOS has no scroll anchoring. */
    overflow-anchor: none;
}

canvas,
img {
    display: block;
    width: 100%;
    -webkit-touch-callout: none;
}

img {
    height: calc(100vh - 104px);
    object-fit: contain;
}

.pdf-page {
    --scale-round-x: 1px;
    --scale-round-y: 1px;

    position: relative;
    margin-bottom: 8px;
    overflow: hidden;
    background: white;
    box-shadow: 0 1px 3px rgb(0 0 0 / 20%);
}
