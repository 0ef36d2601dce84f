import { memo, useDeferredValue, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Columns } from '@/components/layout';
import { RocketCard } from '@/components/RocketCard';
import { List } from '@/components/List';
import { Bar } from '@/components/Screen';
import { flightOf, verdictOf, type Chip } from '@/services/advice/verdict';
import type { Rocket } from '@/services/records';
import { selectCover } from '@/stores/build-log/selectors';
import { selectLoadout, selectRockets } from '@/stores/rockets/selectors';
import { createExample, deleteRocket, duplicateRocket } from '@/stores/rockets/thunks';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { KeepingNotice, useIsKeepingDue } from '../storage/KeepingNotice';

interface Props {
  onOpen: (rocketId: string) => void;
  onNew: () => void;
}

type CardProps = Pick<Props, 'onOpen'>;

/** The chip comes as plain values, so that the card is not drawn again unless they or the rocket change. */
function JudgedCard({
  rocket,
  label,
  basis,
  tone,
  alarm,
  onOpen,
}: { rocket: Rocket } & Chip & CardProps): ReactElement {
  const rocketId = rocket.id;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const cover = useAppSelector((state) => selectCover(state, rocketId));
  const askToDelete = (): void =>
    confirm(
      {
        title: `Delete ${rocket.name}?`,
        message:
          'Its components, weigh-ins, build log, photos and checklist runs go with it. This cannot be undone.',
        confirmLabel: 'Delete',
      },
      () => void dispatch(deleteRocket(rocketId)),
    );
  return (
    <RocketCard
      rocket={rocket}
      verdict={{ label, basis, tone, alarm }}
      cover={cover}
      format={format}
      onOpen={() => onOpen(rocketId)}
      onDuplicate={() => onOpen(dispatch(duplicateRocket(rocketId)))}
      onDelete={askToDelete}
    />
  );
}

const Card = memo(function Card({ rocketId, onOpen }: { rocketId: string } & CardProps): ReactElement | null {
  const format = useFormat();
  // This card lies hidden under the screen that is being edited, and a change of field flies every rocket again.
  const loadout = useDeferredValue(useAppSelector((state) => selectLoadout(state, rocketId)));
  if (!loadout) return null;
  return (
    <JudgedCard rocket={loadout.rocket} {...verdictOf(loadout, flightOf(loadout), format)} onOpen={onOpen} />
  );
});

export function RocketList({ onOpen, onNew }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const rocketIds = useAppSelector((state) => selectRockets(state).map(({ id }) => id), shallowEqual);
  const keeping = useIsKeepingDue() && <KeepingNotice />;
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
        subject={rocketIds[0]}
        keyOf={(rocketId) => rocketId}
        renderItem={(item) => <Card rocketId={item} onOpen={onOpen} />}
        firstRows={3}
        header={rocketIds.length > 0 && keeping}
        empty={
          <EmptyState
            icon="rocket"
            title="No rockets yet"
            text="Measure a rocket to see whether it is stable and how high it will fly."
          >
            {starters}
            {keeping}
          </EmptyState>
        }
      />
      {rocketIds.length > 0 && <Bar edge="bottom">{starters}</Bar>}
    </>
  );
}
