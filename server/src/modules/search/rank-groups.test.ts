import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createClient } from '../../../test/client.ts';
import { createOrganisation } from '../../../test/factories.ts';
import { createContractWithText, fetchResultIds } from '../../../test/search.ts';
import { countMatches } from './count-matches.ts';

const SEED = 412;

/** The terms of these words depend on the separators around them. */
const WORD_SEQUENCES = [
  ['01', '03', '2025'],
  ['12', '500', '05'],
  ['ОКО', '12'],
  ['oko', '05'],
  ['2025', 'рік'],
  ['рахунок', '05'],
];
const SEPARATORS = [' ', '-', '.', '/', ',', '_', '№', ''];

const textArbitrary = fc
  .tuple(fc.constantFrom(...WORD_SEQUENCES), fc.constantFrom(...SEPARATORS))
  .map(([words, separator]) => words.join(separator));

it('returns each counted document in exactly one rank group, whatever separates the words', async () => {
  const organisation = await createOrganisation();
  const client = await createClient(organisation.member);
  for (const words of WORD_SEQUENCES) {
    const pages = SEPARATORS.map((separator) => words.join(separator));
    for (const title of pages) {
      await createContractWithText(organisation, { title, metadata: { contractNumber: title }, pages });
    }
  }

  const property = fc.asyncProperty(textArbitrary, fc.nat(2), async (text, untypedLength) => {
    const query = text.slice(0, text.length - untypedLength);

    const resultIds = await fetchResultIds(client, { query });

    expect(resultIds).toHaveLength((await countMatches(organisation.member, { query })).documentCount);
  });

  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
