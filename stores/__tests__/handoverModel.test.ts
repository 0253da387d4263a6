import * as fc from 'fast-check';

import { testBackend } from '../../testing/backend';
import { GAMES } from '../../testing/samples';
import { drained } from '../../testing/stores';
import { handoverWorld } from './handoverWorld';

const WEIGHTS = {
  handOver: 12,
  pay: 9,
  linkOrForeground: 6,
  kill: 4,
  add: 3,
  startPaying: 3,
  timers: 3,
  edit: 4,
  feedsArrive: 4,
  changePrice: 2,
  passDeadline: 1,
  skewClock: 1,
  openEditor: 1,
  openWebsite: 2,
  closeBrowser: 2,
  loseReply: 2,
  remove: 2,
  undo: 1,
  cancel: 1,
  refuse: 1,
  toggleNetwork: 1,
  loseRecord: 1,
  wait: 1,
};

const moves = fc.array(
  fc.record({
    action: fc.constantFrom(
      ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name))
    ),
    choice: fc.nat(5),
    /** How many disk and network steps happen before the next move. */
    steps: fc.constantFrom(0, 1, 2, 3, 4, 5, 12, 12),
  }),
  { minLength: 8, maxLength: 28, size: 'max' }
);

test('in 2,000 interleavings the website gets what the basket showed, no slip is paid twice or lost, no toast is false, and the app settles', async () => {
  const api = await testBackend({ games: [GAMES.lotto, GAMES.annuity] });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
  const reached = { charged: 0, toasts: 0, resent: 0, refused: 0, stopped: 0 };
  const property = fc.asyncProperty(moves, async (plan) => {
    jest.clearAllTimers();
    const world = await handoverWorld(api);
    world.actions.add();
    world.actions.add();
    await world.runOut();
    for (const { action, choice, steps } of plan) {
      await world.actions[action](choice);
      await drained();
      for (let taken = 0; taken < steps; taken += 1) await world.step(choice);
      await world.checkAlways();
    }
    await world.checkEventually();
    reached.charged += Math.sign(world.truth.charged.length);
    reached.toasts += Math.sign(world.truth.toasts);
    reached.refused += Number(world.truth.refused);
    reached.stopped += Number(world.truth.stopped && !world.truth.refused);
    reached.resent += Number(world.truth.resent);
  });
  await fc.assert(property, { seed: 12, numRuns: 2000, endOnFailure: true });
  jest.useRealTimers();
  await api.close();
  // The runs must reach the cases that matter.
  expect(reached.charged).toBeGreaterThan(400);
  expect(reached.toasts).toBeGreaterThan(400);
  expect(reached.refused).toBeGreaterThan(100);
  expect(reached.stopped).toBeGreaterThan(100);
  expect(reached.resent).toBeGreaterThan(5);
}, 600_000);
