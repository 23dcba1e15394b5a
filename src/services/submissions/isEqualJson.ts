/** Compares values as they would be stored or sent. Property order is significant. */
export function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
