// Each rocket, note and part has a name of its own. The model is the names that a save has confirmed,
// less those that the user has deleted.
import * as fc from 'fast-check';
import { phone } from '@/services/device/fakes/phone';
import { recordStores } from '@/services/device/record-stores';
import { SEEDED } from '@/services/fixtures/arbitraries';
import { aNote, aPart, aRocket, recordsWith } from '@/services/fixtures/samples';
import { saveDraft } from '../build-log/drafts';
import { partDeleted } from '../events';
import { failOn, heal, install, launch, settle, wait } from '../fakes/launch';
import {
  everythingStored,
  failureOf,
  fillStore,
  lossesOf,
  recordsOf,
  restoredFrom,
  setAsideIn,
  statusOf,
} from '../fakes/stored';
import { partSaved } from '../inventory/slice';
import { rocketSaved } from '../rockets/slices';
import { deleteRocket } from '../rockets/thunks';
import { deleteAllData } from '../settings/delete-all';
import { settingsChanged } from '../settings/slice';
import { bringBack, deleteSetAside, inspectSetAside } from './bring-back';
import { POINTER } from './keys';
import { RESERVE } from './reserve';
import { openOffered, openRecords, saveNow, startEmpty } from './thunks';

const { backup } = recordStores;
afterEach(() => (recordStores.backup = backup));

const namesInText = (text): string[] => [...new Set<string>(text.match(/«\d+»/g))];
const pick = (items, at) => items[at % items.length];

const seen = { refused: 0, setAsideDeleted: 0, broughtBack: 0, nothingToAdd: 0, savedWhenFull: 0 };

class Session {
  store;
  serial = 0;
  confirmed = new Set<string>();
  /** The rocket that each name belongs to, or the part's id. */
  owners = new Map<string, string>();
  /** Deleted since the app was opened, from records that remember what they took from set-aside data. */
  deleted = new Set<string>();
  knowsWhatItTook = true;
  mends: (() => void)[] = [];

  nameFor(ownerId) {
    const name = `«${this.serial++}»`;
    this.owners.set(name, ownerId);
    return name;
  }
  named = (row, field, ownerId = row.id) => ({ ...row, [field]: this.nameFor(ownerId) });
  inUse = () => namesInText(JSON.stringify({ ...recordsOf(this.store), housekeeping: null }));
  isOpen = () => statusOf(this.store).status === 'ready';
  idIn = (slice, at) => pick(Object.keys(recordsOf(this.store)[slice]), at);

  forget(ownerId) {
    for (const [name, owner] of this.owners)
      if (owner === ownerId) {
        this.confirmed.delete(name);
        this.deleted.add(name);
      }
  }

  async restart() {
    await wait(1000);
    this.store = await launch();
    this.deleted.clear();
    const mayHaveForgotten =
      restoredFrom(this.store) || lossesOf(this.store).some(({ slice }) => slice === 'housekeeping');
    if (!this.isOpen() || mayHaveForgotten) this.knowsWhatItTook = false;
  }
}

/** What happens to the device. */
const EVENTS = {
  restart: (s: Session) => s.restart(),
  fill: () => fillStore(),
  fillWithNoReserve: () => (RESERVE.forEach((key) => phone.database.delete(key)), fillStore()),
  freeSpace: () => (phone.databaseLimitBytes = Infinity),
  async damage(s: Session, at) {
    const keys = [...phone.database.keys()].filter((key) => !RESERVE.includes(key)).reverse();
    // Now and then both heads go, which leaves nothing to open.
    for (const key of at % 7 === 0 ? keys.filter((each) => each.includes('.head.')) : [pick(keys, at)]) {
      const intact = phone.database.get(key);
      if (!intact || intact.startsWith('#')) continue;
      phone.database.set(key, `#${intact.slice(1)}`);
      if (key !== POINTER) s.mends.push(() => phone.database.has(key) && phone.database.set(key, intact));
    }
    await s.restart();
  },
  mend: (s: Session) => s.mends.splice(0).forEach((mend) => mend()),
  async failedRead(s: Session) {
    failOn('getAllKeys');
    await s.restart();
    heal();
  },
};

/** What the app offers while it cannot open the records. */
const WAYS_OUT = [openRecords, openOffered, startEmpty];

/** What it offers once it is open. */
const ACTIONS = {
  addRocket: (s: Session) => s.store.dispatch(rocketSaved(s.named(aRocket(), 'name'))),
  addPart(s: Session) {
    const part = s.named(aPart('', 'other', 1, 0), 'name');
    s.store.dispatch(partSaved(part, part.id));
  },
  addNote(s: Session, at) {
    const id = s.idIn('rockets', at);
    const newNote = s.named(aNote({ id }, '2027-01-01T10:00', ''), 'text', id);
    if (id) s.store.dispatch(saveDraft(id, newNote.id, { newNote }));
  },
  switchUnits: (s: Session) =>
    s.store.dispatch(
      settingsChanged({ units: recordsOf(s.store).settings.units === 'metric' ? 'imperial' : 'metric' }),
    ),
  deletePart(s: Session, at) {
    const id = s.idIn('parts', at);
    s.forget(id);
    if (id) s.store.dispatch(partDeleted(id));
  },
  async deleteRocket(s: Session, at) {
    const id = s.idIn('rockets', at);
    if (!id) return;
    const wasFull = failureOf(s.store) === 'full';
    const mustSave =
      RESERVE.some((key) => phone.database.has(key)) &&
      [...s.confirmed].some((name) => s.owners.get(name) === id) &&
      !hasTakenFromSetAside(s);
    s.forget(id);
    await s.store.dispatch(deleteRocket(id));
    if (mustSave) expect(await s.store.dispatch(saveNow())).toBe(true);
    if (mustSave && wasFull) seen.savedWhenFull++;
  },
  async bringBack(s: Session, at) {
    const aside = pick(await setAsideIn(s.store), at);
    if (!aside) return;
    const { canAdd } = await s.store.dispatch(inspectSetAside(aside));
    const [namesBefore, before] = [s.inUse(), recordsOf(s.store)];
    await s.store.dispatch(bringBack(aside));
    const isChanged =
      JSON.stringify({ ...recordsOf(s.store), housekeeping: 0 }) !==
      JSON.stringify({ ...before, housekeeping: 0 });
    expect(isChanged).toBe(canAdd === true);
    expect(s.inUse()).toEqual(expect.arrayContaining(namesBefore));
    if (s.knowsWhatItTook) expect(s.inUse().filter((name) => s.deleted.has(name))).toEqual([]);
    seen[canAdd ? 'broughtBack' : 'nothingToAdd']++;
  },
  async deleteSetAside(s: Session, at) {
    const aside = pick(await setAsideIn(s.store), at);
    if (!aside) return;
    const isDeleted = await s.store.dispatch(deleteSetAside(aside));
    if (isDeleted) s.confirmed = new Set(s.inUse().filter((name) => s.confirmed.has(name)));
    seen[isDeleted ? 'setAsideDeleted' : 'refused']++;
  },
  async deleteAll(s: Session) {
    s.confirmed.clear();
    await s.store.dispatch(deleteAllData());
  },
};

const hasTakenFromSetAside = (s: Session) => Object.keys(recordsOf(s.store).housekeeping.taken).length > 0;

const OFTEN = [
  'damage',
  'damage',
  'fill',
  'mend',
  'bringBack',
  'bringBack',
  'deleteSetAside',
  'deleteSetAside',
  'deleteRocket',
];

const step = fc.record({
  act: fc.constantFrom(...Object.keys(EVENTS), ...Object.keys(ACTIONS), ...OFTEN),
  at: fc.nat(1000),
  killAfter: fc.option(fc.nat(6), { freq: 2 }).map((changes) => changes ?? Infinity),
  isKilled: fc.nat(5).map((roll) => roll === 0),
});

async function play(s: Session, { act, at, killAfter, isKilled }) {
  if (act in EVENTS) return EVENTS[act](s, at);
  if (!s.isOpen()) return s.store.dispatch(pick(WAYS_OUT, at)());
  if (!isKilled) return ACTIONS[act](s, at);
  // A deletion that is cut short may have happened.
  if (act === 'deleteSetAside') s.confirmed = new Set(s.inUse().filter((name) => s.confirmed.has(name)));
  phone.changesBeforeKill = killAfter;
  let failure;
  void Promise.resolve(ACTIONS[act](s, at)).catch((error) => (failure = error));
  await wait(1000);
  if (failure) throw failure;
  phone.changesBeforeKill = Infinity;
  await s.restart();
}

test.each([
  ['a browser', false],
  ['a phone', true],
])(
  'on %s, no mix of damage, a full store and the app’s own offers ends with less than the user kept',
  async (_, hasBackup) => {
    recordStores.backup = hasBackup ? backup : null;
    for (const count in seen) seen[count] = 0;

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
        phone.reset();
        const s = new Session();
        const rockets = [aRocket(), aRocket()].map((rocket) => s.named(rocket, 'name'));
        const log = rockets.map((rocket) =>
          s.named(aNote(rocket, '2026-12-01T10:00', ''), 'text', rocket.id),
        );
        await install(recordsWith({ rockets, log, parts: [s.named(aPart('', 'other', 1, 0), 'name')] }));
        await s.restart();
        s.confirmed = new Set(s.inUse());

        for (const each of steps) {
          await play(s, each);
          if (await s.store.dispatch(saveNow())) for (const name of s.inUse()) s.confirmed.add(name);
          await settle();
          expect(namesInText(everythingStored())).toEqual(expect.arrayContaining([...s.confirmed]));
        }

        // Stored is not enough: with the device mended, the app's own offers must reach all of it.
        EVENTS.mend(s);
        EVENTS.freeSpace();
        await s.restart();
        if (!s.isOpen()) await s.store.dispatch(startEmpty());
        for (const aside of await setAsideIn(s.store)) await s.store.dispatch(bringBack(aside));
        await settle();
        expect(s.inUse()).toEqual(expect.arrayContaining([...s.confirmed]));
      }),
      { ...SEEDED, numRuns: 80 },
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(0);
  },
);
