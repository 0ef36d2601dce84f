import { phone } from '@/services/device/fakes/phone';
import { selectHasRocketChanged } from '../../checklists/selectors';
import { logOf } from '../../fakes/build-log';
import { expectSameChecklists } from '../../fakes/checklists';
import { launch, wait } from '../../fakes/launch';
import { tablesIn } from '../../fakes/tables';
import { selectLoadout, selectVerdict } from '../../rockets/selectors';
import formatThree from './fixtures/format-3.json';

// The fixture is what release 1.2 writes. It is never edited: a later format adds its own.
const { housekeeping, templates, ...written } = tablesIn(formatThree);
const idOf = (name) => Object.values<any>(written.rockets).find((rocket) => rocket.name === name).id;

test('format 3 opens whole, through open, edit and reopen', async () => {
  phone.database = new Map(Object.entries(formatThree));
  const app = await launch();
  const state = app.getState();
  expect(Object.keys(written)).toHaveLength(8);
  const { history, ...kept } = written;
  const inFormatFour = (key, value) => {
    if (key === 'largestClass' && value === null) return undefined;
    if (key !== 'flight' || !value) return value;
    const { motorName, curve, propMassG, ...flight } = value;
    return { ...flight, motor: { curve, propMassG } };
  };
  expect(state.records).toMatchObject(JSON.parse(JSON.stringify(kept), inFormatFour));
  expect(Object.keys(state.records.history)).toEqual(Object.keys(history));
  expectSameChecklists(state.records, templates);

  // Weighed whole at 150 g and 400 mm. Then 4 g came at 570, 25 g moved 10 forward, and 15 g went from 200.
  const check = idOf('Check rocket');
  expect(selectLoadout(state, check)).toMatchObject({
    dry: { massG: 139, cgPositionMm: expect.closeTo((60_000 + 2280 - 250 - 3000) / 139) },
    liftoffMassG: expect.closeTo(141 + 24.1),
  });
  const run = Object.values<any>(written.runs).find(({ rocketId }) => rocketId === check);
  expect(selectHasRocketChanged(state, run.id)).toBe(false);
  // Weighed at 300 mm. Then its nose grew by 20, and its masses were confirmed.
  expect(selectLoadout(state, idOf('Canards'))!.dry).toEqual({
    massG: expect.closeTo(120, 6),
    cgPositionMm: expect.closeTo(320, 6),
  });
  expect(selectVerdict(state, idOf('Canards'))!.findings.map(({ kind }) => kind)).not.toContain('weigh');

  // The flight has an unsaved edit, which swaps its photo for another.
  const log = logOf(app, check);
  log.save(log.unfinished()[0].id);
  expect(log.rows().find(({ type }) => type === 'note')).toMatchObject({
    entry: {
      text: 'Not saved yet',
      flight: { motor: { title: 'Estes C6' }, delay: '3', measuredApogeeM: 70 },
    },
    photos: [{ at: '2026-12-02T09:15:00.000' }],
  });
  await wait(1000);
  expect((await launch()).getState().records).toEqual(app.getState().records);
});
