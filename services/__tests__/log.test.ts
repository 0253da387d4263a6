import { AxiosError } from 'axios';
import * as z from 'zod';

import { fakeDisk } from '../../testing/disk';
import { itemOf, panel, slipOf } from '../../testing/samples';
import { backendClient } from '../backendClient';
import { logFailure } from '../log';
import { openLocalData } from '../storage/localData';

const ORDER = '4711081542';
const TOKEN = 'kQwErTyUiOpAsDfGhJkLzXcVbNmQwErTyUiOpAsDfGh';
const HANDOVER = 'c0ffee00-aaaa-4bbb-8ccc-ddddeeeeffff';
const NUMBERS = [7, 13, 21, 34, 42, 49];
const SLIP_NUMBER = '9081726';
const SECRETS = [ORDER, TOKEN, HANDOVER, NUMBERS.join(), SLIP_NUMBER];
const QUOTED = SECRETS.join(' ');

let warn;
beforeEach(() => (warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined)));
afterEach(() => warn.mockRestore());

/** What was logged, once it is known to hold none of the player's data. */
function logged() {
  for (const secret of SECRETS) expect(JSON.stringify(warn.mock.calls)).not.toContain(secret);
  return warn.mock.calls.map(([line, details]) => ({ line, ...JSON.parse(details) }));
}

const answering = (status, data) => async (config) => ({ status, data, config, headers: {} });

test.each([
  [
    'a lost connection',
    async (config) => {
      const cause = Object.assign(new Error(`${config.url} ${config.data}`), { code: 'EPIPE' });
      throw AxiosError.from(cause, 'ERR_NETWORK', config);
    },
    { code: 'ERR_NETWORK', cause: { code: 'EPIPE' } },
  ],
  [
    'an error',
    answering(500, { code: 'internal', message: QUOTED }),
    { status: 500, code: 'internal' },
  ],
  ['data in place of a code', answering(400, { code: TOKEN, message: QUOTED }), { status: 400 }],
  ["a proxy's page", answering(502, `<html>${QUOTED}`), { status: 502 }],
  [
    'an answer that is not valid',
    (config) =>
      answering(config.url === '/handovers' ? 201 : 200, { status: ORDER, url: TOKEN })(config),
    { issues: expect.arrayContaining([expect.stringMatching(/^\w*: invalid_/)]) },
  ],
])("%s is logged with its cause, and without the player's data", async (_, adapter, cause) => {
  const backend = backendClient('', adapter);
  const slip = slipOf({ panels: [panel(NUMBERS)], slipNumber: SLIP_NUMBER });
  await backend.checkReceipt(ORDER, 'manual');
  await backend.createHandover(TOKEN, { items: [itemOf(slip)] });
  await backend.askHandover(HANDOVER, { cancel: true });
  expect(logged()).toMatchObject(
    ['checkReceipt', 'createHandover', 'askHandover'].map((call) => ({
      line: `[app] backend.${call} failed`,
      ...cause,
    }))
  );
});

test('answers that the app expects are not logged', async () => {
  const unknown = answering(404, { code: 'unknownHandover', message: '' });
  await backendClient('', unknown).askHandover(HANDOVER, { cancel: false });
  const problems = [{ itemId: 'a', problem: 'drawClosed' }];
  const refused = answering(422, { code: 'itemsRefused', message: '', problems });
  await backendClient('', refused).createHandover(TOKEN, { items: [] });
  expect(logged()).toEqual([]);
});

test('whatever is thrown, only its kind and place are written', () => {
  const circular = new TypeError(`${QUOTED}\n    at ${QUOTED}`);
  circular.cause = circular;
  const byOrder = z.record(z.string(), z.int()).safeParse({ [ORDER]: TOKEN }).error;
  const thrown = [circular, byOrder, QUOTED, NUMBERS, null, { name: TOKEN, status: Number(ORDER) }];
  thrown.forEach((error) => logFailure('screen.render', error));
  const [first, second, ...rest] = logged();
  expect([first.name, first.frames[0]]).toEqual(['TypeError', expect.stringContaining('log.test')]);
  expect([second.issues, rest.length]).toEqual([['*: invalid_type'], 4]);
});

test('a failed read or write keeps its cause', async () => {
  const disk = fakeDisk({ capMb: 0 });
  const open = () => openLocalData(disk.connect(), () => undefined).value('order', z.string());
  await expect(open().write(ORDER)).rejects.toThrow('full');
  disk.unreadable = /^order/;
  await open().read();
  expect(logged().map(({ line, frames }) => [line, frames[0]])).toEqual([
    ['[app] storage.write failed', expect.stringContaining('disk.ts')],
    ['[app] storage.read failed', expect.stringContaining('disk.ts')],
  ]);
});
