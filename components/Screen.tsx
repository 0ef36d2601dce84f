import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from './Header';
import { FieldScroller, useIsKeyboardOpen } from './keyboard';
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
  // An open keyboard covers the home bar already.
  const paddingBottom = useIsKeyboardOpen() ? 0 : bottom;
  return (
    <View style={[useSurfaces().page, onBack && { paddingBottom }]}>
      <Header title={title} onBack={onBack}>
        {action}
      </Header>
      {children}
    </View>
  );
}

export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  // In a browser this would take the focus away whenever a field scrolls into view.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  tabIndex: 0,
} as const;

/** A screen's scrolling part, which keeps the field in use above the keyboard. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <FieldScroller {...SCROLLING} style={LAYOUT.fill}>
      <View style={[LAYOUT.column, styles.page]}>{children}</View>
    </FieldScroller>
  );
}

/** Stays in place above or below the scrolling part. */
export function Bar({
  edge,
  slim,
  children,
}: {
  edge: 'top' | 'bottom';
  slim?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles[edge]}>
      <View style={[LAYOUT.column, !slim && styles.bar]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { paddingTop: SPACE.l, paddingBottom: SPACE.xl, gap: SPACE.l },
  bar: { paddingVertical: SPACE.s, gap: SPACE.s },
  top: { borderBottomWidth: 1, borderColor: colors.rule },
  bottom: { borderTopWidth: 1, borderColor: colors.rule },
}));
