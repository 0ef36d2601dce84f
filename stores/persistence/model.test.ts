// The model is the last value of each kind that was typed, and the last that a save confirmed.
import fs from 'node:fs';
import * as fc from 'fast-check';
import { phone } from '@/services/device/fakes/phone';
import { SEEDED } from '@/services/fixtures/arbitraries';
import { aFleet, aPart, byId } from '@/services/fixtures/samples';
import { install, launch, settle } from '../fakes/launch';
import { backupFiles, lossesOf, recordsOf, restoredFrom, statusOf } from '../fakes/stored';
import { housekeepingChanged } from '../housekeeping';
import { partSaved } from '../inventory/slice';
import { changeRocket } from '../rockets/thunks';
import { POINTER } from './keys';
import { RESERVE } from './reserve';
import { openOffered, saveNow } from './thunks';

const part = aPart('Wadding', 'wadding', 1000, 0);
const fleet = { ...aFleet(3, 4), parts: byId([part]) };
const [rocketId] = Object.keys(fleet.rockets);

const VALUES = {
  rockets: {
    type: (value) => changeRocket(rocketId, { railLength: value }),
    read: (records) => records.rockets[rocketId]?.railLength ?? 0,
  },
  parts: {
    type: (value) => partSaved({ ...part, quantity: value }, part.id),
    read: (records) => records.parts[part.id]?.quantity ?? 0,
  },
};

// prettier-ignore
const CALLS = ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove', 'getInfo', 'readFile', 'writeFile', 'unlink'];

const step = fc.record({
  act: fc.constantFrom('rockets', 'parts', 'launch', 'launch'),
  failing: fc.subarray(CALLS, { maxLength: 2 }),
  goodCalls: fc.nat(6),
  changesBeforeKill: fc.oneof(fc.constant(Infinity), fc.nat(8)),
  databaseFailsToOpen: fc.nat(7).map((roll) => roll === 0),
  harm: fc.option(fc.record({ at: fc.nat(), removes: fc.boolean(), inBackupToo: fc.boolean() }), { freq: 2 }),
});

/** Damages or removes one stored value: a piece, a head or the pointer. */
function inflict({ at, removes, inBackupToo }) {
  const keys = [...phone.database.keys()].filter((key) => !RESERVE.includes(key));
  const key = keys[at % keys.length];
  if (!key) return;
  const damaged = `#${phone.database.get(key)!.slice(1)}`;
  if (removes) phone.database.delete(key);
  else phone.database.set(key, damaged);
  const file = inBackupToo && key !== POINTER && backupFiles().find((path) => path.endsWith(key));
  if (file && removes) fs.rmSync(file);
  else if (file) fs.writeFileSync(file, damaged);
}

test('no run of edits, faults, kills and damaged pieces loses anything without saying so', async () => {
  const seen = { whole: 0, inPart: 0, restored: 0, older: 0, blocked: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      phone.reset();
      await install(fleet);
      let store = await launch();
      let typed = 1000;
      const confirmed = { rockets: 1000, parts: 1000 };
      let hasLostLog = false;
      for (const { act, failing, goodCalls, changesBeforeKill, databaseFailsToOpen, harm } of steps) {
        let calls = 0;
        phone.fault = (call) =>
          failing.includes(call) && calls++ >= goodCalls % 3 && Promise.reject(new Error('I/O'));
        const isRunning = phone.changesBeforeKill >= 0 && statusOf(store).status === 'ready';
        phone.changesBeforeKill = changesBeforeKill;
        if (act !== 'launch' && isRunning) {
          // An edit follows the user's having seen any notice.
          store.dispatch(housekeepingChanged({ restoredFrom: null, losses: [] }));
          store.dispatch(VALUES[act].type(++typed));
          const value = VALUES[act].read(recordsOf(store));
          void store.dispatch(saveNow()).then((saved) => saved && (confirmed[act] = value));
          await settle();
          continue;
        }
        phone.databaseFailsToOpen = databaseFailsToOpen;
        if (harm) inflict(harm);
        jest.setSystemTime(Date.now() + 1000);
        store = await launch();
        if (statusOf(store).offer && goodCalls > 3) void store.dispatch(openOffered());
        await settle();
        if (statusOf(store).status !== 'ready') {
          expect(statusOf(store).status).toBe('unreadable');
          seen.blocked++;
          continue;
        }

        const lost = lossesOf(store).map(({ slice }) => slice);
        seen[restoredFrom(store) ? 'restored' : lost.length ? 'inPart' : 'whole']++;
        hasLostLog ||= lost.includes('log');
        if (!hasLostLog) expect(recordsOf(store).log).toEqual(fleet.log);
        for (const [slice, { read }] of Object.entries(VALUES)) {
          const opened = read(recordsOf(store));
          if (opened >= confirmed[slice]) continue;
          expect(restoredFrom(store) !== null || lost.includes(slice)).toBe(true);
          seen.older++;
          confirmed[slice] = opened;
        }
      }
    }),
    { ...SEEDED, numRuns: 120 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(3);
}, 60_000);
