import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tooling = ['./dev', './test', './bench'];
const drawing = ['screens', 'components', 'navigation', 'hooks', 'context', 'theme'].map(
  (folder) => `./src/${folder}`,
);

/** Imports point one way: screens → store → api, device; anything → domain. */
const zones = [
  { target: './domain', from: ['./src', './server', ...tooling] },
  { target: './server', from: ['./src', ...tooling] },
  { target: ['./src', './App.tsx', './index.ts'], from: ['./server', ...tooling] },
  { target: ['./src/api', './src/device'], from: ['./src/store', './src/screens'] },
  { target: ['./src/api', './src/store'], from: drawing },
  { target: './src/components', from: './src/screens' },
  { target: './src/components/ui', from: ['./src/store', './src/api'] },
  { target: './src/screens', from: './src/api', except: ['./failure.ts'] },
  { target: './dev', from: ['./test', './bench'] },
];

/** Node and Chromium have these, so no test would notice that a phone can't be relied on to. */
const notOnHermes = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|withResolvers|toWellFormed|isWellFormed|toBase64|fromBase64)$/]',
  'CallExpression[callee.property.name=/^(difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom|union|intersection)$/][callee.object.name!=z]',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.name=RegExp][property.name=escape]',
  'MemberExpression[object.name=/^(crypto|Buffer|document|localStorage)$/]',
  // Iterator helpers, such as `map.values().filter(…)`.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|flatMap|find|some|every|reduce|forEach|take|drop|toArray)$/]',
].map((selector) => ({ selector, message: 'Hermes, the phone’s engine, may lack this.' }));

export default defineConfig(
  globalIgnores(['dist', '**/.expo', 'test-results', '**/*.scratch.*']),
  expo,
  { files: ['**/*.{ts,tsx}'], rules: typescript.configs.strict.at(-1).rules },
  { rules: { 'import/no-restricted-paths': ['error', { zones }], 'no-empty': 'error' } },
  {
    // tsc checks these, and they make ESLint parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  { files: ['test/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['src/components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Alert'],
          message: 'Use the UI kit.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'src/store/**', 'src/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|react-native.*|expo.*)$', message: 'This code also runs in Node.' },
          ],
        },
      ],
    },
  },
  {
    files: ['domain/**', 'src/**', 'App.tsx', 'index.ts'],
    rules: { 'no-restricted-syntax': ['error', ...notOnHermes] },
  },
);
