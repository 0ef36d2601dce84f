// What differs between iOS and Android. Unlike App.test.tsx, this runs under both presets.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KEYS } from '@/services/device/fakes/keyboard';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import { install, launch } from '@/stores/fakes/launch';
import { createApp } from './App';
import { pass, press, save, start } from './fakes/user';

test('the system’s time picker sets the reminder', async () => {
  await start();
  await press('Inventory', 'tab');
  await press('Add part');
  await save({ Name: 'Wadding', Quantity: '1', Minimum: '2' });
  await press('Settings', 'tab');
  await press(/^Daily reminder/, 'checkbox');
  if (Platform.OS === 'android') await press(/^Reminder time/);
  const picker =
    Platform.OS === 'ios'
      ? screen.getByLabelText('Reminder time').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  // Hermes and the system agree on the zone's offset only for the present.
  expect(Math.abs(picker.value.getTime() - Date.now())).toBeLessThan(4 * 86_400_000);
  expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([18, 0]);
  act(() => picker.onValueChange({}, new Date(new Date(picker.value).setHours(7, 45))));
  await pass();
  expect([...phone.notifications.scheduled.values()]).toMatchObject([{ trigger: { hour: 7, minute: 45 } }]);
});

test('all that the guide promises can be typed in a number field', async () => {
  await install(aFleet(1, 0));
  await start();
  await press(/^Rocket 1: /);
  await press('Components', 'tab');
  await press('Weigh-in: Nose');
  for (const label of ['Measured mass (g)', 'Balance point (mm)']) {
    const { keyboardType, returnKeyType } = screen.getByLabelText(label).props;
    const typed = ['3/4', '1 3/8', '-10', '+200', '1 lb 4 oz', "3'", '2"', '1,200', '41.6'];
    expect([typed.filter((text) => !KEYS[keyboardType].test(text)), returnKeyType]).toEqual([[], 'done']);
  }
});

test('mounted again during an import, as Android does on a change of font size, it loses nothing', async () => {
  await install(aFleet(1, 0));
  const App = createApp();
  const first = render(<App />);
  await pass();
  await press(/^Rocket 1: /);
  await press('Build log', 'tab');
  phone.fault = (call) => call === 'copyFile' && new Promise((resolve) => setTimeout(resolve, 400));
  phone.nextPick = pickOf('upright.jpg', 'zero-date.jpg', 'panorama.jpg');
  await press('Photos');
  first.unmount();
  render(<App />);
  await pass();
  await press('Settings', 'tab');
  await press(/^Imperial/, 'radio');
  await pass();
  screen.unmount();

  const { records } = (await launch()).getState();
  expect([
    Object.values(records.log).flat().length,
    records.settings.units,
    records.housekeeping.restoredFrom,
  ]).toEqual([3, 'imperial', null]);
});
