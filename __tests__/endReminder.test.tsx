// The notification before an annual ticket's end.
import { screen } from '@testing-library/react-native';

import * as operator from '../server/receipts/operator';
import { app, setUpPhoneApp } from '../testing/phoneApp';
import { phone } from '../testing/phoneState';
import { comeBackAt } from '../testing/published';
import { annualSlip, GAMES } from '../testing/samples';

setUpPhoneApp();

const ticketFrom = (firstDrawDate, change) => ({
  slip: annualSlip(5, firstDrawDate, change),
  firstDrawDate,
});
// The first two end on 3 April 2027, the week after summer time begins. The third follows the first.
const ORDERS = {
  10000001: ticketFrom('2026-04-11'),
  10000002: ticketFrom('2026-04-11', { slipNumber: '7654321' }),
  10000003: ticketFrom('2027-04-10'),
};

let lookUps;
beforeEach(() => {
  lookUps = jest.spyOn(operator, 'lookUpOrder').mockImplementation(async (_, id) => ORDERS[id]);
});
afterEach(() => lookUps.mockRestore());

const ends = () => [...phone.notifications.values()].filter((n) => n.content.data.orderNumber);
const endTimes = () =>
  ends().map(({ content, trigger }) => `${content.data.orderNumber} ${trigger.date.toISOString()}`);

async function save(orderNumber) {
  await app.tap('tab-check', 'check-manual');
  await app.type('order-number', orderNumber);
  await app.tap('check-order', 'save-check');
}

async function startWithReminder() {
  await app.start();
  await save('10000001');
  expect(screen.getByTestId('end-reminder-annuityYear')).not.toBeChecked();
  expect(phone.notifications.size).toBe(0);
  await app.tap('end-reminder-annuityYear');
}

test('it comes once, in the daytime after the clocks change, and opens the ticket', async () => {
  await startWithReminder();
  expect(screen.getByTestId('end-reminder-annuityYear')).toBeChecked();
  expect(screen.getByTestId('end-reminder-annuityYear')).toHaveTextContent(/Mon 29 Mar 2027/);
  expect(phone.notifications.size).toBe(1);
  expect(endTimes()).toEqual(['10000001 2027-03-29T10:00:00.000Z']);
  const [request] = ends();
  expect(request.content.body).toBe('Your ticket’s last draw: Sat 3 Apr 2027. It does not renew.');

  // The phone's clock runs an hour ahead of the backend's, and the phone fires by its own.
  jest.setSystemTime(app.api.now + 3_600_000);
  await app.launch();
  expect(Math.round(ends()[0].trigger.date / 60_000) * 60_000).toBe(
    Date.parse('2027-03-29T11:00:00Z')
  );

  app.setClock('2027-03-29T12:05:00+02:00');
  phone.tappedNotification = { notification: { request } };
  await app.launch();
  expect(screen.getByTestId('ticket-ending')).toHaveTextContent(/without a gap|10 Apr 2027/);
  expect(screen.getByTestId('follow-on')).toBeOnTheScreen();
  expect(ends()).toEqual([]);
});

test('it waits until the follow-on is on sale', async () => {
  const { annuityYear } = GAMES;
  const annual = { ...annuityYear.annual, startWithinDraws: 1 };
  await app.api.publish({ games: [{ ...annuityYear, annual }] });
  await startWithReminder();
  expect(endTimes()).toEqual(['10000001 2027-04-04T10:00:00.000Z']);
});

test('each ticket keeps its own within the limit of 64, until its follow-on is bought', async () => {
  await startWithReminder();
  await app.tap('back');
  await save('10000002');
  await app.tap('back', 'tab-home', 'open-settings', 'open-reminders');
  await app.tap('reminder-lotto', 'reminder-jackpot', 'reminder-keno');
  expect([phone.notifications.size, ends().length]).toEqual([64, 2]);
  await app.tap('back', 'back');
  await comeBackAt('2027-03-20T12:00:00+01:00');
  await save('10000003');
  expect(endTimes().sort()).toEqual([
    '10000002 2027-03-29T10:00:00.000Z',
    '10000003 2028-03-27T10:00:00.000Z',
  ]);
  expect(phone.notifications.size).toBe(64);
});

test.each([
  ['the ticket', ['open-history', 'history-delete']],
  ['the local data', ['tab-home', 'open-settings', 'delete-data', 'confirm-delete']],
])('it is gone after %s is deleted', async (_, taps) => {
  await startWithReminder();
  expect(ends()).toHaveLength(1);
  await app.tap('back', ...taps);
  expect(phone.notifications.size).toBe(0);
  await app.launch();
  expect(phone.notifications.size).toBe(0);
});
