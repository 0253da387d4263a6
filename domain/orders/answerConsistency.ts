// Whether a receipt answer agrees with itself. One that does not is a failed check, not a verdict.
import { sumOf } from '../common/counting';
import { hitsOnResult, playsGrid } from '../games/hits';
import { RULES } from '../games/tables';
import type { PlayedDraw, ReceiptAnswer, ReceiptDetail } from './receipt';

function marksHits(hits: number[], played: number[], drawn: number[]): boolean {
  const due = played.filter((number) => drawn.includes(number));
  return hits.length === due.length && due.every((number) => hits.includes(number));
}

function drawHolds(
  { lottery, state, result }: PlayedDraw,
  { lotteries, slip }: ReceiptDetail
): boolean {
  const rule = lotteries.find(({ id }) => id === lottery)?.rule;
  if (!rule || Boolean(result) !== (state === 'drawn' || state === 'final')) return false;
  if (!result) return true;
  if (state === 'final' && result.panels.some((panel) => panel.unpaidClasses?.length)) return false;
  if (!playsGrid(rule)) return result.digits.length > 0;
  return (
    result.numbers.length > 0 &&
    result.panels.length === slip.panels.length &&
    result.panels.every(
      ({ hits, extraHits }, at) =>
        marksHits(hits, slip.panels[at].numbers, result.numbers) &&
        marksHits(extraHits, slip.panels[at].extraNumbers, result.extraNumbers)
    )
  );
}

/** No final draw lacks a class that its numbers give. Which classes a prize plan pays is not known here. */
function classesHold({ draws, lotteries, slip }: ReceiptDetail): boolean {
  return draws.every(({ lottery: id, state, result }) => {
    const lottery = lotteries.find((each) => each.id === id);
    if (!lottery || !result || state !== 'final' || RULES[lottery.rule].followsPrizePlan)
      return true;
    return hitsOnResult(lottery, slip, result).panels.every(({ classes }, at) =>
      classes.every((due) => result.panels[at]?.classes.some((won) => won.class === due.class))
    );
  });
}

/** The prizes are exactly the classes that the panels won in final draws. */
function prizesHold({ draws, prizes }: ReceiptDetail): boolean {
  const balance = new Map<string, number>();
  const book = (key: string, count: number): void =>
    void balance.set(key, (balance.get(key) ?? 0) + count);
  for (const { lottery, date, state, result } of draws) {
    if (state !== 'final') continue;
    for (const won of result?.panels.flatMap(({ classes }) => classes) ?? [])
      book(`${lottery} ${date} ${won.class}`, won.count);
  }
  for (const prize of prizes) book(`${prize.lottery} ${prize.date} ${prize.class}`, -prize.count);
  return prizes.every(({ count }) => count > 0) && [...balance.values()].every((n) => n === 0);
}

export function isConsistent({ status, winCents, detail }: ReceiptAnswer): boolean {
  if (!detail) return winCents === 0;
  const { lotteries, draws } = detail;
  const prizes = [...detail.prizes, ...detail.extraPrizes];
  const isSettled = draws.every(({ state }) => state === 'final');
  return (
    (isSettled ? status === (prizes.length > 0 ? 'win' : 'noWin') : status === 'pending') &&
    winCents === sumOf(prizes, ({ amountCents }) => amountCents) &&
    lotteries.every(({ id }) => draws.some(({ lottery }) => lottery === id)) &&
    draws.every((draw) => drawHolds(draw, detail)) &&
    classesHold(detail) &&
    prizesHold(detail)
  );
}
