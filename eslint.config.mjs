import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import formatjs from 'eslint-plugin-formatjs';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

import bareTextRule from './apps/mobile/lint/bareTextRule.js';
import workletRule from './apps/mobile/lint/workletRule.js';

const APP = 'apps/mobile/src';
const TEST_FILES = [
  '**/*.{test,spec,capture,benchmark}.{ts,tsx}',
  'apps/mobile/test/**',
  'e2e/{faults,sync}/**',
];

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'providers'],
  ['hooks', 'stores'],
  ['services'],
  ['database', 'platform'],
  ['utils'],
  ['i18n'],
];

const layerZones = LAYERS.slice(1).map((names, index) => ({
  target: names.map((name) => `${APP}/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((upper) => upper.map((name) => `${APP}/${name}`)),
  message: 'Imports run one way: screens, hooks and stores, services, then database and platform.',
}));

// A feature's screens import only the screens of the features after it.
const FEATURES = [
  'desk',
  'account',
  'library',
  'reader',
  'homework',
  'messages',
  'classes',
  'search',
  'extras',
  'media',
  'sync',
];

const screenZones = FEATURES.slice(1).map((name, index) => ({
  target: `${APP}/screens/${name}`,
  from: FEATURES.slice(0, index + 1).map((upper) => `${APP}/screens/${upper}`),
  message: 'This import would make two features depend on each other. Move it to components.',
}));

const commonComponentZone = {
  target: `${APP}/components/common`,
  from: FEATURES.map((name) => `${APP}/components/${name}`),
  message: 'A generic component must not import a feature.',
};

const nativeAdapterZone = {
  target: `${APP}/!(platform)/**`,
  from: `${APP}/platform/native/**`,
  message: 'Use the adapter that the entry point passes to App.',
};

const toolingZone = {
  target: ['apps', 'packages'],
  from: ['dev', 'e2e', 'benchmarks'],
  message: 'Shipped code must not import development tooling.',
};

// TypeScript's library and browsers have these, and Hermes cannot be relied on to.
const hermesRestrictions = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'Locale', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes may not implement it.' }));

function restrictPaths(zones) {
  return { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] };
}

export default defineConfig(
  // The server has its own ESLint version and configuration.
  globalIgnores([
    'apps/server',
    'apps/mobile/{android,ios}',
    'packages/api-client/src/generated',
    '**/{dist,coverage,.expo,.data,.cache,test-results}',
  ]),
  expoConfig,
  {
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@(test)?/',
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      ...restrictPaths([toolingZone]),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(BinaryExpression[left.property.name=/OS$/] > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web'])",
          message: 'The app has no web branch. Pass a stand-in from dev/preview.',
        },
      ],
      // TypeScript checks the same, and these rules parse every imported package to do it.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts', 'dev/sample-books/**'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: [`${APP}/**`],
    ignores: TEST_FILES,
    rules: {
      ...restrictPaths([
        ...layerZones,
        ...screenZones,
        commonComponentZone,
        nativeAdapterZone,
        toolingZone,
      ]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [`${APP}/**`],
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./(?!.*\\bassets/)', message: 'Import it from @/.' }] },
      ],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    plugins: {
      deskleaf: { rules: { 'no-bare-text': bareTextRule, worklets: workletRule } },
      formatjs,
    },
    rules: {
      'deskleaf/no-bare-text': 'error',
      'deskleaf/worklets': 'error',
      'formatjs/enforce-default-message': ['error', 'literal'],
      'formatjs/enforce-placeholders': 'error',
      'formatjs/no-invalid-icu': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: '@tanstack/react-query',
          importNames: ['useMutation'],
          message: 'Use useGuardedMutation, which drops the second call of a double tap.',
        },
      ],
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    // These hold SQL, font names and HTML for games, and no text for users.
    files: [`${APP}/{database,theme}/**`],
    rules: { 'deskleaf/no-bare-text': 'off' },
  },
  {
    // The factory of jest.mock() cannot use a static import.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // This directory has its own packages, which are installed only to rebuild the books.
    files: ['dev/sample-books/source/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
);
