import { remindersStillToCome } from '@/services/device/fakes/notifications';
import { phone } from '@/services/device/fakes/phone';
import { aPart, recordsWith } from '@/services/fixtures/samples';
import { changeAppState, install, launch, settle, wait } from '../fakes/launch';
import { deleteAllData } from '../settings/delete-all';
import { settingsChanged } from '../settings/slice';
import { setRemindersOn } from './reminder';
import { partSaved } from './slice';

const wadding = aPart('Wadding', 'wadding', 2, 2);
const scheduled = () => [...phone.notifications.scheduled.values()];
const HOUR_MS = 3_600_000;
let store;

async function change(action) {
  await store.dispatch(action);
  await settle();
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 12, 0));
  await install(recordsWith({ parts: [wadding] }));
  store = await launch();
});

test('one daily reminder, only while it is on and something is low', async () => {
  expect(scheduled()).toEqual([]);
  await change(setRemindersOn(true));
  await wait(1000);
  store = await launch();
  expect(scheduled()).toEqual([
    {
      content: { title: 'Low stock', body: '1 part is low. See Inventory.' },
      trigger: { type: 'daily', hour: 18, minute: 0, channelId: 'low-stock' },
    },
  ]);

  await change(partSaved({ ...wadding, quantity: 3 }, wadding.id));
  expect(scheduled()).toEqual([]);
  await change(partSaved({ ...wadding, quantity: 1 }, wadding.id));
  expect(scheduled()).toHaveLength(1);
  await change(setRemindersOn(false));
  expect(scheduled()).toEqual([]);
});

test('a time moved later, after today’s reminder, waits for tomorrow', async () => {
  await change(setRemindersOn(true));
  await wait(7 * HOUR_MS);
  await change(settingsChanged({ reminderTime: '21:30' }));
  await wait(1000);
  store = await launch();
  expect(
    scheduled()
      .slice(0, 2)
      .map(({ trigger }) => trigger.date),
  ).toEqual([new Date(2027, 0, 7, 21, 30), new Date(2027, 0, 8, 21, 30)]);
  expect(scheduled().length).toBeLessThanOrEqual(64);

  await wait(12 * HOUR_MS);
  await changeAppState('active');
  expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 21, minute: 30 } }]);
});

test('a time moved later before today’s reminder still fires today', async () => {
  await change(setRemindersOn(true));
  await change(settingsChanged({ reminderTime: '21:30' }));
  expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 21, minute: 30 } }]);
});

test('coming back to the app does not drop a reminder that is due but not yet shown', async () => {
  await change(setRemindersOn(true));
  await wait(6 * HOUR_MS + 60_000);
  await changeAppState('active');
  store = await launch();
  expect(remindersStillToCome()).toBe(1);

  // The same for one of the dated reminders that stand in after a change of time.
  await change(settingsChanged({ reminderTime: '21:30' }));
  await wait(27.5 * HOUR_MS);
  await changeAppState('active');
  expect(remindersStillToCome()).toBe(1);
});

test('denied, it falls to the banner, until permission is given in Settings', async () => {
  phone.notifications.wouldGrant = false;
  await change(setRemindersOn(true));
  expect([store.getState().session.reminderAccess, scheduled()]).toEqual(['denied', []]);
  phone.notifications.granted = true;
  await changeAppState('active');
  expect(scheduled()).toHaveLength(1);
});

test('deleting all data cancels it', async () => {
  await change(setRemindersOn(true));
  await change(deleteAllData());
  expect(scheduled()).toEqual([]);
});
