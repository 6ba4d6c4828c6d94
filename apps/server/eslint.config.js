import { defineConfig } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import typescriptEslint from 'typescript-eslint';

// A module imports only the modules after it.
const MODULES = [
  'health',
  'restore',
  'roster',
  'book-import',
  'account',
  'recovery',
  'classroom/agenda',
  'classroom/submissions',
  'classroom/homework',
  'classroom/messages',
  'classroom/classes',
  'classroom/groups',
  'classroom/threads',
  'library',
  'sync',
  'files',
  'catalog',
  'realtime',
  'auth',
  'events',
  'access',
  'mail',
  'attempts',
];

// Naming the permitted modules, not the others, also rejects an import of an unlisted module.
const moduleZones = MODULES.map((name, index) => ({
  target: `src/modules/${name}`,
  from: 'src/modules',
  except: MODULES.slice(index),
  message: 'A module imports only the modules after it in MODULES (eslint.config.js).',
}));

const sharedCodeZone = {
  target: ['src/common', 'src/config', 'src/database', 'src/pdf', 'src/storage'],
  from: 'src/modules',
  message: 'Shared code must not import a module.',
};

export default defineConfig(
  { ignores: ['dist', 'coverage'] },
  typescriptEslint.configs.recommended,
  {
    files: ['src/**/*.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createNodeResolver({ extensionAlias: { '.js': ['.ts', '.js'] } })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...moduleZones, sharedCodeZone] },
      ],
    },
  },
);
