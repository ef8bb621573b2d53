/** Top layer first. A layer imports only from itself and from the layers below it. */
const LAYERS = [
  '(main|server|routes|job-list)\\.ts|cli/',
  'modules/(admin|archive|bulk|ai|filters|offline|retention)/',
  'modules/(ingestion|tasks|comments|discussions|search)/',
  'modules/documents/',
  'modules/(workflows|conversations)/',
  'modules/(auth|users|folders|document-types|files|search-index|notifications|audit)/',
  '(http|jobs|metrics|realtime)/',
  'access/',
  '(models|database)/',
  '(adapters|text-processing)/|(config|errors|services)\\.ts',
  'contract/',
].map((pattern) => `^src/(${pattern})`);

const TEST_FILES = '\\.test\\.ts$';

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'no-dev-imports', severity: 'error', from: { path: '^src/' }, to: { path: '^(dev|test|benchmarks)/' } },
    {
      name: 'contract-has-no-dependencies',
      comment: 'The phone app bundles src/contract/ without the server packages.',
      severity: 'error',
      from: { path: '^src/contract/' },
      to: { pathNot: '^src/contract/' },
    },
    ...LAYERS.slice(1).map((path, index) => ({
      name: 'no-upward-imports',
      severity: 'error',
      from: { path },
      to: { path: LAYERS.slice(0, index + 1) },
    })),
  ],
  options: { doNotFollow: { path: 'node_modules' }, exclude: TEST_FILES, tsPreCompilationDeps: true },
};
