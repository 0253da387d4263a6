import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { annualSlip, GAMES, NOW } from '../../testing/samples';
import { datesOn, DAY_MS, shiftDate } from '../common/dates';
import { nextCheckAt } from '../orders/orderWatch';
import { withAnswer } from '../orders/receiptCheck';
import { followOn, knownFollowOn, ticketProgress } from '../slips/annualTicket';
import { sharedDates } from '../slips/numbersInPlay';
import { playedDates } from '../slips/term';

const saturdays = fc.nat(1500).map((week) => shiftDate('2020-01-04', 7 * week));
const withTerm = (annual) => ({
  ...GAMES.annuityYear,
  annual: { ...GAMES.annuityYear.annual, ...annual },
});

test("from any start the term has the Game's number of draws, a week apart and all on Saturday", () => {
  const property = fc.property(saturdays, fc.integer({ min: 50, max: 54 }), (first, draws) => {
    const times = playedDates(annualSlip(), withTerm({ draws }), first).map(Date.parse);
    expect(times).toEqual(
      Array.from({ length: draws }, (_, week) => Date.parse(first) + week * 7 * DAY_MS)
    );
    expect(new Set(times.map((time) => new Date(time).getUTCDay()))).toEqual(new Set([6]));
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});

test.each(['Pacific/Kiritimati', 'America/Santiago', 'Pacific/Pago_Pago'])(
  'a phone in %s works out and shows the same dates',
  (TZ) => {
    const program = `
    const { datesOn } = require('./domain/common/dates');
    const { format } = require('./i18n/i18n').i18nFor('de');
    console.log(JSON.stringify(datesOn(['sat'], '2027-01-01', 520).map(format.date)));`;
    const shown = JSON.parse(
      execFileSync(process.execPath, ['--import', 'tsx', '-e', program], {
        env: { ...process.env, TZ },
      })
    );
    expect(shown).toEqual(
      datesOn(['sat'], '2027-01-01', 520).map(
        (date) => `Sa, ${date.split('-').reverse().join('.')}`
      )
    );
  }
);

test('a follow-on ticket neither overlaps nor leaves a gap, and is on sale from the date that it names', () => {
  const property = fc.property(
    saturdays,
    fc.nat(12),
    fc.integer({ min: 1, max: 8 }),
    (first, drawsLeft, window) => {
      const game = withTerm({ startWithinDraws: window });
      const dates = playedDates(annualSlip(), game, first);
      const last = dates.at(-1);
      const startsFrom = (date) => datesOn(['sat'], date, window);
      const offer = followOn(last, game, startsFrom(shiftDate(last, 7 - 7 * drawsLeft)));
      expect(offer.firstDrawDate).toBe(shiftDate(last, 7));
      const next = playedDates(annualSlip(), game, offer.firstDrawDate);
      expect(sharedDates({ slipNumber: '1', dates }, [{ slipNumber: '1', dates: next }])).toEqual(
        []
      );
      expect(offer.kind).toBe(drawsLeft < window ? 'onSale' : 'notYet');
      if (offer.kind === 'onSale') return;
      expect(startsFrom(offer.opensAfter)).not.toContain(offer.firstDrawDate);
      expect(startsFrom(shiftDate(offer.opensAfter, 1))).toContain(offer.firstDrawDate);
    }
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});

test('once the next draw has closed, the offer does not claim to be gapless', () => {
  expect(followOn('2026-12-19', GAMES.annuityYear, ['2027-01-09'])).toEqual({
    kind: 'missed',
    firstDrawDate: '2027-01-09',
  });
});

describe('a follow-on that the player has already', () => {
  const ticket = annualSlip(5, '2026-01-31');
  const order = (firstDrawDate, slip = ticket) => ({ running: { slip, firstDrawDate } });
  const found = ({ items = [], orders = [] }) =>
    knownFollowOn(ticket, '2027-01-23', { items, orders, draws: [] }, NOW);
  const inBasket = { slip: annualSlip(1, '2027-01-30') };

  test('is found in the basket, at any share', () => {
    expect(found({ items: [inBasket] })).toEqual({ firstDrawDate: '2027-01-30', place: 'basket' });
  });

  test.each([
    ['2027-01-02', true],
    ['2027-01-30', false],
    ['2027-06-05', false],
  ])('is found once bought from %s', (first, hasStarted) => {
    const orders = [order('2028-01-29'), order('2026-01-31'), order(first)];
    expect(found({ items: [inBasket], orders })).toEqual({
      firstDrawDate: first,
      place: 'entered',
      hasStarted,
    });
  });

  test('is not the ticket itself, one that runs beside it, another number or a weekly slip', () => {
    const orders = [
      order('2026-01-31'),
      order('2026-02-07'),
      order('2027-01-30', { ...ticket, slipNumber: '7654321' }),
      order('2027-01-30', { ...ticket, gameId: 'annuity', annual: null }),
    ];
    expect(found({ orders })).toBeUndefined();
  });
});

const drawsFrom = (first) =>
  datesOn(['sat'], first, 52).map((date) => ({
    date,
    drawAt: `${date}T19:45:00+01:00`,
    state: 'upcoming',
  }));

test('a ticket is ending from four draws before its last', () => {
  expect(ticketProgress(drawsFrom('2026-02-14'), NOW)).toMatchObject({
    drawn: 47,
    isEnding: false,
  });
  expect(ticketProgress(drawsFrom('2026-02-07'), NOW)).toMatchObject({ drawn: 48, isEnding: true });
});

describe('a saved ticket', () => {
  const check = {
    status: 'pending',
    checkedAt: new Date(NOW).toISOString(),
    detail: { draws: drawsFrom('2027-01-09') },
  };
  const notFound = { status: 'notFound', winCents: 0, detail: null };

  test('is due again after each draw, and not before', () => {
    expect(nextCheckAt(check)).toBe(Date.parse('2027-01-09T19:45:00+01:00'));
  });

  test('keeps what it knew when the operator no longer finds it', () => {
    expect(withAnswer(check, notFound, NOW)).toEqual({ ...check, unknownAt: check.checkedAt });
  });

  test('stays pending while the operator does not know a new order', () => {
    expect(withAnswer({ ...check, detail: null, entered: {} }, notFound, NOW).status).toBe(
      'pending'
    );
    expect(withAnswer({ ...check, detail: null }, notFound, NOW).status).toBe('notFound');
  });
});
