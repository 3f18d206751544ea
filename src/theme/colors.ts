import { opacities } from './metrics';

export const darkColors = {
  page: '#1E1E1E',
  containerLow: '#252526',
  container: '#2D2D2D',
  containerHighest: '#3C3C3C',
  card: '#FFFFFF0A',
  cardBorder: '#FFFFFF14',
  input: '#1E1E1E',
  topBar: '#0B0E11E6',
  bottomBar: '#111417F5',
  sheet: '#333333',
  scrim: '#020508BD',
  shadow: '#00000066',
  text: '#CCCCCC',
  textSecondary: '#9CDCFE',
  textMuted: '#9D9D9D',
  primary: '#569CD6',
  onPrimary: '#1E1E1E',
  /** Primary as text: `primary` itself is under 4.5:1 on a dark sheet. */
  accent: '#4FC1FF',
  waiting: '#E5C36B',
  /** Amber in both themes: the light theme's `waiting` turns grey as a tint. */
  waitingTint: '#E5C36B1F',
  waitingCard: '#E5C36B0A',
  waitingBorder: '#E5C36B66',
  waitingBadge: '#E5C36B',
  onWaitingBadge: '#1E1E1E',
  success: '#73C991',
  error: '#F48771',
  outline: '#6E6E6E',
  divider: '#454545',
  switchThumb: '#FFFFFF',
  transparent: '#00000000',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  page: '#F7F9FF',
  containerLow: '#F1F4FA',
  container: '#EBEEF5',
  containerHighest: '#E0E2E9',
  card: '#F1F4FA',
  cardBorder: '#C2C6D6',
  input: '#FFFFFF',
  topBar: '#F7F9FF',
  bottomBar: '#F7F9FF',
  sheet: '#FFFFFF',
  scrim: '#0C121C66',
  shadow: '#0C121C26',
  text: '#181C21',
  textSecondary: '#424753',
  textMuted: '#424753',
  primary: '#0051AE',
  onPrimary: '#FFFFFF',
  accent: '#0051AE',
  waiting: '#7A5C00',
  waitingTint: '#F5C5422E',
  waitingCard: '#FFFCF3',
  waitingBorder: '#D9B54F',
  waitingBadge: '#F5C542',
  onWaitingBadge: '#181C21',
  success: '#1E7A47',
  error: '#BA1A1A',
  outline: '#727785',
  divider: '#C2C6D6',
  switchThumb: '#FFFFFF',
  transparent: '#00000000',
};

/** The colours that text and icons may take. */
export type Tone = Extract<
  keyof Colors,
  'text' | 'textSecondary' | 'textMuted' | 'accent' | 'waiting' | 'success' | 'error' | 'onPrimary'
>;

/** Returns the six-digit `color` at `opacity`, from 0 to 1. */
function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** The fill and the border that go with text or an icon in `tone`. */
export function getTint(
  colors: Colors,
  tone: Tone,
): { backgroundColor: string; borderColor: string } {
  return tone === 'waiting'
    ? { backgroundColor: colors.waitingTint, borderColor: colors.waitingBorder }
    : {
        backgroundColor: applyOpacity(colors[tone], opacities.tint),
        borderColor: applyOpacity(colors[tone], opacities.tintBorder),
      };
}
