import type { ViewStyle } from 'react-native';
import { CONTROL_RADIUS, FIELD_HEIGHT } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

interface FieldBoxState {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The outlined box shared by text, date and select fields. */
export function useFieldBoxStyle({
  isFocused = false,
  hasError = false,
}: FieldBoxState): ViewStyle {
  const palette = usePalette();
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validBorderColor = isFocused ? palette.brand : palette.fieldOutline;
  return {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    // The padding absorbs the change in border width, so the content does not move.
    paddingStart: 17 - borderWidth,
    paddingEnd: 5 - borderWidth,
    paddingVertical: 2 - borderWidth,
    borderWidth,
    borderRadius: CONTROL_RADIUS,
    borderColor: hasError ? palette.danger : validBorderColor,
    backgroundColor: palette.card,
  };
}
