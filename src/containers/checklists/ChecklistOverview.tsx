import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { List } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DEFAULT_TEMPLATE, runDate, runStatus } from '@/services/checklists';
import type { ChecklistRun } from '@/services/records';
import { countOf } from '@/services/text';
import { selectRuns, selectTemplates } from '@/stores/checklists/selectors';
import { defaultTemplateRestored } from '@/stores/checklists/slices';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

interface Props {
  onEdit: (templateId: string) => void;
  onStart: (templateId: string) => void;
  onOpenRun: (runId: string) => void;
}

function RunRow({ run, onOpenRun }: { run: ChecklistRun } & Pick<Props, 'onOpenRun'>): ReactElement {
  const rocketName = useAppSelector((state) => selectRocket(state, run.rocketId)?.name ?? '');
  const detail = `${run.name} · ${runStatus(run)} · ${useFormat().when('date', runDate(run))}`;
  return <ListRow testID="run" title={rocketName} detail={detail} onPress={() => onOpenRun(run.id)} />;
}

export function ChecklistOverview({ onEdit, onStart, onOpenRun }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const templates = useAppSelector(selectTemplates);
  const runs = useAppSelector(selectRuns);
  const isOpen = (run: ChecklistRun): number => Number(run.state === 'in_progress');
  return (
    <List
      data={[...runs].sort((a, b) => isOpen(b) - isOpen(a))}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RunRow run={item} onOpenRun={onOpenRun} />}
      header={
        <Stack>
          {templates.map(({ id, name, steps }) => (
            <ListRow
              key={id}
              title={name}
              detail={`${countOf(steps.length, 'step')} · tap to edit`}
              onPress={() => onEdit(id)}
              trailing={
                <Button
                  kind="primary"
                  icon="checklist"
                  label="Run"
                  spoken={`Run ${name}`}
                  disabled={steps.length === 0}
                  onPress={() => onStart(id)}
                />
              }
            />
          ))}
          {!templates.some(({ id }) => id === DEFAULT_TEMPLATE.id) && (
            <Button
              label="Restore the built-in checklist"
              onPress={() => dispatch(defaultTemplateRestored())}
            />
          )}
          <RangeRulesNote />
          <Text variant="heading" role="heading">
            Runs
          </Text>
        </Stack>
      }
      empty={
        <Text color="faint">
          None yet. Run a checklist at the field, and its result goes on the rocket’s flight card.
        </Text>
      }
    />
  );
}

export const RangeRulesNote = (): ReactElement => (
  <Text variant="note">The range’s own rules and its safety officer come first.</Text>
);
