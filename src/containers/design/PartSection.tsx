import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/buttons';
import { useConfirm } from '@/components/Dialog';
import { Fill, Row, useSurfaces } from '@/components/layout';
import { Text } from '@/components/Text';
import type { OnFocus } from './DimensionField';

export interface PartProps {
  name: string;
  index: number;
  onFocus: OnFocus;
  /** Left out for a part that the rocket cannot do without. */
  onRemove?: (index: number) => void;
}

/** The fields of one transition or fin set. Its name tells them from another's. */
export function PartSection({
  name,
  index,
  onRemove,
  children,
}: PartProps & { children: ReactNode }): ReactElement {
  const confirm = useConfirm();
  const label = `Remove ${name.toLowerCase()}`;
  const question = { title: `${label}?`, message: 'Its dimensions go with it.', confirmLabel: 'Remove' };
  return (
    <View role="group" aria-label={name} style={useSurfaces().section}>
      <Row>
        <Fill>
          <Text variant="heading" role="heading">
            {name}
          </Text>
        </Fill>
        {onRemove && (
          <IconButton
            icon="delete"
            color="faint"
            label={label}
            onPress={() => confirm(question, () => onRemove(index))}
          />
        )}
      </Row>
      {children}
    </View>
  );
}
