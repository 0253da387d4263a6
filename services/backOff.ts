// The pause that a busy backend asks for. Jitter keeps phones from all coming back at once.
const LEAST_WAIT_MS = 1000;
const MAX_WAIT_MS = 30 * 60_000;

export interface BackOff {
  isPausing: () => boolean;
  /** Resolves once requests may be sent again. */
  over: () => Promise<void>;
  /** Pauses for one to two times the wait. The minimum doubles with each refusal in a row. */
  refused: (retryAfterMs: number) => void;
  served: () => void;
}

export function backOff(): BackOff {
  let pause: Promise<void> | undefined;
  let refusals = 0;
  return {
    isPausing: () => pause !== undefined,
    over: async () => pause,
    refused(retryAfterMs) {
      if (pause) return;
      const wait = Math.min(Math.max(retryAfterMs, LEAST_WAIT_MS * 2 ** refusals), MAX_WAIT_MS);
      refusals += 1;
      pause = new Promise((resolve) =>
        setTimeout(
          () => {
            pause = undefined;
            resolve();
          },
          wait * (1 + Math.random())
        )
      );
    },
    served: () => void (refusals = 0),
  };
}
