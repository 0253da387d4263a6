// A game's results, newest first, reaching further back on request. What is on screen stays current.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { shiftDate } from '../domain/common/dates';
import { drawDate, type Draw } from '../domain/content/draw';
import {
  archivePages,
  drawWithin,
  pastDrawsIn,
  recentStart,
  type ArchivePage,
  type DateSpan,
} from '../domain/content/pastDraws';
import { useContent } from '../stores/appStores';
import { entryOf, FEEDS, type Feed } from '../stores/contentStore';
import { currentTime } from './useNow';

/** After so many pages in a row without an older draw, the results are taken to end. */
const MAX_EMPTY_PAGES = 5;

export interface PastDraws {
  draws: Draw[];
  /** The wanted draw, or else the latest. */
  draw: Draw | undefined;
  /** The pages that may hold it. */
  pages: Feed<Draw[]>[];
  older: 'more' | 'loading' | 'none' | 'failed';
  loadOlder: () => Promise<void>;
}

export function usePastDraws(gameId: string, wanted: DateSpan | undefined): PastDraws {
  const [older, setOlder] = useState<PastDraws['older']>('more');
  const round = useContent((state) => state.round);
  const reach = useContent((state) => state.archiveReach[gameId]);
  const isFocused = useIsFocused();
  const now = currentTime();
  const [oldest] = [reach, wanted?.from, recentStart(now)].filter((date) => date != null).sort();
  const listed = archivePages(oldest, now);
  const feedOf = (page: ArchivePage): Feed<Draw[]> => FEEDS.archive(gameId, page);
  const feeds = [FEEDS.draws(gameId), ...listed.map(feedOf)];
  const lists = useContent(useShallow((state) => feeds.map((feed) => entryOf(state, feed).data)));
  const draws = useMemo(() => pastDrawsIn(lists.map((list) => list ?? [])), [lists]);
  const draw = drawWithin(draws, wanted);

  // Other years only fill the date picker, so they are not refreshed until one is chosen.
  const shownDate = wanted?.from ?? (draw ? drawDate(draw) : '');
  const pages = listed
    .filter(({ from, to }) => !to || (from <= (wanted?.to ?? shownDate) && shownDate <= to))
    .map(feedOf);
  const pageKeys = pages.map(({ key }) => key).join();
  useEffect(() => {
    if (isFocused) pages.forEach((page) => void useContent.getState().refresh(page));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `pageKeys` stands for `pages`.
  }, [pageKeys, round, isFocused]);

  async function loadOlder(): Promise<void> {
    setOlder('loading');
    const { refresh, reachBack } = useContent.getState();
    const oldestId = draws.at(-1)?.id;
    let start = (reach && archivePages(reach, now).at(-1)?.from) ?? recentStart(now);
    for (let empty = 0; empty < MAX_EMPTY_PAGES; empty += 1) {
      const date = shiftDate(start, -1);
      const [page] = archivePages(date, now).slice(-1);
      await refresh(feedOf(page));
      const { data } = entryOf(useContent.getState(), feedOf(page));
      if (!data) return setOlder('failed');
      reachBack(gameId, date);
      if (pastDrawsIn([data]).some(({ id }) => !oldestId || id < oldestId)) return setOlder('more');
      start = page.from;
    }
    setOlder('none');
  }

  return { draws, draw, pages, older, loadOlder };
}
