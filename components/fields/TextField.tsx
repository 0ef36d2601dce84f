import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { forgetTap } from '../TapShield';
import { Text } from '../Text';
import { TYPE, useColors } from '../theme';
import { Labelled, useFieldStyles, type FieldFrame } from './Labelled';

export interface TextFieldProps
  extends FieldFrame, Pick<TextInputProps, 'placeholder' | 'keyboardType' | 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  unit?: string;
  icon?: IconName;
  /** More than one makes Enter start a new line. */
  lines?: number;
  /** For codes and numbers, which the keyboard must not correct. */
  verbatim?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    hideLabel,
    help,
    error,
    onChange,
    onFocus,
    onBlur,
    unit,
    icon,
    lines = 1,
    verbatim,
    ...input
  } = props;
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} help={help} error={error}>
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} color="faint" size={18} />}
        <TextInput
          {...input}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? help}
          onChangeText={(text) => {
            forgetTap();
            onChange(text);
          }}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          multiline={lines > 1}
          // On iOS this is also what gives a number pad its Done key.
          returnKeyType={lines > 1 ? undefined : 'done'}
          autoComplete="off"
          autoCorrect={!verbatim}
          autoCapitalize={verbatim ? 'none' : 'sentences'}
          placeholderTextColor={colors.faint}
          style={[
            TYPE.body,
            styles.input,
            lines > 1 && [styles.multiline, { minHeight: (lines + 1) * TYPE.body.lineHeight }],
          ]}
        />
        {unit ? (
          <Text color="faint" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
    </Labelled>
  );
}
