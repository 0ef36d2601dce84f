import { instantNow, toDate, toWallTime } from '@/services/dates';
import { mapTable, withFields, type Old } from './old-records';
import { releasedMotor } from './released-motors';

/** Format 1 kept the weighed liftoff mass itself. */
function liftoffExtraOf({ id, selectedMotorId, liftoffMassOverrideG }: Old, old: Old): number | null {
  const motor =
    liftoffMassOverrideG === null ? null : (old.motors[selectedMotorId] ?? releasedMotor(selectedMotorId));
  const partsG = (old.components[id] ?? []).reduce((sum: number, { massG }: Old) => sum + massG, 0);
  return motor ? liftoffMassOverrideG - partsG - motor.totalMassG : null;
}

const historyOf = (component: Old, old: Old): Old[] =>
  (old.weighIns[component.rocketId] ?? []).filter(({ componentId }: Old) => componentId === component.id);

/** Format 1 recorded no weigh-in for a mass that was typed into the component's own form. */
function missingWeighIn(component: Old, old: Old): Old[] {
  const { id: componentId, massG, cgPositionMm, updatedAt } = component;
  const previousMassG = historyOf(component, old).at(-1)?.massG ?? massG;
  if (previousMassG === massG) return [];
  return [
    {
      id: `${componentId}-edited`,
      componentId,
      massG,
      cgPositionMm,
      previousMassG,
      previousCgPositionMm: cgPositionMm,
      at: toWallTime(toDate(updatedAt)),
    },
  ];
}

function weighInsOf(rocketId: string, old: Old): Old[] {
  const components: Old[] = old.components[rocketId] ?? [];
  const positionOf = (componentId: string): number =>
    components.find(({ id }) => id === componentId)?.cgPositionMm ?? 0;
  return [
    ...old.weighIns[rocketId].map((weighIn: Old) => ({
      ...weighIn,
      cgPositionMm: null,
      previousCgPositionMm: positionOf(weighIn.componentId),
    })),
    ...components.flatMap((component) => missingWeighIn(component, old)),
  ];
}

function rocketOf({ liftoffMassOverrideG, ...rocket }: Old, old: Old): Old {
  return {
    ...rocket,
    finThicknessMm: null,
    finEdge: 'square',
    finish: 'painted',
    delay: null,
    electronicEjection: false,
    mountLengthMm: null,
    largestClass: null,
    dragFrom: rocket.cd === 0.75 ? 'shape' : 'fixed',
    liftoffExtraG: liftoffExtraOf({ ...rocket, liftoffMassOverrideG }, old),
    wholeWeighIns: [],
    weighedAirframe: null,
  };
}

const housekeepingOf = ({ pickingForRocketId: rocketId, ...kept }: Old): Old => ({
  ...kept,
  picking: rocketId ? { rocketId, noteId: null, isCamera: false, since: instantNow() } : null,
  imports: {},
  restoredFrom: null,
  knowsHowToKeep: false,
});

export const toFormatTwo = (old: Old): Old => ({
  ...old,
  rockets: mapTable(old.rockets, (rocket) => rocketOf(rocket, old)),
  components: withFields(old.components, (component) => ({
    balancedAtG: missingWeighIn(component, old).length
      ? component.massG
      : (historyOf(component, old)[0]?.previousMassG ?? component.massG),
  })),
  weighIns: mapTable(old.weighIns, (_, rocketId) => weighInsOf(rocketId, old)),
  log: withFields(old.log, () => ({ noteId: null, fingerprint: null })),
  drafts: mapTable(old.drafts, (draft, rocketId) => [
    { ...draft, id: `${rocketId}-draft`, isNew: true, at: draft.at ?? toWallTime(new Date()) },
  ]),
  motors: withFields(old.motors, () => ({ isHybrid: false })),
  runs: withFields(old.runs, () => ({ ranWith: null })),
  settings: { ...old.settings, site: { elevationM: 0, temperatureC: null } },
  housekeeping: housekeepingOf(old.housekeeping),
});
