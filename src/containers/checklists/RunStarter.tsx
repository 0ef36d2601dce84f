import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { selectRuns } from '@/stores/checklists/selectors';
import { selectRockets } from '@/stores/rockets/selectors';
import { useAppSelector } from '../hooks';
import type { RunRoute } from './RunSheet';

export function RunStarter({
  templateId,
  onChosen,
}: {
  templateId: string;
  onChosen: (route: RunRoute) => void;
}): ReactElement {
  const rockets = useAppSelector(selectRockets);
  const openRuns = useAppSelector(selectRuns).filter(
    (run) => run.templateId === templateId && run.state === 'in_progress',
  );
  return (
    <List
      data={rockets}
      keyOf={({ id }) => id}
      renderItem={({ id: rocketId, name }) => {
        const runId = openRuns.find((run) => run.rocketId === rocketId)?.id;
        return (
          <ListRow
            title={name}
            detail={runId && 'Continue the run in progress'}
            onPress={() => onChosen({ templateId, rocketId, runId })}
          />
        );
      }}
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
