import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Fill, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { countOf } from '@/services/text';
import { stepsOfNextUndo, type UndoStep } from '@/stores/build-log/activity';
import { undo } from '@/stores/build-log/entries';
import { useAppDispatch, useAppSelector } from '../hooks';

const entryCountOf = (step: UndoStep): number =>
  step.kind === 'labelling'
    ? step.changes.length
    : step.removed.length + step.drafts.filter(({ newNote }) => newNote).length;

export function Undo({
  rocketId,
  onUndone,
}: {
  rocketId: string;
  onUndone?: () => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const steps = stepsOfNextUndo(useAppSelector((state) => state.logActivity.undoable[rocketId]));
  if (steps.length === 0) return null;
  const count = steps.reduce((sum, step) => sum + entryCountOf(step), 0);
  const takeBack = (): void => {
    dispatch(undo(rocketId));
    onUndone?.();
  };
  return (
    <Row>
      <Fill>
        <Text role="alert">
          {`${countOf(count, 'entry', 'entries')} ${steps[0].kind === 'deletion' ? 'deleted' : 'labelled'}`}
        </Text>
      </Fill>
      <Button kind="plain" label="Undo" onPress={takeBack} />
    </Row>
  );
}
