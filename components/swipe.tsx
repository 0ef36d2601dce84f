// What a phone's swipe to delete and a browser's share.
import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

export interface SwipeToDeleteProps {
  label: string;
  onPress: () => void;
  /** Called when a swipe has gone far enough. It should ask before deleting. */
  onDelete: () => void;
  children: ReactNode;
}

export interface SwipeSensorProps {
  /** Each is told how far to the left the swipe has come. */
  onMove: (distance: number) => void;
  onRelease: (distance: number) => void;
}

/** In a browser, null until the gesture library has loaded. */
export const SwipeSensorContext = createContext<ComponentType<SwipeSensorProps> | null>(null);

export const ACTION_WIDTH = 96;

/** What the swipe uncovers. */
export const DeleteAction = (): ReactElement => (
  <View aria-hidden style={useStyles().action}>
    <Icon name="delete" color="unstable" />
    <Text variant="label" color="unstable">
      Delete
    </Text>
  </View>
);

const useStyles = themedStyles((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.unstableWash,
  },
}));
