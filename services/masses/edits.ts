// Every change to a rocket's masses. A component with a history is always what replaying that history gives.
import { toWallTime } from '../dates';
import type { Component, PointMass, WeighIn, WholeWeighIn } from '../records';
import { combinedMass } from '../stability';
import { dryMassOf, less, type Build } from './build';

/** For whatever record an edit makes. */
export interface Stamp {
  id: string;
  now: Date;
}

/** For an edit that is only shown. */
export const PREVIEW: Stamp = { id: '', now: new Date(0) };

export type BuildEdit = (build: Build, stamp: Stamp) => Build;

/** A null balance point is one that was not measured again. */
export type Measurement = Pick<WeighIn, 'massG' | 'cgPositionMm'>;

export type ComponentValues = Pick<Component, 'name' | 'massG' | 'cgPositionMm' | 'partId'>;

export const historyOf = ({ weighIns }: Pick<Build, 'weighIns'>, componentId: string): WeighIn[] =>
  weighIns.filter((weighIn) => weighIn.componentId === componentId);

const pointOf = ({ massG, cgPositionMm }: PointMass): PointMass => ({ massG, cgPositionMm });

const replacing = <T extends { id: string }>(rows: readonly T[], row: T): T[] =>
  rows.map((each) => (each.id === row.id ? row : each));

function replayed(build: Build, component: Component, weighIns: readonly WeighIn[], now: Date): Build {
  const [first] = historyOf(build, component.id);
  const start = first ? { massG: first.previousMassG, cgPositionMm: first.previousCgPositionMm } : component;
  let { massG, cgPositionMm } = start;
  let balancedAtG = massG;
  const history = weighIns.map((weighIn) => {
    if (weighIn.componentId !== component.id) return weighIn;
    const step = { ...weighIn, previousMassG: massG, previousCgPositionMm: cgPositionMm };
    massG = weighIn.massG;
    if (weighIn.cgPositionMm !== null) [cgPositionMm, balancedAtG] = [weighIn.cgPositionMm, massG];
    return step;
  });
  const result = { ...component, massG, cgPositionMm, balancedAtG, updatedAt: now.toISOString() };
  return { ...build, weighIns: history, components: replacing(build.components, result) };
}

/** For an edit that only sets the list right: the whole-rocket weigh-ins that `include` it already had it on the scale. */
export const alreadyWeighed =
  (edit: BuildEdit, includes: (whole: WholeWeighIn) => boolean = () => true): BuildEdit =>
  (build, stamp) => {
    const edited = edit(build, stamp);
    const only = (these: Build, those: Build): Component[] =>
      these.components.filter((each) => !those.components.includes(each));
    const change = [...only(edited, build).map(pointOf), ...less(only(build, edited))];
    const wholeWeighIns = edited.rocket.wholeWeighIns.map((whole) =>
      includes(whole) ? { ...whole, parts: [...whole.parts, ...change] } : whole,
    );
    return { ...edited, rocket: { ...edited.rocket, wholeWeighIns } };
  };

export const weighComponent =
  (component: Component, measured: Measurement): BuildEdit =>
  (build, { id, now }) => {
    const weighIn = {
      id,
      componentId: component.id,
      ...measured,
      previousMassG: 0,
      previousCgPositionMm: 0,
      at: toWallTime(now),
    };
    const weighed = replayed(build, component, [...build.weighIns, weighIn], now);
    const isWholeRocket = build.components.length === 1 && build.rocket.wholeWeighIns.length === 0;
    return isWholeRocket && measured.cgPositionMm !== null ? confirmMasses(weighed) : weighed;
  };

/** With null, deletes it. */
export const correctWeighIn = (
  component: Component,
  weighIn: WeighIn,
  measured: Measurement | null,
): BuildEdit =>
  alreadyWeighed(
    (build, { now }) => {
      const weighIns = measured
        ? replacing(build.weighIns, { ...weighIn, ...measured })
        : build.weighIns.filter(({ id }) => id !== weighIn.id);
      return replayed(build, component, weighIns, now);
    },
    (whole) => whole.at > weighIn.at,
  );

export const addComponent =
  (values: ComponentValues): BuildEdit =>
  (build, { id, now }) => {
    const component = {
      id,
      rocketId: build.rocket.id,
      ...values,
      balancedAtG: values.massG,
      updatedAt: now.toISOString(),
    };
    // No mass had been entered for the old shape.
    const base = dryMassOf(build.rocket, build.components) ? build : confirmMasses(build);
    return { ...base, components: [...build.components, component] };
  };

/** Once a component has a history, a new mass joins it, and a new balance point corrects its last line. */
export const editComponent =
  (component: Component, values: ComponentValues, stillBalances = false): BuildEdit =>
  (build, stamp) => {
    const { massG, cgPositionMm, name, partId } = values;
    const isBalanced = stillBalances || cgPositionMm !== component.cgPositionMm;
    const isSameMass = massG === component.massG;
    if (isSameMass && !isBalanced && name === component.name && partId === component.partId) return build;

    const latest = historyOf(build, component.id).at(-1);
    const balancedAtG = isBalanced ? massG : component.balancedAtG;
    const edited = { ...component, ...values, balancedAtG, updatedAt: stamp.now.toISOString() };
    if (!latest || (isSameMass && !isBalanced))
      return { ...build, components: replacing(build.components, edited) };
    if (isSameMass)
      return replayed(build, edited, replacing(build.weighIns, { ...latest, cgPositionMm }), stamp.now);
    return weighComponent(edited, { massG, cgPositionMm: isBalanced ? cgPositionMm : null })(build, stamp);
  };

export const removeComponent =
  (componentId: string): BuildEdit =>
  (build) => ({
    ...build,
    components: build.components.filter(({ id }) => id !== componentId),
    weighIns: build.weighIns.filter((weighIn) => weighIn.componentId !== componentId),
  });

const NOSE_WEIGHT = 'Nose weight';

/** More of it joins what is in the nose already. */
export const addNoseWeight =
  (weight: PointMass): BuildEdit =>
  (build, stamp) => {
    const earlier = build.components.find(
      ({ name, cgPositionMm }) => name === NOSE_WEIGHT && cgPositionMm <= build.rocket.noseLength,
    );
    const together = earlier && combinedMass([earlier, weight]);
    const edit = together
      ? editComponent(earlier, { name: NOSE_WEIGHT, ...together, partId: earlier.partId }, true)
      : addComponent({ name: NOSE_WEIGHT, ...weight, partId: null });
    return edit(build, stamp);
  };

/** It settles what a changed shape or a weighed liftoff mass had left in doubt. */
export const weighWhole =
  (measured: PointMass): BuildEdit =>
  (build, { id, now }) => {
    const { weighedAirframe, liftoffExtraG, wholeWeighIns } = build.rocket;
    const whole: WholeWeighIn = {
      id,
      ...measured,
      parts: build.components.map(pointOf),
      previousMassG: dryMassOf(build.rocket, build.components)?.massG ?? null,
      settled: { weighedAirframe, liftoffExtraG },
      isCopied: false,
      at: toWallTime(now),
    };
    const rocket = {
      ...build.rocket,
      wholeWeighIns: [...wholeWeighIns, whole],
      weighedAirframe: null,
      liftoffExtraG: null,
    };
    return { ...build, rocket };
  };

/** With null, deletes it, and the doubts that it had settled come back. */
export const correctWholeWeighIn =
  (whole: WholeWeighIn, measured: PointMass | null): BuildEdit =>
  (build) => {
    const { rocket } = build;
    const at = rocket.wholeWeighIns.findIndex(({ id }) => id === whole.id);
    const [next, ...later] = rocket.wholeWeighIns.slice(at + 1);
    const doubts = (known: WholeWeighIn['settled']): WholeWeighIn['settled'] => ({
      weighedAirframe: (measured ? null : whole.settled.weighedAirframe) ?? known.weighedAirframe,
      liftoffExtraG: known.liftoffExtraG ?? (measured ? null : whole.settled.liftoffExtraG),
    });
    const massG = measured?.massG ?? whole.previousMassG;
    const wholeWeighIns = [
      ...rocket.wholeWeighIns.slice(0, at),
      ...(measured ? [{ ...whole, ...measured }] : []),
      ...(next
        ? [
            {
              ...next,
              settled: doubts(next.settled),
              previousMassG: massG && next.previousMassG && next.previousMassG + massG - whole.massG,
            },
          ]
        : []),
      ...later,
    ];
    return { ...build, rocket: { ...rocket, wholeWeighIns, ...(next ? {} : doubts(rocket)) } };
  };

export const confirmMasses = (build: Build): Build =>
  build.rocket.weighedAirframe ? { ...build, rocket: { ...build.rocket, weighedAirframe: null } } : build;
