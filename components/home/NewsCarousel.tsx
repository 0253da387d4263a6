// The news that is valid now, turning by itself unless it is touched or hidden, or motion is reduced.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useStack } from '../../hooks/routes';
import { useCurrentNews } from '../../hooks/useCurrentNews';
import { useI18n } from '../../hooks/useI18n';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADIUS, SPACING, PALETTE } from '../../theme/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { NewsPicture } from './NewsPicture';
import { SwipePager } from './SwipePager';

const TURN_MS = 6000;
const LINES = 3;
const MAX_FONT_SCALE = 1.4;
/** A pager has no height of its own. Empty lines give it one that grows with the text size. */
const EMPTY_LINES = Array(LINES).fill('\u00a0').join('\n');

export function NewsCarousel(): ReactElement | null {
  const { t } = useI18n();
  const stack = useStack();
  const items = useCurrentNews();
  const [turned, setTurned] = useState(0);
  const [held, setHeld] = useState(false);
  const reducedMotion = useReducedMotion();
  const total = items.length;
  const index = Math.max(0, Math.min(turned, total - 1));

  useFocusEffect(
    useCallback(() => {
      if (held || reducedMotion || total < 2) return undefined;
      const timer = setInterval(
        () => AppState.currentState !== 'background' && setTurned((index + 1) % total),
        TURN_MS
      );
      return () => clearInterval(timer);
    }, [held, reducedMotion, total, index])
  );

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
      <AppText aria-hidden size="lead" maxFontScale={MAX_FONT_SCALE} style={styles.room}>
        {EMPTY_LINES}
      </AppText>
      <SwipePager index={index} onIndex={setTurned}>
        {items.map(({ id, title, imageUrl }, position) => (
          <View key={id} collapsable={false} style={styles.page}>
            <AppPressable
              aria-label={t('home.newsItem', { title, position: position + 1, total })}
              onPress={() => stack.navigate('News', { id })}
              onFocus={hold}
              onBlur={release}
              style={styles.page}
              testID={`news-${id}`}
            >
              <NewsPicture imageUrl={imageUrl} />
              <View style={[styles.headline, imageUrl !== '' && styles.shaded]}>
                <AppText
                  size="lead"
                  weight="bold"
                  maxFontScale={MAX_FONT_SCALE}
                  numberOfLines={LINES}
                >
                  {title}
                </AppText>
              </View>
            </AppPressable>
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
  carousel: { borderRadius: RADIUS.card, overflow: 'hidden', backgroundColor: PALETTE.news },
  page: { flex: 1, justifyContent: 'flex-end' },
  headline: { padding: SPACING.m, paddingTop: SPACING.s, paddingBottom: SPACING.l },
  shaded: { backgroundColor: PALETTE.scrim },
  room: { paddingVertical: SPACING.m },
  dots: { position: 'absolute', left: SPACING.m, bottom: SPACING.sm, pointerEvents: 'none' },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round, backgroundColor: PALETTE.quiet },
  current: { width: 16, backgroundColor: PALETTE.text },
});
