// Barrowman's method: a slender rocket, well below the speed of sound, at a small angle of attack.
// Every CNα is per radian and refers to the body diameter. docs/method.md gives the reasons for the corrections.
import { finsAround, geometryOf, type Fins, type Geometry } from '../airframe';
import { TOLERANCE_MM } from '../limits';
import type { Airframe, NoseType, Transition } from '../records';
import { finCnAlpha, shareInDownwash, shareUnshaded } from './fin-lift';

interface Lift {
  cnAlpha: number;
  cpMm: number;
}

export interface PartPressure extends Lift {
  name: string;
}

export interface CenterOfPressure {
  cpMm: number;
  /** At 5° of attack, where the tube itself gives lift. */
  breezeCpMm: number;
  parts: PartPressure[];
  /** The CP without corrections, for checking a hand calculation. */
  textbookCpMm: number;
  /** What separates the two, each as a phrase. */
  corrections: string[];
}

interface Part extends PartPressure {
  textbookCnAlpha: number;
  corrections: (string | false)[];
}

const NOSE_CP_SHARE: Record<NoseType, number> = {
  conical: 0.666,
  ogive: 0.466,
  parabolic: 0.5,
  elliptical: 0.333,
  vonKarman: 0.5,
};

const differ = (aMm: number, bMm: number): boolean => Math.abs(aMm - bMm) > TOLERANCE_MM;

const nosePart = ({ noseType, bodyDiameterMm, segments: [nose] }: Geometry): Part => ({
  name: 'Nose',
  cnAlpha: 2 * (nose.aftD / bodyDiameterMm) ** 2,
  cpMm: NOSE_CP_SHARE[noseType] * nose.toMm,
  textbookCnAlpha: 2,
  corrections: [differ(nose.aftD, bodyDiameterMm) && 'the nose stands on a tube of another diameter'],
});

/** (aftD² − mean D²) / (aftD² − foreD²), worked out so that equal diameters do not divide 0 by 0. */
function transitionCpShare({ foreD, aftD, curved }: Transition): number {
  if (!curved) return (1 + 1 / (1 + foreD / aftD)) / 3;
  return (foreD > aftD ? 8 * foreD + 12 * aftD : 3 * foreD + 7 * aftD) / (15 * (foreD + aftD));
}

function transitionPart(transition: Transition & { name: string }, { bodyDiameterMm }: Geometry): Part {
  const { name, foreD, aftD, length, position } = transition;
  const cnAlpha = 2 * ((aftD / bodyDiameterMm) ** 2 - (foreD / bodyDiameterMm) ** 2);
  const cpMm = position + length * transitionCpShare(transition);
  return { name, cnAlpha, cpMm, textbookCnAlpha: cnAlpha, corrections: [] };
}

function finPart(fins: Fins, { finSets, bodyDiameterMm }: Geometry): Part {
  const [unshaded, inDownwash] = [shareUnshaded(fins, finSets), shareInDownwash(fins, finSets)];
  const around = finsAround(fins, finSets);
  return {
    name: fins.name,
    cnAlpha: unshaded * inDownwash * finCnAlpha(fins, fins.bodyRadiusMm, bodyDiameterMm),
    cpMm: fins.fromMm + fins.quarterChordMm,
    textbookCnAlpha: finCnAlpha(fins, bodyDiameterMm / 2, bodyDiameterMm),
    corrections: [
      unshaded < 1 && `${Number.isInteger(around) ? around : 'overlapping'} fins shade each other`,
      inDownwash < 1 &&
        `${fins.name.toLowerCase()} flies in air that the fins ahead have turned, which takes ${Math.round(100 * (1 - inDownwash))} % of its lift`,
      differ(2 * fins.bodyRadiusMm, bodyDiameterMm) && 'the fins stand on a tube of another diameter',
    ],
  };
}

const BREEZE_RAD = (5 * Math.PI) / 180;
const GALEJS_K = 1.1;

/** Galejs's body lift, which grows with the side view's area and acts at its centroid: a share from each stretch. */
const bodyLift = ({ frustums, bodyDiameterMm }: Geometry): Lift[] =>
  frustums.map(({ fromMm, toMm, foreD, aftD }) => {
    const length = toMm - fromMm;
    const areaRatio = (length * (foreD + aftD)) / 2 / ((Math.PI / 4) * bodyDiameterMm ** 2);
    return {
      cnAlpha: (GALEJS_K * areaRatio * Math.sin(BREEZE_RAD) ** 2) / BREEZE_RAD,
      cpMm: fromMm + (length * (foreD + 2 * aftD)) / (3 * (foreD + aftD) || 1),
    };
  });

const combinedCp = (parts: Lift[]): number =>
  parts.reduce((sum, part) => sum + part.cnAlpha * part.cpMm, 0) /
  parts.reduce((sum, part) => sum + part.cnAlpha, 0);

export function pressureOn(geometry: Geometry): CenterOfPressure {
  const parts = [
    nosePart(geometry),
    ...geometry.transitions.map((transition) => transitionPart(transition, geometry)),
    ...geometry.finSets.map((fins) => finPart(fins, geometry)),
  ];
  return {
    cpMm: combinedCp(parts),
    breezeCpMm: combinedCp([...parts, ...bodyLift(geometry)]),
    parts: parts.map(({ name, cnAlpha, cpMm }) => ({ name, cnAlpha, cpMm })),
    textbookCpMm: combinedCp(parts.map(({ textbookCnAlpha, cpMm }) => ({ cnAlpha: textbookCnAlpha, cpMm }))),
    corrections: [...new Set(parts.flatMap(({ corrections }) => corrections))].filter((why) => why !== false),
  };
}

export const centerOfPressure = (airframe: Airframe): CenterOfPressure => pressureOn(geometryOf(airframe));
