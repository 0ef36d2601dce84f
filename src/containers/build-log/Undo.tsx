import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Fill, Row } from '@/components/layout';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { entriesDeletedBy } from '@/services/build-log/deleting';
import { kindOf } from '@/services/build-log/flights';
import type { LogEntry } from '@/services/records';
import { countOf } from '@/services/text';
import { stepsOfNextUndo, type UndoStep } from '@/stores/build-log/activity';
import { undo } from '@/stores/build-log/entries';
import type { RootState } from '@/stores/types';
import { useAppDispatch, useAppSelector, useValueOnOpening } from '../hooks';

const entriesOf = (step: UndoStep): LogEntry[] =>
  step.kind === 'labelling'
    ? step.changes.map(({ after }) => after)
    : [...entriesDeletedBy(step), ...step.drafts.flatMap(({ newNote }) => newNote ?? [])];

/** "1 note and 3 photos deleted" */
function textOf(steps: UndoStep[]): string {
  const kinds = steps.flatMap(entriesOf).map(kindOf);
  const counts = [...new Set(kinds)]
    .sort()
    .map((kind) => countOf(kinds.filter((each) => each === kind).length, kind));
  return `${counts.join(' and ')} ${steps[0].kind === 'deletion' ? 'deleted' : 'labelled'}`;
}

type Props = { rocketId: string };

export function Undo({ rocketId, onUndone }: Props & { onUndone?: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const steps = stepsOfNextUndo(useAppSelector((state) => state.logActivity.undoable[rocketId]));
  if (steps.length === 0) return null;
  const takeBack = (): void => {
    dispatch(undo(rocketId));
    onUndone?.();
  };
  return (
    <Row>
      <Fill>
        <Text role="alert">{textOf(steps)}</Text>
      </Fill>
      <Button kind="plain" label="Undo" onPress={takeBack} />
    </Row>
  );
}

/** Whether there is something to undo that was done since this screen opened. */
export function useHasUndo(rocketId: string): boolean {
  const stepsIn = (state: RootState): UndoStep[] => state.logActivity.undoable[rocketId] ?? [];
  const earlier = useValueOnOpening(stepsIn);
  return useAppSelector((state) => stepsIn(state).some((step) => !earlier.includes(step)));
}

/** For a screen outside the log, on which one lands after deleting a flight. */
export const UndoBar = ({ rocketId }: Props): ReactElement | false =>
  useHasUndo(rocketId) && (
    <Bar edge="bottom">
      <Undo rocketId={rocketId} />
    </Bar>
  );
