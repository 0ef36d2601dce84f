import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './buttons';
import { Icon } from './Icon';
import { Fill, LAYOUT, useSurfaces } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

interface Props {
  /** Names the inputs, for screen readers. */
  label: string;
  /** Their values, in a line. */
  summary: string;
  /** One of them has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A line that states some inputs, and opens them. */
export function Disclosure({ label, summary, mustShow, children }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <View style={useSurfaces().sheet}>
      <Tap
        aria-label={`${label}: ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[LAYOUT.row, styles.line]}
      >
        <Fill>
          <Text variant="figure" color="accent">
            {summary}
          </Text>
        </Fill>
        <Icon name={isOpen ? 'up' : 'down'} color="accent" />
      </Tap>
      {isOpen && <View style={styles.inputs}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs, gap: SPACE.s },
  inputs: { padding: SPACE.m, gap: SPACE.m, borderTopWidth: 1, borderColor: colors.rule },
}));
