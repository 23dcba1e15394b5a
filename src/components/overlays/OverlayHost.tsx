import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ToastProvider } from './ToastProvider';

type RegisterModal = () => () => void;

const ModalRegistryContext = createContext<RegisterModal | null>(null);

/** Hides the page from screen readers for as long as the calling modal is mounted. */
export function useModalPresence(): void {
  const registerModal = use(ModalRegistryContext);
  useEffect(() => registerModal?.(), [registerModal]);
}

/** Draws dialogs, sheets and toasts inside its own subtree, so that hiding it hides them too. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback<RegisterModal>(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, []);
  return (
    <ModalRegistryContext value={registerModal}>
      <ToastProvider hasModal={modalCount > 0}>
        <Portal.Host>
          <View aria-hidden={modalCount > 0} collapsable={false} style={styles.page}>
            {children}
          </View>
        </Portal.Host>
      </ToastProvider>
    </ModalRegistryContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
