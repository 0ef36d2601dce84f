import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  page: '#F7F6F3',
  sheet: '#FFFFFF',
  well: '#ECEAE6',
  rule: '#DCD9D4',
  graph: '#ECE8EE',
  outline: '#857F88',
  ink: '#1D1A20',
  faint: '#5E5863',
  accent: '#6B2A72',
  onAccent: '#FFFFFF',
  accentWash: '#F3E8F4',
  stable: '#12632F',
  stableWash: '#DFF2E4',
  stableBand: '#2E9E5B',
  marginal: '#734A00',
  marginalWash: '#FCEFCB',
  marginalBand: '#E0A100',
  unstable: '#A81F17',
  unstableWash: '#FBE4E1',
  unstableBand: '#D43A2F',
  cg: '#1450B4',
  cp: '#B3261E',
  fin: '#E6DDE8',
  motor: '#B3ADB7',
  scrim: 'rgba(20, 19, 22, 0.6)',
  lightbox: '#0B0A0C',
};

const dark: typeof light = {
  page: '#141316',
  sheet: '#1E1C21',
  well: '#2A272E',
  rule: '#38343D',
  graph: '#29262D',
  outline: '#8A8490',
  ink: '#F1EEF3',
  faint: '#B3ADB9',
  accent: '#E0AEE6',
  onAccent: '#2B0F2F',
  accentWash: '#38263C',
  stable: '#7FDB9F',
  stableWash: '#15331F',
  stableBand: '#3DB86F',
  marginal: '#F5C95C',
  marginalWash: '#3A2D0B',
  marginalBand: '#E0A100',
  unstable: '#FF9E94',
  unstableWash: '#431B18',
  unstableBand: '#EF5A4E',
  cg: '#8AB8FF',
  cp: '#FF8A80',
  fin: '#3D3443',
  motor: '#6A6471',
  scrim: 'rgba(0, 0, 0, 0.7)',
  lightbox: '#0B0A0C',
};

export const PALETTES = { light, dark };
export type Colors = typeof light;
export type ColorName = keyof Colors;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = 6;
export const TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;

export const FONT = { regular: 'IBMPlexSans-Regular', bold: 'IBMPlexSans-SemiBold' };

export const FONT_FILES = {
  [FONT.regular]: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  [FONT.bold]: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};

export const TYPE = StyleSheet.create({
  answer: { fontFamily: FONT.bold, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  title: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  figure: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 20 },
  strongFigure: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT.regular, fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
});

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export const useScheme = (): keyof typeof PALETTES => useContext(SchemeContext);

export const useColors = (): Colors => PALETTES[useScheme()];

/** Makes a hook that gives these styles in the current scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(stylesOf: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<keyof typeof PALETTES, T>> = {};
  const sheetFor = (scheme: keyof typeof PALETTES): T =>
    (sheets[scheme] ??= StyleSheet.create(stylesOf(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
