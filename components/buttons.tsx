import { useState, type ReactElement } from 'react';
import {
  Pressable,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon, type IconName } from './Icon';
import { admitTap } from './TapShield';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET, themedStyles, type ColorName } from './theme';

interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** For a stepper, where every tap counts and nothing moves. */
  repeats?: boolean;
}

/** Anything that can be tapped: big enough for a thumb, dimmed while pressed, and a double tap is one tap. */
export function Tap({ style, role = 'button', onPress, repeats, ...rest }: TapProps): ReactElement {
  const styles = useStyles();
  const [control] = useState({});
  const press = (event?: GestureResponderEvent): void => {
    if (repeats || admitTap(control, event?.nativeEvent?.pageX, event?.nativeEvent?.pageY)) onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

export interface ButtonProps {
  label: string;
  /** A second line. */
  detail?: string;
  onPress: () => void;
  kind?: 'primary' | 'outlined' | 'plain' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** Spoken in place of the label, when several buttons share one. */
  spoken?: string;
}

const LABEL_COLORS = {
  primary: 'onAccent',
  outlined: 'accent',
  plain: 'accent',
  danger: 'unstable',
} as const;

export function Button({
  label,
  detail,
  onPress,
  kind = 'outlined',
  icon,
  disabled,
  spoken,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = disabled ? 'faint' : LABEL_COLORS[kind];
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      aria-label={spoken}
      style={[styles.button, styles[disabled ? 'disabled' : kind]]}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <View style={styles.words}>
        <Text variant="strong" color={color} style={styles.label}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="figure" color={color} style={styles.label}>
            {detail}
          </Text>
        )}
      </View>
    </Tap>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  color?: ColorName;
  filled?: boolean;
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  color = 'accent',
  filled,
  repeats,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      repeats={repeats}
      aria-label={label}
      style={[styles.icon, disabled && styles.unavailable]}
    >
      <Icon name={icon} color={color} size={22} filled={filled} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.55 },
  unavailable: { opacity: 0.3 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  words: { flexShrink: 1 },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  outlined: { backgroundColor: colors.sheet, borderColor: colors.accent },
  plain: { borderColor: 'transparent' },
  danger: { backgroundColor: colors.sheet, borderColor: colors.unstable },
  disabled: { backgroundColor: colors.well, borderColor: colors.well },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
