import { backendClient } from '../../services/backendClient';
import { memoryReminders } from '../../services/reminders/memoryReminders';
import { adapterTo, testBackend } from '../../testing/backend';
import { fakeDisk } from '../../testing/disk';
import { many } from '../../testing/samples';
import { storesOn } from '../../testing/stores';
import { entryOf, FEEDS } from '../contentStore';

let api;
beforeEach(async () => {
  api = await testBackend();
});
afterEach(() => api.close());

test('reminders cover the coming deadlines, 64 at most, and follow the language and a moved draw', async () => {
  const service = memoryReminders('granted');
  const { content, reminders, preferences } = storesOn(fakeDisk().connect(), {
    backend: backendClient('', adapterTo(api)),
    reminders: service,
  });
  await content.getState().refreshAll();
  await reminders.getState().choose('lotto', { enabled: true, leadMin: 30 });
  expect(service.scheduled()).toHaveLength(17);
  const [today] = entryOf(content.getState(), FEEDS.draws('lotto')).data;
  await api.publish({ draws: [{ ...today, deadlineAt: '2027-01-06T15:00:00+01:00' }] });
  await content.getState().refreshAll();
  await preferences.getState().choose({ language: 'de' });
  await reminders.getState().sync();
  expect(service.scheduled()[0]).toMatchObject({
    fireAt: new Date('2027-01-06T14:30:00+01:00'),
    content: { body: expect.stringContaining('um 15:00 Uhr') },
  });
  await reminders.getState().choose('keno', { enabled: true });
  expect(service.scheduled()).toHaveLength(64);
  await reminders.getState().choose('keno', { enabled: false });
  expect(service.scheduled().map(({ gameId }) => gameId)).toEqual(many(17, () => 'lotto'));
});
