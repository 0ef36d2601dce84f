import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stack } from './layout';
import { Text } from './Text';
import { themedStyles } from './theme';

export function ProgressBar({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${(100 * done) / Math.max(1, total)}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.rule, overflow: 'hidden' },
  done: { height: 6, backgroundColor: colors.accent },
}));
