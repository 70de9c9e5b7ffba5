const reactNative = require('@react-native/eslint-config/flat');

// A folder of src/ imports only from the rows below its own.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks', 'contexts', 'theme'],
  ['stores'],
  ['services'],
  ['gpu'],
  ['formats'],
  ['document'],
  ['modeling'],
  ['mesh'],
  ['utils', 'types'],
];
const HOST_ADAPTERS = ['**/*.web.*', '**/*.node.*'];
const HOST_GLOBALS = [
  'document',
  'window',
  'localStorage',
  'indexedDB',
  'crypto',
  'process',
  'Buffer',
  'WebAssembly',
  'Worker',
  'OffscreenCanvas',
  'fetch',
  'structuredClone',
];

const layerRules = LAYERS.flatMap((folders, row) => {
  const above = {
    regex: `^@/(navigation/(?!routes$)${LAYERS.slice(0, row)
      .flat()
      .map(folder => `|${folder}(/|$)`)
      .join('')})`,
    message: 'A folder imports only from those below it (docs/architecture.md).',
  };
  const outside = { regex: '^\\.\\./', message: 'Import other folders through "@/".' };
  const nodeOnly = { regex: '^node:', message: 'Node modules belong in a .node adapter.' };
  const files = folders.map(folder => `src/${folder}/**`);
  return [
    { files, rules: { 'no-restricted-imports': ['error', { patterns: [above, outside] }] } },
    {
      files,
      ignores: HOST_ADAPTERS,
      rules: {
        'no-restricted-imports': ['error', { patterns: [above, outside, nodeOnly] }],
        'no-restricted-globals': ['error', ...HOST_GLOBALS],
      },
    },
  ];
});

module.exports = [
  { ignores: ['.tools/', '.out/', 'android/', 'ios/'] },
  // The preset's Flow block is for React Native's own sources; this project has no Flow.
  ...reactNative.filter(block => !block.plugins?.['ft-flow']),
  { rules: { 'no-bitwise': 'off', 'no-void': ['error', { allowAsStatement: true }] } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['src/__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...layerRules,
];
