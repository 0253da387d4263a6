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
  /** In front the phone does not sleep, so a jump of its clock is no time that has passed. */
  setInFront: (inFront: boolean) => void;
}

/** `phoneClock` is the phone's own time, which may be minutes or days off. */
export function createClockStore(
  { data, backend, uptime }: Pick<StoreDeps, 'data' | 'backend' | 'uptime'>,
  phoneClock: () => number
): BoundStore<ClockState> {
  const stored = data.value('clock', z.object({ offsetMs: z.number() }));
  let exactOffsetMs = 0;
  /** While the app is in front: how far the phone's clock is ahead of its uptime. */
  let lead: number | undefined;

  return create<ClockState>((set, get) => ({
    offsetMs: 0,

    now() {
      const jump = lead === undefined ? 0 : phoneClock() - uptime() - lead;
      if (lead !== undefined && Math.abs(jump) >= NOTICEABLE_MS) {
        lead += jump;
        exactOffsetMs -= jump;
        // A computer can sleep with its window in front, and only the backend can tell.
        void get().sync();
      }
      return phoneClock() + exactOffsetMs;
    },

    setInFront: (inFront) => void (lead = inFront ? (lead ?? phoneClock() - uptime()) : undefined),

    async load() {
      exactOffsetMs = (await stored.read())?.offsetMs ?? 0;
      set({ offsetMs: exactOffsetMs });
    },

    async sync() {
      const backendTime = await backend.fetchTime();
      const reckoned = get().now();
      const correction = (backendTime ?? reckoned) - reckoned;
      exactOffsetMs += correction;
      // A jump that proves real leaves the offset as it was, but screens must hear of the new time.
      const changes = [correction, exactOffsetMs - get().offsetMs];
      if (changes.some((change) => Math.abs(change) >= NOTICEABLE_MS)) {
        set({ offsetMs: exactOffsetMs });
        await stored.write({ offsetMs: exactOffsetMs }).catch(() => undefined);
      }
      return backendTime !== undefined;
    },
  }));
}
