// A rocket's history: what the user said of its masses, in order. All else is derived, in services/masses.
import * as v from 'valibot';
import { airframe } from './airframe';
import { flag, maybe, number, text, wallTime, type Of } from './fields';

const pointMass = v.object({ massG: number, cgPositionMm: number });
export type PointMass = Of<typeof pointMass>;

const span = v.object({ fromMm: number, toMm: number });

const aboutPart = {
  /** The whole-rocket weigh-in that `isChange` was said of. It may have been deleted since. */
  after: maybe(text),
  /** The rocket itself changed. Otherwise the line only describes better what that weigh-in had on the scale. */
  isChange: flag,
  at: wallTime,
};

const onScale = {
  massG: number,
  /** The mass is a gain or a loss, as in "+4". */
  isRelative: flag,
  /** It came with a duplicated rocket, so it is no event in this one's build log. */
  isCopied: flag,
};

const lineOf = <Kind extends string, Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
): v.ObjectSchema<{ kind: v.LiteralSchema<Kind, undefined>; id: typeof text } & Entries, undefined> =>
  v.object({ kind: v.literal(kind), id: text, ...entries });

/** How one change of shape carried along what lies in the rocket. Positions are those before it. */
const move = v.object({
  noseMm: number,
  noseByMm: number,
  /** The stretch of tube that changed. */
  tube: span,
  tubeByMm: number,
  /** Transitions and fin roots that were put somewhere else, with what lay in or under them. */
  carried: v.array(v.object({ ...span.entries, startsAtMm: number })),
});
export type Move = Of<typeof move>;

export const CONFIRMABLE = ['reshaped', 'partial', 'unanswered', 'lost'] as const;
export type Confirmable = (typeof CONFIRMABLE)[number];

export const historyLine = v.variant('kind', [
  // Its id is also the component's.
  lineOf('added', { rocketId: text, name: text, partId: maybe(text), ...pointMass.entries, ...aboutPart }),
  lineOf('weighed', {
    componentId: text,
    ...onScale,
    /** Null if it was not balanced again. */
    cgPositionMm: maybe(v.union([number, v.literal('same')])),
    ...aboutPart,
  }),
  lineOf('moved', { componentId: text, cgPositionMm: number, ...aboutPart }),
  lineOf('removed', { componentId: text, ...aboutPart }),
  // The finished rocket on the scale and on a knife's edge, without its motor.
  lineOf('whole', { ...onScale, cgPositionMm: number, at: wallTime }),
  // `nozzleMm` is where a motor that was not flush ended before it.
  lineOf('reshaped', { from: airframe, to: airframe, move, nozzleMm: maybe(number) }),
  // "The masses are right", said of one doubt, with the figures that were on screen.
  lineOf('confirmed', { doubt: v.picklist(CONFIRMABLE), ...pointMass.entries }),
  // The flier's scale at the pad, less the motor that was loaded.
  lineOf('liftoff', { massG: number }),
  // Damaged storage may have taken lines from this history.
  lineOf('lost', {}),
  // What format 2 counted with a whole-rocket weigh-in, but kept no line for.
  lineOf('migrated', { wholeId: text, massG: number, momentGMm: number }),
]);

type AnyLine = Of<typeof historyLine>;
export type Line<Kind extends AnyLine['kind'] = AnyLine['kind']> = Extract<AnyLine, { kind: Kind }>;
