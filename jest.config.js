// Jest: rules, storage, stores and backend under Node; the rendered app under both phone presets.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'toastify-react-native',
  'standard-navigation',
];

const QUIET_LOG = '<rootDir>/testing/quietLog.ts';

function phone(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/__tests__/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [QUIET_LOG, '<rootDir>/testing/phoneMocks.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')}))`],
    moduleNameMapper: {
      '^react-native-draggable-flatlist$':
        '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  // By default Jest leaves one core free, which on two cores means no parallel run at all.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      preset: 'jest-expo/node',
      testMatch: ['<rootDir>/**/__tests__/*.test.ts'],
      setupFilesAfterEnv: [QUIET_LOG],
    },
    phone('ios'),
    phone('android'),
  ],
};
