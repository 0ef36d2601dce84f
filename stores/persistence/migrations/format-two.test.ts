import { phone } from '@/services/device/fakes/phone';
import { expectSameChecklists } from '../../fakes/checklists';
import { launch, wait } from '../../fakes/launch';
import { expectSameLog, expectSameRockets } from '../../fakes/released';
import { tablesIn } from '../../fakes/tables';
import { selectLoadout, selectVerdict } from '../../rockets/selectors';
import { changeRocket } from '../../rockets/thunks';
import formatTwo from './fixtures/format-2.json';

// The fixture is what release 1.1 writes. It is never edited: a later format adds its own.
const FIRST = '3c6ef362-0000-4000-8000-000000000000';

const { housekeeping, ...written } = tablesIn(formatTwo);

test('format 2 opens whole, through open, edit and reopen', async () => {
  phone.database = new Map(Object.entries(formatTwo));
  const app = await launch();
  // The runs' checksums become facts, which to-format-three/runs.test.ts follows.
  const { rockets, components, weighIns, runs, log, drafts, templates, ...kept } = written;
  expect(Object.keys(written)).toHaveLength(10);
  expect(app.getState().records).toMatchObject(kept);
  expectSameChecklists(app.getState().records, templates);
  expectSameRockets(app.getState(), written);
  expectSameLog(app.getState(), written);
  // As release 1.1 showed them. The first was weighed whole at 90 g, and its C6 weighs 24.1 g.
  expect(Object.keys(rockets).map((id) => selectVerdict(app.getState(), id)!.label)).toEqual([
    '2.12 cal Stable',
    '3.50 cal Stable',
  ]);
  expect(selectLoadout(app.getState(), FIRST)!.liftoffMassG).toBeCloseTo(114.1);

  app.dispatch(changeRocket(FIRST, { name: 'Edited' }));
  await wait(1000);
  const { records } = (await launch()).getState();
  expect(records.rockets[FIRST].name).toBe('Edited');
  expect(records).toEqual(app.getState().records);
});
