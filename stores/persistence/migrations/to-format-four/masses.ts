// Format 3 stored how each change of length moved the masses, and whether each new figure was a change or a better
// measurement. Format 4 has neither, so ordinary lines are added wherever the rocket would otherwise differ.
import { airframeOf, overallLength } from '@/services/airframe';
import type { Airframe } from '@/services/records';
import { mapTable, type Old } from '../old-records';
import { OldReading } from './format-three-history';

const NEGLIGIBLE = 1e-9;

class Translation {
  readonly lines: Old[] = [];
  private readonly old: OldReading;
  /** Where the new lines so far put each part. */
  private readonly positions = new Map<string, number>();
  /** The dry mass less the listed parts, as the new lines so far give it. */
  private unlisted = { massG: 0, momentGMm: 0 };
  private at = '1970-01-01T00:00:00.000';

  /** Damage can leave a history whose rocket is lost, and so has no `shape`. */
  constructor(
    history: Old[],
    private readonly rocketId: string,
    private readonly shape: Airframe | undefined,
  ) {
    this.old = new OldReading(history);
    for (const { after, isChange, ...line } of history) {
      const read = (): void => this.old.read({ ...line, after, isChange });
      this.at = line.at ?? this.at;
      if (line.kind === 'whole') this.weighWhole(line, read);
      else if (!isChange && this.canGoBeforeWhole(line)) this.putBeforeWhole(line, read);
      else {
        read();
        this.copy(line);
      }
    }
    this.finish();
  }

  private copy(line: Old): void {
    const { ledger, wholeId } = this.old;
    if (line.kind === 'added') {
      const isIncluded = ledger.parts.get(line.id)!.onScale !== null;
      this.lines.push({ ...line, includedIn: isIncluded ? wholeId : null });
      if (isIncluded) this.takeFromUnlisted(line);
    } else if ('componentId' in line) this.lines.push(line);
    else return;
    if (typeof line.cgPositionMm === 'number')
      this.positions.set(line.componentId ?? line.id, line.cgPositionMm);
  }

  private weighWhole({ isRelative, ...line }: Old, read: () => void): void {
    const { old } = this;
    this.catchUp(line.id);
    // A first weigh-in of format 2 can show a difference from a mass that the listed parts no longer add up to.
    const unlistedG = old.wholeId ? 0 : old.ledger.unlisted.massG;
    read();
    this.lines.push({ ...line, massG: isRelative ? old.ledger.sum.massG : line.massG, motor: null });
    this.unlisted = old.ledger.unlisted;
    this.addToMassBeforeWhole(`${line.id}-before`, unlistedG);
  }

  private get wholeAt(): number {
    return this.lines.findIndex(({ id }) => id === this.old.wholeId);
  }

  /** It describes a part as it was on the scale, and nothing else has been said of that part since. */
  private canGoBeforeWhole({ componentId, isRelative }: Old): boolean {
    const part = this.old.ledger.parts.get(componentId);
    if (!part?.onScale || isRelative || this.positions.get(componentId) !== part.cgPositionMm) return false;
    return this.lines.slice(this.wholeAt).every((line) => (line.componentId ?? line.id) !== componentId);
  }

  /** Ahead of the whole weigh-in it changes nothing, and so it can be corrected or deleted without a trace. */
  private putBeforeWhole(line: Old, read: () => void): void {
    const { parts } = this.old.ledger;
    const before = { ...parts.get(line.componentId) };
    read();
    const after = parts.get(line.componentId) ?? { ...before, massG: 0 };
    this.lines.splice(this.wholeAt, 0, line);
    this.positions.set(line.componentId, after.cgPositionMm);
    this.takeFromUnlisted({ ...before, massG: -before.massG });
    this.takeFromUnlisted(after);
    this.addToMassBeforeWhole(`${line.id}-before`, before.massG - after.massG);
  }

  /** So that the whole weigh-in shows the gain that it showed in release 1.2. */
  private addToMassBeforeWhole(id: string, massG: number): void {
    if (Math.abs(massG) <= NEGLIGIBLE) return;
    const { added, removed } = this.filler(
      id,
      { massG, cgPositionMm: this.lines[this.wholeAt].cgPositionMm },
      null,
    );
    this.lines.splice(this.wholeAt, 0, added);
    this.lines.push(removed);
    this.takeFromUnlisted(added);
  }

  private takeFromUnlisted({ massG, cgPositionMm }: Old): void {
    this.unlisted.massG -= massG;
    this.unlisted.momentGMm -= massG * cgPositionMm;
  }

  /** A part with no name, which no list shows since it is removed again. */
  private filler(id: string, mass: Old, includedIn: string | null): { added: Old; removed: Old } {
    const { rocketId, at } = this;
    return {
      added: { kind: 'added', id, rocketId, name: '', partId: null, ...mass, includedIn, at },
      removed: { kind: 'removed', id: `${id}-removed`, componentId: id, at },
    };
  }

  /** Adds the lines that give the parts, the dry mass, the CG and the doubt about the shape that release 1.2 had here. */
  private catchUp(id: string): void {
    const { ledger, wholeId, beforeReshape } = this.old;
    for (const part of ledger.parts.values()) {
      if (this.positions.get(part.id) === part.cgPositionMm) continue;
      this.positions.set(part.id, part.cgPositionMm);
      this.lines.push({
        kind: 'moved',
        id: `${id}-${part.id}`,
        componentId: part.id,
        cgPositionMm: part.cgPositionMm,
        at: this.at,
      });
    }

    const excessG = this.unlisted.massG - ledger.unlisted.massG;
    const excessGMm = this.unlisted.momentGMm - ledger.unlisted.momentGMm;
    if (wholeId && Math.abs(excessG) + Math.abs(excessGMm) / 1000 > NEGLIGIBLE) {
      // A moment with no mass is carried by a mass too small to matter.
      const massG = Math.abs(excessG) > NEGLIGIBLE ? excessG : NEGLIGIBLE;
      const { added, removed } = this.filler(
        `${id}-since`,
        { massG, cgPositionMm: excessGMm / massG },
        wholeId,
      );
      this.lines.push(added, removed);
      this.takeFromUnlisted(added);
    }

    // Today's lengths move nothing, and no shape has fins this thin, so the doubt stands.
    const from = beforeReshape && { ...airframeOf(this.shape ?? beforeReshape.shape), finThicknessMm: 0 };
    if (from) this.lines.push({ kind: 'reshaped', id: `${id}-reshaped`, from });
  }

  private finish(): void {
    const { old, rocketId, shape } = this;
    const { dry } = old.ledger;
    // A line that places a part also counts as balancing it.
    const hidesDoubt = old.unbalancedParts.some(
      ({ id, cgPositionMm }) => this.positions.get(id) !== cgPositionMm,
    );
    this.catchUp(rocketId);

    const liftoffG = (dry?.massG ?? 0) + (old.liftoffExtraG ?? NaN);
    const lengthMm = shape ? overallLength(shape) : 0;
    if (old.isConfirmedComplete(lengthMm))
      this.lines.push({ kind: 'confirmed', id: `${rocketId}-confirmed`, ...dry });
    if (hidesDoubt || liftoffG <= 0 || old.hasOtherDoubt(shape?.noseLength ?? 0, lengthMm))
      this.lines.push({ kind: 'lost', id: `${rocketId}-lost` });
    if (liftoffG > 0) this.lines.push({ kind: 'liftoff', id: `${rocketId}-liftoff`, massG: liftoffG });
  }
}

export const migrateMasses = (old: Old): Old => ({
  ...old,
  history: mapTable(
    old.history,
    (lines, rocketId) => new Translation(lines as Old[], rocketId, old.rockets[rocketId]).lines,
  ),
});
