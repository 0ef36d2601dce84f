import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import type { Component } from '@/services/records';
import { selectPart } from '@/stores/inventory/selectors';
import { selectComponents } from '@/stores/rockets/selectors';
import { useAppSelector, useFormat } from '../hooks';
import { WeighInPanel } from './WeighInPanel';

interface Props {
  rocketId: string;
  onEdit: (componentId: string) => void;
}

const ComponentRow = memo(function ComponentRow({
  component,
  onEdit,
}: { component: Component } & Pick<Props, 'onEdit'>): ReactElement {
  const format = useFormat();
  const part = useAppSelector((state) => selectPart(state, component.partId));
  const [isWeighing, setWeighing] = useState(false);
  const { id, name, massG, cgPositionMm } = component;
  const action = isWeighing ? 'Close' : 'Weigh-in';
  return (
    <ListRow
      testID="component"
      title={name}
      detail={`${format.show('mass', massG)} at ${format.show('length', cgPositionMm)}${part ? ` · ${part.name}` : ''}`}
      onPress={() => onEdit(id)}
      trailing={
        <Button
          kind="plain"
          icon={isWeighing ? 'close' : 'scale'}
          label={action}
          spoken={`${action}: ${name}`}
          onPress={() => setWeighing(!isWeighing)}
        />
      }
      below={isWeighing && <WeighInPanel component={component} />}
    />
  );
});

export function ComponentList({ rocketId, onEdit }: Props): ReactElement {
  const components = useAppSelector((state) => selectComponents(state, rocketId));
  if (components.length === 0) {
    return (
      <EmptyState
        icon="scale"
        title="No components yet"
        text="Add each part with its mass and where it balances. Or weigh the whole rocket without its motor, balance it on a ruler’s edge, and add that as one component."
      />
    );
  }
  return (
    <View>
      {components.map((component) => (
        <ComponentRow key={component.id} component={component} onEdit={onEdit} />
      ))}
    </View>
  );
}
