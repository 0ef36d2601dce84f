import { overallLength } from '../airframe';
import type { Line, PointMass, Rocket } from '../records';
import { replay, type Masses } from './replay';

/** A rocket with all that was said of its mass. Edits are functions from one to the next, so a form can preview them. */
export interface Build {
  rocket: Rocket;
  history: readonly Line[];
}

/** For whatever line an edit adds. */
export interface Stamp {
  id: string;
  now: Date;
}

/** For an edit that is only shown. */
export const PREVIEW: Stamp = { id: 'preview', now: new Date(0) };

export type BuildEdit = (build: Build, stamp: Stamp) => Build;

export const massesOf = ({ rocket, history }: Build): Masses =>
  replay(history, rocket.noseLength, overallLength(rocket));

const NAMES_THE_WHOLE =
  /^(the )?(whole|finished|completed?|entire|built|painted|total)( rocket| model| kit| mass| weight)?$|^rocket$/i;
const NAMES_A_PART =
  /nose|cone|chute|streamer|recovery|cord|tube|\bbt\b|body|coupler|\bfins?\b|mount|bay|payload|camera|altimeter|ballast|egg|booster|section|upper|lower|can$/i;

/** By its name; or by weighing about as much as all the others or more, and balancing where a whole rocket does. */
export function looksLikeWholeRocket(build: Build, part: PointMass & { name: string }): boolean {
  const { dry } = massesOf(build);
  if (!dry) return false;
  if (NAMES_THE_WHOLE.test(part.name)) return true;
  const along = part.cgPositionMm / overallLength(build.rocket);
  return !NAMES_A_PART.test(part.name) && part.massG > 0.85 * dry.massG && along > 0.35 && along < 0.85;
}
