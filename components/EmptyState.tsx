import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, text, children }: Props): ReactElement => (
  <View style={styles.empty}>
    <Icon name={icon} color="accent" size={40} />
    <Text variant="heading" role="heading" style={styles.centred}>
      {title}
    </Text>
    <Text color="faint" style={styles.centred}>
      {text}
    </Text>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    gap: SPACE.s,
    paddingVertical: 40,
  },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACE.m, paddingTop: SPACE.m },
});
