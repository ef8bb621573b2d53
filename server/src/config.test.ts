import { describe, expect, it } from 'vitest';

import { DEVELOPMENT_VARIABLES } from '../dev/start-development-server.ts';
import { parseConfig } from './config.ts';

const S3_VARIABLES = {
  STORAGE_DIRECTORY: undefined,
  S3_BUCKET_URL: 'https://s3.example.test/paraph',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

describe('parseConfig', () => {
  it('accepts S3 settings in place of a storage directory', () => {
    expect(parseConfig({ ...DEVELOPMENT_VARIABLES, ...S3_VARIABLES }).S3_REGION).toBe('us-east-1');
  });

  it.each([
    ['no storage', { STORAGE_DIRECTORY: undefined }, 'STORAGE_DIRECTORY: must be set unless'],
    ['two storages', { ...S3_VARIABLES, STORAGE_DIRECTORY: 'files' }, 'STORAGE_DIRECTORY: must not be set'],
    ['a bucket without a secret', { ...S3_VARIABLES, S3_SECRET_ACCESS_KEY: undefined }, 'S3_SECRET_ACCESS_KEY'],
    ['trust in every proxy', { TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES'],
  ])('refuses %s', (_title, variables, expectedMessage) => {
    expect(() => parseConfig({ ...DEVELOPMENT_VARIABLES, ...variables })).toThrow(expectedMessage);
  });
});
