// A rocket's history: what the user said of its masses, in order. All else is derived, in services/masses.
import * as v from 'valibot';
import { airframe } from './airframe';
import { flag, maybe, number, text, wallTime, type Of } from './fields';

const pointMass = v.object({ massG: number, cgPositionMm: number });
export type PointMass = Of<typeof pointMass>;

/** The motor that was in the rocket on the scale, as it is listed. A null position is flush with the tail. */
const weighedMotor = v.object({
  id: text,
  name: text,
  massG: number,
  lengthMm: number,
  positionMm: maybe(number),
});
export type WeighedMotor = Of<typeof weighedMotor>;

export const USUAL_PARTS = ['Nose cone', 'Parachute', 'Body tube', 'Motor mount', 'Fins'] as const;
export type UsualPart = (typeof USUAL_PARTS)[number];

const weighIn = {
  massG: number,
  /** It came with a duplicated rocket, so it is no event in this one's build log. */
  isCopied: flag,
  at: wallTime,
};

const lineOf = <Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
): v.ObjectSchema<{ kind: v.LiteralSchema<Kind, undefined>; id: typeof text } & Entries, undefined> =>
  v.object({ kind: v.literal(kind), id: text, ...entries });

export const historyLine = v.variant('kind', [
  // Its id is also the component's.
  lineOf('added', {
    rocketId: text,
    name: text,
    partId: maybe(text),
    massG: number,
    /** A part's name stands for that part's usual place, which the user left as the app gave it. */
    cgPositionMm: v.union([number, v.picklist(USUAL_PARTS)]),
    /** The id of the whole-rocket weigh-in that already included it. */
    includedIn: maybe(text),
    at: wallTime,
  }),
  lineOf('weighed', {
    componentId: text,
    ...weighIn,
    /** The mass is a gain or a loss, as in "+4". */
    isRelative: flag,
    /** Null if it was not balanced again. */
    cgPositionMm: maybe(v.union([number, v.literal('same')])),
  }),
  lineOf('moved', { componentId: text, cgPositionMm: number, at: wallTime }),
  lineOf('removed', { componentId: text, at: wallTime }),
  // The finished rocket on the scale, and balanced on an edge.
  lineOf('whole', { ...weighIn, cgPositionMm: number, motor: maybe(weighedMotor) }),
  // The design was edited. The lines before this one were given for the shape in `from`.
  lineOf('reshaped', { from: airframe }),
  // "That is all of it", with the dry mass and CG that were on screen.
  lineOf('confirmed', pointMass.entries),
  // The flier's scale at the pad, less the motor that was loaded.
  lineOf('liftoff', { massG: number }),
  // Damaged storage may have taken lines from this history.
  lineOf('lost', {}),
]);

type AnyLine = Of<typeof historyLine>;
export type Line<Kind extends AnyLine['kind'] = AnyLine['kind']> = Extract<AnyLine, { kind: Kind }>;
