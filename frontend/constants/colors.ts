import { getScoreBand } from './scoreBands';

const SHARED_COLORS = {
  brand: '#3B57E3',
  brandEnd: '#6650C4',
  onBrand: '#FFFFFF',
  onBrandTrack: 'rgba(255, 255, 255, 0.24)',
  onBrandFill: 'rgba(14, 16, 60, 0.3)',
  ink: '#1E1E1E',
  scoreLow: '#F59E0B',
  scoreMedium: '#4F6CF7',
  scoreHigh: '#25A879',
  destructiveFill: '#C62836',
  windowRed: '#FF5F56',
  windowYellow: '#FFBD2E',
  windowGreen: '#27C93F',
  outline: '#868B94',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.08)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F2F2F7',
  surface: '#FFFFFF',
  fill: '#EDEDF2',
  border: '#E1E1E8',
  text: '#16171B',
  secondaryText: '#5C666B',
  primary: '#1E1E1E',
  onPrimary: '#FFFFFF',
  accent: '#3B57E3',
  accentTint: '#E9EDFE',
  correct: '#12794F',
  correctTint: '#E1F5EC',
  warning: '#96560A',
  warningTint: '#FDF0D9',
  destructive: '#C62836',
  destructiveTint: '#FDECEE',
  listing: '#FAFAFA',
  listingTitleBar: '#EDEDF2',
  syntaxKeyword: '#0550AE',
  syntaxNumber: '#087A50',
  syntaxString: '#A31515',
  syntaxIdentifier: '#001080',
  syntaxFunction: '#795E26',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2A2D35',
  border: '#33353C',
  text: '#FFFFFF',
  secondaryText: '#A9ADB5',
  primary: '#FFFFFF',
  onPrimary: '#1E1E1E',
  accent: '#93A5FF',
  accentTint: '#222848',
  correct: '#4CD3A0',
  correctTint: '#11302A',
  warning: '#F7B955',
  warningTint: '#362810',
  destructive: '#FF7B85',
  destructiveTint: '#3B1A1E',
  listing: '#1E1E1E',
  listingTitleBar: '#282A36',
  syntaxKeyword: '#6CB0EA',
  syntaxNumber: '#B5CEA8',
  syntaxString: '#CE9178',
  syntaxIdentifier: '#9CDCFE',
  syntaxFunction: '#DCDCAA',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  surface: { foreground: 'secondaryText', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentTint' },
  correct: { foreground: 'correct', background: 'correctTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  destructive: { foreground: 'destructive', background: 'destructiveTint' },
  onBrand: { foreground: 'onBrand', background: 'onBrandFill' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

const SCORE_COLORS = { low: 'scoreLow', medium: 'scoreMedium', high: 'scoreHigh' } as const;

/** Returns the colour of a bar or ring for a `percent` from 0 to 100. */
export function getScoreColor(percent: number): ColorName {
  return SCORE_COLORS[getScoreBand(percent)];
}
