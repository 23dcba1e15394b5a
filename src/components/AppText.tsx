import type { ReactElement, ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';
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
  const variantStyle: TextStyle = {
    fontFamily: FONT_FAMILY,
    fontSize,
    lineHeight,
    fontWeight: fontWeights[weight],
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    color: palette[color],
    textAlign: textAlignments[align],
    // The agency's English text keeps its own direction inside an Arabic page.
    writingDirection: 'auto',
  };
  return <Text maxFontSizeMultiplier={maxScale} style={[variantStyle, style]} {...textProps} />;
}
