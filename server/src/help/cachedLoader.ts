import type { Clock } from '../clock';

/**
 * Wraps `load` so that it runs at most once in `maxAgeMs`. Concurrent calls share one run, and a
 * rejection is cached like a value.
 */
export function createCachedLoader<Value>(
  clock: Clock,
  maxAgeMs: number,
  load: () => Promise<Value>,
): () => Promise<Value> {
  let entry: { result: Promise<Value>; startedAtMs: number } | undefined;
  return () => {
    const nowMs = clock.getTime().getTime();
    // The absolute difference also expires the entry when the clock is set back.
    if (!entry || Math.abs(nowMs - entry.startedAtMs) >= maxAgeMs) {
      entry = { result: load(), startedAtMs: nowMs };
    }
    return entry.result;
  };
}
