import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Spread } from '@/components/layout';
import { selectMasses } from '@/stores/rockets/selectors';
import { useAppSelector } from '../hooks';

interface Props {
  rocketId: string;
  onAdd: () => void;
  onListParts: () => void;
}

export function ComponentButtons({ rocketId, onAdd, onListParts }: Props): ReactElement {
  const count = useAppSelector((state) => selectMasses(state, rocketId)?.components.length ?? 0);
  return (
    <Spread>
      <Button icon="add" label="Add component" onPress={onAdd} />
      <Button icon="edit" label="Edit all" disabled={count === 0} onPress={onListParts} />
    </Spread>
  );
}
