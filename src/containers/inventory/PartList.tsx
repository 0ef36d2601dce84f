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
import { PART_CATEGORIES, type PartCategory } from '@/services/records';
import { CATEGORY_NAMES, isLow } from '@/services/stock';
import { byName } from '@/services/text';
import { selectPart, selectPartLabels, type PartLabel } from '@/stores/inventory/selectors';
import { partSaved } from '@/stores/inventory/slice';
import { useAppDispatch, useAppSelector, useJustAdded } from '../hooks';

const PartRow = memo(function PartRow({
  id,
  onEdit,
}: {
  id: string;
  onEdit: (partId: string) => void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const part = useAppSelector((state) => selectPart(state, id));
  if (!part) return null;
  const { name, quantity, minQuantity } = part;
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
  const parts = useAppSelector(selectPartLabels);
  const rows = PART_CATEGORIES.flatMap((category): (PartCategory | PartLabel)[] => {
    const ofCategory = parts.filter((part) => part.category === category).sort(byName);
    return ofCategory.length ? [category, ...ofCategory] : [];
  });
  return (
    <List
      data={rows}
      reveal={useJustAdded(parts)}
      keyOf={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Text variant="label" color="accent" role="heading" style={{ paddingTop: SPACE.l }}>
            {CATEGORY_NAMES[item]}
          </Text>
        ) : (
          <PartRow id={item.id} onEdit={onEdit} />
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
