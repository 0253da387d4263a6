import { createServer } from 'node:http';

import { backendClient } from '../../services/backendClient';
import { fakeDisk } from '../../testing/disk';
import { GAMES, NOW } from '../../testing/samples';
import { storesOn } from '../../testing/stores';
import { entryOf, FEEDS } from '../contentStore';

afterEach(() => jest.useRealTimers());

describe('the feed, over HTTP', () => {
  let [server, body, backend] = [];
  beforeAll(async () => {
    server = createServer((_, response) => body !== undefined && response.end(body));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    backend = backendClient(`http://127.0.0.1:${server.address().port}`);
  });
  afterAll(() => void server.close().closeAllConnections());

  async function refreshed(disk, answer) {
    body = answer;
    const { content } = storesOn(disk.connect(), { backend });
    await content.getState().refresh(FEEDS.games);
    return entryOf(content.getState(), FEEDS.games);
  }

  test.each([
    ['an HTML page', '<html>Wi-Fi login</html>'],
    ['cut-off JSON', JSON.stringify([GAMES.keno]).slice(0, 200)],
    ['a game without a price', JSON.stringify([{ ...GAMES.keno, panelPrice: null }])],
    ['an add-on without terms', JSON.stringify([{ ...GAMES.keno, addOnTerms: {} }])],
  ])('%s with status 200 never replaces the cache', async (_, answer) => {
    const disk = fakeDisk();
    await refreshed(disk, JSON.stringify([GAMES.lotto]));
    await refreshed(disk, answer);
    expect(await refreshed(disk, answer)).toEqual({
      data: [GAMES.lotto],
      fetchedAt: NOW,
      failed: true,
    });
  });

  test('unknown fields are ignored and a game of an unknown kind is skipped', async () => {
    const answer = JSON.stringify([
      { id: 'bingo', kind: 'bingo' },
      { ...GAMES.lotto, colour: 'red' },
    ]);
    expect((await refreshed(fakeDisk(), answer)).data).toEqual([GAMES.lotto]);
  });

  test('silence counts as a failure after 10 seconds', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const done = jest.fn();
    const entry = refreshed(fakeDisk(), undefined).finally(done);
    await jest.advanceTimersByTimeAsync(9999);
    expect(done).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(await entry).toEqual({ failed: true });
  });
});
