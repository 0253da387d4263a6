import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { preProcessFile } from 'typescript';

import { files } from '../../package.json';
import { ROOT } from '../expoCommand';
import { BACKEND_PACKAGES, narrowManifest, restoreManifest } from '../packedManifest';

const imports = ['server', 'domain']
  .flatMap((top) =>
    readdirSync(join(ROOT, top), { recursive: true }).map((name) => join(top, name))
  )
  .filter((file) => /\.(ts|mjs)$/.test(file) && !file.includes('__tests__'))
  .flatMap((file) =>
    preProcessFile(readFileSync(join(ROOT, file), 'utf8'), true, true).importedFiles.map(
      ({ fileName }) => ({ file, target: fileName })
    )
  );

test("the backend's packages are those that it imports, a peer of one and a pin", () => {
  const imported = imports
    .filter(({ target }) => !target.startsWith('.') && !isBuiltin(target))
    .map(({ target }) => /^(@[^/]+\/)?[^/]+/.exec(target)[0]);
  expect(new Set(BACKEND_PACKAGES)).toEqual(
    new Set([...imported, '@fastify/swagger', 'light-my-request'])
  );
});

test('the backend imports no file that is left out of the package', () => {
  const packed = files.map((entry) => entry.replace(/\.ts$/, ''));
  const outside = imports
    .filter(({ target }) => target.startsWith('.'))
    .map(({ file, target }) => join(dirname(file), target))
    .filter((path) => !packed.some((entry) => path.startsWith(entry)));
  expect(outside).toEqual([]);
});

test('a pack depends on those alone and puts package.json back, also after one that broke off', () => {
  const folder = mkdtempSync(join(tmpdir(), 'lottery-pack-'));
  const read = (from) => readFileSync(join(from, 'package.json'), 'utf8');
  cpSync(join(ROOT, 'package.json'), join(folder, 'package.json'));
  narrowManifest(folder);
  narrowManifest(folder);
  const { dependencies, devDependencies } = JSON.parse(read(folder));
  expect(Object.keys(dependencies)).toEqual(BACKEND_PACKAGES);
  expect(devDependencies).toHaveProperty('expo');
  restoreManifest(folder);
  expect([read(folder), readdirSync(folder)]).toEqual([read(ROOT), ['package.json']]);
  rmSync(folder, { recursive: true });
});
