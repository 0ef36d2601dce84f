import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StabilityState } from '@/services/stability';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

interface Props {
  text: string;
  tone?: StabilityState | 'accent';
  variant?: 'label' | 'strongFigure' | 'heading';
  testID?: string;
}

export function Badge({ text, tone, variant = 'label', testID }: Props): ReactElement {
  const backgroundColor = useColors()[tone ? (`${tone}Wash` as const) : 'well'];
  return (
    <View style={[styles.badge, variant === 'heading' && styles.large, { backgroundColor }]} testID={testID}>
      <Text variant={variant} color={tone ?? 'faint'} maxFontSizeMultiplier={1.6} numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACE.s, paddingVertical: 2, borderRadius: SPACE.xs },
  large: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs + 2 },
});
