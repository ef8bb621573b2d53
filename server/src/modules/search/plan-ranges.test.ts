import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { FULL_RANGE, planRanges } from './plan-ranges.ts';

const MILLION_READABLE = { entryCount: 1_000_000, readableDocumentCount: 1_000_000, readableFolderCount: 400 };

describe('planRanges', () => {
  it('covers the range without a gap or an overlap, whatever the statistics are', () => {
    const sequenceNumber = fc.integer({ min: 1, max: 3_000_000 });
    const rangeArbitrary = fc.oneof(
      fc.constant(FULL_RANGE),
      fc.record({ minimum: sequenceNumber, maximum: sequenceNumber }),
    );
    const statisticsArbitrary = fc.record({
      entryCount: sequenceNumber,
      readableDocumentCount: fc.nat(3_000_000),
      readableFolderCount: fc.nat(2000),
    });

    const property = fc.property(rangeArbitrary, statisticsArbitrary, (range, statistics) => {
      const plans = planRanges(range, 'fields', statistics);

      const expectedMaximums = [range.maximum, ...plans.map((plan) => plan.minimum - 1)];
      expect([...plans.map((plan) => plan.maximum), range.minimum - 1]).toEqual(expectedMaximums);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('starts with a small range for a user who reads everything', () => {
    const [firstPlan] = planRanges(FULL_RANGE, 'fields', MILLION_READABLE);

    expect(firstPlan.minimum).toBeGreaterThan(998_000);
  });

  it('selects by folder alone for a user who reads few documents', () => {
    const statistics = { ...MILLION_READABLE, readableDocumentCount: 100, readableFolderCount: 2 };

    expect(planRanges(FULL_RANGE, 'fields', statistics)).toEqual([{ ...FULL_RANGE, selectsFolders: true }]);
  });
});
