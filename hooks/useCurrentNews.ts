// The news that is valid now. An item also leaves at the moment it expires on screen.
import { useEffect, useMemo, useState } from 'react';

import { DAY_MS } from '../domain/common/dates';
import { currentNews, type NewsItem } from '../domain/content/feed';
import { FEEDS } from '../stores/contentStore';
import { currentTime, useNow } from './useNow';
import { useFeed } from './useOffer';

export function useCurrentNews(): NewsItem[] {
  const news = useFeed(FEEDS.news);
  const [lastChange, setLastChange] = useState(0);
  const now = Math.max(useNow(), lastChange);
  useEffect(() => {
    const moments = (news ?? []).flatMap((item) => [item.validFrom, item.validTo].map(Date.parse));
    const next = Math.min(...moments.filter((moment) => moment > now));
    if (next - now > DAY_MS) return undefined;
    const timer = setTimeout(() => setLastChange(next), next - currentTime());
    return () => clearTimeout(timer);
  }, [news, now]);
  return useMemo(() => currentNews(news ?? [], now), [news, now]);
}
