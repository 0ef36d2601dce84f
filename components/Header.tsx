import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './buttons';
import { Fill, LAYOUT, useSurfaces } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  title: string;
  /** Left out on a tab, whose title is larger. */
  onBack?: () => void;
  /** A line under the title. */
  below?: ReactNode;
  children?: ReactNode;
}

export function Header({ title, onBack, below, children }: Props): ReactElement {
  const surfaces = useSurfaces();
  return (
    <View style={surfaces.ruled}>
      <View style={[LAYOUT.column, LAYOUT.row, styles.bar, onBack && styles.withBack]}>
        {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
        <Fill>
          <Text
            variant={onBack ? 'heading' : 'title'}
            role="heading"
            numberOfLines={below ? 1 : 2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {below}
        </Fill>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, gap: SPACE.xs, paddingVertical: SPACE.xs },
  withBack: { paddingLeft: SPACE.xs },
});
