const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A feature may import only the features before it, so there can be no cycle between them.
const FEATURE_ORDER = [
  'auth',
  'subscription',
  'media',
  'trips',
  'gear',
  'map',
  'todos',
  'group',
  'journal',
  'backup',
  'settings',
];
const SHARED_DIRECTORIES = [
  'api',
  'assets',
  'components',
  'database',
  'hooks',
  'providers',
  'services',
  'theme',
  'utils',
];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const importZones = [
  { target: ['./src', './App.tsx', './index.js', './map-page', './server/src'], from: './dev' },
  {
    target: SHARED_DIRECTORIES.map(name => `./src/${name}`),
    from: ['./src/features', './src/navigation'],
  },
  {
    target: ['./src/features', './src/components', './src/hooks', './src/navigation'],
    from: './src/services/native',
  },
  ...FEATURE_ORDER.map((name, index) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: FEATURE_ORDER.slice(0, index + 1).map(allowedName => `./${allowedName}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'build', '**/dist', '**/.expo', 'src/database/migrations']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these, without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.js', 'App.tsx', '{src,map-page,server/src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.stories.tsx'],
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/NAME; the index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
]);
