import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const STAND_IN_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)(/|$)',
  message: 'Shipped code must not import stand-ins or tests.',
};
const SERVER_IMPORTS = {
  group: ['@golf/server', '@golf/server/*', '**/server/**'],
  allowTypeImports: true,
  message: 'The app may import only the API’s type.',
};
const ICON_INDEX_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/{name}.',
};
const PLATFORM_IMPORTS = {
  regex:
    '(^|/)(phone|browser)/|^(expo-(?!router|font|status-bar)|@op-engineering/|@react-native-community/|react-native-(vision-camera|image-crop-picker|nitro))',
  message: 'Only an entry point’s adapters import platform libraries; use `Services`.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.tsbuild', 'app/ios', 'app/android', 'app/dev/public', 'test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      '{core,server,app}/src/**',
      'app/{phone,browser,dev}/**/*.{ts,tsx}',
      'server/{dev,migrations}/**/*.ts',
      'scripts/**/*.ts',
    ],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...restrictImports(STAND_IN_IMPORTS, {
        regex: '^(?!\\.|zod$|ts-pattern$)|/(app|server)/',
        message: 'core imports only zod and ts-pattern.',
      }),
      'no-restricted-globals': [
        'error',
        'fetch',
        'process',
        'console',
        'crypto',
        'performance',
        'setTimeout',
        'setInterval',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'core has no clock.' },
      ],
    },
  },
  {
    files: ['server/src/**'],
    rules: restrictImports(STAND_IN_IMPORTS, {
      group: ['@golf/app', '**/app/**'],
      message: 'The server must not import the app.',
    }),
  },
  {
    files: ['app/{phone,browser}/**/*.{ts,tsx}'],
    rules: restrictImports(STAND_IN_IMPORTS, SERVER_IMPORTS, ICON_INDEX_IMPORT),
  },
  {
    files: ['app/src/**'],
    rules: restrictImports(STAND_IN_IMPORTS, SERVER_IMPORTS, ICON_INDEX_IMPORT, PLATFORM_IMPORTS),
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/browser/public/*.js'], languageOptions: { globals: globals.serviceworker } },
);
