import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles, TYPE, type ColorName } from './theme';

interface Props extends Pick<
  TextProps,
  'children' | 'numberOfLines' | 'style' | 'role' | 'testID' | 'maxFontSizeMultiplier'
> {
  variant?: keyof typeof TYPE;
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...rest }: Props): ReactElement {
  const ink = useInks()[color ?? (variant === 'note' ? 'faint' : 'ink')];
  return <NativeText style={[TYPE[variant], styles.shrinks, ink, style]} {...rest} />;
}

// Made ahead, since a browser would compile an inline style again for each text.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ shrinks: { flexShrink: 1, minWidth: 0 } });
