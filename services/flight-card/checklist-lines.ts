import { runDate, runStatus } from '../checklists';
import type { Loadout } from '../loadout';
import { isUnchanged } from '../ran-with';
import type { ChecklistRun } from '../records';
import { shorten } from '../text';
import type { Format } from '../units';

const MAX_CHECKLISTS = 5;

/** Unfinished runs and those of a changed rocket come first, so that one page always has room for them. */
export function checklistLines(loadout: Loadout, runs: readonly ChecklistRun[], format: Format): string[] {
  if (runs.length === 0) return ['Not run for this rocket'];
  const vouches = (run: ChecklistRun): boolean =>
    run.state === 'complete' && isUnchanged(run.ranWith, loadout);
  const circumstances = ({ ranWith }: ChecklistRun): string => {
    if (!ranWith) return '. Its motor was not noted, and the rocket may have changed since.';
    const motor = `, with ${shorten(ranWith.motor ?? 'no motor', 40)}.`;
    return isUnchanged(ranWith, loadout) ? motor : `${motor} The rocket has changed since.`;
  };
  const ordered = [...runs].sort((a, b) => Number(vouches(a)) - Number(vouches(b)));
  const lines = ordered
    .slice(0, MAX_CHECKLISTS)
    .map(
      (run) => `${run.name}: ${runStatus(run)}, ${format.when('date', runDate(run))}${circumstances(run)}`,
    );
  const rest = ordered.slice(MAX_CHECKLISTS);
  return rest.length
    ? [
        ...lines,
        `And ${rest.length} more, of which ${rest.filter(vouches).length} complete for the rocket as it is now.`,
      ]
    : lines;
}
