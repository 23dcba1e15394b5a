import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PinConfirmationContext, type ConfirmPin } from '../../hooks/usePinConfirmation';
import { useServices } from '../../hooks/useServices';
import { PinConfirmationDialog } from './PinConfirmationDialog';

interface ConfirmationRequest {
  purpose: string;
  settle(isConfirmed: boolean): void;
}

/** Serves `usePinConfirmation`, one request at a time. A request made during another is declined. */
export function PinConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const { session } = useServices();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const isPendingRef = useRef(false);

  const confirmPin = useCallback<ConfirmPin>(async (purpose) => {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((settle) => setRequest({ purpose, settle }));
    isPendingRef.current = false;
    setRequest(null);
    return isConfirmed;
  }, []);

  useEffect(
    () =>
      session.store.subscribe(({ status }) => {
        if (status !== 'unlocked') {
          request?.settle(false);
        }
      }),
    [session, request],
  );

  return (
    <PinConfirmationContext value={confirmPin}>
      <View aria-hidden={request !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {request && (
        <PinConfirmationDialog
          purpose={request.purpose}
          onConfirm={() => request.settle(true)}
          onCancel={() => request.settle(false)}
        />
      )}
    </PinConfirmationContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
