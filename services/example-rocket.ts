import type { Design } from './new-rocket';
import type { PointMass } from './records';

/** A BT-55 sport model on an Estes C6. */
export const EXAMPLE_ROCKET: {
  design: Design;
  mountDiameterMm: number;
  motorId: string;
  components: (PointMass & { name: string })[];
} = {
  design: {
    name: 'Example sport rocket',
    noseType: 'ogive',
    noseLength: 90,
    bodyDiameter: 33.7,
    bodyLength: 360,
    finCount: 4,
    finRoot: 65,
    finTip: 30,
    finSpan: 42,
    finSweep: 40,
    finPosition: 385,
    transition: null,
  },
  mountDiameterMm: 18,
  motorId: '5f4294d20002310000000015',
  components: [
    { name: 'Nose cone', massG: 12, cgPositionMm: 58 },
    { name: 'Parachute and shock cord', massG: 9, cgPositionMm: 160 },
    { name: 'Body tube', massG: 13, cgPositionMm: 270 },
    { name: 'Motor mount', massG: 6, cgPositionMm: 415 },
    { name: 'Fins', massG: 9, cgPositionMm: 428 },
  ],
};
