// Validates a published draw against its game's rules. A mistake here would tell winners that they lost.
import { hasDuplicates } from '../../domain/common/counting';
import { DAY_MS } from '../../domain/common/dates';
import { drawDate, type Draw } from '../../domain/content/draw';
import { findGame, type Game, type GameFault } from '../../domain/games/game';
import { GRID_NAMES } from '../../domain/games/grids';
import {
  addOnsDrawnWith,
  classesOf,
  digitLengths,
  drawnDigits,
  hasSuperNumber,
  mainLottery,
  payoutTable,
  playsEndings,
  type Lottery,
} from '../../domain/games/lotteries';
import { KINDS } from '../../domain/games/tables';
import { hasEntries } from './drawMerge';
import { faultList } from './gameChecks';

const FURTHEST_MOVE_DAYS = 6;

function upcomingFaults(draw: Draw): GameFault[] {
  const { faults, expect } = faultList();
  const { numbers, extraNumbers, addOnResults, endings, payouts, addOnPayouts } = draw;
  const parts = { numbers, extraNumbers, addOnResults, endings, payouts, addOnPayouts };
  const message = 'An upcoming draw has no results';
  for (const [field, part] of Object.entries(parts)) {
    expect(!hasEntries(part), field, message);
  }
  expect(draw.superNumber == null, 'superNumber', message);
  return faults;
}

function numberFaults(draw: Draw, { kind }: Game): GameFault[] {
  const { faults, expect } = faultList();
  for (const field of GRID_NAMES) {
    const { drawn, highest } = KINDS[kind].grids[field];
    const numbers = draw[field];
    expect(numbers.length === drawn, field, `Needs ${drawn} numbers, has ${numbers.length}`);
    const inRange = numbers.every((number) => number >= 1 && number <= highest);
    expect(inRange, field, `A number is outside 1 to ${highest}`);
    expect(!hasDuplicates(numbers), field, 'A number stands twice');
  }
  if (hasSuperNumber(kind))
    expect(/^\d$/.test(`${draw.superNumber}`), 'superNumber', 'Needs 0 to 9');
  else expect(draw.superNumber == null, 'superNumber', 'Only Lotto has one');
  return faults;
}

function lotteryFaults(lottery: Lottery, draw: Draw, game: Game): GameFault[] {
  const { faults, expect } = faultList();
  const { id, rule } = lottery;
  const digits = drawnDigits(lottery, draw);
  const lengths = digitLengths(lottery, draw);
  const digitField = playsEndings(rule) ? `endings.${rule}` : `addOnResults.${id}`;
  const given = digits.map(({ length }) => length).sort();
  expect(given.join() === lengths.join(), digitField, `Needs text of ${lengths.join(', ')} digits`);
  expect(!hasDuplicates(digits), digitField, 'An ending stands twice');

  const tableField = id === game.id ? 'payouts' : `addOnPayouts.${id}`;
  const table = payoutTable(lottery, draw);
  const listed = table.map((row) => row.class);
  const classes = classesOf(lottery, draw, game);
  const unknown = listed.filter((winClass) => !classes.includes(winClass));
  expect(unknown.length === 0, tableField, `Has no such class: ${unknown.slice(0, 9).join(', ')}`);
  expect(!hasDuplicates(listed), tableField, 'A class stands twice');
  const missing = classes.filter((winClass) => !listed.includes(winClass));
  if (draw.status !== 'payoutsFinal') return faults;
  expect(
    missing.length === 0,
    tableField,
    `A final table needs every class; missing: ${missing.join(', ')}`
  );
  const pays = table.some((row) => row.amountCents > 0 || row.annuity?.monthlyCents);
  expect(pays || table.length === 0, tableField, 'A final table must pay something in some class');
  return faults;
}

/** A result under a misspelt add-on would be missing from every check. */
function strayFaults(
  draw: Draw,
  old: Draw,
  lotteries: readonly Lottery[],
  game: Game
): GameFault[] {
  const addOns = lotteries.slice(1);
  const known = {
    addOnResults: addOns.filter(({ rule }) => !playsEndings(rule)).map(({ id }) => id),
    endings: lotteries.map(({ rule }) => rule).filter(playsEndings),
    addOnPayouts: addOns.map(({ id }) => id),
  };
  return (['addOnResults', 'endings', 'addOnPayouts'] as const).flatMap((part) =>
    Object.keys(draw[part] ?? {})
      .filter((id) => ![...known[part], ...Object.keys(old[part] ?? {})].includes(id))
      .map((id) => ({ field: `${part}.${id}`, message: `Not drawn with ${game.name}` }))
  );
}

/** `old` is what the draw was before: the stored record, or the scheduled one. */
export function drawFaults(draw: Draw, old: Draw, offer: readonly Game[]): GameFault[] {
  const game = findGame(offer, draw.gameId) as Game;
  const { faults, expect } = faultList();
  expect(Date.parse(draw.deadlineAt) <= Date.parse(draw.drawAt), 'deadlineAt', 'Lies after drawAt');
  const moved = Math.abs(Date.parse(draw.drawAt.slice(0, 10)) - Date.parse(drawDate(draw)));
  expect(
    moved <= FURTHEST_MOVE_DAYS * DAY_MS,
    'drawAt',
    `Lies over ${FURTHEST_MOVE_DAYS} days from the date in the id`
  );
  if (draw.status === 'upcoming') return [...faults, ...upcomingFaults(draw)];

  // A draw's first results must cover every add-on on offer. Any add-on's result must be complete.
  const needed = old.status === 'upcoming' ? addOnsDrawnWith(game.id, offer) : [];
  const main = mainLottery(game);
  const addOns = addOnsDrawnWith(game.id, offer, { withdrawn: true });
  const carried = addOns.filter(
    (lottery) =>
      needed.some(({ id }) => id === lottery.id) ||
      [drawnDigits(lottery, draw), payoutTable(lottery, draw)].some(hasEntries)
  );
  return [
    ...faults,
    ...numberFaults(draw, game),
    ...strayFaults(draw, old, [main, ...addOns], game),
    ...[main, ...carried].flatMap((lottery) => lotteryFaults(lottery, draw, game)),
  ];
}
