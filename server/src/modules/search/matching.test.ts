import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createOrganisation } from '../../../test/factories.ts';
import {
  addFilePages,
  createContractWithText,
  fetchAllResults,
  fetchResultIds,
  getMainFile,
} from '../../../test/search.ts';
import { DocumentFile } from '../../models/document-file.ts';
import { queryRows, runTransaction } from '../../database/connection.ts';

let organisation;
let client;

beforeEach(async () => {
  organisation = await createOrganisation();
  client = await createClient(organisation.member);
});

const createDocument = (options) => createContractWithText(organisation, options);
const getHighlightedTexts = ({ text, highlights }) => highlights.map(({ start, end }) => text.slice(start, end));

describe('query matching', () => {
  it.each([
    ['договору', 'договір'],
    ['об’єкт', 'обʼєкт'],
    ['К-118', 'k118'],
    ['№ 118/2025', '118-2025'],
    ['DS-7604NI-E1', 'DS-7604'],
    ['2025-03-01', '01.03.2025'],
    ['«01» березня 2025 р.', '2025-03-01'],
    ['1000.2', '1 000,20'],
    ['1 000,20 грн', '1000,2'],
    ['12 500,00', '12500'],
    ['від 01.03.2025 року', '01.03.2025р.'],
    ['500 грн/год', '500 грн/год'],
    ['План 2025, наказ Р-15', '2025 Р-15'],
    ['2025-03-01', '01.03.25'],
    ['Рахунок_118', 'рахунків'],
    ['Сума:1000', 'сума'],
    ['строків дії договору', '"строк дії договору"'],
    ['ТОВ «Дніпро Агро»', '«Дніпро Агро»'],
  ])('finds %s by %s in a title and in the text', async (text, query) => {
    const titleMatch = await createDocument({ title: text });
    const textMatch = await createDocument({ pages: [text] });

    expect(await fetchResultIds(client, { query })).toEqual([titleMatch.id, textMatch.id]);
  });

  it.each([
    ['1000.02', '1000,20'],
    ['1000.02', '1000,2'],
    ['5 000,20 за 1 шт.', '1 000,20'],
    ['2025-01-03', '01.03.2025'],
    ['K-5, page 118', 'K-118'],
    ['дії строк', '"строк дії"'],
    ['оренда', 'оренда складу'],
    ['500 штук', '"500 грн"'],
  ])('does not find %s by %s', async (text, query) => {
    await createDocument({ title: text, pages: [text] });

    expect(await fetchResultIds(client, { query })).toEqual([]);
  });

  it.each(['00412', '412', '41', 'DOC-2025-004', 'doc-2025-00412'])('finds DOC-2025-00412 by %s', async (query) => {
    await queryRows('INSERT INTO display_id_counters VALUES ($id, 2025, 411)', { id: organisation.environment.id });
    const document = await createDocument({ createdAt: new Date('2025-06-01') });

    expect(await fetchResultIds(client, { query })).toEqual([document.id]);
  });

  it('finds a title whose separators differ from those of the query', async () => {
    const document = await createDocument({ title: 'Акт_01_03_2025' });

    expect(await fetchResultIds(client, { query: '01.03.2025' })).toEqual([document.id]);
  });

  it.each(['01.03.2025', '01.03.20', '1 березня 2025 року', '1000,20', '1 000,20 грн', 'нафт'])(
    'finds metadata by %s',
    async (query) => {
      const document = await createDocument({
        metadata: { signedOn: '2025-03-01', amount: 1000.2, counterparty: 'Нафтогаз' },
      });

      expect(await fetchResultIds(client, { query })).toEqual([document.id]);
    },
  );

  it("finds the creation date in the environment's time zone", async () => {
    const document = await createDocument({ createdAt: new Date('2025-02-28T22:30:00Z') });

    expect(await fetchResultIds(client, { query: '01.03.2025' })).toEqual([document.id]);
  });

  it('combines words from the title and from pages that were indexed separately', async () => {
    const document = await createDocument({ title: 'Оренда', pages: ['Штраф'] });
    await addFilePages(await getMainFile(document), ['Арбітраж'], 2);

    expect(await fetchResultIds(client, { query: 'оренда штраф арбітраж' })).toEqual([document.id]);
  });

  it('finds a phrase on the last page of a 1,000-page file', async () => {
    await createDocument({ pages: [...Array(999).fill('дії строк, інші слова. '.repeat(10)), 'Строк дії'] });

    const [result] = await fetchAllResults(client, { query: '"строк дії"' });

    expect(result.snippet.page.pageNumber).toBe(1000);
  });

  it('ranks an exact identifier before field matches, and those before text matches', async () => {
    const identifierMatch = await createDocument({ metadata: { contractNumber: 'К-118' } });
    const fieldMatch = await createDocument({ title: 'Annex to K-118' });
    const textMatch = await createDocument({ pages: ['See K-118'] });

    expect(await fetchResultIds(client, { query: 'K-118' })).toEqual([identifierMatch.id, fieldMatch.id, textMatch.id]);
  });
});

describe('snippets', () => {
  it('highlights the stored form of each query word', async () => {
    await createDocument({ pages: [`${'Вступ 😀 '.repeat(40)}умови\n\n договору  оренди. ${'Кінець '.repeat(40)}`] });

    const [{ snippet }] = await fetchAllResults(client, { query: 'договір оренда' });

    expect(getHighlightedTexts(snippet)).toEqual(['договору', 'оренди']);
  });

  it('quotes the page that has the most query words', async () => {
    await createDocument({ pages: ['Штраф', 'Штраф і пеня', 'Пеня'] });

    const [{ snippet }] = await fetchAllResults(client, { query: 'штраф пеня' });

    expect(snippet.page.pageNumber).toBe(2);
  });

  it('quotes the page of the word that the title lacks', async () => {
    await createDocument({ title: 'Договір оренди', pages: ['Договір оренди', 'Інше', 'Штраф'] });

    const [{ snippet }] = await fetchAllResults(client, { query: 'договір оренди штраф' });

    expect(snippet.page.pageNumber).toBe(3);
  });

  it('quotes the part of a page with the word that the title lacks', async () => {
    await createDocument({ title: 'Договір оренди', pages: [`Договір оренди. ${'Інше '.repeat(60)}Штраф`] });

    const [{ snippet }] = await fetchAllResults(client, { query: 'договір оренди штраф' });

    expect(getHighlightedTexts(snippet)).toEqual(['Штраф']);
  });

  it('names the matching metadata field', async () => {
    await createDocument({ metadata: { counterparty: 'АТ Нафтогаз' } });

    const [{ snippet }] = await fetchAllResults(client, { query: 'нафт' });

    expect(snippet).toEqual({ text: 'АТ Нафтогаз', highlights: [{ start: 3, end: 11 }], fieldLabel: 'counterparty' });
  });

  it('names the matching attachment', async () => {
    const mainFile = await getMainFile(await createDocument());
    const attributes = { id: randomUUID(), storageKey: randomUUID(), kind: 'attachment', fileName: 'annex.pdf' };
    const attachment = await DocumentFile.create({ ...mainFile.get(), ...attributes });
    await addFilePages(attachment, ['Специфікація']);

    const [{ snippet }] = await fetchAllResults(client, { query: 'специфікація' });

    expect(snippet.page).toEqual({ fileId: attachment.id, pageNumber: 1, attachmentName: 'annex.pdf' });
  });
});

describe('unusual input', () => {
  it.each(['"', '""', '&|!:*()', '😀', '%_\\', '{,}'])('finds nothing for %s alone', async (query) => {
    await createDocument();

    expect(await fetchResultIds(client, { query })).toEqual([]);
  });

  it.each([
    ['operators', "rent & !(lease) | $1 $title 'x':*"],
    ['an unclosed quote', '"rent lease'],
    ['emoji', '😀 rent 👩‍💻'],
    ['an array literal', '{NULL,"a\\b"}'],
    ['a 300-letter word', 'щ'.repeat(300)],
    ['other scripts', '合同 İstanbul 𝐀𝐁'],
  ])('treats %s as text', async (_description, text) => {
    const document = await createDocument({ title: text, pages: [text] });

    expect(await fetchResultIds(client, { query: text })).toEqual([document.id]);
  });

  it('ignores NUL in a query', async () => {
    const document = await createDocument({ title: 'Lease' });

    expect(await fetchResultIds(client, { query: 'lease\0' })).toEqual([document.id]);
  });

  it.each([
    ['query', 'a'.repeat(501)],
    ['cursor', 'invalid'],
    ['from', '0000-01-01'],
    ['statuses', 'unknown'],
    ['departmentIds', '1'],
  ])('responds 422 to an invalid %s', async (name, value) => {
    const response = await client.get('/search').query({ [name]: value });

    expect(response.status).toBe(422);
  });
});

it('responds with search_timeout when PostgreSQL cancels the statement', async () => {
  const cancelBlockedStatements = `
    SELECT pg_cancel_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const [response] = await runTransaction(async (transaction) => {
    await queryRows('LOCK search_entries', {}, transaction);
    return Promise.all([
      client.get('/search').query({ query: 'lease' }),
      vi.waitUntil(async () => (await queryRows(cancelBlockedStatements)).length > 0, { timeout: 10_000 }),
    ]);
  });

  expect(response.body.code).toBe('search_timeout');
});
