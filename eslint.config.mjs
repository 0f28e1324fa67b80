import expoConfig from 'eslint-config-expo/flat.js'
import { defineConfig } from 'eslint/config'
import { configs as typescriptConfigs } from 'typescript-eslint'

const PRODUCTION_PATTERNS = [
  { group: ['**/dev/**', '**/test/**', '@steadyfork/dev'], message: 'Not shipped with the app.' },
  {
    regex: '^(lucide-react-native|date-fns)$',
    allowTypeImports: true,
    message: 'Import by path: the barrel file adds megabytes.',
  },
  { group: ['**/native/phone/**'], message: 'Only index.ts imports the phone adapters.' },
]

/** Forbids `files` to import values from the given layers or packages. Types may cross. */
function restrictImports(files, forbiddenGroup) {
  const layerPattern = {
    group: forbiddenGroup,
    allowTypeImports: true,
    message: 'Imports point one way: see docs/architecture.md.',
  }
  return {
    files: [files],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...PRODUCTION_PATTERNS, layerPattern] },
      ],
    },
  }
}

const listLayers = (...layers) => layers.map((layer) => `../**/${layer}/**`)

export default defineConfig(
  {
    ignores: [
      'backend',
      '**/dist',
      '**/.expo',
      '**/*.generated.ts',
      'apps/mobile/{ios,android}',
      'test-results',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strict.map(({ rules = {} }) => ({ rules }))],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports('apps/mobile/src/**', ['react-dom', 'react-native-web']),
  restrictImports('apps/mobile/src/screens/**', listLayers('services', 'storage')),
  restrictImports(
    'apps/mobile/src/components/**',
    listLayers('screens', 'hooks', 'services', 'storage'),
  ),
  restrictImports('apps/mobile/src/hooks/**', listLayers('screens')),
  restrictImports('apps/mobile/src/services/**', [
    'react',
    ...listLayers('screens', 'hooks', 'providers'),
  ]),
  restrictImports('apps/mobile/src/storage/**', [
    'react',
    ...listLayers('screens', 'hooks', 'providers', 'services'),
  ]),
  restrictImports('packages/core/src/**', ['react', 'react-native', 'expo*', '@steadyfork/*']),
  restrictImports('packages/api-client/src/**', [
    'react',
    'react-native',
    'expo*',
    '@steadyfork/*',
  ]),
)
