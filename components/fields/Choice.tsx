import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { capitalize } from '@/services/text';
import { Tap } from '../buttons';
import { Text } from '../Text';
import { RADIUS, SPACE, TARGET, themedStyles } from '../theme';
import { Labelled, type FieldFrame } from './Labelled';

export interface Option<T> {
  value: T;
  label: string;
  /** A second line. */
  detail?: string;
}

export const optionsOf = <T extends string | number>(values: readonly T[]): Option<T>[] =>
  values.map((value) => ({ value, label: capitalize(String(value)) }));

export interface ChoiceProps<T> extends FieldFrame {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** One line that scrolls sideways, for filters. */
  scrolls?: boolean;
}

export function Choice<T>({ options, value, onChange, scrolls, ...frame }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  const [initial] = useState(value);
  const strip = useRef<ScrollView>(null);
  // A remembered choice may lie beyond the edge.
  const bringIntoView = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    strip.current?.scrollTo({ x: Math.max(0, layout.x - 2 * TARGET), animated: false });
  const group = (
    <View role="radiogroup" aria-label={frame.label} style={[styles.group, !scrolls && styles.wraps]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onLayout={scrolls && option.value === initial ? bringIntoView : undefined}
            onPress={() => onChange(option.value)}
            style={[styles.option, option.detail !== undefined && styles.twoLines, checked && styles.checked]}
          >
            <Text variant={option.detail ? 'strongFigure' : 'label'} color={checked ? 'onAccent' : 'ink'}>
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text variant="figure" color={checked ? 'onAccent' : 'ink'}>
                {option.detail}
              </Text>
            )}
          </Tap>
        );
      })}
    </View>
  );
  return (
    <Labelled {...frame}>
      {scrolls ? (
        <ScrollView ref={strip} horizontal keyboardShouldPersistTaps="handled">
          {group}
        </ScrollView>
      ) : (
        group
      )}
    </Labelled>
  );
}

/** Several choices on one line, which scrolls sideways. */
export const ChoiceStrip = ({ children }: { children: ReactNode }): ReactElement => (
  <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: SPACE.s }}>
    {children}
  </ScrollView>
);

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: SPACE.xs },
  wraps: { flexWrap: 'wrap' },
  option: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
  twoLines: { paddingHorizontal: 6, paddingVertical: SPACE.xs },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
