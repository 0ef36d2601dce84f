import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, View, type FlatListProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header';
import { LAYOUT, useSurfaces } from './layout';
import { SPACE, themedStyles } from './theme';

interface ScreenProps {
  title: string;
  /** A screen with a way back has no tab bar under it, so it keeps clear of the home bar itself. */
  onBack?: () => void;
  action?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, action, children }: ScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[useSurfaces().page, onBack && { paddingBottom: bottom }]}>
      <Header title={title} onBack={onBack}>
        {action}
      </Header>
      {children}
    </View>
  );
}

const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser this would take the focus away whenever a field scrolls into view.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  tabIndex: 0,
} as const;

// Room for a field's help or error between it and the keyboard.
const ABOVE_KEYBOARD = 56;

/** A screen's scrolling part, which keeps the field in use above the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView {...SCROLLING} bottomOffset={ABOVE_KEYBOARD} style={LAYOUT.fill}>
      <View style={[LAYOUT.column, styles.page]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

type ListProps<T> = Pick<FlatListProps<T>, 'data' | 'renderItem' | 'keyExtractor'> & {
  header?: ReactElement | false;
  empty?: ReactElement | false;
  /** About as many rows as fill a phone's screen. */
  firstRows?: number;
};

/** A screen's scrolling part, for any number of rows: only those near the screen are mounted. */
export function List<T>({ header, empty, firstRows = 10, ...rest }: ListProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      {...SCROLLING}
      {...rest}
      ListHeaderComponent={header ? <View style={styles.listHeader}>{header}</View> : null}
      ListEmptyComponent={empty || null}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={20}
      windowSize={5}
      style={LAYOUT.fill}
      contentContainerStyle={[LAYOUT.column, styles.list]}
    />
  );
}

/** Stays in place above or below the scrolling part. */
export function Bar({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles[edge]}>
      <View style={[LAYOUT.column, styles.bar]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { paddingTop: SPACE.l, paddingBottom: SPACE.xl, gap: SPACE.l },
  list: { paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  listHeader: { paddingVertical: SPACE.s },
  bar: { paddingVertical: SPACE.s, gap: SPACE.s },
  top: { borderBottomWidth: 1, borderColor: colors.rule },
  bottom: { borderTopWidth: 1, borderColor: colors.rule },
}));
