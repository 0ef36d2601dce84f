// Reads a history of format 3 line by line, as release 1.2 did. It must not follow the live code.
import { isSameShape } from '@/services/airframe';
import type { Airframe } from '@/services/records';
import type { Old } from '../old-records';
import { Ledger } from './format-three-ledger';

const isSameMass = (a: Old, b: Old | null): boolean =>
  b !== null && Math.abs(a.massG - b.massG) + Math.abs(a.cgPositionMm - b.cgPositionMm) < 0.01;

export class OldReading {
  readonly ledger = new Ledger();
  wholeId: string | null = null;
  liftoffExtraG: number | null = null;
  /** The shape and the dry mass before a change of shape that is still in doubt. */
  beforeReshape: { shape: Airframe; dry: Old } | null = null;
  private confirmedWhole: Old | null = null;
  private isLiftoffAlone = false;
  private isUnanswered = false;
  private isLost = false;

  constructor(private readonly history: Old[]) {}

  read(line: Old): void {
    const { ledger } = this;
    if (line.kind === 'whole') this.weighWhole(line);
    else if (line.kind === 'reshaped') this.reshape(line);
    else if (line.kind === 'confirmed') this.confirm(line);
    else if (line.kind === 'lost') this.isLost = true;
    else if (line.kind === 'liftoff') {
      this.liftoffExtraG = line.massG - ledger.sum.massG;
      this.isLiftoffAlone = !this.wholeId && ledger.parts.size === 0;
    } else if (line.kind !== 'migrated') this.describePart(line);
    else if (this.history.some(({ id }) => id === line.wholeId))
      ledger.addToRemainder(line.massG, line.momentGMm);

    if (this.isLiftoffAlone && (line.kind === 'added' || line.kind === 'whole'))
      Object.assign(this, { liftoffExtraG: null, isLiftoffAlone: false });
  }

  /** A part that is most of the rocket, and over 5 % off the mass at which it was balanced. */
  get unbalancedParts(): Old[] {
    const { parts, sum } = this.ledger;
    return [...parts.values()].filter(
      ({ massG, balancedAtG }) => balancedAtG > sum.massG - massG && Math.abs(massG / balancedAtG - 1) > 0.05,
    );
  }

  /** "The masses are right" was said of a list that looked incomplete, and still held. */
  isConfirmedComplete(lengthMm: number): boolean {
    const [{ dry }, said] = [this.ledger, this.confirmedWhole];
    return Boolean(
      dry &&
      said &&
      dry.massG >= 0.95 * said.massG &&
      dry.cgPositionMm >= said.cgPositionMm - 0.05 * lengthMm,
    );
  }

  /** It is in doubt for a reason that the lines of format 4 do not show. */
  hasOtherDoubt(noseMm: number, lengthMm: number): boolean {
    const { dry } = this.ledger;
    if (!dry) return this.isLost;
    const balancesInNose = dry.cgPositionMm < noseMm && dry.cgPositionMm >= lengthMm / 5;
    const looksPartial = balancesInNose || this.restsOnDeletedWhole();
    return this.isLost || this.isUnanswered || (looksPartial && !this.isConfirmedComplete(lengthMm));
  }

  private restsOnDeletedWhole(): boolean {
    const { history, ledger } = this;
    if (history.some((line) => line.kind === 'whole' && !line.isRelative)) return false;
    const first = history.find(({ kind, id }) => kind === 'whole' || ledger.parts.has(id));
    return (
      first?.kind !== 'added' ||
      first.after !== null ||
      history.some((line) => line.kind === 'removed' && !line.isChange)
    );
  }

  private weighWhole({ id, massG, isRelative, cgPositionMm }: Old): void {
    this.ledger.weighWhole({ massG: massG + (isRelative ? this.ledger.sum.massG : 0), cgPositionMm });
    Object.assign(this, {
      wholeId: id,
      beforeReshape: null,
      liftoffExtraG: null,
      isUnanswered: false,
      isLost: false,
    });
  }

  private describePart(line: Old): void {
    const { ledger, wholeId } = this;
    const wasOnScale = wholeId !== null && !line.isChange;
    const isAboutDeletedWhole = wasOnScale && line.after !== wholeId;
    this.isUnanswered ||= isAboutDeletedWhole;
    if (line.kind === 'added') return ledger.add(line, wasOnScale && !isAboutDeletedWhole);
    const part = ledger.parts.get(line.componentId);
    if (!part) return;
    if (line.kind !== 'removed') return this.restate(part, line);
    ledger.remove(part, wasOnScale);
    if (!wholeId && ledger.parts.size === 0) this.liftoffExtraG = null;
  }

  private restate(part: Old, line: Old): void {
    const { isRelative = false } = line;
    const massG = line.kind === 'moved' ? part.massG : line.massG + (isRelative ? part.massG : 0);
    const cgPositionMm = typeof line.cgPositionMm === 'number' ? line.cgPositionMm : part.cgPositionMm;
    if (part.onScale && line.after === null && (!isRelative || cgPositionMm !== part.cgPositionMm))
      this.isUnanswered = true;
    if (!line.isChange) this.ledger.remeasure(part, { massG: isRelative ? part.massG : massG, cgPositionMm });
    if (line.isChange || isRelative) this.ledger.change(part, { massG, cgPositionMm }, isRelative);
    if (line.cgPositionMm === null) return;
    part.balancedAtG = massG;
    if (line.kind === 'weighed' && !this.wholeId && this.ledger.parts.size === 1) this.beforeReshape = null;
  }

  private reshape({ from, to, move }: Old): void {
    const { dry } = this.ledger;
    this.beforeReshape ??= dry && { shape: from, dry };
    this.ledger.reshape(move);
    const before = this.beforeReshape;
    if (before && isSameShape(before.shape, to) && isSameMass(before.dry, this.ledger.dry))
      this.beforeReshape = null;
  }

  private confirm(line: Old): void {
    if (line.doubt === 'partial') this.confirmedWhole = line;
    else if (!isSameMass(line, this.ledger.dry)) return;
    else if (line.doubt === 'reshaped') this.beforeReshape = null;
    else if (line.doubt === 'unanswered') this.isUnanswered = false;
    else this.isLost = false;
  }
}
