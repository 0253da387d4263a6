// The bar of five tabs, with the basket's count.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../components/common/AppIcon';
import { AppPressable } from '../components/common/AppPressable';
import { AppText } from '../components/common/AppText';
import type { TabRoutes } from '../hooks/routes';
import { useI18n } from '../hooks/useI18n';
import { useBasket } from '../stores/appStores';
import { RADIUS, SPACING, PALETTE, TOUCH_TARGET } from '../theme/tokens';

const TABS = {
  Home: { icon: 'home', testID: 'tab-home' },
  Games: { icon: 'grid', testID: 'tab-games' },
  Favourites: { icon: 'star', testID: 'tab-favourites' },
  Basket: { icon: 'basket', testID: 'tab-basket' },
  WinCheck: { icon: 'scan', testID: 'tab-check' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const count = useBasket(({ records }) => records.length);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, position) => {
        const name = route.name as keyof TabRoutes;
        const { icon, testID } = TABS[name];
        const selected = position === state.index;
        const counted = name === 'Basket' && count > 0;
        const tone = selected ? 'link' : 'quiet';
        return (
          <AppPressable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={counted ? t('tabs.basketWith', { count }) : t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
            testID={testID}
          >
            <AppIcon name={selected ? icon : `${icon}-outline`} tone={tone} />
            <AppText size="small" tone={tone} maxFontScale={1.1} numberOfLines={1}>
              {t(`tabs.${name}`)}
            </AppText>
            {counted && (
              <AppText
                size="small"
                weight="bold"
                tone="onAction"
                align="center"
                maxFontScale={1.1}
                style={styles.count}
              >
                {count > 99 ? '99+' : count}
              </AppText>
            )}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: PALETTE.card, paddingHorizontal: SPACING.xs },
  // Each tab is as wide as its label, plus an equal share of the spare width.
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET.button,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.s,
  },
  count: {
    position: 'absolute',
    top: SPACING.xs,
    left: '56%',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: PALETTE.action,
    overflow: 'hidden',
  },
});
