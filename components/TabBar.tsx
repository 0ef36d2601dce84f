import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tap } from './buttons';
import { Icon, type IconName } from './Icon';
import { useIsKeyboardOpen } from './keyboard';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, SPACE, themedStyles } from './theme';

export interface TabItem<Name> {
  name: Name;
  label: string;
  icon: IconName;
}

interface Props<Name> {
  tabs: readonly TabItem<Name>[];
  current: string;
  onSelect: (name: Name) => void;
}

export function TabBar<Name extends string>({ tabs, current, onSelect }: Props<Name>): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // It would ride up on the keyboard, and take a form's room.
  if (useIsKeyboardOpen()) return null;
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const color = selected ? 'accent' : 'faint';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => selected || onSelect(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={icon} color={color} size={22} />
              <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.sheet, borderTopWidth: 1, borderColor: colors.rule },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.xs + 2,
    paddingBottom: SPACE.s,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
