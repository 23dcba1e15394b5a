import { createContext, use, type Context } from 'react';

export interface TextLayout {
  fontScale: number;
  /** Window width divided by the font scale. */
  scaledWidth: number;
  /** True when text that normally sits side by side must stack. */
  isStacked: boolean;
}

export const TextLayoutContext: Context<TextLayout | null> = createContext<TextLayout | null>(null);

export function useTextLayout(): TextLayout {
  const textLayout = use(TextLayoutContext);
  if (!textLayout) {
    throw new Error('useTextLayout requires a TextLayoutContext provider.');
  }
  return textLayout;
}
