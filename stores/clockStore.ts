// The app's time: the backend's, plus what has elapsed on the phone since it was asked.
import * as z from 'zod';
import { create } from 'zustand';

import type { BoundStore } from './listState';
import type { StoreDeps } from './storeDeps';

/** Smaller differences come from the network, and are not worth a write or a new render. */
const NOTICEABLE_MS = 5000;

export interface ClockState {
  /** How far the backend's clock is ahead of the phone's. It changes only in noticeable steps. */
  offsetMs: number;
  now: () => number;
  /** Takes the last known offset, for a start without a connection. */
  load: () => Promise<void>;
  /** False if the backend did not answer. */
  sync: () => Promise<boolean>;
}

/** `phoneClock` is the phone's own time, which may be minutes or days off. */
export function createClockStore(
  { data, backend }: Pick<StoreDeps, 'data' | 'backend'>,
  phoneClock: () => number
): BoundStore<ClockState> {
  const stored = data.value('clock', z.object({ offsetMs: z.number() }));
  let exactOffsetMs = 0;

  return create<ClockState>((set, get) => ({
    offsetMs: 0,
    now: () => phoneClock() + exactOffsetMs,

    async load() {
      exactOffsetMs = (await stored.read())?.offsetMs ?? 0;
      set({ offsetMs: exactOffsetMs });
    },

    async sync() {
      const backendTime = await backend.fetchTime();
      if (backendTime === undefined) return false;
      exactOffsetMs = backendTime - phoneClock();
      if (Math.abs(exactOffsetMs - get().offsetMs) < NOTICEABLE_MS) return true;
      set({ offsetMs: exactOffsetMs });
      await stored.write({ offsetMs: exactOffsetMs }).catch(() => undefined);
      return true;
    },
  }));
}
