import type { ReactElement, ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../Text';
import { RADIUS, SPACE, TARGET, themedStyles } from '../theme';

export interface FieldFrame {
  label: string;
  /** The label is still spoken. */
  hideLabel?: boolean;
  help?: string;
  error?: string;
}

/** A control between its label and its help. An error takes the help's place. */
export const Labelled = ({
  label,
  hideLabel,
  help,
  error,
  children,
}: FieldFrame & { children: ReactNode }): ReactElement => (
  <Stack gap="xs" testID={`field:${label}`}>
    {!hideLabel && <Text variant="label">{label}</Text>}
    {children}
    {error ? (
      <Text variant="label" color="unstable" role="alert">
        {error}
      </Text>
    ) : (
      help !== undefined && <Text variant="note">{help}</Text>
    )}
  </Stack>
);

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: SPACE.m,
    gap: SPACE.s,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.unstable, outlineColor: colors.unstable },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 0,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { paddingVertical: SPACE.m, textAlignVertical: 'top', maxHeight: 260 },
  unit: { flexShrink: 0 },
}));
