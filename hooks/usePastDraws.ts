// A game's results, newest first, reaching further back on request.
import { useMemo, useState } from 'react';

import type { Draw } from '../domain/draw';
import { useContent } from '../stores/appStores';
import { entryOf, FEEDS } from '../stores/contentStore';
import { useFeed } from './useOffer';

/** The last reaches back to any operator's first draw. */
const DAYS_BACK = [90, 400, 1500, 30_000];

export interface PastDraws {
  draws: Draw[];
  older: 'more' | 'none' | 'failed';
  loadOlder: () => Promise<void>;
}

export function usePastDraws(gameId: string): PastDraws {
  const [reach, setReach] = useState({ steps: 0, failed: false });
  const recent = useFeed(FEEDS.draws(gameId));
  const archive = useFeed(FEEDS.archive(gameId, 0));
  const draws = useMemo(() => {
    const byId = new Map([...(archive ?? []), ...(recent ?? [])].map((draw) => [draw.id, draw]));
    const past = [...byId.values()].filter(({ status }) => status !== 'upcoming');
    return past.sort((a, b) => (a.id < b.id ? 1 : -1));
  }, [archive, recent]);

  async function loadOlder(): Promise<void> {
    const oldest = draws.at(-1)?.id;
    let { steps } = reach;
    for (let found = false; !found && steps < DAYS_BACK.length; steps += 1) {
      const feed = FEEDS.archive(gameId, DAYS_BACK[steps]);
      await useContent.getState().refresh(feed);
      const { data = [], failed } = entryOf(useContent.getState(), feed);
      if (failed) return setReach({ steps, failed });
      found = data.some(({ id, status }) => status !== 'upcoming' && (!oldest || id < oldest));
    }
    setReach({ steps, failed: false });
  }

  const further = reach.steps < DAYS_BACK.length ? 'more' : 'none';
  return { draws, older: reach.failed ? 'failed' : further, loadOlder };
}
