import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { TextLayoutContext, type TextLayout } from '../../hooks/useTextLayout';

const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** Subscribes to the window's dimensions once, on behalf of every row. */
export function TextLayoutProvider({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  const fontScale = useDevice().system.getFontScale();
  const textLayout = useMemo<TextLayout>(() => {
    const scaledWidth = width / fontScale;
    return { fontScale, scaledWidth, isStacked: scaledWidth < MIN_SIDE_BY_SIDE_WIDTH };
  }, [width, fontScale]);
  return <TextLayoutContext value={textLayout}>{children}</TextLayoutContext>;
}
