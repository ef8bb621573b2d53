const {compilerOptions} = require('./tsconfig.json');

process.env.TZ = 'UTC';

/** Prefixes of the packages that publish ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'jest-expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@mattermost',
    '@shopify',
    '@reduxjs',
    'immer',
    'react-redux',
    'react-intl',
    'intl-messageformat',
    '@formatjs',
];

const moduleNameMapper = Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
        `^${alias.replace('*', '(.*)')}$`,
        target.replace('./', '<rootDir>/').replace('*', '$1'),
    ]),
);

module.exports = {
    testTimeout: 60000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/app'],
        testMatch: ['**/*.test.{ts,tsx}'],
        moduleNameMapper,
        clearMocks: true,
        setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
        transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    })),
};
