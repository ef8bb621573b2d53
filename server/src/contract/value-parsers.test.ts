import { describe, expect, it } from 'vitest';

import { parseDate, parseNumber } from './value-parsers.ts';

describe('parseNumber', () => {
  it.each(['1 000,20', '1000.20', '1,000.20', '1.000,20', '1\u00a0000,2', ' 1000,2 '])(
    'parses %j as 1000.2',
    (text) => {
      expect(parseNumber(text)).toEqual({ value: 1000.2 });
    },
  );

  it('keeps the sign of a negative fraction', () => {
    expect(parseNumber('−0,5')).toEqual({ value: -0.5 });
  });

  it.each(['1,234', '1.234'])('reports %j as ambiguous', (text) => {
    expect(parseNumber(text)).toEqual({ problem: 'ambiguous_number' });
  });

  it.each(['', 'ten', '1e5', '1,23,4', '12345678901234567'])('reports %j as invalid', (text) => {
    expect(parseNumber(text)).toEqual({ problem: 'invalid_number' });
  });
});

describe('parseDate', () => {
  it.each(['2025-03-21', '21.03.2025', '21.3.2025', '21/03/2025', '03/21/2025'])('parses %j', (text) => {
    expect(parseDate(text)).toEqual({ value: '2025-03-21' });
  });

  it('reports a slash date with two possible months as ambiguous', () => {
    expect(parseDate('01/02/2025')).toEqual({ problem: 'ambiguous_date' });
  });

  it.each(['30.02.2025', '2025-13-01', '01.03.25', 'March'])('reports %j as invalid', (text) => {
    expect(parseDate(text)).toEqual({ problem: 'invalid_date' });
  });
});
