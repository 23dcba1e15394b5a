import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

interface LockoutCountdown {
  /** 0 when registration is allowed. */
  remainingSeconds: number;
  updateCountdown(): void;
}

const UPDATE_INTERVAL_MS = 500;

export function useLockoutCountdown(): LockoutCountdown {
  const lockout = useServices().session.registrationLockout;
  const [remainingSeconds, setRemainingSeconds] = useState(() => lockout.checkRemainingSeconds());
  const updateCountdown = useCallback(
    () => setRemainingSeconds(lockout.checkRemainingSeconds()),
    [lockout],
  );
  const isLockedOut = remainingSeconds > 0;
  useEffect(() => {
    if (!isLockedOut) {
      return undefined;
    }
    const timer = setInterval(updateCountdown, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLockedOut, updateCountdown]);
  return { remainingSeconds, updateCountdown };
}
