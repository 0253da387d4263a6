// What a screen shows when its content is stale, missing or still on its way.
import type { ReactElement, ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { useContent, useDevice } from '../../stores/appStores';
import { entryOf, type Feed } from '../../stores/contentStore';
import { Action } from './buttons';
import { BlankState, Busy, Notice } from './messages';

const refreshAll = (): Promise<void> => useContent.getState().refreshAll();

/** `text` says what cannot be done without a connection. */
export function OfflineNotice({ text }: { text?: string }): ReactElement {
  const { t } = useWording();
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      text={text}
      testID="offline-notice"
    />
  );
}

export interface StaleNoticeProps {
  offline: boolean;
  asOf: number;
  onRetry: () => unknown;
}

export function StaleNotice({ offline, asOf, onRetry }: StaleNoticeProps): ReactElement {
  const { t, format } = useWording();
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t(offline ? 'common.offline' : 'feed.stale')}
      text={t('feed.asOf', { time: format.stamp(asOf) })}
      testID="stale-notice"
    >
      {!offline && <Action kind="link" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}

export interface FeedStateProps {
  feed: Feed<unknown>;
  /** Further feeds on the screen. The notice gives the time of the oldest that is stale. */
  also?: readonly Feed<unknown>[];
  children?: ReactNode;
}

/** Its children show once the feed has content, under the timestamp if that is a cached copy. */
export function FeedState({ feed, also = [], children }: FeedStateProps): ReactElement {
  const { t } = useWording();
  const online = useDevice((state) => state.online);
  const missing = useContent((state) => {
    const { data, failed } = entryOf(state, feed);
    return data === undefined && (failed ? 'failed' : 'loading');
  });
  const staleSince = useContent((state) => {
    const stale = [feed, ...also]
      .map((each) => entryOf(state, each))
      .filter(({ failed }) => failed || !online);
    return Math.min(...stale.map(({ fetchedAt }) => fetchedAt ?? Infinity));
  });
  if (missing === 'loading') return <Busy />;
  if (missing === 'failed') {
    return (
      <BlankState
        icon="cloud-offline-outline"
        title={t(online ? 'feed.failed' : 'common.offline')}
        text={t('feed.failedText')}
        testID="feed-failed"
      >
        <Action kind="main" label={t('common.retry')} onPress={refreshAll} testID="retry" />
      </BlankState>
    );
  }
  return (
    <>
      {staleSince < Infinity && (
        <StaleNotice offline={!online} asOf={staleSince} onRetry={refreshAll} />
      )}
      {children}
    </>
  );
}

export interface EmptyShelfProps {
  loaded: boolean;
  intact: boolean;
  onRetry: () => unknown;
  /** The empty state. */
  children: ReactElement;
}

/** A list that could not be read is never called empty. */
export function EmptyShelf({ loaded, intact, onRetry, children }: EmptyShelfProps): ReactElement {
  const { t } = useWording();
  if (!loaded) return <Busy />;
  if (intact) return children;
  return (
    <BlankState
      icon="alert-circle-outline"
      title={t('storage.listFailed')}
      text={t('storage.listFailedText')}
    >
      <Action kind="main" label={t('common.retry')} onPress={onRetry} />
    </BlankState>
  );
}
