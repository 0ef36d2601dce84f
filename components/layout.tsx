import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE, themedStyles } from './theme';

interface Props {
  children: ReactNode;
  gap?: keyof typeof SPACE;
  testID?: string;
}

export const Stack = ({ children, gap = 'm', testID }: Props): ReactElement => (
  <View style={GAPS[gap]} testID={testID}>
    {children}
  </View>
);

export const Row = ({ children, gap = 's', wrap }: Props & { wrap?: boolean }): ReactElement => (
  <View style={[LAYOUT.row, wrap && LAYOUT.wrap, GAPS[gap]]}>{children}</View>
);

/** Takes the room that its row has left. */
export const Fill = ({ children }: { children?: ReactNode }): ReactElement => (
  <View style={LAYOUT.fill}>{children}</View>
);

/** Equal columns, which stack when the screen is narrow or the text large. */
export function Columns({ children, least = 130 }: { children: ReactNode; least?: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={LAYOUT.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.sharing, { flexBasis: least * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

/** Items that keep their own widths and share what is left, wrapping if they must. */
export const Spread = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={[LAYOUT.columns, GAPS.s]}>
    {Children.map(children, (child) => child && <View style={styles.sharing}>{child}</View>)}
  </View>
);

export function Sheet({ children, gap = 'm', testID }: Props): ReactElement {
  return (
    <View style={[useSurfaces().sheet, styles.padded, GAPS[gap]]} testID={testID}>
      {children}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={useSurfaces().section}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The width inside a screen's padding, known before layout so that drawings appear in the first frame. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, MAX_CONTENT_WIDTH) - 2 * SPACE.l;
}

const SHEET_BORDER = 1;

/** The width inside a sheet's border. */
export const useSheetWidth = (): number => useContentWidth() - 2 * SHEET_BORDER;

const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  padded: { padding: SPACE.m },
  sharing: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});

export const LAYOUT = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.l },
});

export const useSurfaces = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  sheet: {
    backgroundColor: colors.sheet,
    borderColor: colors.rule,
    borderWidth: SHEET_BORDER,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  section: { borderTopWidth: 1, borderColor: colors.rule, paddingTop: SPACE.m, gap: SPACE.m },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
}));
