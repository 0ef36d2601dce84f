import type { Line } from '../records';
import type { Build } from './build';
import { isAbout } from './edits';

/** A line that holds a figure which the user typed. */
export type CorrectableLine = Line<'added' | 'weighed' | 'moved' | 'whole'>;

/** Those of one component, or else of the whole rocket, oldest first. */
export const correctableLines = ({ history }: Build, componentId?: string): CorrectableLine[] =>
  history.filter((line): line is CorrectableLine =>
    componentId === undefined ? line.kind === 'whole' : line.kind !== 'removed' && isAbout(componentId, line),
  );
