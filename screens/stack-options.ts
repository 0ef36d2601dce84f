import type { StackNavigationOptions } from '@react-navigation/stack';

// Without the flex, a browser lets a screen grow past the window instead of scrolling inside it.
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
