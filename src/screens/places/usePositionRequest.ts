import type { Coordinates } from '@bluewren/contract/places';
import { useRef, useState } from 'react';
import { useDevice } from '../../hooks/useServices';
import { findPosition, type PositionFailure } from '../../services/places/findPosition';

export type PositionStatus = 'idle' | 'pending' | 'found' | PositionFailure;

interface PositionHandlers {
  onPosition(position: Coordinates): void;
  onFailure(): void;
}

interface PositionRequest {
  status: PositionStatus;
  startRequest(): Promise<void>;
  /** Clears the status and discards the result of a pending request. */
  cancelRequest(): void;
}

export function usePositionRequest({ onPosition, onFailure }: PositionHandlers): PositionRequest {
  const { location } = useDevice();
  const [status, setStatus] = useState<PositionStatus>('idle');
  const latestRequestId = useRef(0);

  async function startRequest(): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setStatus('pending');
    const result = await findPosition(location);
    if (requestId !== latestRequestId.current) {
      return;
    }
    if (typeof result === 'string') {
      setStatus(result);
      onFailure();
    } else {
      setStatus('found');
      onPosition(result);
    }
  }

  function cancelRequest(): void {
    latestRequestId.current += 1;
    setStatus('idle');
  }

  return { status, startRequest, cancelRequest };
}
