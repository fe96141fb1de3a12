import { useColorScheme, useWindowDimensions } from 'react-native';

const light = {
  ground: '#f4f1ed',
  surface: '#ffffff',
  sunken: '#ece7e1',
  line: '#ddd6cf',
  outline: '#857c76',
  ink: '#211d1c',
  muted: '#635b57',
  accent: '#a3163b',
  accentSoft: '#f9e8ec',
  action: '#a3163b',
  overtime: '#c77700',
  away: '#b9b0a8',
  success: '#1c6642',
  successSoft: '#e1f1e7',
  info: '#22528c',
  infoSoft: '#e4edf8',
  warning: '#764700',
  warningSoft: '#fdf0d3',
  danger: '#a83208',
  dangerSoft: '#fde9df',
  // The deep bands, which look the same in both schemes.
  night: '#2b1219',
  berry: '#a3163b',
  amber: '#7d4a00',
  white: '#ffffff',
  onDeep: '#f0dde1',
  deepRaised: 'rgba(255, 255, 255, 0.12)',
  pressed: 'rgba(128, 112, 104, 0.2)',
  hovered: 'rgba(128, 112, 104, 0.09)',
  scrim: 'rgba(23, 20, 19, 0.6)',
};

export type Colours = typeof light;
export type Colour = keyof Colours;

const dark: Colours = {
  ...light,
  ground: '#171413',
  surface: '#231f1e',
  sunken: '#312b2a',
  line: '#3b3533',
  outline: '#8d847e',
  ink: '#f3efec',
  muted: '#b8afa9',
  accent: '#ff9db2',
  accentSoft: '#42202a',
  action: '#c22850',
  overtime: '#f2b24c',
  away: '#6d6561',
  success: '#8bd9ae',
  successSoft: '#1b3427',
  info: '#a3c7f5',
  infoSoft: '#1e2e43',
  warning: '#f5c878',
  warningSoft: '#3b2e14',
  danger: '#ffab85',
  dangerSoft: '#44241a',
  night: '#361820',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const RADIUS = 6;
/** The least that a thumb in a glove can hit. */
export const TARGET = 48;

/** Each status has a text colour and a soft ground that goes with it. */
export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';

export function toneColours(tone: Tone): { text: Colour; ground: Colour } {
  return tone === 'neutral'
    ? { text: 'muted', ground: 'sunken' }
    : { text: tone, ground: `${tone}Soft` };
}

export function useColours(): Colours {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Whether there is room for the sidebar and for tables. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
