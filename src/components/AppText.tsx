import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/colors';
import { usePalette } from '../theme/theme';
import {
  FONT_FAMILY,
  fontWeights,
  textVariants,
  type FontWeightName,
  type TextVariant,
} from '../theme/typography';

export interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  weight?: FontWeightName;
  color?: keyof Palette;
  align?: 'start' | 'center' | 'end';
  /** Tabular figures, for amounts. */
  isNumeric?: boolean;
}

// React Native mirrors `left` and `right` text alignment in a right-to-left layout.
const textAlignments = { start: 'left', center: 'center', end: 'right' } as const;

export function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  align = 'start',
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const { fontSize, lineHeight, maxScale } = textVariants[variant];
  const textStyle = [
    styles.text,
    styles[weight],
    isNumeric && styles.numeric,
    { fontSize, lineHeight, color: palette[color], textAlign: textAlignments[align] },
    style,
  ];
  return <Text maxFontSizeMultiplier={maxScale} style={textStyle} {...textProps} />;
}

const styles = StyleSheet.create({
  // The agency's English text keeps its own direction inside an Arabic page.
  text: { fontFamily: FONT_FAMILY, writingDirection: 'auto' },
  regular: { fontWeight: fontWeights.regular },
  medium: { fontWeight: fontWeights.medium },
  semibold: { fontWeight: fontWeights.semibold },
  bold: { fontWeight: fontWeights.bold },
  numeric: { fontVariant: ['tabular-nums'] },
});
