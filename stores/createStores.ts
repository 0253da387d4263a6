// Builds every store on one set of dependencies. The app does so once, tests at each restart.
import { create } from 'zustand';

import { logFailure } from '../services/log';
import type { KeyValue } from '../services/storage/keyValue';
import { openLocalData, type StorageFault } from '../services/storage/localData';
import { createBasketStore, type BasketState } from './basketStore';
import { createChecksStore, type ChecksState } from './checksStore';
import { createClockStore, type ClockState } from './clockStore';
import { createContentStore, type ContentState } from './contentStore';
import { createDraftsStore, type DraftsState } from './draftsStore';
import { createFavouritesStore, type FavouritesState } from './favouritesStore';
import { createHandoverStore, type HandoverStoreState } from './handoverStore';
import type { BoundStore } from './listState';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createRemindersStore, type RemindersState } from './remindersStore';
import type { StoreDeps } from './storeDeps';

export interface DeviceState {
  online: boolean;
  /** Shown until the player dismisses them. */
  faults: StorageFault[];
}

export interface Stores {
  device: BoundStore<DeviceState>;
  clock: BoundStore<ClockState>;
  preferences: BoundStore<PreferencesState>;
  content: BoundStore<ContentState>;
  basket: BoundStore<BasketState>;
  favourites: BoundStore<FavouritesState>;
  drafts: BoundStore<DraftsState>;
  checks: BoundStore<ChecksState>;
  handover: BoundStore<HandoverStoreState>;
  reminders: BoundStore<RemindersState>;
  /** Reads what the first screen needs. Favourites and the check history wait for their own screens. */
  start: () => Promise<void>;
  deleteLocalData: () => Promise<boolean>;
}

export function createStores(keyValue: KeyValue, outside: Omit<StoreDeps, 'data'>): Stores {
  const device = create<DeviceState>(() => ({ online: true, faults: [] }));
  const report = (fault: StorageFault): void =>
    device.setState(({ faults }) => ({
      faults: faults.some((f) => f.name === fault.name && f.kind === fault.kind)
        ? faults
        : [...faults, fault],
    }));
  const data = openLocalData(keyValue, report);
  const clock = createClockStore({ ...outside, data }, outside.clock);
  const deps = { ...outside, data, clock: clock.getState().now };
  const preferences = createPreferencesStore(deps);
  const content = createContentStore(deps);
  const basket = createBasketStore(deps);
  const favourites = createFavouritesStore(deps);
  const drafts = createDraftsStore(deps);
  const checks = createChecksStore(deps);
  const handover = createHandoverStore(deps, { basket, checks, content, time: clock });
  const reminders = createRemindersStore(deps, { preferences, content, checks, clock });

  async function wipe(): Promise<void> {
    content.getState().stopCaching();
    await checks.getState().resetAround(deps.data.wipe);
    device.setState({ faults: [] });
    handover.setState({ waits: {}, refusal: undefined, failure: undefined });
    await Promise.all(
      [handover, basket, favourites, drafts, checks, preferences].map((s) => s.getState().load())
    );
    // A sync in flight could schedule again after the cancel.
    await reminders.getState().sync();
    await deps.reminders.cancel();
  }

  return {
    device,
    clock,
    preferences,
    content,
    basket,
    favourites,
    drafts,
    checks,
    handover,
    reminders,

    async start() {
      await Promise.all([
        clock.getState().load(),
        preferences.getState().load(),
        drafts.getState().load(),
        content.getState().loadCache(),
        checks.getState().loadSummaries(),
      ]);
    },

    async deleteLocalData() {
      try {
        await handover.getState().runExclusive(wipe);
        return true;
      } catch (error) {
        logFailure('storage.wipe', error);
        return false;
      }
    },
  };
}
