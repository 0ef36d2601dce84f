import { airframeOf } from './airframe';
import { DEFAULT_FINISH, TEXTBOOK_CD } from './flight';
import type { Airframe, Rocket } from './records';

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
  railLength: 1000,
  liftoffExtraG: null,
  wholeWeighIns: [],
  weighedAirframe: null,
  coverEntryId: null,
  lastStage: null,
  lastExportAt: null,
  createdAt,
  updatedAt: createdAt,
});
