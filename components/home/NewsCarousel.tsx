// The news that is valid now, turning by itself unless it is touched, hidden or asked to keep still.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useCalm } from '../../hooks/useCalm';
import { useCurrentNews } from '../../hooks/useCurrentNews';
import { useWording } from '../../hooks/useWording';
import { CORNER, GAP, INK } from '../../theme/tokens';
import { Row } from '../common/layout';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';
import { NewsPicture } from './NewsPicture';
import { SwipePager } from './SwipePager';

const TURN_MS = 6000;
const LINES = 3;
const MOST_SCALE = 1.4;
/** A pager has no height of its own. Empty lines give it one that grows with the text size. */
const EMPTY_LINES = Array(LINES).fill('\u00a0').join('\n');

export function NewsCarousel(): ReactElement | null {
  const { t } = useWording();
  const stack = useStack();
  const items = useCurrentNews();
  const [turned, setTurned] = useState(0);
  const [held, setHeld] = useState(false);
  const inView = useIsFocused();
  const calm = useCalm();
  const total = items.length;
  const index = Math.max(0, Math.min(turned, total - 1));

  useEffect(() => {
    if (held || calm || !inView || total < 2) return undefined;
    const timer = setInterval(
      () => AppState.currentState !== 'background' && setTurned((index + 1) % total),
      TURN_MS
    );
    return () => clearInterval(timer);
  }, [held, calm, inView, total, index]);

  if (total === 0) return null;
  const hold = (): void => setHeld(true);
  const release = (): void => setHeld(false);
  return (
    <View
      role="group"
      aria-label={t('home.news')}
      style={styles.carousel}
      onTouchStart={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      testID="news-carousel"
    >
      <Txt aria-hidden size="lead" mostScale={MOST_SCALE} style={styles.room}>
        {EMPTY_LINES}
      </Txt>
      <SwipePager index={index} onIndex={setTurned}>
        {items.map(({ id, title, imageUrl }, position) => (
          <View key={id} collapsable={false} style={styles.page}>
            <Tappable
              aria-label={t('home.newsItem', { title, position: position + 1, total })}
              onPress={() => stack.navigate('News', { id })}
              onFocus={hold}
              onBlur={release}
              style={styles.page}
              testID={`news-${id}`}
            >
              <NewsPicture imageUrl={imageUrl} />
              <View style={[styles.headline, imageUrl !== '' && styles.shaded]}>
                <Txt size="lead" weight="bold" mostScale={MOST_SCALE} numberOfLines={LINES}>
                  {title}
                </Txt>
              </View>
            </Tappable>
          </View>
        ))}
      </SwipePager>
      <Row aria-hidden gap="xs" style={styles.dots}>
        {total > 1 &&
          items.map(({ id }, position) => (
            <View
              key={id}
              style={[styles.dot, position === index && styles.current]}
              testID={position === index ? `shown-news-${id}` : undefined}
            />
          ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { borderRadius: CORNER.card, overflow: 'hidden', backgroundColor: INK.news },
  page: { flex: 1, justifyContent: 'flex-end' },
  headline: { padding: GAP.m, paddingTop: GAP.s, paddingBottom: GAP.l },
  shaded: { backgroundColor: INK.scrim },
  room: { paddingVertical: GAP.m },
  dots: { position: 'absolute', left: GAP.m, bottom: 12, pointerEvents: 'none' },
  dot: { width: 6, height: 6, borderRadius: CORNER.round, backgroundColor: INK.quiet },
  current: { width: 16, backgroundColor: INK.text },
});
