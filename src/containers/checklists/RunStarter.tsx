import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { List } from '@/components/Screen';
import { selectRuns, selectTemplate } from '@/stores/checklists/selectors';
import { runStarted } from '@/stores/checklists/slices';
import { selectRockets } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';

export function RunStarter({
  templateId,
  onStarted,
}: {
  templateId: string;
  onStarted: (runId: string) => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const rockets = useAppSelector(selectRockets);
  const openRuns = useAppSelector(selectRuns).filter(
    (run) => run.templateId === templateId && run.state === 'in_progress',
  );
  if (!template) return null;
  return (
    <List
      data={rockets}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name } }) => {
        const openRun = openRuns.find((run) => run.rocketId === id);
        return (
          <ListRow
            title={name}
            detail={openRun && 'Continue the run in progress'}
            onPress={() => onStarted(openRun?.id ?? dispatch(runStarted(template, id)).payload.id)}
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
