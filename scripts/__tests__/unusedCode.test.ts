// The check that no bundled code needs what metro.unused.js leaves out.
import { join } from 'node:path';

import { packages } from '../../package-lock.json';
import { leftOutUses } from '../leftOutUses';

const ROOT = join(__dirname, '../..');
const LIBRARY = {
  path: '/node_modules/lib/index.js',
  code: `export { kept } from './kept';
    export { default as Gone, gone } from './left';
    module.exports = { get Old() { return require('./left').default; } };`,
};
const usesIn = (code, path = '/App.tsx', library = LIBRARY) =>
  leftOutUses(ROOT, [library, { path, code }], (_, name) => /left|Nestable/.test(name));

test.each([
  ["import { kept, gone as mine } from 'lib';", 'gone'],
  ["import Lib, {\n  // A comment.\n  Gone,\n} from 'lib';", 'Gone'],
  ["import * as lib from 'lib'; lib.kept(lib.Old);", 'Old'],
  ["let Lib; Lib = require('lib'); Lib?.gone();", 'gone'],
  ["const { Gone } = require('lib');", 'Gone'],
  ["require('lib').Old;", 'Old'],
  ["import thing from './left';", 'default'],
])('%s needs %s', (code, name) => expect(usesIn(code)).toEqual([`/App.tsx: ${name}`]));

test("a library's own use counts, and a type or another package's name does not", () => {
  expect(usesIn("import { gone } from '..';", '/node_modules/lib/kept.js')).toEqual([
    'lib/kept.js: gone',
  ]);
  expect(usesIn("import type { Gone } from 'lib'; import { gone } from 'other';")).toEqual([]);
});

test('names behind `export *` are read from the file that is left out', () => {
  const index = {
    path: '/node_modules/react-native-draggable-flatlist/src/index.tsx',
    code: "export * from './components/NestableScrollContainer';",
  };
  const code = "import { NestableScrollContainer } from 'react-native-draggable-flatlist';";
  expect(usesIn(code, '/App.tsx', index)).toEqual(['/App.tsx: NestableScrollContainer']);
});

// The check sees names, but not the conditions that they stand behind.
test('HARMLESS_USES has been read against this version of Reanimated', () => {
  expect(packages['node_modules/react-native-reanimated'].version).toBe('4.5.1');
});
