import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { isUnderWay } from '@/services/checklists';
import { selectRuns } from '@/stores/checklists/selectors';
import { selectRockets } from '@/stores/rockets/selectors';
import { useAppSelector } from '../hooks';
import { useToday } from '../useToday';
import type { RunRoute } from './RunSheet';

export function RunStarter({
  templateId,
  onChosen,
}: {
  templateId: string;
  onChosen: (route: RunRoute) => void;
}): ReactElement {
  const rockets = useAppSelector(selectRockets);
  const today = useToday();
  const underWay = useAppSelector(selectRuns).filter(
    (run) => run.templateId === templateId && isUnderWay(run, today),
  );
  return (
    <List
      data={rockets}
      keyOf={({ id }) => id}
      renderItem={({ id: rocketId, name }) => (
        <ListRow
          title={name}
          detail={
            underWay.some((run) => run.rocketId === rocketId) ? 'Continue the run in progress' : undefined
          }
          onPress={() => onChosen({ templateId, rocketId })}
        />
      )}
      empty={
        <EmptyState
          icon="rocket"
          title="No rockets yet"
          text="A run is for one rocket. Add it in the Rockets tab first."
        />
      }
    />
  );
}
