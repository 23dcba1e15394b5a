import { useWindowDimensions } from 'react-native';
import { useDevice } from './useServices';

export interface TextLayout {
  fontScale: number;
  /** Window width divided by the font scale: the width as the text experiences it. */
  scaledWidth: number;
  /** True when text that normally sits side by side must stack. */
  isStacked: boolean;
}

const MIN_SIDE_BY_SIDE_WIDTH = 280;

export function useTextLayout(): TextLayout {
  const { width } = useWindowDimensions();
  const fontScale = useDevice().system.getFontScale();
  const scaledWidth = width / fontScale;
  return { fontScale, scaledWidth, isStacked: scaledWidth < MIN_SIDE_BY_SIDE_WIDTH };
}
