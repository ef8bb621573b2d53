import {buildDocumentForm} from './api';

const PAGE_COUNT = 40;
const CLAUSES = [
    'Agreement No. K-104 dated March 15, 2025.',
    'This Agreement is made between Dnipro Engineering LLC (the Buyer) and Nordic Cables Ltd (the Supplier).',
    '1. The Supplier shall deliver power cables, and the Buyer shall accept and pay for them.',
    '2. The total price of this Agreement is UAH 1,248,500.00, including VAT.',
    '3. The Buyer shall pay all invoices within 30 days of delivery.',
    '4. This Agreement remains in force until 31 December 2025.',
];

/** Uploads a PDF of `PAGE_COUNT` pages, which the browser prints. */
export async function uploadLongContract(browser, callApi, title) {
    const pageTexts = Array.from({length: PAGE_COUNT}, (_, index) => CLAUSES[index] ?? `Schedule for site ${index}.`);
    const page = await browser.newPage();
    await page.setContent(pageTexts.map((text) => `<p style="break-before: page">${text}</p>`).join(''));
    const content = await page.pdf();
    await page.close();

    const body = buildDocumentForm({title});
    body.append('fileName', 'contract.pdf');
    body.append('file', new Blob([content]));
    return callApi('POST', '/documents/upload', body);
}
