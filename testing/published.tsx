// Results to publish to the pretend phone's backend, and what the player does to see them.
import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { scheduledDraws } from '../server/content/schedule';
import { sampleDraw } from '../server/demo/sampleDraws';
import { app } from './phoneApp';
import { GAMES } from './samples';

export function drawsOf(gameId, from, to = from, status = 'payoutsFinal') {
  const game = GAMES[gameId];
  return scheduledDraws(game, from, to).map((draw) => sampleDraw(game, draw, status));
}

export async function publish(draws, more) {
  const { status, body } = await app.api.publish({ draws, ...more });
  expect(status === 200 || body).toBe(true);
}

export const correct = (draw) => publish([draw], { corrections: [draw.id] });

/** Answers the requests whose address matches by `answer(send)`. */
export function answering(pattern, answer) {
  app.intercept = (request, send) => (pattern.test(request.url) ? answer(send, request) : send());
}

export const refusal = (status, headers = {}) => ({ status, data: {}, headers });

/** Holds the matching answers back, and gives the function that lets them through. */
export function holding(pattern) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  answering(pattern, async (send) => {
    const answer = await send();
    await app.outsideRest(released);
    return answer;
  });
  return async () => {
    app.intercept = undefined;
    await app.rest(release);
    await app.rest();
  };
}

/** Pulls the topmost screen down. */
export async function pullDown() {
  await app.rest(() => void screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await app.rest();
}

export async function comeBackAt(time) {
  app.setClock(time);
  await app.foreground();
  await app.rest();
}
