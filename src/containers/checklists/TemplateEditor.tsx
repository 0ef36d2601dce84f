import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/buttons';
import { DragHandle, DragList } from '@/components/DragList';
import { EmptyState } from '@/components/EmptyState';
import { Fill, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { pageOf, Pager } from '@/components/Pager';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { stepDetail } from '@/services/checklists';
import { selectTemplate } from '@/stores/checklists/selectors';
import { stepMoved } from '@/stores/checklists/slices';
import { NONE } from '@/stores/rows';
import { useAppDispatch, useAppSelector, useJustAdded } from '../hooks';

interface Props {
  templateId: string;
  onRename: () => void;
  /** With no id, for a new step. */
  onEditStep: (stepId?: string) => void;
}

const MAX_PAGE_ROWS = 40;

/** The pages are of one length, so that the last never holds a lone step that cannot be dragged. */
const pageRowsFor = (count: number): number => Math.ceil(count / Math.ceil(count / MAX_PAGE_ROWS)) || 1;

export function TemplateEditor({ templateId, onRename, onEditStep }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const steps = template?.steps ?? NONE;
  const added = useJustAdded(steps);
  const [view, setView] = useState<{ added: string | null; chosenId: string | null; page: number }>({
    added,
    chosenId: null,
    page: 0,
  });
  if (view.added !== added) setView({ ...view, added, chosenId: added });
  if (!template) return null;

  const pageRows = pageRowsFor(steps.length);
  const chosen = steps.find(({ id }) => id === view.chosenId);
  const page = chosen
    ? pageOf(chosen.order, pageRows)
    : Math.min(view.page, pageOf(steps.length - 1, pageRows));
  const first = page * pageRows;
  const choose = (chosenId: string | null): void => setView({ added, chosenId, page });
  const move = (from: number, to: number): void => {
    dispatch(stepMoved({ templateId, from, to }));
    choose(steps[from].id);
  };
  // The arrows stay in one place, so that every tap moves the same step.
  const arrow = (icon: 'up' | 'down', by: number): ReactElement => (
    <IconButton
      repeats
      icon={icon}
      label={`Move ${icon}`}
      disabled={!chosen || !steps[chosen.order + by]}
      onPress={() => chosen && move(chosen.order, chosen.order + by)}
    />
  );

  return (
    <>
      <DragList
        key={page}
        items={steps.slice(first, first + pageRows)}
        chosenId={view.chosenId}
        onDrop={(from, to) => move(first + from, first + to)}
        header={
          <Row>
            <Fill>
              <Text variant="heading">{template.name}</Text>
              <Text variant="note">
                Drag a step by its handle, or tap the handle and use the arrows below. Runs already started
                keep their steps.
              </Text>
            </Fill>
            <IconButton icon="edit" label="Rename or delete checklist" onPress={onRename} />
          </Row>
        }
        renderItem={(step) => (
          <ListRow
            testID="step"
            title={step.text}
            plainTitle
            detail={stepDetail(step)}
            onPress={() => {
              choose(null);
              onEditStep(step.id);
            }}
            leading={<DragHandle label={`Move: ${step.text}`} onPress={() => choose(step.id)} />}
          />
        )}
        footer={
          steps.length === 0 && (
            <EmptyState icon="checklist" title="No steps yet" text="Add the first thing to check." />
          )
        }
      />
      <Bar edge="bottom">
        <Pager
          noun="steps"
          count={steps.length}
          page={page}
          pageRows={pageRows}
          onChange={(next) => setView({ added, chosenId: null, page: next })}
        />
        <Row>
          {arrow('up', -1)}
          {arrow('down', 1)}
          <Fill>
            <Button kind="primary" icon="add" label="Add step" onPress={() => onEditStep()} />
          </Fill>
        </Row>
      </Bar>
    </>
  );
}
