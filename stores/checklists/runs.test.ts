import { blankRun, DEFAULT_TEMPLATE } from '@/services/checklists';
import { aComponent, aRocket, byId, ESTES_C6, nextId, recordsWith } from '@/services/fixtures/samples';
import { checklistLines } from '@/services/flight-card/checklist-lines';
import { bundledMotor } from '@/services/motors/library';
import { recordsReplaced } from '../events';
import { motorSaved } from '../motors/slice';
import { selectLoadout } from '../rockets/selectors';
import { changeRocket, chooseMotor } from '../rockets/thunks';
import { selectFormat } from '../settings/selectors';
import { createAppStore } from '../store';
import { selectHasRocketChanged, selectLatestRuns, selectRun } from './selectors';
import { confirmRecheck, finishRun, markStep } from './thunks';

const C6 = bundledMotor(ESTES_C6)!;
const B6 = bundledMotor('5f4294d20002310000000010')!;
const CUSTOM = { ...C6, id: nextId(), source: 'custom' as const };
const REQUIRED = DEFAULT_TEMPLATE.steps.filter(({ required }) => required);

function atThePad(changes = {}) {
  const { dispatch, getState } = createAppStore();
  const id = nextId();
  const rebuild = (rocketChanges, massG = 50, cgMm = 330) => {
    const rocket = aRocket({ id, selectedMotorId: ESTES_C6, ...changes, ...rocketChanges });
    const components = [aComponent(rocket, 'Airframe', massG, cgMm)];
    const { runs } = getState().records;
    dispatch(recordsReplaced(recordsWith({ rockets: [rocket], components, motors: byId([CUSTOM]), runs })));
  };
  rebuild({});
  const run = blankRun(nextId(), DEFAULT_TEMPLATE.id, id, DEFAULT_TEMPLATE);
  return {
    id,
    run,
    dispatch,
    rebuild,
    tick: (steps) => steps.forEach((step) => dispatch(markStep(run, step.id, true))),
    stored: () => selectRun(getState(), run.id)!,
    needsRecheck: () => selectHasRocketChanged(getState(), run.id),
    line: () =>
      checklistLines(
        selectLoadout(getState(), id)!,
        selectLatestRuns(getState(), id),
        new Date().toISOString(),
        selectFormat(getState()),
      )[0],
  };
}

function finished(changes = {}) {
  const pad = atThePad(changes);
  pad.tick(REQUIRED);
  pad.dispatch(finishRun(pad.run));
  return pad;
}

const CHANGED = /The rocket has changed since\.$/;

test('a change during a run asks for a re-check, and the card names the motor that it was finished with', () => {
  const { id, run, dispatch, tick, stored, needsRecheck, line } = atThePad();
  tick(REQUIRED.slice(0, 5));
  dispatch(chooseMotor(id, B6));
  expect(needsRecheck()).toBe(true);
  tick(REQUIRED.slice(5));
  expect(stored().ticked).toHaveLength(5);

  dispatch(confirmRecheck(run));
  tick(REQUIRED.slice(5));
  dispatch(finishRun(run));
  expect(line()).toMatch(/: Complete, .*, with Estes B6-\d\.$/);
  dispatch(chooseMotor(id, C6));
  expect(line()).toMatch(/with Estes B6-\d\. The rocket has changed since\.$/);
});

test('a fully ticked run cannot finish on a changed rocket, and a change that is taken back leaves no trace', () => {
  const { id, run, dispatch, tick, stored, needsRecheck, line } = atThePad();
  tick(REQUIRED);
  dispatch(chooseMotor(id, B6));
  dispatch(finishRun(run));
  expect(stored().state).toBe('in_progress');

  dispatch(chooseMotor(id, C6));
  expect(needsRecheck()).toBe(false);
  dispatch(finishRun(run));
  expect(line()).toMatch(/: Complete, .*, with Estes C6-\d\.$/);
});

test('on a changed rocket a step can be unticked, and unticking the last one leaves no run', () => {
  const { id, run, dispatch, tick, stored } = atThePad();
  tick(REQUIRED.slice(0, 2));
  dispatch(chooseMotor(id, B6));
  dispatch(markStep(run, REQUIRED[0].id, false));
  expect(stored().ticked).toEqual([REQUIRED[1].id]);
  dispatch(markStep(run, REQUIRED[1].id, false));
  expect(stored()).toBeUndefined();
});

describe('ticks hold for the day on which they were made', () => {
  const MORNING = new Date(2027, 0, 3, 0, 5);
  const NIGHT = new Date(2027, 0, 3, 23, 55);
  const NEXT_MORNING = new Date(2027, 0, 4, 0, 5);
  beforeEach(() => jest.useFakeTimers({ now: MORNING }));

  test('from its start to its end', () => {
    const { run, dispatch, tick, line } = atThePad();
    tick(REQUIRED);
    jest.setSystemTime(NIGHT);
    dispatch(finishRun(run));
    expect(line()).toMatch(/: Complete, 18 of 20 ticked, Jan 3, 2027, with/);
    jest.setSystemTime(NEXT_MORNING);
    expect(line()).toMatch(/: Not run today\. Last time: Complete, 18 of 20 ticked, Jan 3, 2027\.$/);
  });

  test('so after a scrubbed launch the last tick is the first of a new run', () => {
    const { id, run, dispatch, tick, line } = atThePad();
    tick(REQUIRED.slice(1));
    jest.setSystemTime(new Date(2027, 1, 7, 10));
    dispatch(chooseMotor(id, B6));
    expect(line()).toMatch(/: Not run today\. Last time: Not finished, 17 of 20 ticked, Jan 3, 2027\.$/);
    tick(REQUIRED.slice(0, 1));
    dispatch(finishRun(run));
    expect(line()).toMatch(/: In progress, 1 of 20 ticked, Feb 7, 2027, with Estes B6-\d\.$/);
  });

  test('and neither Finish nor Checked again carries them over', () => {
    const { run, dispatch, tick, line } = atThePad();
    tick(REQUIRED);
    jest.setSystemTime(NEXT_MORNING);
    dispatch(finishRun(run));
    expect(line()).toMatch(/Not finished/);
    dispatch(confirmRecheck(run));
    dispatch(finishRun(run));
    expect(line()).toMatch(/^Not run/);
  });
});

test('the delay that counts is the one in use', () => {
  // With a Cd of 0.2 it coasts for over 5 s, and with 2 for under 3 s.
  const { id, dispatch, line } = finished({ dragFrom: 'fixed', cd: 2 });
  dispatch(changeRocket(id, { delay: '3' }));
  expect(line()).not.toMatch(CHANGED);
  dispatch(changeRocket(id, { cd: 0.2 }));
  expect(line()).not.toMatch(CHANGED);
  dispatch(changeRocket(id, { delay: null }));
  expect(line()).toMatch(CHANGED);
});

test.each([
  ['a fin’s span', [{ finSpan: 51 }], true],
  ['the fins’ thickness', [{ finThicknessMm: 12 }], true],
  ['the mass', [{}, 50.1], true],
  ['the balance point', [{}, 50, 331], true],
  ['the motor’s position', [{ motorPosition: 560 }], true],
  ['electronic ejection', [{ electronicEjection: true }], true],
  ['the name', [{ name: 'Renamed' }], false],
  ['the rail', [{ railLength: 1800 }], false],
  ['the last bit of a figure', [{ finSpan: 50 + 1e-12 }, 50 + 1e-12], false],
] as const)('%s counts as a change, or does not', (_, edit, counts) => {
  const { rebuild, line } = finished();
  rebuild(...(edit as [object]));
  expect(CHANGED.test(line())).toBe(counts);
});

test('an edit to a custom motor’s thrust is a change', () => {
  const { dispatch, line } = finished({ selectedMotorId: CUSTOM.id, delay: '5' });
  dispatch(motorSaved({ ...CUSTOM, curve: CUSTOM.curve.map(({ t, n }) => ({ t, n: n * 1.02 })) }));
  expect(line()).toMatch(CHANGED);
});

test('the built-in steps that a small rocket lacks are optional, and no others', () => {
  expect(DEFAULT_TEMPLATE.steps.filter(({ required }) => !required).map(({ text }) => text)).toEqual([
    expect.stringContaining('ejection charges'),
    expect.stringContaining('high-power motor'),
  ]);
});
