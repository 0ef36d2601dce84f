import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './buttons';
import { Icon } from './Icon';
import { LAYOUT } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

const TONES = { info: 'accent', warning: 'marginal', danger: 'unstable' } as const;

interface Props {
  tone: keyof typeof TONES;
  title?: string;
  text?: string;
  onDismiss?: () => void;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, text, onDismiss, children }: Props): ReactElement {
  const color = TONES[tone];
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      style={[styles.notice, { backgroundColor: useColors()[`${color}Wash`] }]}
    >
      <View style={styles.message}>
        <Icon name={tone === 'info' ? 'info' : 'warning'} color={color} />
        <View style={LAYOUT.fill}>
          {title !== undefined && (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          )}
          {text !== undefined && <Text style={styles.text}>{text}</Text>}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" color={color} onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, gap: SPACE.s, borderRadius: RADIUS },
  message: { flexDirection: 'row', gap: SPACE.s },
  dismiss: { margin: -SPACE.m, marginLeft: -SPACE.s },
  text: { fontSize: 15, lineHeight: 21 },
});
