import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/buttons';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { SPACE } from '@/components/theme';
import { MAX_QUANTITY } from '@/services/limits';
import { PART_CATEGORIES, type Part, type PartCategory } from '@/services/records';
import { CATEGORY_NAMES, isLow } from '@/services/stock';
import { selectParts } from '@/stores/inventory/selectors';
import { partSaved } from '@/stores/inventory/slice';
import { useAppDispatch, useAppSelector, useJustAdded } from '../hooks';

const PartRow = memo(function PartRow({
  part,
  onEdit,
}: {
  part: Part;
  onEdit: (partId: string) => void;
}): ReactElement {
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
            repeats
            icon="minus"
            label={`One fewer: ${name}`}
            disabled={quantity === 0}
            onPress={() => changeBy(-1)}
          />
          <Text variant="heading" testID="quantity" style={styles.quantity}>
            {quantity}
          </Text>
          <IconButton
            repeats
            icon="add"
            label={`One more: ${name}`}
            disabled={quantity >= MAX_QUANTITY}
            onPress={() => changeBy(1)}
          />
        </>
      }
    >
      <View style={styles.status}>
        <Text variant="note" numberOfLines={1}>
          {minQuantity > 0 ? `Min. ${minQuantity}` : 'No minimum'}
        </Text>
        {isLow(part) && <Badge tone="marginal" text="Low stock" />}
      </View>
    </ListRow>
  );
});

export function PartList({ onEdit }: { onEdit: (partId: string) => void }): ReactElement {
  const parts = useAppSelector(selectParts);
  const byId = useAppSelector((state) => state.records.parts);
  const rows = PART_CATEGORIES.flatMap((category): (PartCategory | Part)[] => {
    const ofCategory = parts.filter((part) => part.category === category);
    return ofCategory.length ? [category, ...ofCategory] : [];
  });
  return (
    <List
      data={rows}
      reveal={useJustAdded(Object.values(byId))}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={(item) =>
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

// Neither changes size with the stock, so − and + stay under the finger.
const styles = StyleSheet.create({
  quantity: { flexShrink: 0, minWidth: 36, textAlign: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, minHeight: 22 },
});
