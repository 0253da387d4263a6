// Holds a published draw to its game. A mistake here would tell winners that they lost.
import { hasDuplicates } from '../../domain/counting';
import { dateSchema, DAY_MS } from '../../domain/dates';
import { drawDate, drawIdOf, type Draw } from '../../domain/draw';
import { findGame, type Game, type GameFault } from '../../domain/game';
import { GRID_NAMES, GRIDS } from '../../domain/grids';
import {
  addOnsDrawnWith,
  classesOf,
  digitLengths,
  drawnDigits,
  mainLottery,
  payoutTable,
  playsEndings,
  type Lottery,
} from '../../domain/lotteries';
import { faultList } from './gameChecks';

const FURTHEST_MOVE_DAYS = 6;

function upcomingFaults(draw: Draw): GameFault[] {
  const { faults, expect } = faultList();
  const { numbers, extraNumbers, addOnResults, endings, payouts, addOnPayouts } = draw;
  const parts = { numbers, extraNumbers, addOnResults, endings, payouts, addOnPayouts };
  const message = 'An upcoming draw has no results';
  for (const [field, part] of Object.entries(parts)) {
    expect(Object.values(part ?? {}).flat().length === 0, field, message);
  }
  expect(draw.superNumber == null, 'superNumber', message);
  return faults;
}

function numberFaults(draw: Draw, { kind }: Game): GameFault[] {
  const { faults, expect } = faultList();
  for (const field of GRID_NAMES) {
    const { drawn, highest } = GRIDS[kind][field];
    const numbers = draw[field];
    expect(numbers.length === drawn, field, `Needs ${drawn} numbers, has ${numbers.length}`);
    const inRange = numbers.every((number) => number >= 1 && number <= highest);
    expect(inRange, field, `A number is outside 1 to ${highest}`);
    expect(!hasDuplicates(numbers), field, 'A number stands twice');
  }
  if (kind === 'lotto') expect(/^\d$/.test(`${draw.superNumber}`), 'superNumber', 'Needs 0 to 9');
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
  const listed = payoutTable(lottery, draw).map((row) => row.class);
  const classes = classesOf(lottery, draw, game);
  const unknown = listed.filter((winClass) => !classes.includes(winClass));
  expect(unknown.length === 0, tableField, `Has no such class: ${unknown.slice(0, 9).join(', ')}`);
  expect(!hasDuplicates(listed), tableField, 'A class stands twice');
  const missing = classes.filter((winClass) => !listed.includes(winClass));
  const complete = draw.status !== 'payoutsFinal' || missing.length === 0;
  expect(complete, tableField, `A final table needs every class; missing: ${missing.join(', ')}`);
  return faults;
}

export function drawFaults(draw: Draw, offer: readonly Game[]): GameFault[] {
  const game = findGame(offer, draw.gameId);
  if (!game || game.annual) {
    return [{ field: 'gameId', message: 'No such game with draws of its own' }];
  }
  const { faults, expect } = faultList();
  const date = drawDate(draw);
  const named = draw.id === drawIdOf(game.id, date) && dateSchema.safeParse(date).success;
  expect(named, 'id', `Use ${game.id}-<YYYY-MM-DD>`);
  expect(Date.parse(draw.deadlineAt) <= Date.parse(draw.drawAt), 'deadlineAt', 'Lies after drawAt');
  // A copy of last week's file with its old id would replace last week's result.
  const isNear =
    Math.abs(Date.parse(draw.drawAt.slice(0, 10)) - Date.parse(date)) <=
    FURTHEST_MOVE_DAYS * DAY_MS;
  expect(
    !named || isNear,
    'drawAt',
    `Lies over ${FURTHEST_MOVE_DAYS} days from the date in the id`
  );
  if (draw.status === 'upcoming') return [...faults, ...upcomingFaults(draw)];

  // A withdrawn add-on may be left out, but what a draw says of it must be whole.
  const offered = new Set(addOnsDrawnWith(game.id, offer).map(({ id }) => id));
  const addOns = addOnsDrawnWith(game.id, offer, { withdrawn: true }).filter(
    (lottery) => offered.has(lottery.id) || drawnDigits(lottery, draw).length > 0
  );
  const lotteries = [mainLottery(game), ...addOns];
  return [
    ...faults,
    ...numberFaults(draw, game),
    ...lotteries.flatMap((lottery) => lotteryFaults(lottery, draw, game)),
  ];
}
