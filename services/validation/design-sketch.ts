import { MAX_POSITION_MM } from '../limits';
import type { Airframe } from '../records';
import type { Format } from '../units';
import { readTyped, type Typed } from './fields';
import { flushFinPosition, type DesignForm } from './rocket';

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** Something drawable from a half-filled form: what is missing takes a typical rocket's proportions. */
export function sketchOf(form: DesignForm, format: Format): Airframe {
  const read = (typed: Typed, typical: number, least = 0.001): number => {
    const value = readTyped(format, 'length', typed);
    return value >= least && value <= MAX_POSITION_MM ? value : typical;
  };
  const bodyDiameter = read(form.bodyDiameter, read(form.noseLength, 90) / 3);
  const noseLength = read(form.noseLength, 3 * bodyDiameter);
  const bodyLength = read(form.bodyLength, 10 * bodyDiameter);
  const finRoot = Math.min(read(form.finRoot, 2 * bodyDiameter), bodyLength);
  const flush = flushFinPosition({ noseLength, bodyLength, finRoot });
  const length = Math.min(read(form.transition.length, 1.5 * bodyDiameter), bodyLength);
  const position = read(form.transition.position, noseLength + bodyLength / 3);
  return {
    noseType: form.noseType,
    noseLength,
    bodyDiameter,
    bodyLength,
    finCount: Number(form.finCount),
    finRoot,
    finTip: read(form.finTip, finRoot / 2, 0),
    finSpan: read(form.finSpan, 1.3 * bodyDiameter),
    finSweep: read(form.finSweep, finRoot / 2, -MAX_POSITION_MM),
    finPosition: clamp(read(form.finPosition, flush), noseLength, flush),
    transition: form.hasTransition
      ? {
          foreD: read(form.transition.foreD, bodyDiameter),
          aftD: read(form.transition.aftD, 0.7 * bodyDiameter),
          length,
          position: clamp(position, noseLength, noseLength + bodyLength - length),
        }
      : null,
  };
}
