import { queryRows, runTransaction } from '../src/database/connection.ts';
import { DocumentFile } from '../src/models/document-file.ts';
import { FilePage } from '../src/models/file-page.ts';
import { indexFilePages } from '../src/modules/search-index/index-file-pages.ts';
import { createContract } from './factories.ts';

export function getMainFile(document) {
  return DocumentFile.findOne({ where: { documentId: document.id, kind: 'main' }, rejectOnEmpty: true });
}

/** Stores and indexes `pageTexts`, as text extraction does. */
export function addFilePages(file, pageTexts, firstPageNumber = 1) {
  const pages = pageTexts.map((text, index) => ({ fileId: file.id, pageNumber: firstPageNumber + index, text }));
  const pageNumbers = pages.map((page) => page.pageNumber);
  return runTransaction(async (transaction) => {
    await FilePage.bulkCreate(pages, { transaction });
    await indexFilePages(file.id, pageNumbers, transaction);
  });
}

/** `pages` are the texts of the main file; the other options are those of `createContract`. */
export async function createContractWithText(organisation, { pages = [], ...overrides } = {}) {
  const document = await createContract(organisation, overrides);
  await addFilePages(await getMainFile(document), pages);
  return document;
}

/** Leaves a gap before the next entry, as if `count` other documents had been indexed. */
export function skipSequenceNumbers(count) {
  const sequence = 'search_entries_sequence_number_seq';
  return queryRows(`SELECT setval('${sequence}', last_value + $count) FROM ${sequence}`, { count });
}

/** Follows `nextCursor` and returns the results of all pages. */
export async function fetchAllResults(client, query) {
  const results = [];
  let cursor;
  do {
    const { body } = await client
      .get('/search')
      .query({ ...query, cursor })
      .expect(200);
    results.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return results;
}

export async function fetchResultIds(client, query) {
  return (await fetchAllResults(client, query)).map((result) => result.id);
}
