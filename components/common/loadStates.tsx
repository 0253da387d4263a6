// What a screen shows when its content is stale, missing or still on its way.
import type { ReactElement, ReactNode } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { useRefresh } from '../../hooks/useRefresh';
import { useContent, useDevice } from '../../stores/appStores';
import { entryOf, type Feed } from '../../stores/contentStore';
import { AppButton, type AppButtonProps } from './buttons';
import { EmptyState, Spinner, Notice } from './messages';

const refreshAll = (): Promise<void> => useContent.getState().refreshAll();

type RetryActionProps = Pick<AppButtonProps, 'kind' | 'testID'> & { onRetry: () => unknown };

/** Says so while the new try is running. */
function RetryAction({ onRetry, ...props }: RetryActionProps): ReactElement {
  const { t } = useI18n();
  const { running, run } = useRefresh(onRetry);
  return (
    <AppButton label={t(running ? 'common.loading' : 'common.retry')} onPress={run} {...props} />
  );
}

/** `text` says what cannot be done without a connection. */
export function OfflineNotice({ text }: { text?: string }): ReactElement {
  const { t } = useI18n();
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
  const { t, format } = useI18n();
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t(offline ? 'common.offline' : 'feed.stale')}
      text={t('feed.asOf', { time: format.stamp(asOf) })}
      testID="stale-notice"
    >
      {!offline && <RetryAction kind="link" onRetry={onRetry} />}
    </Notice>
  );
}

export interface FeedStateProps {
  feed: Feed<unknown>;
  /** Further feeds on the screen. A notice says that one is missing, or how old the oldest is. */
  also?: readonly Feed<unknown>[];
  children?: ReactNode;
}

/** Its children show once the feed has content, under the timestamp if that is a cached copy. */
export function FeedState({ feed, also = [], children }: FeedStateProps): ReactElement {
  const { t } = useI18n();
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
  const partMissing = useContent((state) =>
    also.map((each) => entryOf(state, each)).some(({ data, failed }) => failed && !data)
  );
  if (missing === 'loading') return <Spinner />;
  if (missing === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t(online ? 'feed.failed' : 'common.offline')}
        text={t('feed.failedText')}
        testID="feed-failed"
      >
        <RetryAction kind="main" onRetry={refreshAll} testID="retry" />
      </EmptyState>
    );
  }
  return (
    <>
      {partMissing && (
        <Notice
          tone="error"
          icon="cloud-offline-outline"
          title={t('home.partFailed')}
          text={t('feed.failedText')}
          testID="feed-failed"
        >
          <RetryAction kind="link" onRetry={refreshAll} testID="retry" />
        </Notice>
      )}
      {staleSince < Infinity && (
        <StaleNotice offline={!online} asOf={staleSince} onRetry={refreshAll} />
      )}
      {children}
    </>
  );
}

export interface EmptyListProps {
  loaded: boolean;
  intact: boolean;
  onRetry: () => unknown;
  /** The empty state. */
  children: ReactElement;
}

/** A list that could not be read is never called empty. */
export function EmptyList({ loaded, intact, onRetry, children }: EmptyListProps): ReactElement {
  const { t } = useI18n();
  if (!loaded) return <Spinner />;
  if (intact) return children;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('storage.listFailed')}
      text={t('storage.listFailedText')}
    >
      <AppButton kind="main" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
