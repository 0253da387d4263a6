// No test runs a phone's bundle. So after an upgrade, read metro.unused.js against the new source.
test.each([
  ['expo-notifications', '57.0'],
  ['react-native', '0.86'],
  ['react-native-draggable-flatlist', '4.0'],
  ['react-native-gesture-handler', '2.32'],
  ['react-native-reanimated', '4.5'],
  ['react-native-screens', '4.26'],
])('metro.unused.js has been checked against this version of %s', (name, checked) => {
  const { version } = require('../../package-lock.json').packages[`node_modules/${name}`];
  expect(version.split('.').slice(0, 2).join('.')).toBe(checked);
});
