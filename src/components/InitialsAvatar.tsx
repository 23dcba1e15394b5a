import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { usePalette } from '../theme/theme';
import { FONT_FAMILY, fontWeights } from '../theme/typography';

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join('').toUpperCase();
}

export function InitialsAvatar({ name, size }: { name: string; size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={palette.onBrand}
      maxFontSizeMultiplier={1}
      labelStyle={[styles.label, { fontSize: size * 0.36, lineHeight: size }]}
    />
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILY, fontWeight: fontWeights.bold },
});
