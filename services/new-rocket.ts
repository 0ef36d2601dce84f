import { airframeOf } from './airframe';
import { DEFAULT_FINISH, TEXTBOOK_CD } from './flight';
import { MAX_NAME_CHARS } from './limits';
import type { Airframe, Rocket } from './records';
import { truncate } from './text';

export type Design = Airframe & Pick<Rocket, 'name'>;

export const newRocket = (design: Design, id = '', createdAt = ''): Rocket => ({
  id,
  name: design.name,
  ...airframeOf(design),
  finish: DEFAULT_FINISH,
  selectedMotorId: null,
  motorPosition: null,
  delay: null,
  electronicEjection: false,
  mountDiameterMm: null,
  mountLengthMm: null,
  largestClass: null,
  dragFrom: 'shape',
  cd: TEXTBOOK_CD,
  targetApogeeM: null,
  railLength: 1000,
  guideHeightMm: null,
  coverEntryId: null,
  lastStage: null,
  lastExportAt: null,
  createdAt,
  updatedAt: createdAt,
});

/** The name as it is if no rocket has it, or else with the first number that makes it new. */
export function unusedName(name: string, rockets: readonly Rocket[]): string {
  const taken = new Set(rockets.map((rocket) => rocket.name));
  let unused = name;
  for (let count = 2; taken.has(unused); count++)
    unused = `${truncate(name, MAX_NAME_CHARS - ` ${count}`.length).trim()} ${count}`;
  return unused;
}
