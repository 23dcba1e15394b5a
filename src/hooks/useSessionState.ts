import { useStore } from 'zustand';
import type { SessionState } from '../services/session/Session';
import { useServices } from './useServices';

export function useSessionState(): SessionState {
  return useStore(useServices().session.store);
}
