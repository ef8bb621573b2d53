import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.ts';

/** For test/system/, whose files take minutes or need programs that `npm test` does not. Each has its own script. */
export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/system/*.test.ts'],
    exclude: [],
    reporters: ['verbose'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
