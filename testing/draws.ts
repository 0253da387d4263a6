// Draw records for tests.
import { readFileSync } from 'node:fs';

import { scheduledDraw } from '../server/content/schedule';
import { sampleDraw } from '../server/demo/sampleDraws';
import { GAMES } from './samples';

/** A whole record of the sample offer, with made-up results. */
export function drawOf(id, status = 'payoutsFinal', change = {}) {
  const game = GAMES[id.slice(0, -11)];
  const draw = sampleDraw(game, scheduledDraw(game, id.slice(-10)), status);
  return JSON.parse(JSON.stringify({ ...draw, ...change }));
}

/** One of the manual's example files. */
export function example(name) {
  return JSON.parse(readFileSync(`docs/examples/${name}.json`, 'utf8'));
}
