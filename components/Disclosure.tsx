import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './buttons';
import { Icon } from './Icon';
import { Fill, LAYOUT, useSurfaces } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles } from './theme';

interface Props {
  /** Names what is inside. With a summary, only screen readers say it. */
  label: string;
  /** The values of the inputs inside, in a line. */
  summary?: string;
  /** One of the inputs has an error. */
  mustShow?: boolean;
  children: ReactNode;
}

/** A line that opens to show inputs or figures. */
export function Disclosure({ label, summary, mustShow, children }: Props): ReactElement {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  if (mustShow && !isOpen) setOpen(true);
  return (
    <View style={useSurfaces().sheet}>
      <Tap
        aria-label={summary ? `${label}: ${summary}` : label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[LAYOUT.row, styles.line]}
      >
        <Fill>
          <Text variant="figure" color="accent">
            {summary ?? label}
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
