import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import * as flight from '@/services/flight/integrator';
import { install, launch, wait } from '@/stores/fakes/launch';
import { createApp } from './App';

// Twice, since what mounts in the first moment starts its own work only afterwards.
async function pass() {
  await act(() => wait(300));
  await act(() => wait(600));
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name })[0]);
  await pass();
}

async function save(values) {
  for (const [label, text] of Object.entries(values))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Save');
}

async function start() {
  const App = createApp();
  render(<App />);
  await pass();
}

test('from a new rocket to an exported card', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await start();
  await press('New rocket');
  expect(screen.getByLabelText('Sweep length (mm)').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  );
  await save({
    Name: 'Check',
    'Nose length (mm)': '100',
    'Body diameter (mm)': '41.6',
    'Body length (mm)': '500',
    'Root chord (mm)': '70',
    'Tip chord (mm)': '30',
    'Semi-span (mm)': '50',
    'Sweep length (mm)': '40',
  });
  await press('Add component');
  await save({ Name: 'Airframe', 'Mass (g)': '75.9', 'CG position (mm)': '330' });
  await press('Choose motor');
  fireEvent.changeText(screen.getByLabelText('Search motors'), 'estes c6');
  await pass();
  await press(/^Estes C6/);
  // (467.75 − 386.635) / 41.6
  expect(screen.getByTestId('answer')).toHaveTextContent('1.95 cal');
  await press('Simulation', 'tab');
  expect(screen.getByLabelText(/^Altitude against time\. Peaks at 1(4[5-9]|5[0-5]) m/)).toBeOnTheScreen();

  await press('Build log', 'tab');
  await press('Note');
  const note = screen.getByLabelText('Note');
  fireEvent.changeText(note, 'Fins on.');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  // On a phone the keyboard closes only as the screen slides away.
  fireEvent(note, 'blur');
  await pass();
  expect(screen.queryByText('Unfinished note')).toBeNull();
  expect(screen.getByText('Fins on.')).toBeOnTheScreen();
  phone.camera = 'denied';
  await press('Camera');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  phone.nextPick = pickOf('upright.jpg');
  await press('Photos');
  await press(/^Photo: /);
  fireEvent(screen.getByTestId('gallery'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await press('Use as cover');
  await press('Back');

  await press('Back');
  expect(screen.getByLabelText('Cover photo of Check')).toBeOnTheScreen();
  await press('Checklists', 'tab');
  await press('Run Pre-flight safety');
  await press('Check');
  for (const step of screen.getAllByRole('checkbox')) fireEvent.press(step);
  expect(phone.haptics).toBe(19);
  await press('Finish');

  await press('Rockets', 'tab');
  await press(/^Check: /);
  await press('Flight card', 'tab');
  await press('Export PDF');
  expect(phone.shared).toMatchObject([{ path: phone.path('Caches/flight-cards/Check flight card.pdf') }]);
  expect(phone.shared[0].content).toMatch(/1\.95 cal[^]*Pre-flight safety: Complete/);
});

test('the other tabs mount and work', async () => {
  await start();
  await press('Motors', 'tab');
  await press(/^Estes 1\/4A3/);
  await press('Duplicate as custom motor');
  await press('Save');
  expect(screen.getByText('Estes 1/4A3 copy')).toBeOnTheScreen();
  await press('Back');
  await press('Checklists', 'tab');
  await press(/^Pre-flight safety/);
  expect(screen.getByText(/^The shock cord/, { includeHiddenElements: true })).toBeTruthy();
  await press('Back');
  await press('Inventory', 'tab');
  await press('Add part');
  await save({ Name: 'Wadding', Quantity: '1', Minimum: '2' });
  await press('Settings', 'tab');
  await press(/^Daily reminder/, 'checkbox');
  const picked = [{}, new Date(2001, 0, 15, 7, 45)] as const;
  if (Platform.OS === 'ios') fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', ...picked);
  else {
    await press(/^Reminder time/);
    act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange(...picked));
  }
  await pass();
  expect([...phone.notifications.scheduled.values()]).toMatchObject([{ trigger: { hour: 7, minute: 45 } }]);
});

test('a screen that throws shows a message and a way back', async () => {
  await install(aFleet(1, 0));
  await start();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const broken = jest.spyOn(flight, 'integrateFlight').mockImplementation(() => {
    throw new Error('Injected');
  });
  await press(/^Rocket 1: /);
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByRole('button', { name: 'New rocket' })).toBeOnTheScreen();
  broken.mockRestore();
  logged.mockRestore();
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
