import { screen, within } from '@testing-library/react-native';

import { rootNavigation } from '../navigation/guardScreen';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { annualSlip, GAMES, slipOf } from '../testing/samples';

setUpPhoneApp();

const reads = (testId, text) => expect(screen.getByTestId(testId)).toHaveTextContent(text);
const lacks = (testId) => expect(screen.queryByTestId(testId)).toBeNull();
const pick = (...numbers) => app.tap(...numbers.map((number) => `number-${number}`));
const picked = () =>
  screen.queryAllByRole('checkbox', { name: /^\d+$/, checked: true }).map((c) => c.props.children);
const rows = () =>
  screen
    .getAllByTestId('slip-row')
    .map((row) => within(row).queryByRole('img')?.props['aria-label']);
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const open = (params) => app.rest(() => rootNavigation.navigate('Editor', params));

test('a grid cell is one native element, and the slip is not mounted beside the grid', async () => {
  await app.start();
  await app.tap('jackpot-keno');
  const cells = screen.getAllByTestId(/^number-/);
  expect(cells.map(({ type, children }) => [type, children])).toEqual(
    Array.from({ length: 70 }, (_, i) => ['Text', [String(i + 1)]])
  );
  ['slip-row', 'weeks-1', 'digit-1', 'kenoType-2'].forEach(lacks);
});

test('Undo takes back a clear, quick tips over own numbers and removals, but no later work', async () => {
  await app.start();
  await app.tap('jackpot-lotto');
  await pick(3, 11);
  await app.tap('clear-panel');
  reads('undo', /Panel 1 cleared/);
  await app.tap('undo', 'quick-tip', 'quick-tip', 'undo');
  expect(picked()).toEqual([3, 11]);

  await app.tap('quick-tips', 'quick-tips-4');
  const four = rows();
  await app.tap('remove-panel-2', 'remove-panel-1');
  expect(rows()).toEqual(four.slice(2));
  await app.tap('undo', 'undo');
  expect(rows()).toEqual(four);

  await app.tap('remove-panel-4', 'weeks-2');
  lacks('undo');
  reads('slip-summary', /^Wed · 2 weeks · no add-ons/);
});

test("an empty Keno panel's type and stake outlast a kill, and end in the basket", async () => {
  await app.start();
  await app.tap('jackpot-keno', 'choose-kenoType', 'kenoType-4');
  await app.tap('choose-stakeCents', 'stakeCents-500');
  await app.launch();
  await app.tap('jackpot-keno');
  reads('slip-row', /Type 4, stake €5/);
  await app.tap('panel-1', 'quick-tip', 'add-to-basket');
  await app.launch();
  expect(await app.stored('drafts')).toEqual([]);
});

test('a full disk is reported, and the slip still outlasts Back', async () => {
  await app.start();
  app.disk.capBytes = app.disk.usedBytes;
  await app.tap('jackpot-lotto', 'number-7', 'back', 'jackpot-lotto');
  expect(rows()).toEqual(['7']);
  reads('storage-fault', /Unfinished slip: the change could not be saved/);
});

test("a slip that starts filled in opens on its fault, and leaves the game's draft alone", async () => {
  await app.api.publish({ games: [{ ...GAMES.lotto, addOns: [], systems: [] }] });
  await app.start();
  await app.tap('jackpot-lotto', 'number-7', 'back');

  await open({ gameId: 'lotto', preset: slipOf({ system: '007' }) });
  expect(screen.getByText('This system is not on offer')).toBeOnTheScreen();
  await app.tap('back');
  await open({ gameId: 'lotto', preset: slipOf({ addOns: ['game77'] }) });
  expect(screen.getByText('An add-on is not on offer, or needs another')).toBeOnTheScreen();
  await app.tap('add-on-game77', 'add-to-basket', 'tab-home', 'jackpot-lotto');
  expect(rows()).toEqual(['7']);
  expect(await app.stored('basket')).toHaveLength(1);
});

test('a game that is opened again while its editor is open has one editor', async () => {
  await app.start();
  await app.tap('jackpot-lotto', 'quick-tip', 'how-to-play');
  await open({ gameId: 'lotto' });
  await app.tap('add-to-basket');
  expect(rootNavigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
  expect(await app.stored('basket')).toHaveLength(1);
});

test('what the offer or the calendar took from an unfinished slip shows at once', async () => {
  await app.start();
  await app.tap('jackpot-keno', 'choose-stakeCents', 'stakeCents-1000', 'quick-tip', 'back');
  await app.tap('jackpot-lotto', 'number-7', 'view-slip', 'add-on-super6', 'back');
  await open({ gameId: 'annuityYear' });
  await app.tap('first-draw', 'start-2027-01-09', 'back');
  const games = [
    { ...GAMES.keno, stakes: [100] },
    { ...GAMES.lotto, addOns: [] },
  ];
  await app.api.publish({ games });
  app.setClock('2027-01-11T10:00:00+01:00');
  await app.launch();

  await app.tap('jackpot-keno');
  reads('slip-row', /Choose a stake that is on offer/);
  await app.tap('back', 'jackpot-lotto');
  shows('An add-on is not on offer, or needs another');
  await app.tap('panel-1');
  reads('counter-numbers', /1 of 6 picked$/);
  await app.tap('back');
  await open({ gameId: 'annuityYear' });
  shows('The chosen first draw is no longer on sale');
});

test("an annual ticket's edit is still there after its new first draw was accepted", async () => {
  await app.start([annualSlip(5, '2027-01-09')]);
  await app.tap('basket-edit', 'share-1');
  app.setClock('2027-01-11T10:00:00+01:00');
  await app.launch();
  await app.tap('tab-basket', 'accept-change', 'resume-edit');
  reads('slip-cost', '€260.00');
});

describe('a kill right after an edit was saved leaves no word of unsaved changes', () => {
  async function saveAndDie() {
    await app.tap('weeks-3');
    const { drafts } = phone.stores;
    drafts.setState({ drop: () => new Promise(() => undefined) });
    await app.tap('add-to-basket');
    await app.launch();
  }

  test('in the basket, once the slip is entered', async () => {
    await app.start(1);
    await app.tap('basket-edit');
    await saveAndDie();
    await app.tap('tab-basket');
    reads('basket-total', '€3.60');
    await app.pay(await app.handOver());
    await app.redirect('success');
    lacks('basket-item');
    lacks('unsaved-edit');
  });

  test('among the favourites', async () => {
    await app.start(1);
    await app.tap('basket-favourite', 'favourite-save', 'tab-favourites');
    await app.tap('favourite-more', 'favourite-edit');
    await saveAndDie();
    await app.tap('tab-favourites');
    reads('favourite', /€3\.60/);
    lacks('unsaved-edit');
  });
});

describe('the edit of a basket slip', () => {
  beforeEach(async () => {
    await app.start(1);
    await app.tap('basket-edit', 'weeks-3');
  });

  test('is not in the basket after saving it as a favourite, and the question says so', async () => {
    await app.tap('save-favourite');
    await app.type('favourite-name', 'Mine');
    await app.tap('favourite-save', 'back');
    expect(screen.getByText('Your changes are not in the basket.')).toBeOnTheScreen();
    await app.tap('discard');
    lacks('unsaved-edit');
    expect(await app.stored('drafts')).toEqual([]);
  });

  test('ends with its slip, which is not called entered, and comes back with Undo', async () => {
    await app.launch();
    await app.tap('tab-basket', 'basket-remove');
    lacks('unsaved-edit');
    await app.tap('undo', 'resume-edit');
    lacks('entered-meanwhile');
    await app.tap('add-to-basket');
    reads('basket-total', '€3.60');
    lacks('unsaved-edit');
  });
});

test('"Delete local data" removes unfinished slips', async () => {
  await app.start();
  await app.tap('jackpot-lotto', 'number-7', 'back');
  await app.tap('open-settings', 'delete-data', 'confirm-delete', 'age-yes');
  expect(await app.stored('drafts')).toEqual([]);
  await app.tap('jackpot-lotto');
  expect(picked()).toEqual([]);
  lacks('draft-resumed');
});
