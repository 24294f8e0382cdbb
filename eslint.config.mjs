import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

/** The layers of src/, highest first. A file may import from its own layer and from lower ones. */
const LAYERS = [
  ['App.tsx'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services'],
  ['storage'],
  ['platform'],
  ['rules', 'helpers', 'constants', 'data', 'locales', 'types'],
];

const toSourcePaths = names => names.map(name => `./src/${name}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message:
      'Imports run one way: screens, components and hooks, store, services, storage, platform.',
  })),
  {
    target: toSourcePaths(LAYERS.slice(LAYERS.findIndex(layer => layer.includes('store'))).flat()),
    from: './src/navigation',
    message: 'Only the user interface may import navigation/.',
  },
  {
    target: ['./src/*.{ts,tsx}', './src/!(platform)/**', './src/platform/*.ts'],
    from: './src/platform/phone',
    message: 'Only entry points may import platform/phone/.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./bench', './catalog', './dev', './test'],
    message: 'The release must build without development code.',
  },
];

const COLOR_PATTERN = String.raw`/(^|[\s:'"(,])#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(\s*\d/i`;

const COLOR_LITERAL_RESTRICTION = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a theme color. Color literals belong in src/constants/.',
};

const ENVIRONMENT_BRANCH_RESTRICTION = {
  selector: [
    'Identifier[name="__DEV__"]',
    ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
    'CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
  ].join(', '),
  message: 'src/ has no debug or web branch. Pass a stand-in from an entry point in dev/.',
};

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'catalog/output', 'catalog/tables', 'test-results']),
  js.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ENVIRONMENT_BRANCH_RESTRICTION, COLOR_LITERAL_RESTRICTION],
    },
  },
  {
    files: ['src/constants/**/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ENVIRONMENT_BRANCH_RESTRICTION] },
  },
  {
    files: ['src/rules/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@reduxjs)', message: 'Rules are pure functions.' }] },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
