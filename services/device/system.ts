import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';

export const newId = (): string => randomUUID();

export const deviceLocale = (): string => new Intl.DateTimeFormat().resolvedOptions().locale;

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

// A phone without haptics still ticks the step.
export const hapticTick = (): Promise<void> => selectionAsync().catch(() => undefined);

export function onForegroundChange(listener: (inForeground: boolean) => void): void {
  AppState.addEventListener('change', (state) => listener(state === 'active'));
}
