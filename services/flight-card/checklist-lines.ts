import { isOfToday, runStatus } from '../checklists';
import type { Loadout } from '../loadout';
import { isUnchanged } from '../ran-with';
import type { ChecklistRun, Instant } from '../records';
import { shorten } from '../text';
import type { Format } from '../units';

const MAX_CHECKLISTS = 5;

/** Runs that do not vouch for this rocket today come first, so that one page always has room for them. */
export function checklistLines(
  loadout: Loadout,
  runs: readonly ChecklistRun[],
  today: Instant,
  format: Format,
): string[] {
  if (runs.length === 0) return ['Not run for this rocket'];
  const vouches = (run: ChecklistRun): boolean =>
    run.state === 'complete' && isOfToday(run, today) && isUnchanged(run.ranWith, loadout);
  const circumstances = ({ ranWith }: ChecklistRun): string => {
    if (!ranWith) return '. Its motor was not noted, and the rocket may have changed since.';
    const motor = `, with ${shorten(ranWith.motor ?? 'no motor', 40)}.`;
    return isUnchanged(ranWith, loadout) ? motor : `${motor} The rocket has changed since.`;
  };
  const lineOf = (run: ChecklistRun): string => {
    const result = `${runStatus(run, today)}, ${format.when('date', run.startedAt)}`;
    return isOfToday(run, today)
      ? `${run.name}: ${result}${circumstances(run)}`
      : `${run.name}: Not run today. Last time: ${result}.`;
  };
  const ordered = [...runs].sort((a, b) => Number(vouches(a)) - Number(vouches(b)));
  const lines = ordered.slice(0, MAX_CHECKLISTS).map(lineOf);
  const rest = ordered.slice(MAX_CHECKLISTS);
  return rest.length
    ? [
        ...lines,
        `And ${rest.length} more, of which ${rest.filter(vouches).length} complete today for the rocket as it is now.`,
      ]
    : lines;
}
