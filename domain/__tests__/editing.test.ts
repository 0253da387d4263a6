import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import { GAMES, many, panel, slipOf } from '../../testing/samples';
import { range } from '../common/counting';
import { readOrderNumber } from '../orders/orderNumber';
import {
  finishedPlay,
  newDraft,
  withAddOnToggled,
  withNumberToggled,
  withQuickTip,
  withQuickTips,
} from '../slips/draft';
import { cleanName, copyName, movedTo, nameProblem } from '../slips/favourite';
import { quickTipPanel, randomSlipNumber } from '../slips/quickTip';
import { withDigitsTyped } from '../slips/slipNumberEntry';
import { slipFaults } from '../slips/validation';

function seeded(seed, outputLength = 8192) {
  const bytes = createHash('shake256', { outputLength }).update(String(seed)).digest();
  let used = 0;
  return (count) => bytes.subarray(used, (used += count));
}

const SIX = { numbers: 6, extraNumbers: 0 };

describe('quick tips', () => {
  test('fill a valid slip without a repeated panel, in every game and system', () => {
    const choices = [GAMES.lotto, GAMES.jackpot, GAMES.keno].flatMap((game) =>
      [undefined, ...game.systems].map((system) => [game, system?.id])
    );
    const property = fc.property(fc.constantFrom(...choices), fc.nat(), ([game, system], seed) => {
      const bytes = seeded(seed);
      const play = withQuickTips(
        { ...newDraft(game, [], 0, bytes), system },
        game,
        game.maxPanels,
        bytes
      );
      expect(slipFaults(play, game)).toEqual([]);
      expect(new Set(play.panels.map((p) => `${p.numbers}+${p.extraNumbers}`)).size).toBe(
        game.maxPanels
      );
    });
    fc.assert(property, { seed: 2, numRuns: 200 });
  });

  test.each([
    ['lotto', 49],
    ['jackpot', 50],
    ['keno', 70],
  ])('are even and reach every number of %s', (kind, highest) => {
    const bytes = seeded(kind, 400_000);
    const counts = Array(highest).fill(0);
    many(30_000, () =>
      quickTipPanel(panel(), kind, SIX, [], bytes).numbers.forEach((n) => (counts[n - 1] += 1))
    );
    const mean = (30_000 * 6) / highest;
    const chiSquare = counts.reduce((sum, count) => sum + (count - mean) ** 2 / mean, 0);
    expect(Math.min(...counts)).toBeGreaterThan(0);
    // Taking bytes modulo the range would give several hundred.
    expect(chiSquare).toBeLessThan(highest * 1.6);
  });

  test('throw away the bytes that would favour low digits', () => {
    const bytes = [250, 255, 0, 249, 1, 2, 3, 4, 5];
    expect(randomSlipNumber(() => [bytes.shift()])).toBe('0912345');
  });

  test('keep picks, draw a full panel anew, and never repeat another panel', () => {
    const others = range(6, 48).map((n) => panel([1, 2, 3, 4, 5, n]));
    expect(quickTipPanel(panel([1, 2, 3, 4, 5]), 'lotto', SIX, others, seeded(3)).numbers).toEqual([
      1, 2, 3, 4, 5, 49,
    ]);
    expect(withQuickTip(slipOf(), GAMES.lotto, 0, seeded(4)).panels[0].numbers).not.toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
    expect(withQuickTips(slipOf(), GAMES.lotto, 3, seeded(4)).panels[0]).toEqual(
      slipOf().panels[0]
    );
  });
});

test('a full grid takes no further number, and empty panels are left out', () => {
  const draft = slipOf({ panels: [panel(), panel([1, 2, 3, 4, 5, 6], { index: 1 })] });
  expect(withNumberToggled(draft, GAMES.lotto, 1, 'numbers', 7)).toBe(draft);
  expect(finishedPlay(draft, GAMES.lotto).panels).toEqual([panel([1, 2, 3, 4, 5, 6])]);
});

test('dropping an add-on drops the one that requires it', () => {
  const draft = slipOf({ addOns: ['game77', 'annuity', 'winnersChance'] });
  expect(withAddOnToggled(draft, GAMES.lotto, 'annuity').addOns).toEqual(['game77']);
});

test.each([
  [3, '9', '1119111'],
  [5, ' 041 82 73\n', '0418273'],
  [0, '0-418.273', '0418273'],
  [5, '23', '1111123'],
  [0, '04182731', undefined],
  [6, '23', undefined],
  [0, 'x', undefined],
])('typing at box %i the text %j gives %s', (position, text, expected) => {
  expect(withDigitsTyped('1111111', position, text)?.slipNumber).toBe(expected);
});

test('order numbers are read as people type them, and nothing else is', () => {
  for (const text of [
    '0012345678',
    ' 0012 345\t678\n',
    '0012-345.678',
    '0012\u2013345\u00a0678',
    '\u202a0012345678\u202c',
  ]) {
    expect(readOrderNumber(text)).toBe('0012345678');
  }
  for (const text of [
    '',
    '1234567',
    '1'.repeat(31),
    '1234567O',
    '1234/5678',
    '+12345678',
    '١٢٣٤٥٦٧٨',
  ]) {
    expect(readOrderNumber(text)).toBeNull();
  }
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) =>
      /^(\d{8,30}|null)$/.test(`${readOrderNumber(text)}`)
    ),
    { seed: 3, numRuns: 1000 }
  );
});

test('a favourite name has 1 to 40 characters as people count them', () => {
  expect(cleanName("  Oma's gru\u0308ne 🍀 ")).toBe("Oma's grüne 🍀");
  expect([' ', 'x'.repeat(41), '👨‍👩‍👧🇩🇪'.repeat(20), ` ${'ü'.repeat(40)} `].map(nameProblem)).toEqual([
    'empty',
    'tooLong',
    undefined,
    undefined,
  ]);
});

test.each(['\u200b', '\u2060 \u200d', '\u3164', '\u2800', '\xad\ufe0f', '\u{e0020}'])(
  'a name of invisible characters is empty: %#',
  (name) => expect([name, `${name}a`].map(nameProblem)).toEqual(['empty', undefined])
);

test('copies get distinct names that fit', () => {
  const copiesOf = (original) => {
    const names = [original];
    for (const from of [0, 0, 1]) names.push(copyName(names[from], 'copy', new Set(names)));
    return names.slice(1);
  };
  expect(copiesOf('Tip (old)')).toEqual(['', ' 2', ' 3'].map((n) => `Tip (old) (copy${n})`));
  expect(copiesOf('🍀'.repeat(40))).toEqual([
    `${'🍀'.repeat(33)} (copy)`,
    `${'🍀'.repeat(31)} (copy 2)`,
    `${'🍀'.repeat(31)} (copy 3)`,
  ]);
});

test('a move keeps sortOrder rising and leaves the favourites outside it alone', () => {
  const list = many(5, (i) => ({ id: `${i}`, sortOrder: i * 10 }));
  const moved = movedTo(list, '3', 1);
  expect(moved.map(({ id, sortOrder }) => `${id}@${sortOrder}`)).toEqual([
    '0@0',
    '3@10',
    '1@20',
    '2@30',
    '4@40',
  ]);
  expect(moved[4]).toBe(list[4]);
});
