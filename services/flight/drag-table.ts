// A rocket's Cd by speed and altitude at one field. Each cell is worked out when a flight first reaches it.
import { CEILING_M, type Air } from './atmosphere';
import { totalCd, type Drag, type DragParts } from './drag';

export type CdAt = (speedMs: number, altitudeM: number) => number;

// Within a layer, the speed of sound changes by 0.3 %.
const LAYER_M = 250;
const LAST_LAYER = CEILING_M / LAYER_M;
const COLUMN_MS = 4;
const LAST_COLUMN = 600;

export const dragPartsAt = (drag: Drag, air: Air, speedMs: number, altitudeM: number): DragParts =>
  drag.partsAt(speedMs / air.soundMsAt(altitudeM), (speedMs * drag.lengthM) / air.viscosityAt(altitudeM));

function tabulate(drag: Drag, air: Air): CdAt {
  const layers: Float32Array[] = [];
  const fill = (layer: number, column: number): number => {
    layers[layer][column] = totalCd(dragPartsAt(drag, air, column * COLUMN_MS, (layer + 0.5) * LAYER_M));
    return layers[layer][column];
  };
  return (speedMs, altitudeM) => {
    const height = altitudeM * (1 / LAYER_M);
    const layer = height < LAST_LAYER ? height | 0 : LAST_LAYER;
    const cells = (layers[layer] ??= new Float32Array(LAST_COLUMN + 2));
    const place = speedMs < LAST_COLUMN * COLUMN_MS ? speedMs * (1 / COLUMN_MS) : LAST_COLUMN;
    const column = place | 0;
    const slower = cells[column] || fill(layer, column);
    return slower + (place - column) * ((cells[column + 1] || fill(layer, column + 1)) - slower);
  };
}

const tables = new WeakMap<Drag, { air: Air; cdAt: CdAt }>();

export function cdTableOf(cd: number | Drag, air: Air): CdAt {
  if (typeof cd === 'number') return () => cd;
  let table = tables.get(cd);
  if (table?.air !== air) tables.set(cd, (table = { air, cdAt: tabulate(cd, air) }));
  return table.cdAt;
}
