import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['mobile/**/*.{js,jsx}', 'dev/app/**/*.{js,jsx}'];
const DEV_IMPORTS = { regex: '(^|/)dev(/|$)', message: 'Product code must not import dev/. Pass it as an argument.' };
const WORKSPACE_IMPORTS = {
    regex: '^(@countersign/|node:|(\\.\\./)+(server|mobile)/)',
    message: 'domain/ must not import other workspaces or Node modules.',
};

export default defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/', 'playwright-report/']),
    js.configs.recommended,
    {
        files: APP_FILES,
        extends: [expoConfig],
        rules: { 'import/named': 'error' },
    },
    {
        files: ['**/*.{js,cjs,mjs}'],
        ignores: ['mobile/src/**', 'dev/app/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['mobile/**/*.test.{js,jsx}', 'mobile/test/**', 'dev/app/**/*.test.{js,jsx}'],
        languageOptions: { globals: globals.jest },
    },
    {
        files: ['test/e2e/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['**/*.{js,jsx,cjs,mjs}'],
        rules: {
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'prefer-const': 'error',
        },
    },
    {
        files: ['server/**/*.js', 'mobile/**/*.{js,jsx}'],
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
    },
    {
        files: ['domain/**/*.js'],
        rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, WORKSPACE_IMPORTS] }] },
    },
]);
