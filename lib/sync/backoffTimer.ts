const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;
/** Spreads out the retries of devices that failed at the same moment. */
const MAX_JITTER_RATIO = 0.25;

export interface BackoffTimer {
  /** Replaces any scheduled call, and doubles the delay for the next one. */
  schedule(): void;
  /** Cancels any scheduled call and returns to the initial delay. */
  reset(): void;
}

export function createBackoffTimer(callback: () => void): BackoffTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs * (1 + Math.random() * MAX_JITTER_RATIO));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timeoutId);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
