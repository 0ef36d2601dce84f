// The records that the app stores. Lengths are in mm and masses in g; positions run from the nose tip.

/** An ISO 8601 instant. */
export type Instant = string;
/** Wall-clock time with no zone (`2026-11-14T23:30:00.000`), so that it stays on its day wherever it is read. */
export type WallTime = string;

export const NOSE_TYPES = ['conical', 'ogive', 'parabolic', 'elliptical'] as const;
export type NoseType = (typeof NOSE_TYPES)[number];

export interface Transition {
  foreD: number;
  aftD: number;
  length: number;
  position: number;
}

export interface Airframe {
  noseType: NoseType;
  noseLength: number;
  bodyDiameter: number;
  bodyLength: number;
  finCount: number;
  finRoot: number;
  finTip: number;
  finSpan: number;
  finSweep: number;
  finPosition: number;
  transition: Transition | null;
}

export interface Rocket extends Airframe {
  id: string;
  name: string;
  selectedMotorId: string | null;
  /** The motor's own CG. Null is flush with the tail. */
  motorPosition: number | null;
  /** The diameter that the motor picker lists. Null lists all that fit. */
  mountDiameterMm: number | null;
  cd: number;
  railLength: number;
  liftoffMassOverrideG: number | null;
  coverEntryId: string | null;
  lastStage: Stage | null;
  lastExportAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface PointMass {
  massG: number;
  cgPositionMm: number;
}

export interface Component extends PointMass {
  id: string;
  rocketId: string;
  name: string;
  partId: string | null;
  updatedAt: Instant;
}

export interface WeighIn {
  id: string;
  componentId: string;
  massG: number;
  previousMassG: number;
  at: WallTime;
}

export const IMPULSE_CLASSES = [
  'A',
  'B',
  'C',
  'D',
  'E',
  'F',
  'G',
  'H',
  'I',
  'J',
  'K',
  'L',
  'M',
  'N',
  'O',
] as const;
export type ImpulseClass = (typeof IMPULSE_CLASSES)[number];

/** Seconds and newtons. */
export interface ThrustPoint {
  t: number;
  n: number;
}

export interface Motor {
  id: string;
  source: 'bundled' | 'custom';
  manufacturer: string;
  designation: string;
  commonName: string;
  impulseClass: ImpulseClass;
  diameterMm: number;
  lengthMm: number;
  totalImpulseNs: number;
  avgThrustN: number;
  burnTimeS: number;
  propMassG: number;
  totalMassG: number;
  /** As sold: seconds, `P` for plugged, or `S`, `M` and `L`. */
  delays: string[];
  availability: 'regular' | 'discontinued';
  curve: ThrustPoint[];
}

export const PART_CATEGORIES = ['tube', 'fin', 'nose', 'motor', 'parachute', 'wadding', 'other'] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

export interface Part {
  id: string;
  category: PartCategory;
  name: string;
  quantity: number;
  minQuantity: number;
  notes: string;
}

export const STAGES = [
  'planning',
  'airframe',
  'fins',
  'motor mount',
  'recovery',
  'finishing',
  'flight',
  'repair',
] as const;
export type Stage = (typeof STAGES)[number];

export interface PixelSize {
  width: number;
  height: number;
}

export interface LogEntry {
  id: string;
  rocketId: string;
  kind: 'note' | 'photo';
  /** The note, or the photo's caption. */
  text: string | null;
  /** Relative to the document folder, whose path changes with app updates. */
  photoUri: string | null;
  photoSize: PixelSize | null;
  stage: Stage | null;
  at: WallTime;
}

export interface NoteDraft {
  text: string;
  stage: Stage | null;
  /** Null is the moment of saving. */
  at: WallTime | null;
}

export const STEP_GROUPS = ['igniter', 'recovery', 'range', 'other'] as const;
export type StepGroup = (typeof STEP_GROUPS)[number];

export interface ChecklistStep {
  id: string;
  text: string;
  group: StepGroup;
  required: boolean;
  order: number;
}

export interface ChecklistTemplate {
  id: string;
  name: string;
  steps: ChecklistStep[];
}

export const RUN_STATES = ['in_progress', 'complete', 'abandoned'] as const;

export interface ChecklistRun {
  id: string;
  templateId: string;
  rocketId: string;
  /** The template's name and steps as they were at the start. */
  name: string;
  steps: ChecklistStep[];
  ticked: string[];
  state: (typeof RUN_STATES)[number];
  startedAt: Instant;
  finishedAt: Instant | null;
}

export type UnitSystem = 'metric' | 'imperial';

export interface Settings {
  units: UnitSystem;
  remindersOn: boolean;
  /** HH:mm */
  reminderTime: string;
}

export interface ReminderHistory {
  /** When the first of the scheduled reminders is due. */
  nextAt: WallTime | null;
  /** The last day (yyyy-MM-dd) on which one was shown. */
  lastDay: string | null;
}
