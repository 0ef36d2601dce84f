import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tap } from './buttons';
import { LAYOUT, useSurfaces } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  title: string;
  /** For a title that is a whole sentence. */
  plainTitle?: boolean;
  detail?: string;
  onPress: () => void;
  disabled?: boolean;
  /** More lines inside the tappable part. */
  children?: ReactNode;
  /** Controls of their own, beside the tappable part. */
  leading?: ReactNode;
  trailing?: ReactNode;
  testID?: string;
}

export function ListRow({
  title,
  plainTitle,
  detail,
  onPress,
  disabled,
  children,
  leading,
  trailing,
  testID,
}: Props): ReactElement {
  return (
    <View style={useSurfaces().ruled} testID={testID}>
      <View style={[LAYOUT.row, styles.row]}>
        {leading}
        <Tap onPress={onPress} disabled={disabled} style={styles.main}>
          <Text variant={plainTitle ? 'body' : 'strong'} color={disabled ? 'faint' : 'ink'}>
            {title}
          </Text>
          {detail ? <Text variant="note">{detail}</Text> : null}
          {children}
        </Tap>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  main: { flex: 1, justifyContent: 'center', paddingVertical: 10, gap: 2 },
});
