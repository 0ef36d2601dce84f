import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/buttons';
import { DragHandle, DragList } from '@/components/DragList';
import { EmptyState } from '@/components/EmptyState';
import { Fill, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Bar } from '@/components/Screen';
import { Text } from '@/components/Text';
import { stepDetail } from '@/services/checklists';
import { selectTemplate } from '@/stores/checklists/selectors';
import { stepMoved } from '@/stores/checklists/slices';
import { useAppDispatch, useAppSelector } from '../hooks';

interface Props {
  templateId: string;
  onRename: () => void;
  /** With no id, for a new step. */
  onEditStep: (stepId?: string) => void;
}

export function TemplateEditor({ templateId, onRename, onEditStep }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const template = useAppSelector((state) => selectTemplate(state, templateId));
  if (!template) return null;

  const { name, steps } = template;
  const move = (from: number, to: number): void => void dispatch(stepMoved({ templateId, from, to }));
  return (
    <>
      <DragList
        items={steps}
        onMove={move}
        header={
          <Row>
            <Fill>
              <Text variant="heading">{name}</Text>
              <Text variant="note">
                Drag a step by its handle, or use its arrows. Runs already started keep their steps.
              </Text>
            </Fill>
            <IconButton icon="edit" label="Rename or delete checklist" onPress={onRename} />
          </Row>
        }
        renderItem={(step, index) => (
          <ListRow
            testID="step"
            title={step.text}
            plainTitle
            detail={stepDetail(step)}
            onPress={() => onEditStep(step.id)}
            leading={<DragHandle />}
            trailing={
              <View>
                <IconButton
                  icon="up"
                  label={`Move up: ${step.text}`}
                  disabled={index === 0}
                  onPress={() => move(index, index - 1)}
                />
                <IconButton
                  icon="down"
                  label={`Move down: ${step.text}`}
                  disabled={index === steps.length - 1}
                  onPress={() => move(index, index + 1)}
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
        <Button kind="primary" icon="add" label="Add step" onPress={() => onEditStep()} />
      </Bar>
    </>
  );
}
