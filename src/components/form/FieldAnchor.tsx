import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type Context,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import { View } from 'react-native';

export type ScrollToField = (field: View) => void;

export const ScrollToFieldContext: Context<ScrollToField | null> =
  createContext<ScrollToField | null>(null);

interface FieldAnchorProps extends PropsWithChildren {
  ref: Ref<{ focus(): void }>;
}

/** Gives a field that has no text input the `focus` method that react-hook-form calls on errors. */
export function FieldAnchor({ ref, children }: FieldAnchorProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }),
    [scrollToField],
  );
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
