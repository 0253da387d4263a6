import { randomBytes } from 'node:crypto';

import { GAMES, slipOf } from '../../testing/samples';
import {
  newDraft,
  withDayToggled,
  withNewPanel,
  withoutPanel,
  withPanel,
  withQuickTip,
  withQuickTips,
} from '../slips/draft';
import { draftKey, keptPlay } from '../slips/keptDraft';
import { countsOnOffer, waysOfPlaying, wayWithCount } from '../slips/systemChoice';

const { lotto, jackpot, keno, annuity } = GAMES;
const tips = (draft, count) => withQuickTips(draft, lotto, count, randomBytes);

describe('fewer quick tips', () => {
  const twelve = tips(newDraft(lotto, [], 0, randomBytes), 12);

  test('take the last ones away and draw none anew', () => {
    expect(tips(twelve, 5).panels).toEqual(twelve.panels.slice(0, 5));
  });

  test('leave hand-picked panels, even beyond the count', () => {
    const own = withPanel(withPanel(twelve, 11, { quickTip: false }), 7, { quickTip: false });
    expect(tips(own, 3).panels).toEqual([0, 7, 11].map((i) => own.panels[i]));
    expect(tips(own, 1).panels).toEqual([7, 11].map((i) => own.panels[i]));
  });

  test('take an empty panel before a filled one', () => {
    const gap = withPanel(tips(twelve, 3), 0, { numbers: [], quickTip: false });
    expect(tips(gap, 2).panels).toEqual(gap.panels.slice(1));
  });
});

test('after a smaller system, quick tips are drawn anew and hand-picked panels stay', () => {
  const eights = tips({ ...newDraft(lotto, [], 0, randomBytes), system: '008' }, 3);
  const normal = { ...withPanel(eights, 1, { quickTip: false }), system: undefined };
  expect(tips(normal, 3).panels.map(({ numbers }) => numbers.length)).toEqual([6, 8, 6]);
});

test('one quick tip mends a panel with too many numbers and too few Euro numbers', () => {
  const sevens = { ...newDraft(jackpot, [], 0, randomBytes), system: '7/2' };
  const mixed = { ...withQuickTip(sevens, jackpot, 0, randomBytes), system: '5/3' };
  const [{ numbers, extraNumbers }] = withQuickTip(mixed, jackpot, 0, randomBytes).panels;
  expect([numbers.length, extraNumbers.length]).toEqual([5, 3]);
});

test('removing the only panel clears it and keeps its type and stake', () => {
  const choices = { kenoType: 3, stakeCents: 500 };
  const one = withPanel(newDraft(keno, [], 0, randomBytes), 0, { ...choices, numbers: [1, 2] });
  expect(withoutPanel(one, 0).panels).toMatchObject([{ ...choices, numbers: [] }]);
  expect(withoutPanel(withNewPanel(one, keno), 1).panels).toEqual(one.panels);
});

test("a game's only draw day stays on, and a withdrawn one can be dropped", () => {
  const draft = { ...newDraft(annuity, [], 0, randomBytes), drawDays: ['fri', 'sat'] };
  expect(withDayToggled(draft, annuity, 'sat')).toBe(draft);
  expect(withDayToggled(draft, annuity, 'fri').drawDays).toEqual(['sat']);
});

test('two counts reach every system on offer, and never one that is not', () => {
  const ways = waysOfPlaying(jackpot);
  for (const from of ways) {
    for (const target of ways) {
      const half = wayWithCount(jackpot, from, 'numbers', target.numbers);
      expect(ways).toContainEqual(half);
      expect(wayWithCount(jackpot, half, 'extraNumbers', target.extraNumbers)).toEqual(target);
    }
  }
  expect(countsOnOffer(jackpot, 'extraNumbers')[0]).toBe(2);
});

test('kept changes belong to the slip that they were made to', () => {
  const [first, second] = [slipOf(), slipOf({ weeks: 2 })];
  const key = draftKey({ gameId: 'lotto', preset: first });
  const drafts = [{ key, from: first, play: slipOf({ weeks: 5 }) }];
  expect(key).not.toBe(draftKey({ gameId: 'lotto' }));
  expect(keptPlay(drafts, { gameId: 'lotto', preset: first }).weeks).toBe(5);
  expect(keptPlay(drafts, { gameId: 'lotto', preset: second })).toBeUndefined();
});
