import type { Clock } from '../../device/core';
import type { JsonStore } from '../storage/JsonStore';

interface LockoutState {
  failureCount: number;
  lockedAtMs?: number;
}

export const MAX_REGISTRATION_ATTEMPTS = 3;

const STORAGE_KEY = 'registrationLockout';
const LOCKOUT_DURATION_MS = 15 * 60_000;

/** Counts unrecognised registrations on this phone. Three in a row start a 15-minute lockout. */
export class RegistrationLockout {
  constructor(
    private readonly deviceStore: JsonStore,
    private readonly clock: Clock,
  ) {}

  getRemainingAttemptCount(): number {
    return MAX_REGISTRATION_ATTEMPTS - this.readState().failureCount;
  }

  /** Returns 0 when no lockout applies. It also deletes a lockout that has ended. */
  checkRemainingSeconds(): number {
    const { lockedAtMs } = this.readState();
    if (lockedAtMs === undefined) {
      return 0;
    }
    const elapsedMs = this.clock.getTime().getTime() - lockedAtMs;
    if (elapsedMs >= LOCKOUT_DURATION_MS) {
      this.clearFailures();
      return 0;
    }
    // A clock that was set back restarts the 15 minutes instead of adding its offset to them.
    if (elapsedMs < 0) {
      this.startLockout();
    }
    return Math.ceil((LOCKOUT_DURATION_MS - Math.max(elapsedMs, 0)) / 1000);
  }

  recordFailure(): void {
    const failureCount = this.readState().failureCount + 1;
    if (failureCount < MAX_REGISTRATION_ATTEMPTS) {
      this.writeState({ failureCount });
    } else {
      this.startLockout();
    }
  }

  clearFailures(): void {
    this.deviceStore.removeValue(STORAGE_KEY);
  }

  private startLockout(): void {
    this.writeState({ failureCount: 0, lockedAtMs: this.clock.getTime().getTime() });
  }

  private readState(): LockoutState {
    return this.deviceStore.readValue(STORAGE_KEY) ?? { failureCount: 0 };
  }

  private writeState(state: LockoutState): void {
    this.deviceStore.writeValue(STORAGE_KEY, state);
  }
}
