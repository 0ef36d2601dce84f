import { selectLoadout } from '../../../rockets/selectors';
import { tablesIn } from '../../../fakes/tables';
import { upToDate } from '..';
import formatThree from '../fixtures/format-3.json';

const CESARONI_41F36 = '5f4294d200023100000002b8';

test('a rocket keeps a loaded motor that is no longer bundled, and only that one', async () => {
  const old = tablesIn(formatThree);
  const rocket = Object.values<any>(old.rockets).find(({ name }) => name === 'Check rocket');
  const rockets = { ...old.rockets, [rocket.id]: { ...rocket, selectedMotorId: CESARONI_41F36 } };
  const records = (await upToDate({ ...old, rockets }, 3))!;
  expect(Object.keys(records.motors)).toEqual([...Object.keys(old.motors), CESARONI_41F36]);
  // It weighs 139 g dry.
  expect(selectLoadout({ records }, rocket.id)).toMatchObject({
    placed: { motor: { designation: '41F36-11A', source: 'custom' } },
    total: { massG: 139 + 104 },
  });
});
