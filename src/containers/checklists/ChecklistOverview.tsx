import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Stack } from '@/components/layout';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { DEFAULT_TEMPLATE, isUnderWay, RANGE_RULES, runStatus } from '@/services/checklists';
import type { ChecklistRun, ChecklistTemplate, Instant } from '@/services/records';
import { countOf } from '@/services/text';
import { selectRuns, selectTemplate, selectTemplates } from '@/stores/checklists/selectors';
import { defaultTemplateRestored } from '@/stores/checklists/slices';
import { selectRocket, selectRockets } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { useToday } from '../useToday';
import type { RunRoute } from './RunSheet';

interface Props {
  onEdit: (templateId: string) => void;
  onAskWhichRocket: (templateId: string) => void;
  onRun: (route: RunRoute) => void;
}

function RunRow({
  run,
  today,
  onRun,
}: { run: ChecklistRun; today: Instant } & Pick<Props, 'onRun'>): ReactElement {
  const { id: runId, templateId, rocketId } = run;
  const rocketName = useAppSelector((state) => selectRocket(state, rocketId)?.name ?? '');
  const detail = `${run.name} · ${runStatus(run, today)} · ${useFormat().when('date', run.startedAt)}`;
  return (
    <ListRow
      testID="run"
      title={rocketName}
      detail={detail}
      onPress={() => onRun({ runId, templateId, rocketId })}
    />
  );
}

const TemplateRow = ({
  template: { id, name, steps },
  onEdit,
  onStart,
}: { template: ChecklistTemplate; onStart: (templateId: string) => void } & Pick<
  Props,
  'onEdit'
>): ReactElement => (
  <ListRow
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
);

function RunsHeading({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const hasDefault = useAppSelector((state) => selectTemplate(state, DEFAULT_TEMPLATE.id) !== undefined);
  return (
    <Stack>
      <Text variant="note" style={{ paddingTop: SPACE.m }}>
        {RANGE_RULES}
      </Text>
      {!hasDefault && (
        <Button label="Restore the built-in checklist" onPress={() => dispatch(defaultTemplateRestored())} />
      )}
      <Text variant="heading" role="heading">
        Runs
      </Text>
      {isEmpty && (
        <Text color="faint">
          None yet. Run a checklist at the field, and its result goes on the rocket’s flight card.
        </Text>
      )}
    </Stack>
  );
}

export function ChecklistOverview({ onEdit, onAskWhichRocket, onRun }: Props): ReactElement {
  const templates = useAppSelector(selectTemplates);
  const runs = useAppSelector(selectRuns);
  const today = useToday();
  const onlyRocketId = useAppSelector((state) => {
    const rockets = selectRockets(state);
    return rockets.length === 1 ? rockets[0].id : null;
  });
  const start = (templateId: string): void =>
    onlyRocketId ? onRun({ templateId, rocketId: onlyRocketId }) : onAskWhichRocket(templateId);
  const isOpen = (run: ChecklistRun): number => Number(isUnderWay(run, today));
  const renderItem = (row: ChecklistTemplate | ChecklistRun | 'runs'): ReactElement => {
    if (row === 'runs') return <RunsHeading isEmpty={runs.length === 0} />;
    return 'ticked' in row ? (
      <RunRow run={row} today={today} onRun={onRun} />
    ) : (
      <TemplateRow template={row} onEdit={onEdit} onStart={start} />
    );
  };
  return (
    <List
      data={[...templates, 'runs' as const, ...[...runs].sort((a, b) => isOpen(b) - isOpen(a))]}
      keyOf={(row) => (row === 'runs' ? row : row.id)}
      renderItem={renderItem}
    />
  );
}
