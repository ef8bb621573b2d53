import javascript from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import {defineConfig, globalIgnores} from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

import tsconfig from './tsconfig.json' with {type: 'json'};

const aliasNames = Object.keys(tsconfig.compilerOptions.paths).map((alias) => alias.replace('/*', ''));

export default defineConfig(
    // The server has its own configuration.
    globalIgnores(['server', 'android', 'ios', 'types/api', '**/dist', '**/.expo', 'test-results']),
    javascript.configs.recommended,
    typescript.configs.strict,
    stylistic.configs.customize({
        indent: 4,
        semi: true,
        braceStyle: '1tbs',
        arrowParens: true,
        quoteProps: 'as-needed',
    }),
    {
        languageOptions: {parserOptions: {tsconfigRootDir: import.meta.dirname}},
        plugins: {import: importPlugin, react, 'react-hooks': reactHooks},
        settings: {react: {version: 'detect'}, 'import/internal-regex': `^(${aliasNames.join('|')})/`},
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'max-lines': ['error', 300],
            'no-nested-ternary': 'error',
            '@stylistic/jsx-first-prop-new-line': ['error', 'multiprop'],
            '@stylistic/jsx-max-props-per-line': ['error', {maximum: 1}],
            '@stylistic/jsx-quotes': ['error', 'prefer-single'],
            '@stylistic/jsx-tag-spacing': ['error', {beforeSelfClosing: 'never'}],
            '@stylistic/max-len': ['error', {code: 120, ignorePattern: 'defaultMessage|\\bd='}],
            '@stylistic/multiline-ternary': 'off',
            '@stylistic/object-curly-spacing': ['error', 'never'],
            '@stylistic/operator-linebreak': ['error', 'after', {overrides: {'|': 'before'}}],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-dynamic-delete': 'off',
            '@typescript-eslint/no-invalid-void-type': 'off',
            '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
            'import/no-duplicates': 'error',
            'import/order': ['error', {
                groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index'], 'type'],
                'newlines-between': 'always',
                alphabetize: {order: 'asc', caseInsensitive: true},
            }],
            'react/jsx-key': 'error',
        },
    },
    {
        files: ['app/**'],
        ignores: ['**/*.test.*'],
        rules: {
            'no-console': 'error',
            'react/jsx-no-literals': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        // Pixel loops keep their indexes in range, which noUncheckedIndexedAccess cannot infer.
        files: ['app/utils/page_detection/**'],
        rules: {'@typescript-eslint/no-non-null-assertion': 'off'},
    },
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: {globals: globals.node},
        rules: {'@typescript-eslint/no-require-imports': 'off'},
    },
    {
        files: ['**/*.test.{ts,tsx}', 'test/**'],
        extends: [jest.configs['flat/recommended']],
        rules: {
            '@typescript-eslint/no-require-imports': 'off',
            'jest/expect-expect': 'error',
            'jest/valid-title': ['error', {mustMatch: {it: '^should '}}],
        },
    },
);
