import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createDocumentType, createFolder, createOrganisation, createUser } from '../../../test/factories.ts';
import { createContractWithText, fetchResultIds, skipSequenceNumbers } from '../../../test/search.ts';
import { countMatches } from './count-matches.ts';
import * as searchStatistics from './search-statistics.ts';

const SEED = 118;

/** The reference scan compares words through this table, so it shares no code with the tokenizer. */
const WORD_FORMS = [
  ['договір', 'договору', 'договорів'],
  ['довідка', 'довідці', 'довідок'],
  ['рахунок', 'рахунків'],
  ['оренда', 'орендою'],
  ['invoice', 'invoices'],
  ['inventory', 'inventories'],
  ['supply', 'supplies'],
];
const CONTRACT_NUMBERS = ['K-7', 'K-71', 'K-8'];
const DATES = ['2024-12-31', '2025-01-01', '2025-03-01', '2025-06-30'];
const DEPARTMENT_IDS = [randomUUID(), randomUUID()];
const TYPES = ['contract', 'letter'];
const STATUSES = ['draft', 'archived'];
const ROLES = ['member', 'legal', 'director'];

const wordArbitrary = fc.constantFrom(...WORD_FORMS.flat(), ...CONTRACT_NUMBERS);
const createWordsArbitrary = (minLength, maxLength) => fc.array(wordArbitrary, { minLength, maxLength });
const createOptionalArbitrary = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });

const documentArbitrary = fc.record({
  title: createWordsArbitrary(1, 3),
  contractNumber: fc.constantFrom(...CONTRACT_NUMBERS),
  pages: fc.array(createWordsArbitrary(1, 8), { maxLength: 3 }),
  type: fc.constantFrom(...TYPES),
  status: fc.constantFrom(...STATUSES),
  date: fc.constantFrom(...DATES),
  departmentId: fc.constantFrom(...DEPARTMENT_IDS),
  allowedRoles: fc.subarray(ROLES),
  // Gaps spread the documents over the index's blocks, as in a large archive.
  sequenceGap: fc.constantFrom(0, 0, 1, 511, 1023, 16_383, 50_000),
});

const searchArbitrary = fc.record({
  role: fc.constantFrom(...ROLES),
  phrases: fc.array(createWordsArbitrary(1, 2), { maxLength: 2 }),
  lastWord: fc.option(fc.oneof(wordArbitrary, fc.constantFrom('до', 'дов', 'inv', ...CONTRACT_NUMBERS)), { freq: 3 }),
  limit: fc.integer({ min: 1, max: 12 }),
  // Statistics select the ranges that are read, so arbitrary ones exercise every plan.
  statistics: fc.record({
    entryCount: fc.constantFrom(1, 3000, 100_000, 400_000, 800_000),
    readableDocumentCount: fc.constantFrom(0, 4000, 80_000, 800_000),
    readableFolderCount: fc.constantFrom(1, 40, 2000),
  }),
  chips: fc.record({
    types: createOptionalArbitrary(fc.subarray(TYPES, { minLength: 1 })),
    statuses: createOptionalArbitrary(fc.subarray(STATUSES, { minLength: 1 })),
    departmentIds: createOptionalArbitrary(fc.subarray(DEPARTMENT_IDS, { minLength: 1 })),
    from: createOptionalArbitrary(fc.constantFrom(...DATES)),
    to: createOptionalArbitrary(fc.constantFrom(...DATES)),
    contractNumber: createOptionalArbitrary(fc.constantFrom(...CONTRACT_NUMBERS)),
  }),
});

const documents = fc.sample(documentArbitrary, { seed: SEED, numRuns: 80 });
const clientsByRole = {};
let organisation;

beforeAll(async () => {
  organisation = await createOrganisation();
  const { environment, folder, documentType } = organisation;
  const typesByKey = { contract: documentType, letter: await createDocumentType(folder) };

  for (const document of documents) {
    await skipSequenceNumbers(document.sequenceGap);
    const { id } = await createContractWithText(organisation, {
      owner: await createUser(environment, { departmentIds: [document.departmentId] }),
      folderId: (await createFolder(environment, { allowedRoles: document.allowedRoles })).id,
      documentType: typesByKey[document.type],
      title: document.title.join(' '),
      metadata: { contractNumber: document.contractNumber },
      pages: document.pages.map((words) => words.join(' ')),
      status: document.status,
      createdAt: new Date(`${document.date}T12:00:00Z`),
    });
    document.id = id;
  }
  for (const role of ROLES) {
    clientsByRole[role] = await createClient(organisation[role]);
  }
});

function buildCriteria({ phrases, lastWord, chips }) {
  return { ...chips, query: [...phrases.map((words) => `"${words.join(' ')}"`), lastWord].join(' ').trim() };
}

function containsPhrase(words, phrase) {
  const getLemma = (word) => WORD_FORMS.find((forms) => forms.includes(word))?.[0] ?? word;
  return words.some((_, index) => phrase.every((word, offset) => getLemma(word) === getLemma(words[index + offset])));
}

function matchesChips(document, { types, statuses, departmentIds, from, to, contractNumber }) {
  return (
    (!types || types.includes(document.type)) &&
    (!statuses || statuses.includes(document.status)) &&
    (!departmentIds || departmentIds.includes(document.departmentId)) &&
    (!from || document.date >= from) &&
    (!to || document.date <= to) &&
    (!contractNumber || document.contractNumber === contractNumber)
  );
}

/** Returns the index of the rank group, or -1 when the document does not match. */
function getRank(document, { phrases, lastWord }) {
  const fields = [document.title, [document.contractNumber]];
  const hasPrefix = fields.flat().some((word) => word.startsWith(lastWord));
  const requiredPhrases = lastWord && !hasPrefix ? [...phrases, [lastWord]] : phrases;
  const matchesTexts = (texts) =>
    requiredPhrases.every((phrase) => texts.some((words) => containsPhrase(words, phrase)));
  const isIdentifier = [...phrases.flat(), lastWord].join('') === document.contractNumber;
  return [isIdentifier, matchesTexts(fields), matchesTexts([...fields, ...document.pages])].indexOf(true);
}

function scanDocuments(search) {
  return documents
    .filter((document) => document.allowedRoles.includes(search.role) && matchesChips(document, search.chips))
    .filter((document) => getRank(document, search) >= 0)
    .reverse()
    .sort((left, right) => getRank(left, search) - getRank(right, search))
    .map((document) => document.id);
}

describe('search completeness', () => {
  it('pages through exactly the documents of a naive scan, in rank order', async () => {
    const property = fc.asyncProperty(searchArbitrary, async (search) => {
      vi.spyOn(searchStatistics, 'getSearchStatistics').mockResolvedValue(search.statistics);

      const resultIds = await fetchResultIds(clientsByRole[search.role], {
        ...buildCriteria(search),
        limit: search.limit,
      });

      expect(resultIds).toEqual(scanDocuments(search));
    });

    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  it('counts exactly the documents of a naive scan', async () => {
    const property = fc.asyncProperty(searchArbitrary, async (search) => {
      vi.spyOn(searchStatistics, 'getSearchStatistics').mockResolvedValue(search.statistics);

      const { documentCount } = await countMatches(organisation[search.role], buildCriteria(search));

      expect(documentCount).toBe(scanDocuments(search).length);
    });

    await fc.assert(property, { seed: SEED, numRuns: 150 });
  });
});
