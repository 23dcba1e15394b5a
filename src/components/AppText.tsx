import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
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

export const AppText: ComponentType<AppTextProps> = memo(function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  align = 'start',
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textStyle = [
    variantStyles[variant],
    styles[weight],
    styles[align],
    isNumeric && styles.numeric,
    useAppTheme().foregrounds[color],
    style,
  ];
  const { maxScale } = textVariants[variant];
  return <Text maxFontSizeMultiplier={maxScale} style={textStyle} {...textProps} />;
});

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([variant, { fontSize, lineHeight }]) => [
      variant,
      // The agency's English text keeps its own direction inside an Arabic page.
      { fontFamily: FONT_FAMILY, fontSize, lineHeight, writingDirection: 'auto' } as const,
    ]),
  ),
);

const styles = StyleSheet.create({
  regular: { fontWeight: fontWeights.regular },
  medium: { fontWeight: fontWeights.medium },
  semibold: { fontWeight: fontWeights.semibold },
  bold: { fontWeight: fontWeights.bold },
  // React Native mirrors `left` and `right` text alignment in a right-to-left layout.
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});
