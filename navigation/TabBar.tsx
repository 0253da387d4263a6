// The bar of five tabs, with the basket's count.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../components/common/Glyph';
import { Tappable } from '../components/common/Tappable';
import { Txt } from '../components/common/Txt';
import type { TabRoutes } from '../hooks/routes';
import { useWording } from '../hooks/useWording';
import { useBasket } from '../stores/appStores';
import { CORNER, GAP, INK, TARGET } from '../theme/tokens';

const TABS = {
  Home: { icon: 'home', testID: 'tab-home' },
  Games: { icon: 'grid', testID: 'tab-games' },
  Favourites: { icon: 'star', testID: 'tab-favourites' },
  Basket: { icon: 'basket', testID: 'tab-basket' },
  WinCheck: { icon: 'scan', testID: 'tab-check' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWording();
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
          <Tappable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={counted ? t('tabs.basketWith', { count }) : t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
            testID={testID}
          >
            <Glyph name={selected ? icon : `${icon}-outline`} tone={tone} />
            <Txt size="small" tone={tone} mostScale={1.1} numberOfLines={1}>
              {t(`tabs.${name}`)}
            </Txt>
            {counted && (
              <Txt
                size="small"
                weight="bold"
                tone="onAction"
                align="center"
                mostScale={1.1}
                style={styles.count}
              >
                {count > 99 ? '99+' : count}
              </Txt>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: INK.card, paddingHorizontal: GAP.xs },
  // Each takes what its label needs, and they share the rest.
  tab: {
    flexGrow: 1,
    minWidth: TARGET.button,
    alignItems: 'center',
    gap: 2,
    paddingVertical: GAP.s,
  },
  count: {
    position: 'absolute',
    top: GAP.xs,
    left: '56%',
    minWidth: 18,
    paddingHorizontal: GAP.xs,
    borderRadius: CORNER.round,
    backgroundColor: INK.action,
    overflow: 'hidden',
  },
});
