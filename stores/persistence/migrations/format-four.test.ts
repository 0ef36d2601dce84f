import { countedFlights } from '@/services/build-log/matching';
import { phone } from '@/services/device/fakes/phone';
import { doubtOf } from '@/services/masses/doubt';
import { logOf } from '../../fakes/build-log';
import { launch, wait } from '../../fakes/launch';
import { tablesIn } from '../../fakes/tables';
import { selectLoadout } from '../../rockets/selectors';
import formatFour from './fixtures/format-4.json';

// The fixture is what release 1.3 writes. It is never edited: a later format adds its own.
const { housekeeping, ...written } = tablesIn(formatFour);
const idOf = (name) => Object.values<any>(written.rockets).find((rocket) => rocket.name === name).id;

test('format 4 opens whole, through open, edit and reopen', async () => {
  phone.database = new Map(Object.entries(formatFour));
  const app = await launch();
  const state = app.getState();
  expect(Object.keys(written)).toHaveLength(9);
  expect(state.records).toMatchObject(written);

  // Weighed at 104.1 g and 380 mm with a C6 in. Then 2 g came at 574, 20 g moved 5 back, and 10 g went from 225.
  const team = selectLoadout(state, idOf('Team rocket'))!;
  expect(team).toMatchObject({
    dry: {
      massG: expect.closeTo(72),
      cgPositionMm: expect.closeTo((104.1 * 380 - 24.1 * 565 + 1148 + 100 - 2250) / 72),
    },
    liftoffMassG: expect.closeTo(73 + 24.1),
    geometry: { finSets: [{ fromMm: 530 }] },
  });
  expect(doubtOf(team)).toEqual({ cause: 'reshaped' });
  expect(
    countedFlights(team)
      .map(({ measuredApogeeM }) => measuredApogeeM)
      .sort(),
  ).toEqual([140, 144]);
  // This one came from format 3, with the lines that the migration adds.
  expect(selectLoadout(state, idOf('Canards'))!.dry).toEqual({
    massG: expect.closeTo(120),
    cgPositionMm: expect.closeTo(320),
  });

  // A flight has an unsaved correction.
  const log = logOf(app, team.rocket.id);
  const [{ id }] = log.unfinished();
  log.save(id);
  expect(log.entry(id).flight).toMatchObject({ liftoffMassG: 97, delay: '3', measuredApogeeM: 140 });
  await wait(1000);
  expect((await launch()).getState().records).toEqual(app.getState().records);
});
