import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Fill, Row } from '@/components/layout';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { countOf } from '@/services/text';
import { undoDeletion } from '@/stores/build-log/entries';
import { useAppDispatch, useAppSelector } from '../hooks';

export function UndoBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => state.session.undoableEntries.length);
  if (count === 0) return null;
  return (
    <Bar edge="bottom">
      <Row>
        <Fill>
          <Text role="alert">{`${countOf(count, 'entry', 'entries')} deleted`}</Text>
        </Fill>
        <Button label="Undo" onPress={() => dispatch(undoDeletion())} />
      </Row>
    </Bar>
  );
}
