import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { DragHandle, DragList } from '@/components/DragList';
import { EmptyState } from '@/components/EmptyState';
import { Fill, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { PAGE_ROWS, pageOf, Pager } from '@/components/Pager';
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

export function TemplateEditor({ templateId, onRename, onEditStep }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  const steps = template?.steps ?? NONE;
  const added = useJustAdded(steps);
  const [view, setView] = useState({ added, page: 0, atEnd: false });
  if (view.added !== added) setView({ added, page: pageOf(steps.length - 1), atEnd: true });
  if (!template) return null;

  const page = Math.min(view.page, pageOf(steps.length - 1));
  const first = page * PAGE_ROWS;
  const move = (from: number, to: number): void => {
    dispatch(stepMoved({ templateId, from, to }));
    if (pageOf(to) !== page) setView({ added, page: pageOf(to), atEnd: to < from });
  };
  return (
    <>
      <DragList
        key={`${page}/${added}`}
        startsAtEnd={view.atEnd}
        items={steps.slice(first, first + PAGE_ROWS)}
        onMove={(from, to) => move(first + from, first + to)}
        header={
          <Row>
            <Fill>
              <Text variant="heading">{template.name}</Text>
              <Text variant="note">
                Drag a step by its handle, or use its arrows. Runs already started keep their steps.
              </Text>
            </Fill>
            <IconButton icon="edit" label="Rename or delete checklist" onPress={onRename} />
          </Row>
        }
        renderItem={({ id, text, order, ...step }) => (
          <ListRow
            testID="step"
            title={text}
            plainTitle
            detail={stepDetail(step)}
            onPress={() => onEditStep(id)}
            leading={<DragHandle />}
            trailing={
              <View>
                <IconButton
                  icon="up"
                  label={`Move up: ${text}`}
                  disabled={order === 0}
                  onPress={() => move(order, order - 1)}
                />
                <IconButton
                  icon="down"
                  label={`Move down: ${text}`}
                  disabled={order === steps.length - 1}
                  onPress={() => move(order, order + 1)}
                />
              </View>
            }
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
          onChange={(next) => setView({ added, page: next, atEnd: false })}
        />
        <Button kind="primary" icon="add" label="Add step" onPress={() => onEditStep()} />
      </Bar>
    </>
  );
}
