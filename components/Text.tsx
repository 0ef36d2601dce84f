import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors, type ColorName } from './theme';

interface Props extends Pick<
  TextProps,
  'children' | 'numberOfLines' | 'style' | 'role' | 'testID' | 'maxFontSizeMultiplier'
> {
  variant?: keyof typeof TYPE;
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...rest }: Props): ReactElement {
  const paint = useColors()[color ?? (variant === 'note' ? 'faint' : 'ink')];
  return (
    <NativeText style={[TYPE[variant], { color: paint, flexShrink: 1, minWidth: 0 }, style]} {...rest} />
  );
}
