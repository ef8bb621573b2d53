import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    exclude: ['test/system/**'],
    globalSetup: 'test/create-template-database.ts',
    setupFiles: 'test/setup.ts',
    // Each file gets its own database and server, so files can share loaded modules.
    isolate: false,
    // Worker threads load TypeScript sources outside Vitest's module runner.
    execArgv: ['--import', './dev/register-typescript.js'],
    env: { TZ: 'UTC' },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
