import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const HERMES_RESTRICTIONS = [
  { property: 'toSorted', message: 'Hermes has no toSorted. Sort a copy.' },
  { property: 'formatToParts', message: 'Hermes on iOS has no formatToParts.' },
  { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes has no RelativeTimeFormat.' },
];

const SERVER_IMPORT_RESTRICTIONS = ['@money-quests/mobile', '**/test/**'];

const APP_IMPORT_RESTRICTIONS = [
  { group: ['node:*', '@money-quests/server', '**/test/**'] },
  {
    regex: '^(lucide-react-native|date-fns|echarts)$',
    allowTypeImports: true,
    message: 'Metro does not tree-shake. Import the subpath.',
  },
];

function restrictImports(files, patterns, paths = []) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['apps/mobile/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'packages/{rules,api}/src/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would push the screen twice. Use router.navigate.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes on iOS has no compact notation.',
        },
      ],
    },
  },
  {
    files: ['packages/rules/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { object: 'Math', property: 'random', message: 'Use createRandom(seed).' },
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
      ],
    },
  },
  restrictImports(
    ['packages/rules/src/**'],
    [{ group: ['@money-quests/*', 'node:*', 'react', 'react-native'] }],
  ),
  restrictImports(
    ['packages/{api,course}/src/**'],
    [{ regex: '^@money-quests/(api|course|server|mobile)' }],
  ),
  restrictImports(
    ['apps/server/src/**'],
    [{ group: [...SERVER_IMPORT_RESTRICTIONS, '**/dev/**'] }],
  ),
  restrictImports(['apps/server/src/dev.ts'], [{ group: SERVER_IMPORT_RESTRICTIONS }]),
  restrictImports(['apps/mobile/src/**'], APP_IMPORT_RESTRICTIONS, [
    { name: 'react-native', importNames: ['Platform', 'Alert'], message: 'Use src/platform.' },
  ]),
  restrictImports(['apps/mobile/src/platform/**'], APP_IMPORT_RESTRICTIONS),
);
