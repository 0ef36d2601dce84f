import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tap } from './buttons';
import { Icon } from './Icon';
import { LAYOUT } from './layout';
import { Text } from './Text';
import { FONT, RADIUS, SPACE, TARGET, themedStyles } from './theme';

/**
 * A warning that can appear between two taps. It hangs from the top edge over the screen's title,
 * where no other control is, so it moves nothing and takes no tap that was meant for something else.
 */
export function WarningTab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.edge}>
      <View style={[LAYOUT.column, styles.column]}>
        <Tap onPress={onPress} style={styles.target}>
          <View style={styles.reach} />
          <View style={styles.tab}>
            <Text variant="note" color="sheet" maxFontSizeMultiplier={1.2} style={styles.label}>
              {label}
            </Text>
            <Icon name="info" color="sheet" size={13} />
          </View>
        </Tap>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderTopWidth: 3,
    borderColor: colors.unstable,
    pointerEvents: 'box-none',
  },
  // It starts to the right of a Back button.
  column: { paddingLeft: TARGET + SPACE.xs, pointerEvents: 'box-none' },
  target: { alignSelf: 'flex-start', marginTop: -3, minHeight: 0 },
  // This makes it tall enough for a thumb, but stops short of a header's button on a narrow screen.
  reach: { position: 'absolute', width: 80, height: TARGET },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: colors.unstable,
  },
  label: { fontFamily: FONT.bold },
}));
