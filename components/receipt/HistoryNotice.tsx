// Says when the history could not be brought up to date, and how old it may be.
import type { ReactElement } from 'react';

import { useChecks, useDevice } from '../../stores/appStores';
import type { ChecksState } from '../../stores/checksStore';
import { OfflineNotice, StaleNotice } from '../common/loadStates';

/** Infinity while every entry is known to be current. */
function staleSince({ watched, newsFailed, cursor, records }: ChecksState): number {
  const times = watched.flatMap((o) => (o.failedAt === undefined ? [] : Date.parse(o.checkedAt)));
  const newest = records.at(0) ?? watched.at(0);
  if (newsFailed && newest) times.push(cursor.fetchedAt ?? Date.parse(newest.checkedAt));
  return Math.min(...times);
}

export function HistoryNotice(): ReactElement | null {
  const online = useDevice((state) => state.online);
  const asOf = useChecks((state) => staleSince(online ? state : { ...state, newsFailed: true }));
  if (asOf === Infinity) return online ? null : <OfflineNotice />;
  return (
    <StaleNotice
      offline={!online}
      asOf={asOf}
      onRetry={() => useChecks.getState().refresh('retry')}
    />
  );
}
