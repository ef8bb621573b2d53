import { Op, type Transaction } from 'sequelize';

import { queryRows } from '../../database/connection.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { FilePage } from '../../models/file-page.ts';
import { analyzeText } from './index-format.ts';

/** Bounds the text in memory, and the time for which the tokenizer blocks the event loop. */
const PAGE_BATCH_SIZE = 50;

async function* readPageBatches(fileId: string, pageNumbers: number[] | 'all', transaction: Transaction) {
  let pages: FilePage[] = [];
  do {
    const lastPageNumber = pages.at(-1)?.pageNumber ?? 0;
    pages = await FilePage.findAll({
      where: {
        fileId,
        pageNumber: { [Op.gt]: lastPageNumber, ...(pageNumbers !== 'all' && { [Op.in]: pageNumbers }) },
      },
      order: ['pageNumber'],
      limit: PAGE_BATCH_SIZE,
      transaction,
    });
    yield pages;
  } while (pages.length === PAGE_BATCH_SIZE);
}

/** Stores the term sequences of `pages` and returns their index keys. */
async function storePageTerms(file: DocumentFile, pages: FilePage[], transaction: Transaction): Promise<string[]> {
  const analyses = pages.map((page) => analyzeText(page.text));
  await queryRows(
    `INSERT INTO search_pages (document_id, file_id, page_number, terms)
     SELECT $documentId, $fileId, * FROM unnest($pageNumbers::integer[], $termSequences::text[])
     ON CONFLICT (document_id, file_id, page_number) DO UPDATE SET terms = excluded.terms`,
    {
      documentId: file.documentId,
      fileId: file.id,
      pageNumbers: pages.map((page) => page.pageNumber),
      termSequences: analyses.map((analysis) => analysis.termSequence),
    },
    transaction,
  );
  return analyses.flatMap((analysis) => analysis.keys);
}

/** Makes rows of `file_pages` searchable, unless the file was replaced. The caller holds the document lock. */
export async function indexFilePages(
  fileId: string,
  pageNumbers: number[] | 'all',
  transaction: Transaction,
): Promise<void> {
  const file = await DocumentFile.findOne({ where: { id: fileId, replacedAt: null }, transaction });
  if (!file) {
    return;
  }

  const keys = new Set<string>();
  for await (const pages of readPageBatches(fileId, pageNumbers, transaction)) {
    for (const key of await storePageTerms(file, pages, transaction)) {
      keys.add(key);
    }
  }
  await queryRows(
    `UPDATE search_entries SET content_keys = ARRAY(SELECT unnest(content_keys) UNION SELECT unnest($keys::text[]))
     WHERE document_id = $documentId`,
    { documentId: file.documentId, keys: [...keys] },
    transaction,
  );
}

/** Replaces the indexed text of a document with that of its current files. The caller holds the document lock. */
export async function reindexDocumentFiles(documentId: string, transaction: Transaction): Promise<void> {
  await queryRows(
    `WITH deleted_pages AS (DELETE FROM search_pages WHERE document_id = $documentId)
     UPDATE search_entries SET content_keys = '{}' WHERE document_id = $documentId`,
    { documentId },
    transaction,
  );
  for (const file of await DocumentFile.findAll({ attributes: ['id'], where: { documentId }, transaction })) {
    await indexFilePages(file.id, 'all', transaction);
  }
}
