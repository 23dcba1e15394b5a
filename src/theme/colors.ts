export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

export interface Palette {
  page: string;
  bar: string;
  card: string;
  text: string;
  mutedText: string;
  divider: string;
  fieldOutline: string;
  onBrand: string;
  /** Text and icon colour of each tone. */
  brand: string;
  success: string;
  warning: string;
  danger: string;
  neutral: string;
  /** Background of each tone. */
  brandTint: string;
  successTint: string;
  warningTint: string;
  dangerTint: string;
  neutralTint: string;
  /** Text on a gradient panel, which is dark in both themes. */
  onGradient: string;
}

export const lightPalette: Palette = {
  page: '#f8f9fa',
  bar: '#ffffff',
  card: '#ffffff',
  text: '#1f2733',
  mutedText: '#5b6470',
  divider: '#e1e5e9',
  fieldOutline: '#7d8794',
  onBrand: '#ffffff',
  brand: '#1560cf',
  success: '#17753a',
  warning: '#8a5300',
  danger: '#c22f2f',
  neutral: '#4d5661',
  brandTint: '#e8f0fe',
  successTint: '#e6f6ea',
  warningTint: '#fff3d6',
  dangerTint: '#fdecec',
  neutralTint: '#eceff2',
  onGradient: '#ffffff',
};

export const darkPalette: Palette = {
  page: '#121212',
  bar: '#1e1e1e',
  card: '#2d2d2d',
  text: '#ffffff',
  mutedText: '#b0b0b0',
  divider: '#404040',
  fieldOutline: '#8a8a8a',
  onBrand: '#0b1f3a',
  brand: '#7db8ff',
  success: '#7ad48f',
  warning: '#ffc14d',
  danger: '#ff8a8a',
  neutral: '#d0d0d0',
  brandTint: '#1a3a5a',
  successTint: '#1a3a1a',
  warningTint: '#3d2f10',
  dangerTint: '#3a1a1a',
  neutralTint: '#404040',
  onGradient: '#ffffff',
};

export type Gradient = readonly [start: string, end: string];

export const gradients = {
  brand: ['#1560cf', '#0d3f8f'],
  teal: ['#0b7468', '#064a45'],
  slate: ['#5a6270', '#3b414b'],
} as const satisfies Record<string, Gradient>;
