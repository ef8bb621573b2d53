/** Top layer first. A layer imports only from itself and from the layers below it. */
const LAYERS = [
    'platform',
    'init',
    'navigation',
    'screens',
    'components',
    'hooks|context',
    'managers',
    'actions',
    'selectors',
    'store',
    'client',
    'utils|i18n|constants',
].map((pattern) => `^app/(${pattern})/`);

export default {
    forbidden: [
        {name: 'no-cycles', severity: 'error', from: {}, to: {circular: true}},
        {
            name: 'no-dev-or-server-imports',
            severity: 'error',
            from: {path: '^(app/|index)'},
            to: {path: '^(dev|test|e2e|server)/', pathNot: '^server/src/contract/'},
        },
        {
            name: 'no-imports-between-screens',
            severity: 'error',
            from: {path: '^app/screens/([^/]+)/'},
            to: {path: '^app/screens/', pathNot: '^app/screens/$1/'},
        },
        ...LAYERS.slice(1).map((path, index) => ({
            name: 'no-upward-imports',
            severity: 'error',
            from: {path},
            to: {path: LAYERS.slice(0, index + 1)},
        })),
    ],
    options: {
        doNotFollow: {path: 'node_modules'},
        exclude: '\\.test\\.tsx?$',
        tsConfig: {fileName: 'tsconfig.json'},
        tsPreCompilationDeps: true,
    },
};
