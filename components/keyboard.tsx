import type { ReactElement, ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { LAYOUT } from './layout';

/** Ends the whole app at the keyboard's top, so that no bar or list is ever under it. It must fill the window. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
  <KeyboardProvider>
    <KeyboardAvoidingView behavior="padding" style={LAYOUT.fill}>
      {children}
    </KeyboardAvoidingView>
  </KeyboardProvider>
);

export const useIsKeyboardOpen = (): boolean => useKeyboardState((keyboard) => keyboard.isVisible);

// Room for a bar of buttons, and for a line of the field's help or error.
const ABOVE_KEYBOARD = 88;

/** A scroll view that keeps the field in use above the keyboard. */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  // The library adds the keyboard's height under the content, but the whole app already ends above the keyboard.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <KeyboardAwareScrollView {...props} bottomOffset={ABOVE_KEYBOARD} extraKeyboardSpace={-keyboardHeight} />
  );
}
