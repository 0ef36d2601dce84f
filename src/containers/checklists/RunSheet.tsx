import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Checkbox } from '@/components/fields/Checkbox';
import { Columns, Stack } from '@/components/layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Bar, Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { requiredStepsLeft, runDate, runStatus, stepDetail } from '@/services/checklists';
import { hapticTick } from '@/services/device/system';
import { countOf } from '@/services/text';
import { selectRun } from '@/stores/checklists/selectors';
import { runEnded, stepToggled } from '@/stores/checklists/slices';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';
import { RangeRulesNote } from './ChecklistOverview';

export function RunSheet({ runId, onEnded }: { runId: string; onEnded: () => void }): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const run = useAppSelector((state) => selectRun(state, runId));
  const rocketName = useAppSelector((state) => run && selectRocket(state, run.rocketId)?.name);
  if (!run) return null;

  const isOpen = run.state === 'in_progress';
  const left = requiredStepsLeft(run).length;
  const tick = (stepId: string, ticked: boolean): void => {
    dispatch(stepToggled({ runId, stepId }));
    if (ticked) void hapticTick();
  };
  const end = (state: 'complete' | 'abandoned'): void => {
    dispatch(runEnded(runId, state));
    onEnded();
  };
  const askToAbandon = (): void =>
    confirm(
      {
        title: 'Abandon this run?',
        message: 'The flight card will say that it was abandoned.',
        confirmLabel: 'Abandon',
      },
      () => end('abandoned'),
    );

  return (
    <>
      <Page>
        <Stack gap="xs">
          <Text variant="heading">{`${run.name}: ${rocketName}`}</Text>
          {!isOpen && <Text>{`${runStatus(run)}, ${format.when('date', runDate(run))}`}</Text>}
          <RangeRulesNote />
        </Stack>
        <View>
          {run.steps.map((step) => (
            <Checkbox
              key={step.id}
              label={step.text}
              help={stepDetail(step)}
              value={run.ticked.includes(step.id)}
              disabled={!isOpen}
              onChange={(ticked) => tick(step.id, ticked)}
            />
          ))}
        </View>
      </Page>
      {isOpen && (
        <Bar edge="bottom">
          <ProgressBar
            label={left ? `${countOf(left, 'required step')} left` : 'All required steps are ticked'}
            done={run.ticked.length}
            total={run.steps.length}
          />
          <Columns>
            <Button label="Abandon" onPress={askToAbandon} />
            <Button kind="primary" label="Finish" disabled={left > 0} onPress={() => end('complete')} />
          </Columns>
        </Bar>
      )}
    </>
  );
}
