// Lint, with the rules that keep the layers and the games apart, and the APIs that Hermes lacks.
const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports run down this list, never up. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'theme',
  'i18n',
  'utils',
  'domain',
];
const TOOLING = ['scripts', 'bench', 'testing', 'e2e'];
const TESTS = ['**/__tests__/**', 'testing/**', 'e2e/**'];
const paths = (folders) => folders.map((folder) => `./${folder}`);

const zones = [
  ...LAYERS.map((layer, position) => ({
    target: `./${layer}`,
    from: paths([...LAYERS.slice(0, position), 'server', ...TOOLING]),
  })),
  { target: './server', from: paths([...LAYERS.slice(0, -1), ...TOOLING]) },
];

const NOT_IN_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({ property })),
  ...[
    'Object.groupBy',
    'Map.groupBy',
    'Intl.PluralRules',
    'Intl.RelativeTimeFormat',
    'Intl.Segmenter',
  ].map((name) => {
    const [object, property] = name.split('.');
    return { object, property };
  }),
].map((entry) => ({ ...entry, message: "The phone's JavaScript engine does not have it." }));

const IMPURE = [
  { object: 'Date', property: 'now', message: 'Time is passed in.' },
  { object: 'Math', property: 'random', message: 'Randomness is passed in.' },
];

/** Each game kind and win rule has a module of its name. */
const GAME_NAMES = ['kinds', 'rules']
  .flatMap((folder) => readdirSync(join(__dirname, 'domain/games', folder)))
  .map((file) => parse(file).name);
const GAME_NAME = `Literal[value=/^(${GAME_NAMES.join('|')})$/]`;

// A class condition's `by` has a value `digits` too.
const GAME_COMPARISONS = [
  `BinaryExpression[operator=/^[!=]==?$/][left.property.name!='by'] > ${GAME_NAME}`,
  `SwitchStatement[discriminant.property.name!='by'] > SwitchCase > ${GAME_NAME}`,
  `MemberExpression[property.name='includes'] > ArrayExpression > ${GAME_NAME}`,
].map((selector) => ({ selector, message: 'Ask KINDS or RULES in domain/games/tables.ts.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo'] },
  expo,
  { files: ['*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['bench/phones/*'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'domain/games/**', 'server/demo/**'],
    rules: { 'no-restricted-syntax': ['error', ...GAME_COMPARISONS] },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
      'no-restricted-imports': [
        'error',
        { name: '@date-fns/tz', message: 'It is unreliable on Hermes.' },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...NOT_IN_HERMES, ...IMPURE],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!zod$|\\.)', message: 'Only zod.' }] },
      ],
    },
  },
]);
