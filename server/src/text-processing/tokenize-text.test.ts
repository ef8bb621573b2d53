import { describe, expect, it } from 'vitest';

import { findValues } from './find-values.ts';
import { tokenizeText } from './tokenize-text.ts';

const getTerms = (text) => tokenizeText(text).map((token) => token.term);

describe('tokenizeText', () => {
  it.each([
    ['договору', 'договір'],
    ['рахунків', 'рахунок'],
    ['відпустці', 'відпустка'],
    ['послузі', 'послуга'],
    ['рішень', 'рішення'],
    ['програм', 'програма'],
    ['вартістю', 'вартості'],
    ['податкові', 'податковий'],
    ['року', 'рік'],
    ['Києва', 'Київ'],
    ['invoices', 'invoice'],
    ['об’єкт', "об'єкт"],
    ['об’єкт', 'обʼєкт'],
    ['об’єкт', 'об´єкт'],
    ['київська', 'киівська'],
    ['київський'.normalize('NFD'), 'київський'],
    ['дого\u00adвір', 'договір'],
    ['дого-\nвір', 'договір'],
    ['Довiдник', 'довідник'],
    ['К-118', 'K-118'],
    ['ВМА-12', 'bma12'],
    ['ОКО-12', 'oko12'],
    ['Рахунок_118', 'рахунків 118'],
    ['ТОВ', 'TOB'],
    ['№ 00412', '412'],
  ])('gives %s the terms of %s', (text, query) => {
    expect(getTerms(text)).toEqual(getTerms(query));
  });

  it.each([
    ['вода', 'від'],
    ['подія', 'під'],
    ['акт', 'актив'],
    ['заява', 'заявка'],
    ['Іванов', 'Іван'],
    ['0,05', '0,5'],
  ])('distinguishes %s from %s', (text, otherText) => {
    expect(getTerms(text)).not.toEqual(getTerms(otherText));
  });

  it('returns offsets into the source text', () => {
    expect(tokenizeText('😀 №ﬁle')).toMatchObject([{ start: 4, end: 7, word: 'file' }]);
  });
});

describe('findValues', () => {
  it.each([
    ['від 01.03.2025.', ['2025-03-01']],
    ['1 March 2025', ['2025-03-01']],
    ['01.03.2025-31.03.2025', ['2025-03-01', '2025-03-31']],
    ['1\u00a0000,20 грн', ['1000.2']],
    ['$1,000.20', ['1000.2']],
    ['31.02.2025', []],
    ['пункт 1.2.3', []],
  ])('finds in "%s" the values %j', (text, expectedTerms) => {
    expect(findValues(text).map((value) => value.term)).toEqual(expectedTerms);
  });
});
