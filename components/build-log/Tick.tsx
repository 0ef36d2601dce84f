import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { themedStyles } from '../theme';

/** The ring that shows whether something in the log is selected. */
export function Tick({ isOn, style }: { isOn: boolean; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isOn && styles.ticked, style]}>
      {isOn && <Icon name="check" color="onAccent" size={18} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.sheet,
  },
  ticked: { backgroundColor: colors.accent },
}));
