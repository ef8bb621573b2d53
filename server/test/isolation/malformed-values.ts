import fc from 'fast-check';

const { PROPERTY_SEED = '1', PROPERTY_RUN_FACTOR = '1' } = process.env;

/** Set PROPERTY_SEED and PROPERTY_RUN_FACTOR for a different or a longer run. */
export function getRunParameters(runCount, seedOffset = 0) {
  return { seed: Number(PROPERTY_SEED) + seedOffset, numRuns: runCount * Number(PROPERTY_RUN_FACTOR) };
}

const TEXT_FRAGMENTS = [
  ...['', ' ', '\0', '\r\n', '\t', '\ud800', '\udfff', '\ufeff', '\u202e', '\u0301', '😀', 'İ', 'ﷺ', '№', 'договір'],
  ...["'", '"', '\\', '%', '_', '$1', '$name', ':*', '&|!()', '{', '}', ',', ';', '.', '-', '/', '..', '=1+1', '<b>'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '1e999', '0', '9'.repeat(40), 'a'],
];
const DATES = ['0000-01-01', '0001-01-01', '1000-01-01', '9999-12-31', '2026-02-30', '31.02.2026'];
const TIMESTAMPS = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', `2026-01-01T00:00:00.${'1'.repeat(200)}Z`];
const NUMBERS = [-1, 0, 1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308];
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const fragment = fc.constantFrom(...TEXT_FRAGMENTS);

export const malformedText = fc.oneof(
  fragment,
  fc.constantFrom(...DATES, NIL_UUID),
  fc.string({ unit: fragment }),
  fc.string({ unit: 'binary' }),
  fc.tuple(fragment, fc.constantFrom(50, 100, 300, 2000, 4001)).map(([text, length]) => ''.padEnd(length, text)),
);

const malformedNumber = fc.constantFrom(...NUMBERS);
const sortKeyPart = fc.constantFrom(...NUMBERS, ...TIMESTAMPS, '\0', '\ud800', '9'.repeat(19), 'infinity', null);

/** A cursor is base64url of a JSON sort key, which is usually a value and an id. */
const malformedCursor = fc
  .oneof(sortKeyPart, fc.tuple(sortKeyPart, fc.constantFrom(NIL_UUID, '1')), fc.array(sortKeyPart, { maxLength: 3 }))
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const anyMalformedValue = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}),
  malformedText,
  malformedNumber,
  fc.array(malformedText, { maxLength: 3 }),
  fc.dictionary(fragment, malformedText, { maxKeys: 2 }),
);

/** Truncates `content`, or overwrites some of its bytes. */
export function damageContent(content) {
  const offset = fc.nat(content.length - 1);
  const overwriteBytes = (changes) => {
    const copy = Buffer.from(content);
    changes.forEach(([byteOffset, value]) => copy.writeUInt8(value, byteOffset));
    return copy;
  };
  return fc.oneof(
    offset.map((byteCount) => content.subarray(0, byteCount)),
    fc.array(fc.tuple(offset, fc.nat(255)), { minLength: 1 }).map(overwriteBytes),
  );
}

/** Most values keep the type of `validValue`, so that they pass the first check and reach later ones. */
export function malformValue(name, validValue) {
  if (name === 'cursor') {
    return fc.oneof({ arbitrary: malformedCursor, weight: 5 }, malformedText);
  }
  if (Buffer.isBuffer(validValue)) {
    return damageContent(validValue);
  }
  if (Array.isArray(validValue)) {
    return fc.oneof(fc.constant([...validValue, ...validValue]), anyMalformedValue);
  }
  if (typeof validValue === 'number') {
    return fc.oneof({ arbitrary: malformedNumber, weight: 3 }, anyMalformedValue);
  }
  if (typeof validValue === 'string') {
    return fc.oneof(
      malformedText,
      fragment.map((suffix) => validValue + suffix),
      anyMalformedValue,
    );
  }
  return fc.oneof(malformedText, anyMalformedValue);
}
