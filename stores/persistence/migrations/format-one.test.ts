import fs from 'node:fs';
import { phone } from '@/services/device/fakes/phone';
import { aFleet } from '@/services/fixtures/samples';
import { expectWhole, FIRST, written } from '../../fakes/format-one';
import { failOn, hangOn, heal, install, killedAtEveryStep, launch, wait } from '../../fakes/launch';
import { expectSameLog } from '../../fakes/released';
import { lossesOf, restoredFrom, setAsideIn } from '../../fakes/stored';
import { selectVerdict } from '../../rockets/selectors';
import { changeRocket } from '../../rockets/thunks';
import { bringBack } from '../bring-back';
import formatOne from './fixtures/format-1.json';
import { POINTER, withChecksum } from '../keys';
import { openOffered, openRecords } from '../thunks';

// The fixture is what a released version wrote. It is never edited: a later format adds its own.
const REVISION = 1799229600000;
const FILES = 'Documents/records';

/** The same records, saved a second later with another quantity. */
const laterSave = (generation = 0) =>
  JSON.parse(
    JSON.stringify(formatOne)
      .replaceAll(String(REVISION), String(REVISION + 1000))
      .replaceAll('records.0.', `records.${generation}.`)
      .replace('quantity\\":2', 'quantity\\":7'),
  );

function store(main, files) {
  phone.database = new Map(Object.entries(main));
  fs.mkdirSync(phone.path(FILES), { recursive: true });
  for (const [key, value] of Object.entries<string>(files))
    fs.writeFileSync(phone.path(`${FILES}/${key}`), value);
}

const oldKeys = () =>
  [...phone.database.keys(), ...phone.list(FILES)].filter(
    (key) => key.startsWith('records.') && key !== POINTER,
  );
const quantityIn = (app) => Object.values<any>(app.getState().records.parts)[0].quantity;

test('format 1 opens whole, through open, edit and reopen', async () => {
  store(formatOne, formatOne);
  expectWhole(await launch());
  expect(oldKeys()).toEqual([]);

  const second = await launch();
  expectWhole(second);
  second.dispatch(changeRocket(FIRST, { name: 'Edited' }));
  await wait(1000);
  const third = await launch();
  expect(third.getState().records).toEqual(second.getState().records);
  expect([restoredFrom(third), await setAsideIn(third)]).toEqual([null, []]);
});

test('a margin that release 1.0 got wrong is no longer green, and a history that it left behind catches up', async () => {
  const edited = (from, to) =>
    JSON.parse(JSON.stringify(formatOne).replace(`Tube\\",\\"massG\\":${from}`, `Tube\\",\\"massG\\":${to}`));
  store(formatOne, formatOne);
  // Its one component went from 25 to 27.5 g, and nobody asked where it balanced.
  expect(selectVerdict((await launch()).getState(), FIRST)!.findings).toContainEqual(
    expect.objectContaining({ kind: 'weigh', detail: expect.stringMatching(/most of the rocket/) }),
  );

  phone.reset();
  store(edited(27.5, 31), edited(27.5, 31));
  expect((await launch()).getState().records.history[FIRST]).toMatchObject([
    { kind: 'added', massG: 25 },
    { kind: 'weighed', massG: 27.5 },
    { kind: 'weighed', massG: 31 },
  ]);
});

test('a later change of format rewrites every piece that it changes, not only those that an edit touches', async () => {
  // Today's layout holding the shapes of the format before, as the next release will find this one's.
  const pieces = Object.entries(written).map(
    ([slice, table], at) => [slice, withChecksum(`records2.0.5.${at}`, JSON.stringify(table))] as const,
  );
  const head = withChecksum(
    'records2.0.5.head',
    JSON.stringify({ format: 1, pieces: pieces.map(([slice, [key]]) => [slice, key]) }),
  );
  phone.database = new Map([
    ...pieces.map(([, entry]) => entry),
    head,
    [POINTER, JSON.stringify({ format: 1, head: head[0] })],
  ]);
  expectWhole(await launch());
  fs.rmSync(phone.path(FILES), { recursive: true });
  expectWhole(await launch());
  const kept = pieces.filter(([, [key]]) => phone.database.has(key)).map(([slice]) => slice);
  expect(kept).toEqual(['parts']);
});

test('release 1.0 would take today’s format for a newer one, and write nothing', async () => {
  store(formatOne, formatOne);
  await launch();
  const indexes = [...phone.database].filter(([key]) => /^records\.\d+\.\d+\.index$/.test(key));
  expect(indexes.map(([, json]) => JSON.parse(json).format)).toEqual([4]);
});

test('a kill at every step of the migration loses nothing', () =>
  killedAtEveryStep(
    () => store(formatOne, formatOne),
    launch,
    async () => {
      const app = await launch();
      expectWhole(app);
      expect([oldKeys(), restoredFrom(app), await setAsideIn(app)]).toEqual([[], null, []]);
    },
  ));

test.each([
  ['main', () => store(laterSave(), formatOne)],
  ['backup', () => store(formatOne, laterSave())],
])('the later copy is taken: the %s', async (_, prepare) => {
  prepare();
  const app = await launch();
  expect([quantityIn(app), restoredFrom(app), oldKeys()]).toEqual([7, null, []]);
});

test('a backup that fails to read once is not passed over', async () => {
  store(formatOne, laterSave());
  failOn('readFile');
  const app = await launch();
  expect([app.getState().session.records.cause, phone.changes]).toEqual(['failed', []]);
  heal();
  await app.dispatch(openRecords());
  expect(quantityIn(app)).toBe(7);
});

test('past a backup that hangs, the main copy opens with its date, and the backup can be tried again', async () => {
  store(formatOne, laterSave());
  hangOn('getInfo');
  const app = await launch();
  await wait(10_000);
  heal();
  await app.dispatch(openOffered());
  expect([quantityIn(app), restoredFrom(app)]).toEqual([2, new Date(REVISION).toISOString()]);
  await app.dispatch(bringBack((await setAsideIn(app))[0]));
  expect(quantityIn(app)).toBe(7);
});

test('a later copy that is damaged is kept, and the earlier one announced', async () => {
  const damaged = laterSave();
  damaged[Object.keys(damaged)[0]] = '{"cut';
  store(damaged, formatOne);
  const app = await launch();
  expect([quantityIn(app), restoredFrom(app)]).toEqual([2, new Date(REVISION).toISOString()]);
  expect([oldKeys(), (await setAsideIn(app)).length]).toEqual([[], 1]);
  expect([...phone.database.values()]).toEqual(expect.arrayContaining(Object.values(damaged)));
});

test('a piece that is damaged in one copy costs nothing', async () => {
  store({ ...formatOne, [Object.keys(formatOne)[0]]: '{"cut' }, formatOne);
  const app = await launch();
  expectWhole(app);
  expect([oldKeys(), restoredFrom(app), await setAsideIn(app)]).toEqual([[], null, []]);
});

test.each(Object.keys(formatOne).filter((key) => !key.endsWith('.index')))(
  'damaged in both copies, %s costs only itself',
  async (key) => {
    const damaged = { ...formatOne, [key]: '{"cut' };
    store(damaged, damaged);
    const app = await launch();
    const [, slice] = /\.(\w+)-/.exec(key)!;
    expect(lossesOf(app)).toMatchObject([{ slice }]);
    expect(Object.keys(app.getState().records.rockets)).toHaveLength(2);
    if (slice !== 'log') expectSameLog(app.getState(), { log: written.log, drafts: {} });
    expect([...phone.database.values()]).toEqual(expect.arrayContaining(Object.values(damaged)));
  },
);

test('old keys whose removal a kill has undone go at the next launch, and are not set aside', async () => {
  store(formatOne, formatOne);
  (await launch()).dispatch(changeRocket(FIRST, { name: 'Edited' }));
  await wait(1000);
  // Chromium writes localStorage to disk seconds late.
  for (const [key, value] of Object.entries(formatOne)) phone.database.set(key, value);
  const app = await launch();
  expect([oldKeys(), await setAsideIn(app)]).toEqual([[], []]);
  expect(app.getState().records.rockets[FIRST].name).toBe('Edited');
});

test('what release 1.0 set aside before an empty start is kept, even under the number that is in use', async () => {
  await install(aFleet(1, 0));
  const emptyStart = { 'records.5.0.index': JSON.stringify({ format: 1, revision: 0, pieces: {} }) };
  for (const [key, value] of Object.entries({ ...formatOne, ...emptyStart })) phone.database.set(key, value);
  const app = await launch();
  await app.dispatch(bringBack((await setAsideIn(app))[0]));
  expect([oldKeys(), Object.keys(app.getState().records.rockets).length]).toEqual([[], 3]);
});

test('what release 1.0 had set aside can be brought back, and replaces nothing', async () => {
  const current = JSON.parse(JSON.stringify(formatOne).replaceAll('records.0.', 'records.5.'));
  const withAnotherPart = JSON.parse(JSON.stringify(laterSave()).replaceAll('78dde6c4-', '78dde6c5-'));
  store(current, { ...withAnotherPart, ...current });
  const app = await launch();
  expect(quantityIn(app)).toBe(2);
  await app.dispatch(bringBack((await setAsideIn(app))[0]));
  expect(Object.values((await launch()).getState().records.parts)).toMatchObject([
    { quantity: 2 },
    { quantity: 7 },
  ]);
});

test.each([
  ['written', (call) => call === 'multiSet'],
  ['read back', (call, keys) => call === 'multiGet' && keys === POINTER],
])('the old keys stay while the new ones cannot be %s', async (_, fails) => {
  store(formatOne, formatOne);
  phone.fault = (call, subject) => fails(call, subject) && Promise.reject(new Error('I/O error'));
  expectWhole(await launch());
  await wait(1000);
  expect(oldKeys()).toHaveLength(2 * Object.keys(formatOne).length);
  heal();
  expectWhole(await launch());
  expect(oldKeys()).toEqual([]);
});

test('an edit while the new keys are being read back is saved, and the old keys still go', async () => {
  store(formatOne, formatOne);
  phone.fault = (call, keys) =>
    call === 'multiGet' && keys.includes('.head.') && new Promise((resolve) => setTimeout(resolve, 500));
  const app = await launch();
  app.dispatch(changeRocket(FIRST, { name: 'Edited' }));
  await wait(2000);
  expect(oldKeys()).toEqual([]);
  heal();
  expect((await launch()).getState().records.rockets[FIRST].name).toBe('Edited');
});
