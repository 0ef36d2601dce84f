import { memo, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Stack } from '@/components/layout';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { massesOf } from '@/services/masses/build';
import type { Component } from '@/services/masses/replay';
import { selectPart } from '@/stores/inventory/selectors';
import { useAppSelector, useBuild, useFormat, useJustAdded } from '../hooks';
import { Findings } from '../rockets/Findings';
import type { MassRoutes } from './mass-routes';
import { MassSummary } from './MassSummary';
import { NeedsMass } from './NeedsMass';

interface Props extends MassRoutes {
  rocketId: string;
  onEdit: (componentId: string) => void;
}

const WeighInButton = ({ name, onPress }: { name: string; onPress: () => void }): ReactElement => (
  <Button kind="plain" icon="scale" label="Weigh-in" spoken={`Weigh-in: ${name}`} onPress={onPress} />
);

const ComponentRow = memo(function ComponentRow({
  component,
  onEdit,
  onWeigh,
}: { component: Component } & Pick<Props, 'onEdit' | 'onWeigh'>): ReactElement {
  const format = useFormat();
  const part = useAppSelector((state) => selectPart(state, component.partId));
  const { id, name, massG, cgPositionMm } = component;
  return (
    <ListRow
      testID="component"
      title={name}
      detail={`${format.show('mass', massG)} at ${format.show('length', cgPositionMm)}${part ? ` · ${part.name}` : ''}`}
      onPress={() => onEdit(id)}
      trailing={<WeighInButton name={name} onPress={() => onWeigh(id)} />}
    />
  );
});

export function ComponentList({ rocketId, onEdit, ...routes }: Props): ReactElement {
  const { onWeigh } = routes;
  const format = useFormat();
  const { components, whole } = massesOf(useBuild(rocketId));
  const weighWhole = (): void => onWeigh();
  const wholeDetail = whole
    ? `${format.show('mass', whole.massG)} at ${format.show('length', whole.line.cgPositionMm)}${whole.line.motor ? ` with ${whole.line.motor.name}` : ''}, ${format.when('date', whole.line.at)}. Parts count only by what they have changed since.`
    : 'Once it is built, one weigh-in replaces the sum of the parts.';
  return (
    <List
      data={components}
      keyOf={({ id }) => id}
      renderItem={(component) => <ComponentRow component={component} onEdit={onEdit} onWeigh={onWeigh} />}
      firstRows={6}
      reveal={useJustAdded(components)}
      header={
        <Stack>
          <MassSummary rocketId={rocketId} />
          <Findings rocketId={rocketId} place="components" {...routes} />
          <NeedsMass rocketId={rocketId} {...routes} />
          {(whole || components.length > 0) && (
            <ListRow
              testID="whole-rocket"
              title="Whole rocket"
              detail={wholeDetail}
              onPress={weighWhole}
              trailing={<WeighInButton name="whole rocket" onPress={weighWhole} />}
            />
          )}
        </Stack>
      }
    />
  );
}
