import { phone } from '@/services/device/fakes/phone';
import { launch, STORES } from '../fakes/launch';
import { selectLoadout } from '../rockets/selectors';
import formatOne from './fixtures/format-1.json';
import { readStores } from './reading';

// The fixture is what a released version wrote. It is never edited: a later format adds its own.
test('format 1 opens whole', async () => {
  phone.database = new Map(Object.entries(formatOne));
  const { records } = (await readStores(STORES)).snapshot!;
  const state = (await launch()).getState();

  const written = {};
  for (const [key, json] of Object.entries(formatOne)) {
    const slice = /\.(\w+)-\d+\.0$/.exec(key)?.[1];
    if (slice) written[slice] = { ...written[slice], ...JSON.parse(json) };
  }
  expect(Object.keys(written)).toHaveLength(11);
  expect(records).toEqual(written);
  // Starting up finishes the unfinished business.
  expect(state.records).toEqual({ ...written, housekeeping: expect.anything() });
  const motors = Object.keys(state.records.rockets).map(
    (id) => selectLoadout(state, id)?.placed?.motor.designation,
  );
  expect(motors.sort()).toEqual(['Bench C7', 'C6']);
});
