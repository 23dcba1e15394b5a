import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}
