// A screen's frame: title bar, content and pinned footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '../../hooks/useI18n';
import type { Refresh } from '../../hooks/useRefresh';
import { SPACING, PALETTE } from '../../theme/tokens';
import { Heading, Note } from './AppText';
import { IconButton } from './buttons';
import { Column, Row } from './layout';
import { pullControl, RefreshButton } from './pullToRefresh';
import { Toasts } from './Toasts';

export interface PageProps {
  title: string;
  /** One line, so that it takes no room from the content. */
  subtitle?: string;
  /** The way back from a page that is outside the navigator. */
  onBack?: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  /** For a child that is a list and scrolls by itself. It takes `PAGE_SCROLL` as its props. */
  list?: boolean;
  /** Lets the player refresh the page. A list passes `pullControl` to its scroll view itself. */
  refresh?: Refresh;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  list,
  refresh,
  scrollRef,
  children,
}: PageProps): ReactElement {
  const { t } = useI18n();
  const navigation = useContext(NavigationContext);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const goBack = onBack ?? (navigation && !isTab && (() => navigation.goBack()));
  return (
    <View style={[styles.page, !isTab && { paddingBottom: bottom }]}>
      <Row gap="xs" style={styles.header}>
        {goBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={goBack}
            style={styles.back}
            testID="back"
          />
        )}
        <Column gap="none" grow>
          <Heading aria-level={1} size="title" weight="bold" maxFontScale={1.1}>
            {title}
          </Heading>
          {subtitle && (
            <Note maxFontScale={1.2} numberOfLines={1} testID="subtitle">
              {subtitle}
            </Note>
          )}
        </Column>
        {refresh && <RefreshButton {...refresh} />}
        {actions}
      </Row>
      {list ? (
        children
      ) : (
        <ScrollView
          ref={scrollRef}
          refreshControl={refresh && pullControl(refresh)}
          {...PAGE_SCROLL}
        >
          {children}
        </ScrollView>
      )}
      <Toasts />
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTE.page },
  header: {
    minHeight: 60,
    paddingLeft: SPACING.m,
    paddingRight: SPACING.s,
    paddingVertical: SPACING.xs,
  },
  back: { marginLeft: -10 },
  content: { paddingHorizontal: SPACING.m, paddingBottom: SPACING.l, gap: SPACING.sm },
  footer: {
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.s,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.input,
  },
});

export const PAGE_SCROLL = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  // So that a keyboard can scroll a page that holds only text.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;
