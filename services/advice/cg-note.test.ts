import { C6 } from '../fixtures/advice-samples';
import { after, built, metric, point } from '../fixtures/builds';
import { loadoutOf } from '../loadout';
import { weighWhole } from '../masses/edits';
import { weighedMotorOf } from '../masses/weighed-motor';
import { cgNote } from './cg-note';

test.each([
  [null, null, ''],
  [C6, C6, ''],
  [null, C6, ', plus the motor'],
  [C6, null, ', less the motor'],
])(
  'the CG is simply measured only for the loading that was on the scale: case %#',
  (weighed, loaded, ending) => {
    const build = after(built([]), weighWhole(point(100, 400), weighed && weighedMotorOf(weighed, null)));
    expect(cgNote(loadoutOf(build, loaded), metric)).toBe(`CG measured on Jan 1, 2027${ending}`);
  },
);
