import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import { isAboveKeyboard, setKeyboardHeight } from '@/services/device/fakes/keyboard';
import { pickOf } from '@/services/device/fakes/media';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import * as diagram from '@/services/diagram/margin-diagram';
import { install } from '@/stores/fakes/launch';
import { pass, press, save, start } from './fakes/user';

test('from a new rocket to an exported card', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await start();
  await press('New rocket');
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
  await press('Weigh the whole rocket');
  await save({ 'Measured mass (g)': '75.9', 'Balance point (mm)': '330' }, 'Record weigh-in');
  await press('Choose motor');
  fireEvent.changeText(screen.getByLabelText('Search motors'), 'estes c6');
  await pass();
  await press(/^Estes C6/);
  // (467.75 − 386.635) / 41.6
  expect(screen.getByTestId('answer')).toHaveTextContent('1.95 cal');
  await press('Simulation', 'tab');
  expect(screen.getByLabelText(/^Altitude against time\. Peaks at 1[56]\d m/)).toBeOnTheScreen();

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
  for (const step of screen.getAllByRole('checkbox')) fireEvent.press(step);
  expect(phone.haptics).toBe(20);
  await press('Finish');
  await press('Log this flight');
  phone.camera = 'granted';
  phone.nextPick = pickOf('zero-date.jpg');
  await press('Camera');
  await save({ 'Measured apogee (m)': '150' });
  await press('Done');

  await press('Rockets', 'tab');
  await press(/^Check: /);
  await press('Build log', 'tab');
  expect(screen.getByTestId('flight')).toHaveTextContent(/^Estes C6-\dPredicted1[56]\d mMeasured150 m/);
  expect(screen.getByTestId('log-summary')).toHaveTextContent(/1 note, 2 photos, 1 flight$/);
  await press('Flight card', 'tab');
  await press('Export PDF');
  expect(phone.shared).toMatchObject([
    { path: expect.stringMatching(/Caches\/flight-cards\/Check flight card [\d-]+\.pdf$/) },
  ]);
  expect(phone.shared[0].content).toMatch(/1\.95 cal[^]*Pre-flight safety: Complete/);
});

test('the motors and the checklists mount and work', async () => {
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
});

test('a screen that throws shows a message and a way back', async () => {
  await install(aFleet(1, 0));
  await start();
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const broken = jest.spyOn(diagram, 'marginDiagram').mockImplementation(() => {
    throw new Error('Injected');
  });
  await press(/^Rocket 1: /);
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await press('Go back');
  expect(screen.getByRole('button', { name: 'New rocket' })).toBeOnTheScreen();
  broken.mockRestore();
  logged.mockRestore();
});

describe('with the keyboard open', () => {
  afterEach(() => act(() => setKeyboardHeight(0)));

  test('Save and lists end above it, and the tabs give way', async () => {
    await install(aFleet(1, 0));
    await start();
    await press(/^Rocket 1: /);
    await press('Design', 'tab');
    act(() => setKeyboardHeight(300));
    expect(isAboveKeyboard(screen.getByRole('button', { name: 'Save' }))).toBe(true);
    expect(screen.queryByRole('tab')).toBeNull();
    const blankUnderForm = screen
      .UNSAFE_getAllByType(ScrollView)
      .flatMap(({ props }) => props.contentInset?.bottom ?? []);
    expect(blankUnderForm).toEqual([0]);
    act(() => setKeyboardHeight(0));

    await press('Stability', 'tab');
    await press('Change motor');
    act(() => setKeyboardHeight(300));
    expect(isAboveKeyboard(screen.getByRole('radio', { name: '18 mm' }))).toBe(true);
  });

  test('a number pad has a Done key', async () => {
    await start();
    await press('Inventory', 'tab');
    await press('Add part');
    expect(screen.getByLabelText('Quantity').props).toMatchObject({
      keyboardType: 'number-pad',
      returnKeyType: 'done',
    });
  });
});

test('in US English with the region set to Germany, 1,250 is one and a quarter', async () => {
  phone.separators = { decimalSeparator: ',', digitGroupingSeparator: '.' };
  const fleet = aFleet(1, 0);
  await install({ ...fleet, settings: { ...fleet.settings, units: 'imperial' } });
  await start();
  await press(/^Rocket 1: /);
  await press('Components', 'tab');
  await press('Weigh-in: Nose');
  await save({ 'Measured mass (oz)': '1,250' }, 'Record weigh-in');
  expect(screen.getByText('1,25 oz at 2,36 in')).toBeOnTheScreen();
});

test('a second tap that beats the redraw does nothing more', async () => {
  await start();
  const example = screen.getByRole('button', { name: 'Try an example' });
  act(() => [1, 2].forEach(() => fireEvent.press(example)));
  await pass();
  await press('Back');
  expect(screen.getAllByTestId('rocket-card')).toHaveLength(1);
});
