/** What each part of src/ may import besides itself. */
const ENGINE = [
  'types',
  'domain',
  'documents',
  'database',
  'store',
  'services',
  'runtime',
  'launcher',
];
const LAYERS = {
  types: [],
  domain: ['types'],
  documents: ['types', 'domain'],
  database: ['types', 'domain'],
  store: ['types', 'domain'],
  services: ['types', 'domain', 'documents', 'database', 'store'],
  runtime: ENGINE.filter(layer => layer !== 'launcher'),
  launcher: ENGINE,
  native: ['types', 'domain'],
  theme: ['types', 'domain'],
  components: ['types', 'domain', 'theme'],
  hooks: [...ENGINE, 'theme'],
  screens: [...ENGINE, 'theme', 'components', 'hooks'],
  navigation: [...ENGINE, 'theme', 'components', 'hooks', 'screens'],
  App: [...ENGINE, 'theme', 'components', 'hooks', 'screens', 'navigation'],
};

const importRules = Object.entries(LAYERS).map(([layer, allowed]) => {
  const barred = [...Object.keys(LAYERS), 'dev', 'test'].filter(
    other => other !== layer && !allowed.includes(other),
  );
  const isFile = ['App', 'runtime', 'launcher'].includes(layer);
  const patterns = [
    {
      group: barred.map(other => (isFile ? `./${other}` : `../**/${other}`)),
      caseSensitive: true,
      message: `${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
    },
    { group: ['../dev', '../test'], message: 'Stand-ins are handed in.' },
  ];
  if (ENGINE.includes(layer)) {
    patterns.push({
      group: ['react', 'react-native', 'react-native-*', '@react-*/*', '@notifee/*'],
      message: 'The engine runs with nothing rendered.',
    });
  }
  return {
    files: [isFile ? `src/${layer}.*` : `src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const message = 'Hermes lacks this: it passes in tests and fails on a phone.';

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', '!.*.js'],
  rules: {
    'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useQuery$' }],
  },
  overrides: [
    ...importRules,
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'crypto', 'Buffer', 'structuredClone'].map(name => ({
            name,
            message,
          })),
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message },
          { object: 'Object', property: 'groupBy', message },
          { object: 'Map', property: 'groupBy', message },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { browser: true, node: true, jest: true, es2022: true } },
  ],
};
