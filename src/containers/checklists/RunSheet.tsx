import { memo, type ReactElement, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Checkbox } from '@/components/fields/Checkbox';
import { Columns, Fill, Row } from '@/components/layout';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import {
  blankRun,
  hasLapsed,
  RANGE_RULES,
  requiredStepsLeft,
  runStatus,
  stepDetail,
} from '@/services/checklists';
import { hapticTick, newId } from '@/services/device/system';
import type { ChecklistRun, ChecklistStep } from '@/services/records';
import { countOf } from '@/services/text';
import {
  selectHasRocketChanged,
  selectRun,
  selectTemplate,
  selectUnfinishedRun,
} from '@/stores/checklists/selectors';
import { runDeleted } from '@/stores/checklists/slices';
import { abandonRun, confirmRecheck, finishRun, markStep } from '@/stores/checklists/thunks';
import { selectRocket } from '@/stores/rockets/selectors';
import { useAppDispatch, useAppSelector, useFormat, useValueOnOpening } from '../hooks';
import { useToday } from '../useToday';
import { RecheckNotice } from './RecheckNotice';

export interface RunRoute {
  templateId: string;
  rocketId: string;
  /** Left out, the rocket's unfinished run of this list goes on, or else a new one starts. */
  runId?: string;
}

const Step = memo(function Step({
  blank,
  step,
  isTicked,
  canChange,
}: {
  blank: ChecklistRun;
  step: ChecklistStep;
  isTicked: boolean;
  canChange: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const tick = (ticked: boolean): void => {
    dispatch(markStep(blank, step.id, ticked));
    if (ticked) void hapticTick();
  };
  return (
    <Checkbox
      label={step.text}
      help={stepDetail(step)}
      value={isTicked}
      disabled={!canChange}
      onChange={tick}
    />
  );
});

const ABANDON = {
  title: 'Abandon this run?',
  message: 'The flight card will say that it was abandoned.',
  confirmLabel: 'Abandon',
};
const DELETE = {
  title: 'Delete this run?',
  message: 'The flight card will show the run before it, if there is one.',
  confirmLabel: 'Delete',
};

interface Props extends RunRoute {
  /** What to offer next, in the bottom bar of a complete run, for as long as the rocket is the one that was checked. */
  whenComplete?: ReactNode;
  onEnded: () => void;
}

export function RunSheet({ templateId, rocketId, runId, whenComplete, onEnded }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const format = useFormat();
  const today = useToday();
  const blank = useValueOnOpening((state) => {
    const begun = runId ? selectRun(state, runId) : selectUnfinishedRun(state, templateId, rocketId);
    return blankRun(begun?.id ?? newId(), templateId, rocketId, selectTemplate(state, templateId) ?? begun);
  });
  const stored = useAppSelector((state) => selectRun(state, blank.id));
  const rocketName = useAppSelector((state) => selectRocket(state, rocketId)?.name);
  const hasRocketChanged = useAppSelector((state) => selectHasRocketChanged(state, blank.id));

  const startsAfresh = stored !== undefined && hasLapsed(stored, today);
  const run = stored && !startsAfresh ? stored : blank;
  const isOpen = run.state === 'in_progress';
  const needsRecheck = isOpen && !startsAfresh && hasRocketChanged;
  const left = requiredStepsLeft(run).length;
  const abandon = (): void => {
    dispatch(abandonRun(blank));
    onEnded();
  };
  const remove = (): void => {
    dispatch(runDeleted(run.id));
    onEnded();
  };

  return (
    <>
      <List
        data={run.steps}
        keyOf={({ id }) => id}
        renderItem={(step) => (
          <Step
            blank={blank}
            step={step}
            isTicked={run.ticked.includes(step.id)}
            canChange={isOpen && (!needsRecheck || run.ticked.includes(step.id))}
          />
        )}
        firstRows={20}
        header={
          <Row>
            <Fill>
              <Text variant="heading">{`${run.name}: ${rocketName}`}</Text>
              {!isOpen && <Text>{`${runStatus(run, today)}, ${format.when('date', run.startedAt)}`}</Text>}
              <Text variant="note">{RANGE_RULES}</Text>
            </Fill>
            <IconButton
              icon="delete"
              label="Delete run"
              disabled={!stored}
              onPress={() => confirm(DELETE, remove)}
            />
          </Row>
        }
      />
      {isOpen && (
        <Bar edge="bottom">
          {startsAfresh && (
            <Notice
              tone="info"
              text={`This starts afresh: the ticks of ${format.when('date', stored.startedAt)} do not hold today.`}
            />
          )}
          {needsRecheck ? (
            <RecheckNotice run={run} />
          ) : (
            <ProgressBar
              label={left ? `${countOf(left, 'required step')} left` : 'No required steps are left'}
              done={run.ticked.length}
              total={run.steps.length}
            />
          )}
          <Columns>
            <Button
              label="Abandon"
              onPress={() => (run.ticked.length ? confirm(ABANDON, abandon) : onEnded())}
            />
            {needsRecheck ? (
              <Button kind="primary" label="Checked again" onPress={() => dispatch(confirmRecheck(blank))} />
            ) : (
              <Button
                kind="primary"
                label="Finish"
                disabled={left > 0}
                onPress={() => dispatch(finishRun(blank))}
              />
            )}
          </Columns>
        </Bar>
      )}
      {run.state === 'complete' && (
        <Bar edge="bottom">
          <ProgressBar label="Checklist complete" done={run.ticked.length} total={run.steps.length} />
          <Columns>
            {!hasRocketChanged && whenComplete}
            <Button label="Done" onPress={onEnded} />
          </Columns>
        </Bar>
      )}
    </>
  );
}
