import js from '@eslint/js'
import tanstackQuery from '@tanstack/eslint-plugin-query'
import { defineConfig, globalIgnores } from 'eslint/config'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import importSort from 'eslint-plugin-simple-import-sort'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}']
const HERMES_MESSAGE = 'Hermes does not implement this built-in.'
const HERMES_MISSING_GLOBALS = ['Iterator', 'structuredClone', 'TextDecoder']
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Uint8Array', property: 'fromBase64' },
]

/** Forbids `directory` to import dev/, test/ and the `higherLayers` of src/. */
function restrictImports(directory, higherLayers) {
  const patterns = [
    { regex: '^(\\.\\./)+(dev|test)/' },
    ...higherLayers.map((layer) => ({ regex: `^(@/|(\\.\\./)+)${layer}/` })),
  ]
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default defineConfig(
  globalIgnores([
    '.data',
    'android',
    'ios',
    'output',
    'server',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  tanstackQuery.configs['flat/recommended'],
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000', '^node:', '^@?\\w', '^@/', '^\\.']] },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // It asks for the injected services in query keys; they never change.
      '@tanstack/query/exhaustive-deps': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((property) => ({
          ...property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports('src', []),
  restrictImports('src/features', ['screens']),
  restrictImports('src/components', ['screens', 'features']),
  restrictImports('src/services', ['screens', 'features', 'components']),
  prettier
)
