// Format 2 kept each component as it stood, and with each whole-rocket weigh-in a copy of the parts that it had held.
// Here those become one history that gives the same masses, the same differences and the same doubts.
import { mapTable, type Old } from '../old-records';

const sumOf = (masses: Old[]): Old => ({
  massG: masses.reduce((sum, { massG }) => sum + massG, 0),
  momentGMm: masses.reduce((sum, { massG, cgPositionMm }) => sum + massG * cgPositionMm, 0),
});

const CHANGE = { after: null, isChange: true };
const MEASURED = { kind: 'weighed', isRelative: false, isCopied: false, ...CHANGE };

/** Its first entry, and its weigh-ins. */
function linesOf(component: Old, weighIns: Old[]): Old[] {
  const { id, rocketId, name, partId, massG, cgPositionMm, balancedAtG, updatedAt } = component;
  const own = weighIns.filter(({ componentId }) => componentId === id);
  const at = own[0]?.at ?? updatedAt;
  const added = { kind: 'added', id, rocketId, name, partId, massG, cgPositionMm, ...CHANGE, at };
  const weighed = own.map(({ previousMassG, previousCgPositionMm, ...said }) => ({ ...MEASURED, ...said }));
  if (own.length)
    return [{ ...added, massG: own[0].previousMassG, cgPositionMm: own[0].previousCgPositionMm }, ...weighed];
  if (Math.abs(massG / balancedAtG - 1) <= 0.05 + 1e-9) return [added];
  // Its mass was retyped with no weigh-in, and its balance point is older than that.
  const retyped = {
    ...MEASURED,
    id: `${id}-retyped`,
    componentId: id,
    massG,
    cgPositionMm: null,
    isCopied: true,
    at,
  };
  return [{ ...added, massG: balancedAtG }, retyped];
}

/** The components as these lines leave them. */
function listedBy(lines: Old[]): Old[] {
  const parts = new Map<string, Old>();
  for (const { kind, id, componentId = id, massG, cgPositionMm } of lines)
    if (kind === 'added' || kind === 'weighed')
      parts.set(componentId, { massG, cgPositionMm: cgPositionMm ?? parts.get(componentId)?.cgPositionMm });
  return [...parts.values()];
}

/** How many whole-rocket weigh-ins came before each line about a part. No date says when a part was added. */
function placesOf(parts: Old[][], wholes: Old[]): Map<Old, number> {
  const places = new Map<Old, number>();
  let latest = wholes.length;
  for (const [added, ...weighed] of [...parts].reverse()) {
    const holding = wholes.findIndex(
      (whole) =>
        weighed.some(({ at }) => at <= whole.at) ||
        whole.parts.some(
          ({ massG, cgPositionMm }: Old) => massG === added.massG || cgPositionMm === added.cgPositionMm,
        ),
    );
    // The list keeps its order.
    latest = Math.min(latest, holding < 0 ? wholes.length : holding);
    let place = latest;
    places.set(added, place);
    for (const line of weighed) {
      place = Math.max(place, wholes.filter(({ at }) => at < line.at).length);
      places.set(line, place);
    }
  }
  return places;
}

/** The doubts that a rocket had, or that a whole-rocket weigh-in had settled. */
function doubtLines({ weighedAirframe, liftoffExtraG }: Old, id: string, dryG: number, rocket: Old): Old[] {
  const { noseType, noseLength, bodyDiameter, bodyLength, transition } = rocket;
  const { finCount, finRoot, finTip, finSpan, finSweep, finPosition } = rocket;
  // prettier-ignore
  const to = { noseType, noseLength, bodyDiameter, bodyLength, transition, finCount, finRoot, finTip, finSpan, finSweep, finPosition };
  const move = { noseMm: noseLength, noseByMm: 0, tube: { fromMm: 0, toMm: 0 }, tubeByMm: 0, carried: [] };
  // Nothing says whether a mass has changed since. No shape has fins this thin, so going back cannot clear the doubt.
  const from = weighedAirframe && { ...weighedAirframe, finThicknessMm: 0 };
  return [
    ...(from ? [{ kind: 'reshaped', id: `${id}-reshaped`, from, to, move, nozzleMm: null }] : []),
    ...(liftoffExtraG === null
      ? []
      : [{ kind: 'liftoff', id: `${id}-liftoff`, massG: dryG + liftoffExtraG }]),
  ];
}

const migratedLine = (id: string, wholeId: string, { massG, momentGMm }: Old): Old[] =>
  Math.abs(massG) + Math.abs(momentGMm) > 1e-9 ? [{ kind: 'migrated', id, wholeId, massG, momentGMm }] : [];

const negated = (masses: Old[]): Old[] => masses.map((mass) => ({ ...mass, massG: -mass.massG }));

function historyOf(rocket: Old, components: Old[], weighIns: Old[]): Old[] {
  const wholes: Old[] = rocket.wholeWeighIns;
  const parts = components.map((component) => linesOf(component, weighIns));
  const places = placesOf(parts, wholes);
  const order = new Map(weighIns.map(({ id }, at) => [id, at]));
  const partLines = parts.flat().sort((a, b) => (order.get(a.id) ?? -1) - (order.get(b.id) ?? -1));

  const history: Old[] = [];
  const dryG = (last?: Old): number =>
    sumOf([...listedBy(history), ...(last ? [last, ...negated(last.parts)] : [])]).massG;
  for (let place = 0; ; place++) {
    const [last, whole] = [wholes[place - 1], wholes[place]];
    // Where a weigh-in found no mass before it, its parts were all listed afterwards.
    const after = last?.id ?? (whole?.previousMassG === null ? whole.id : null);
    history.push(
      ...partLines.filter((line) => places.get(line) === place).map((line) => ({ ...line, after })),
    );
    if (!whole) return [...history, ...doubtLines(rocket, rocket.id, dryG(last), rocket)];

    const { id, massG, cgPositionMm, previousMassG, isCopied, at } = whole;
    // A liftoff mass with no other mass before it would only give way again.
    const settled = history.length > 0 ? whole.settled : { ...whole.settled, liftoffExtraG: null };
    history.push(
      ...doubtLines(settled, id, dryG(last), rocket),
      ...migratedLine(`${id}-before`, id, { massG: (previousMassG ?? 0) - dryG(last), momentGMm: 0 }),
      { kind: 'whole', id, massG, isRelative: false, cgPositionMm, isCopied, at },
      ...migratedLine(`${id}-since`, id, sumOf([...listedBy(history), ...negated(whole.parts)])),
    );
  }
}

export function rocketTablesOf({ rockets, components, weighIns }: Old): Old {
  const NO_ROCKET = { wholeWeighIns: [], weighedAirframe: null, liftoffExtraG: null };
  // Damage can leave components whose rocket is lost. They are kept for its return.
  const ids = [...new Set([...Object.keys(rockets), ...Object.keys(components)])];
  return {
    rockets: mapTable(rockets, ({ wholeWeighIns, weighedAirframe, liftoffExtraG, ...rocket }) => rocket),
    history: Object.fromEntries(
      ids.map((id) => [id, historyOf(rockets[id] ?? NO_ROCKET, components[id] ?? [], weighIns[id] ?? [])]),
    ),
  };
}
