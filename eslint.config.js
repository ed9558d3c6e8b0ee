const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer imports only from those after it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/context'],
  ['src/services'],
  ['src/dsp'],
  ['src/data'],
  ['src/theory'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'dev/public', '**/.expo', '**/expo-env.d.ts'] },
  {
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'app', 'src', 'modules'], from: ['dev', 'test', 'bench'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/theory/**', 'src/data/**', 'src/dsp/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo|shopify)', message: 'This layer is plain TypeScript.' },
          ],
        },
      ],
    },
  },
]);
