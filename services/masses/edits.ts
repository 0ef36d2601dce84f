// Every edit adds, corrects or deletes lines of the history. None works out a mass.
import { airframeOf, isSameShape } from '../airframe';
import { toWallTime } from '../dates';
import type { Design } from '../new-rocket';
import type { Line, PointMass, WallTime, WeighedMotor } from '../records';
import { massesOf, type Build, type BuildEdit } from './build';
import type { Component } from './replay';

export type Measurement = Pick<Line<'weighed'>, 'massG' | 'isRelative' | 'cgPositionMm'>;
export type Naming = Pick<Component, 'name' | 'partId'>;

const adding =
  (lineOf: (said: { id: string; at: WallTime }, build: Build) => Line): BuildEdit =>
  (build, { id, now }) => ({
    ...build,
    history: [...build.history, lineOf({ id, at: toWallTime(now) }, build)],
  });

const without =
  (isUnwanted: (line: Line) => boolean) =>
  (build: Build): Build => ({ ...build, history: build.history.filter((line) => !isUnwanted(line)) });

export const inTurn =
  (...edits: BuildEdit[]): BuildEdit =>
  (build, { id, now }) =>
    edits.reduce((edited, edit, at) => edit(edited, { id: `${id}-${at}`, now }), build);

/** `id` is a line's own or its component's. */
export const isAbout = (id: string, line: Line): boolean =>
  line.id === id || ('componentId' in line && line.componentId === id);

/** A component's later lines go with its first. */
export const deleteLine = (id: string): BuildEdit => without((line) => isAbout(id, line));

export const correctLine =
  <Corrected extends Line>(id: string, changes: Partial<Corrected>) =>
  (build: Build): Build => ({
    ...build,
    history: build.history.map((line) => (line.id === id ? { ...line, ...changes } : line)),
  });

export const addComponent = (
  part: Naming & Pick<Line<'added'>, 'massG' | 'cgPositionMm'>,
  wasOnScale = false,
): BuildEdit =>
  adding((said, build) => ({
    kind: 'added',
    ...said,
    rocketId: build.rocket.id,
    ...part,
    includedIn: (wasOnScale && massesOf(build).whole?.line.id) || null,
  }));

export const weighComponent = (componentId: string, measured: Measurement): BuildEdit =>
  adding((said) => ({ kind: 'weighed', ...said, componentId, ...measured, isCopied: false }));

export const moveComponent = (componentId: string, cgPositionMm: number): BuildEdit =>
  adding((said) => ({ kind: 'moved', ...said, componentId, cgPositionMm }));

export const weighWhole = (
  { massG, cgPositionMm }: PointMass,
  motor: WeighedMotor | null = null,
): BuildEdit => adding((said) => ({ kind: 'whole', ...said, massG, cgPositionMm, motor, isCopied: false }));

/** Whether the part has been on the scale with the rest of the rocket. */
export function wasOnScale({ history }: Build, componentId: string): boolean {
  const [added, ...later] = history.slice(history.findIndex(({ id }) => id === componentId));
  return (
    (added.kind === 'added' && added.includedIn !== null) ||
    later.some(({ kind }) => kind === 'whole' || kind === 'liftoff')
  );
}

export const removeComponent =
  (componentId: string): BuildEdit =>
  (build, stamp) =>
    (wasOnScale(build, componentId)
      ? adding((said) => ({ kind: 'removed', ...said, componentId }))
      : deleteLine(componentId))(build, stamp);

/** New figures from a form. They replace the part's first entry while nothing rests on that. */
export const editComponent =
  (part: Component, measured: Measurement): BuildEdit =>
  (build, stamp) => {
    const { massG, isRelative, cgPositionMm } = measured;
    const isPlaced = typeof cgPositionMm === 'number';
    const isFirstEntry =
      !part.isForOldShape &&
      !wasOnScale(build, part.id) &&
      build.history.filter((line) => isAbout(part.id, line)).length === 1;
    // Small steps in the mass of most of the rocket have to add up, so each gets its own line.
    const mayDrift = cgPositionMm === null && part.massG > (massesOf(build).dry?.massG ?? 0) / 2;
    if (isFirstEntry && !isRelative && !mayDrift)
      return correctLine(part.id, { massG, ...(isPlaced && { cgPositionMm }) })(build);
    if (isRelative || massG !== part.massG) return weighComponent(part.id, measured)(build, stamp);
    return isPlaced ? moveComponent(part.id, cgPositionMm)(build, stamp) : build;
  };

export const NOSE_WEIGHT = 'Nose weight';

/** More of it joins what is in the same place already. */
export const addNoseWeight =
  (weight: PointMass): BuildEdit =>
  (build, stamp) => {
    const earlier = massesOf(build).components.find(
      ({ name, cgPositionMm }) => name === NOSE_WEIGHT && Math.abs(cgPositionMm - weight.cgPositionMm) < 0.01,
    );
    const edit = earlier
      ? weighComponent(earlier.id, { massG: weight.massG, isRelative: true, cgPositionMm: 'same' })
      : addComponent({ name: NOSE_WEIGHT, ...weight, partId: null });
    return edit(build, stamp);
  };

/** Saves a design as it was typed. Edits in a row count as one, so a shape that is put back leaves no trace. */
export const redesign =
  (design: Design): BuildEdit =>
  ({ rocket, history }, { id }) => {
    const last = history.at(-1);
    const line: Line<'reshaped'> =
      last?.kind === 'reshaped' ? last : { kind: 'reshaped', id, from: airframeOf(rocket) };
    const earlier = history.filter((each) => each !== line);
    const isChanged = earlier.length > 0 && !isSameShape(line.from, design);
    return { rocket: { ...rocket, ...design }, history: isChanged ? [...earlier, line] : earlier };
  };

/** "The rocket is the same": the design was mistyped, so positions since the whole weigh-in stand as typed. */
export const forgetReshaping: BuildEdit = (build) => {
  const wholeAt = build.history.map(({ kind }) => kind).lastIndexOf('whole');
  return { ...build, history: build.history.filter(({ kind }, at) => kind !== 'reshaped' || at < wholeAt) };
};

/** "That is all of it", which holds for as long as the dry mass and CG stay as they are. */
export const confirmComplete = (dry: PointMass): BuildEdit =>
  inTurn(
    without(({ kind }) => kind === 'confirmed'),
    adding(({ id }) => ({ kind: 'confirmed', id, massG: dry.massG, cgPositionMm: dry.cgPositionMm })),
  );

export const forgetLoss: BuildEdit = without(({ kind }) => kind === 'lost');

/** Without the motor's own mass. It takes the place of any earlier one, and null only clears that. */
export function weighAtLiftoff(massG: number | null): BuildEdit {
  const clear = without(({ kind }) => kind === 'liftoff');
  return massG === null
    ? clear
    : inTurn(
        clear,
        adding(({ id }) => ({ kind: 'liftoff', id, massG })),
      );
}
