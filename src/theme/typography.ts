export const FONT_FAMILY = 'Inter';

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type FontWeightName = keyof typeof fontWeights;

export interface TextVariantSpec {
  fontSize: number;
  lineHeight: number;
  weight: FontWeightName;
  /** Upper bound of the system font scale. Large text and text in bars grow less than body text. */
  maxScale: number;
}

export const textVariants = {
  amount: { fontSize: 36, lineHeight: 44, weight: 'bold', maxScale: 1.2 },
  display: { fontSize: 32, lineHeight: 40, weight: 'bold', maxScale: 1.3 },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'bold', maxScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  wordmark: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.2 },
  barLabel: { fontSize: 12, lineHeight: 15, weight: 'medium', maxScale: 1 },
  keypad: { fontSize: 26, lineHeight: 32, weight: 'semibold', maxScale: 1.4 },
} as const satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof textVariants;
