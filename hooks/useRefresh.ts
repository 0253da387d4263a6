// Refreshing on the player's demand, and when a screen is opened with an old copy.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useContent } from '../stores/appStores';

export interface Refresh {
  running: boolean;
  run: () => Promise<void>;
}

/** Runs `task` on demand, and tells while it is running. */
export function useRefresh(task: () => unknown): Refresh {
  const [running, setRunning] = useState(false);
  return {
    running,
    async run() {
      setRunning(true);
      await Promise.resolve(task()).finally(() => setRunning(false));
    },
  };
}

export function useFreshContent(): void {
  useFocusEffect(useCallback(() => void useContent.getState().refreshIfOld(), []));
}
