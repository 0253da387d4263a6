// The tour of a holder's screens: Home with tickets, a slip before its payouts, a new win, an end.
export async function tickets(player, look) {
  const moveTo = async (time) => {
    await player.setClock(time);
    await player.restart();
  };
  await player.start();
  for (const orderNumber of ['1000000006', '2000000001', '2000000002']) {
    await player.checkOrder(orderNumber);
    await player.tap('save-check');
    await player.id('save-check').waitFor({ state: 'detached' });
    await player.tap('back');
  }
  await moveTo('2027-01-10T10:00:00+01:00');
  await look('home-tickets', 'unpaid-wins');
  await player.id('my-ticket').filter({ hasText: 'LOTTO' }).click();
  await look('result-before-payouts', 'wins');
  await moveTo('2027-01-18T10:00:00+01:00');
  await player.id('new-win').nth(1).waitFor();
  await look('home-new-wins', 'new-win');
  await player.tap('my-tickets-all');
  await look('history-running', 'history-item');
  await player
    .id('history-open')
    .filter({ hasText: /Jahreslos|Annual ticket/ })
    .first()
    .click();
  await look('ticket-new-win', 'wins');
  await player.id('collect').scrollIntoViewIfNeeded();
  await look('ticket-collect', 'collect');
  await player.tap('toggle-draws');
  await player.id('ticket-draw').nth(1).scrollIntoViewIfNeeded();
  await look('ticket-all-draws', 'ticket-draw');
}
