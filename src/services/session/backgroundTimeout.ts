import type { Unsubscribe } from '../../device/core';
import type { Device } from '../../device/device';

interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
/** Allows for the small corrections of network time. */
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

/** The wall clock can be set back and the monotonic clock can pause, so either one can expire it. */
function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack =
    wallElapsedMs < Math.max(monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS, 0);
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS;
}

/** Calls `onTimeout` when the app becomes active after 5 minutes or more in the background. */
export function watchBackgroundTimeout(device: Device, onTimeout: () => void): Unsubscribe {
  let backgroundStart: ClockReading | null = null;
  return device.lifecycle.subscribe((state) => {
    const now = {
      wallMs: device.clock.getTime().getTime(),
      monotonicMs: device.monotonicClock.getElapsedMs(),
    };
    if (state !== 'active') {
      backgroundStart ??= now;
      return;
    }
    if (backgroundStart && hasTimedOut(backgroundStart, now)) {
      onTimeout();
    }
    backgroundStart = null;
  });
}
