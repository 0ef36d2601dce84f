import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StabilityState } from '@/services/stability';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

interface Props {
  text: string;
  tone?: StabilityState | 'accent';
  large?: boolean;
  testID?: string;
}

export function Badge({ text, tone, large, testID }: Props): ReactElement {
  const backgroundColor = useColors()[tone ? (`${tone}Wash` as const) : 'well'];
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor }]} testID={testID}>
      <Text variant={large ? 'heading' : 'label'} color={tone ?? 'faint'} maxFontSizeMultiplier={1.6}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.s, paddingVertical: 2, borderRadius: SPACE.xs, flexShrink: 1 },
  large: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs + 2 },
});
