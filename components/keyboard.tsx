import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { LAYOUT } from './layout';

/** Ends the whole app at the keyboard's top, so that no bar or list is ever under it. It must fill the window. */
export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactElement => (
  <KeyboardAvoidingView behavior="padding" style={LAYOUT.fill}>
    {children}
  </KeyboardAvoidingView>
);

export const useIsKeyboardOpen = (): boolean => useKeyboardState((keyboard) => keyboard.isVisible);
