import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/layout';
import { RocketCard } from '@/components/RocketCard';
import { Bar, List } from '@/components/Screen';
import { selectCoverUri } from '@/stores/build-log/selectors';
import { selectLoadout, selectRockets } from '@/stores/rockets/selectors';
import { createExample, deleteRocket } from '@/stores/rockets/thunks';
import { useAfterPaint, useAppDispatch, useAppSelector, useFormat } from '../hooks';

interface Props {
  onOpen: (rocketId: string) => void;
  onNew: () => void;
}

const Card = memo(function Card({
  rocketId,
  onOpen,
}: { rocketId: string } & Pick<Props, 'onOpen'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  // This card lies hidden under the screen that is being edited.
  const loadout = useAfterPaint(useAppSelector((state) => selectLoadout(state, rocketId)));
  const coverUri = useAppSelector((state) => selectCoverUri(state, rocketId));
  if (!loadout) return null;

  const askToDelete = (): void =>
    confirm(
      {
        title: `Delete ${loadout.rocket.name}?`,
        message:
          'Its components, weigh-ins, build log, photos and checklist runs go with it. This cannot be undone.',
        confirmLabel: 'Delete',
      },
      () => void dispatch(deleteRocket(rocketId)),
    );
  return (
    <RocketCard
      loadout={loadout}
      coverUri={coverUri}
      format={format}
      onOpen={() => onOpen(rocketId)}
      onDelete={askToDelete}
    />
  );
});

export function RocketList({ onOpen, onNew }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const rocketIds = useAppSelector((state) => selectRockets(state).map(({ id }) => id), shallowEqual);
  const starters = (
    <Columns>
      <Button kind="primary" icon="add" label="New rocket" onPress={onNew} />
      <Button label="Try an example" onPress={() => onOpen(dispatch(createExample()))} />
    </Columns>
  );
  return (
    <>
      <List
        data={rocketIds}
        keyExtractor={(rocketId) => rocketId}
        renderItem={({ item }) => <Card rocketId={item} onOpen={onOpen} />}
        firstRows={4}
        empty={
          <EmptyState
            icon="rocket"
            title="No rockets yet"
            text="Measure a rocket to see whether it is stable and how high it will fly."
          >
            {starters}
          </EmptyState>
        }
      />
      {rocketIds.length > 0 && <Bar edge="bottom">{starters}</Bar>}
    </>
  );
}
