import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Stack } from '@/components/layout';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { DEFAULT_TEMPLATE, RANGE_RULES, runDate, runStatus } from '@/services/checklists';
import type { ChecklistRun, ChecklistTemplate } from '@/services/records';
import { countOf } from '@/services/text';
import { selectRuns, selectTemplate, selectTemplates } from '@/stores/checklists/selectors';
import { defaultTemplateRestored } from '@/stores/checklists/slices';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

interface Props {
  onEdit: (templateId: string) => void;
  onStart: (templateId: string) => void;
  onOpenRun: (run: ChecklistRun) => void;
}

function RunRow({ run, onOpenRun }: { run: ChecklistRun } & Pick<Props, 'onOpenRun'>): ReactElement {
  const rocketName = useAppSelector((state) => selectRocket(state, run.rocketId)?.name ?? '');
  const detail = `${run.name} · ${runStatus(run)} · ${useFormat().when('date', runDate(run))}`;
  return <ListRow testID="run" title={rocketName} detail={detail} onPress={() => onOpenRun(run)} />;
}

const TemplateRow = ({
  template: { id, name, steps },
  onEdit,
  onStart,
}: { template: ChecklistTemplate } & Omit<Props, 'onOpenRun'>): ReactElement => (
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

const isOpen = (run: ChecklistRun): number => Number(run.state === 'in_progress');

export function ChecklistOverview({ onEdit, onStart, onOpenRun }: Props): ReactElement {
  const templates = useAppSelector(selectTemplates);
  const runs = useAppSelector(selectRuns);
  const renderItem = (row: ChecklistTemplate | ChecklistRun | 'runs'): ReactElement => {
    if (row === 'runs') return <RunsHeading isEmpty={runs.length === 0} />;
    return 'ticked' in row ? (
      <RunRow run={row} onOpenRun={onOpenRun} />
    ) : (
      <TemplateRow template={row} onEdit={onEdit} onStart={onStart} />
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
