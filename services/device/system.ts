import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import type { Separators } from '../units';

export const newId = (): string => randomUUID();

export type Region = Separators & { locale: string };

export function deviceRegion(): Region {
  // Hermes's Intl ignores an iPhone's region, which is what its keyboard follows.
  const { decimalSeparator, digitGroupingSeparator } = getLocales()[0];
  return {
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    decimalSeparator,
    digitGroupingSeparator,
  };
}

export const openSystemSettings = (): Promise<void> => Linking.openSettings();

// A phone without haptics still ticks the step.
export const hapticTick = (): Promise<void> => selectionAsync().catch(() => undefined);

export function onForegroundChange(listener: (inForeground: boolean) => void): void {
  AppState.addEventListener('change', (state) => listener(state === 'active'));
}
