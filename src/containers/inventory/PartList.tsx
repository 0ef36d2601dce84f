import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { List } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { MAX_QUANTITY } from '@/services/limits';
import { PART_CATEGORIES, type Part, type PartCategory } from '@/services/records';
import { CATEGORY_NAMES, isLow } from '@/services/stock';
import { selectParts } from '@/stores/inventory/selectors';
import { partSaved } from '@/stores/inventory/slice';
import { useAppDispatch, useAppSelector } from '../hooks';

function PartRow({ part, onEdit }: { part: Part; onEdit: (partId: string) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { id, name, quantity, minQuantity } = part;
  const changeBy = (change: number): void =>
    void dispatch(partSaved({ ...part, quantity: quantity + change }, id));
  return (
    <ListRow
      testID="part"
      title={name}
      onPress={() => onEdit(id)}
      trailing={
        <>
          <IconButton
            icon="minus"
            label={`One fewer: ${name}`}
            disabled={quantity === 0}
            onPress={() => changeBy(-1)}
          />
          <Text
            variant="heading"
            testID="quantity"
            style={{ flexShrink: 0, minWidth: 24, textAlign: 'center' }}
          >
            {quantity}
          </Text>
          <IconButton
            icon="add"
            label={`One more: ${name}`}
            disabled={quantity >= MAX_QUANTITY}
            onPress={() => changeBy(1)}
          />
        </>
      }
    >
      <Row wrap>
        <Text variant="note">{minQuantity > 0 ? `Minimum ${minQuantity}` : 'No minimum'}</Text>
        {isLow(part) && <Badge tone="marginal" text="Low stock" />}
      </Row>
    </ListRow>
  );
}

export function PartList({ onEdit }: { onEdit: (partId: string) => void }): ReactElement {
  const parts = useAppSelector(selectParts);
  const rows = PART_CATEGORIES.flatMap((category): (PartCategory | Part)[] => {
    const ofCategory = parts.filter((part) => part.category === category);
    return ofCategory.length ? [category, ...ofCategory] : [];
  });
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Text variant="label" color="accent" role="heading" style={{ paddingTop: SPACE.l }}>
            {CATEGORY_NAMES[item]}
          </Text>
        ) : (
          <PartRow part={item} onEdit={onEdit} />
        )
      }
      empty={
        <EmptyState
          icon="inventory"
          title="No parts yet"
          text="Add your tubes, motors and wadding, each with a minimum, and see what is running low."
        />
      }
    />
  );
}
