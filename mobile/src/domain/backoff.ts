const firstDelayMs = 1000;
const maxDelayMs = 30_000;

/** Doubles with each failure. The jitter stops a store's phones from retrying together. */
export function computeBackoffDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs);
  return upperBoundMs * (0.5 + Math.random() / 2);
}
