// The lines that can be corrected, in words. Each says what was typed then, whatever the shape has done since.
import type { Line } from '@/services/records';
import type { Format } from '@/services/units';
import { massesOf, type Build } from '@/services/masses/build';
import { isAbout } from '@/services/masses/edits';

export type ShownLine = Line<'added' | 'weighed' | 'moved' | 'removed' | 'whole'>;

const nameOf = ({ history }: Build, componentId: string): string =>
  history.find((line): line is Line<'added'> => line.id === componentId)?.name ?? '';

/** Those of one component, or else the whole rocket's weigh-ins and the parts taken off it. Oldest first. */
export const shownLines = (build: Build, componentId?: string): ShownLine[] =>
  build.history.filter((line): line is ShownLine =>
    componentId === undefined
      ? line.kind === 'whole' || (line.kind === 'removed' && nameOf(build, line.componentId) !== '')
      : isAbout(componentId, line),
  );

export function lineWords(
  line: ShownLine,
  build: Build,
  format: Format,
): { title: string; gain?: string; detail: string } {
  const date = format.when('date', line.at);
  if (line.kind === 'removed') return { title: `${nameOf(build, line.componentId)} taken off`, detail: date };
  const at = typeof line.cgPositionMm === 'number' && format.show('length', line.cgPositionMm);
  if (line.kind === 'added')
    return {
      title: `First entered as ${format.show('mass', line.massG)}`,
      detail: `At ${at || 'its usual place'}`,
    };
  if (line.kind === 'moved') return { title: `Placed at ${at}`, detail: date };

  const { massG = line.massG, previousMassG = null } =
    massesOf(build).weighIns.find((each) => each.line === line) ?? {};
  const motor = line.kind === 'whole' && line.motor && `with ${line.motor.name}`;
  return {
    title: format.show('mass', massG),
    gain: previousMassG === null ? undefined : format.change('mass', massG - previousMassG),
    detail: [date, at && `balanced at ${at}`, motor].filter(Boolean).join(' · '),
  };
}
