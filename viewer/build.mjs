// Generates the viewer page: one HTML file with pdf.js, its worker, fonts and image decoders. Runs after `npm ci`.
import {createHash} from 'node:crypto';
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';

import {buildSync} from 'esbuild';

const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
const OUTPUT_DIRECTORY = 'assets/generated';

function bundleScript(entryPoint) {
    const {outputFiles} = buildSync({
        entryPoints: [entryPoint],
        bundle: true,
        minify: true,
        write: false,
        target: ['safari16.4', 'chrome100'],

        // pdf.js builds URLs from this value. It never loads them, because the page hands it the embedded files.
        define: {'import.meta.url': '"https://viewer.invalid/"'},
    });
    return outputFiles[0].text;
}

function embedFile(fileName, content) {
    return `<script type="text/plain" id="${fileName}">${Buffer.from(content).toString('base64')}</script>`;
}

function embedDirectory(directoryName, fileNamePattern) {
    const directory = `${PDFJS_DIRECTORY}/${directoryName}`;
    const fileNames = readdirSync(directory).filter((fileName) => fileNamePattern.test(fileName));
    return fileNames.map((fileName) => embedFile(fileName, readFileSync(`${directory}/${fileName}`))).join('\n');
}

const pageScript = bundleScript('viewer/main.ts');
const contentSecurityPolicy = `
    default-src 'none'; base-uri 'none'; form-action 'none';
    script-src 'sha256-${createHash('sha256').update(pageScript).digest('base64')}' 'wasm-unsafe-eval';
    style-src 'unsafe-inline'; worker-src blob:; img-src blob: data:; font-src data:`;

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
writeFileSync(`${OUTPUT_DIRECTORY}/viewer.html`, `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=6">
<style>${readFileSync(`${PDFJS_DIRECTORY}/legacy/web/pdf_viewer.css`)}</style>
<style>${readFileSync('viewer/page.css')}</style>
${embedFile('worker.js', bundleScript(`${PDFJS_DIRECTORY}/legacy/build/pdf.worker.mjs`))}
${embedDirectory('standard_fonts', /^LICENSE|\.(pfb|ttf)$/)}
${embedDirectory('wasm', /^LICENSE|^(jbig2|openjpeg)\.wasm$/)}
<body><script>${pageScript}</script></body>
`);
