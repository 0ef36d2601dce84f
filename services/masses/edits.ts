// Every edit adds, corrects or deletes a line of the history. None works out a mass.
import { toWallTime } from '../dates';
import type { Design } from '../new-rocket';
import type { Confirmable, Line, PointMass } from '../records';
import { massesOf, type Build, type BuildEdit, type Stamp } from './build';
import type { Component } from './ledger';

export type Measurement = Pick<Line<'weighed'>, 'massG' | 'isRelative' | 'cgPositionMm'>;

export type ComponentValues = Pick<Component, 'name' | 'massG' | 'cgPositionMm' | 'partId'>;

const adding =
  (lineOf: (build: Build, stamp: Stamp) => Line): BuildEdit =>
  (build, stamp) => ({ ...build, history: [...build.history, lineOf(build, stamp)] });

const without =
  (isUnwanted: (line: Line) => boolean) =>
  (build: Build): Build => ({ ...build, history: build.history.filter((line) => !isUnwanted(line)) });

/** A new figure for a part that came after the whole-rocket weigh-in says nothing of that weigh-in. */
function said(
  build: Build,
  { id, now }: Stamp,
  isChange: boolean,
  restatedId?: string,
): Omit<Line<'removed'>, 'kind' | 'componentId'> {
  const { whole, components } = massesOf(build);
  const isUnasked = components.some((part) => part.id === restatedId && !part.onScale);
  return { id, after: whole && !isUnasked ? whole.id : null, isChange, at: toWallTime(now) };
}

export const isAbout = (componentId: string, line: Line): boolean =>
  ('componentId' in line ? line.componentId : line.id) === componentId;

export const deleteLine = (id: string): BuildEdit => without((line) => line.id === id);

export const correctLine =
  <Corrected extends Line>(id: string, changes: Partial<Corrected>) =>
  (build: Build): Build => ({
    ...build,
    history: build.history.map((line) => (line.id === id ? { ...line, ...changes } : line)),
  });

export const addComponent = (values: ComponentValues, isChange = true): BuildEdit =>
  adding((build, stamp) => ({
    kind: 'added',
    rocketId: build.rocket.id,
    ...values,
    ...said(build, stamp, isChange),
  }));

export const weighComponent = (componentId: string, measured: Measurement, isChange = true): BuildEdit =>
  adding((build, stamp) => ({
    kind: 'weighed',
    componentId,
    ...measured,
    isCopied: false,
    ...said(build, stamp, isChange, componentId),
  }));

export const moveComponent = (componentId: string, cgPositionMm: number, isChange = true): BuildEdit =>
  adding((build, stamp) => ({
    kind: 'moved',
    componentId,
    cgPositionMm,
    ...said(build, stamp, isChange, componentId),
  }));

export const weighWhole = (measured: PointMass & { isRelative?: boolean }): BuildEdit =>
  adding((_, { id, now }) => ({
    kind: 'whole',
    id,
    isRelative: false,
    ...measured,
    isCopied: false,
    at: toWallTime(now),
  }));

/** Saves a design as it was typed. */
export const redesign =
  (design: Design): BuildEdit =>
  (build) => ({ ...build, rocket: { ...build.rocket, ...design } });

const linesAfter = ({ history }: Build, id: string): Line[] =>
  history.slice(history.findIndex((line) => line.id === id) + 1);

/** It was said of the rocket's mass as that stood then. */
const restsOnTheSum = ({ kind }: Line): boolean => kind === 'liftoff' || kind === 'confirmed';

/** Its lines go with it, unless a later one rests on them. */
export const removeComponent =
  (componentId: string, isChange = true): BuildEdit =>
  (build, stamp) =>
    massesOf(build).whole || linesAfter(build, componentId).some(restsOnTheSum)
      ? adding(() => ({ kind: 'removed', componentId, ...said(build, stamp, isChange) }))(build, stamp)
      : without((line) => isAbout(componentId, line))(build);

/** Nothing has been said since that rests on what was first entered for it. */
const isFirstEntry = (build: Build, { id, onScale }: Component): boolean =>
  !onScale &&
  !linesAfter(build, id).some((line) => isAbout(id, line) || line.kind === 'reshaped' || restsOnTheSum(line));

/** The component's own form. It corrects a first entry, and adds to a history. */
export const editComponent =
  (
    part: Component,
    { name, partId, ...measured }: Measurement & Pick<Component, 'name' | 'partId'>,
    isChange = true,
  ): BuildEdit =>
  (build, stamp) => {
    const named = correctLine(part.id, { name, partId })(build);
    const { massG, isRelative } = measured;
    const cgPositionMm =
      typeof measured.cgPositionMm === 'number' ? measured.cgPositionMm : part.cgPositionMm;
    // Small steps in most of the rocket must add up, until it is balanced again.
    const mayDrift = measured.cgPositionMm === null && part.massG > (massesOf(build).dry?.massG ?? 0) / 2;
    if (isRelative || massG !== part.massG)
      return !isRelative && !mayDrift && isFirstEntry(build, part)
        ? correctLine(part.id, { massG, cgPositionMm })(named)
        : weighComponent(part.id, measured, isChange)(named, stamp);
    if (cgPositionMm === part.cgPositionMm) return named;
    return isFirstEntry(build, part)
      ? correctLine(part.id, { cgPositionMm })(named)
      : moveComponent(part.id, cgPositionMm, isChange)(named, stamp);
  };

const NOSE_WEIGHT = 'Nose weight';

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

export const confirmMasses = (doubt: Confirmable): BuildEdit =>
  adding((build, { id }) => ({
    kind: 'confirmed',
    id,
    doubt,
    massG: 0,
    cgPositionMm: 0,
    ...massesOf(build).dry,
  }));

/** Without the motor's own mass. It takes the place of any earlier one, and null only clears that. */
export const weighAtLiftoff =
  (massG: number | null): BuildEdit =>
  (build, stamp) => {
    const cleared = without(({ kind }) => kind === 'liftoff')(build);
    return massG === null
      ? cleared
      : adding(() => ({ kind: 'liftoff', id: stamp.id, massG }))(cleared, stamp);
  };
