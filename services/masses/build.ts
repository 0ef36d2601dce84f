import type { Line, Rocket } from '../records';
import { replay, type Masses } from './replay';

/** A rocket with all that was said of its mass. Edits are functions from one to the next, so a form can preview them. */
export interface Build {
  rocket: Rocket;
  history: readonly Line[];
}

/** For whatever line an edit adds. */
export interface Stamp {
  id: string;
  now: Date;
}

/** For an edit that is only shown. */
export const PREVIEW: Stamp = { id: 'preview', now: new Date(0) };

export type BuildEdit = (build: Build, stamp: Stamp) => Build;

export const massesOf = ({ rocket, history }: Build): Masses => replay(history, rocket);
