// What surrounds every screen: the safe area, room for the keyboard, the demo strip, storage faults.
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useI18n } from '../../hooks/useI18n';
import { useFeed } from '../../hooks/useOffer';
import type { en } from '../../i18n/texts';
import { useDevice } from '../../stores/appStores';
import { FEEDS } from '../../stores/contentStore';
import { useLatestToast } from '../../stores/toastStore';
import { SPACING, PALETTE, MAX_PAGE_WIDTH } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppButton } from '../common/buttons';
import { Notice } from '../common/messages';

function DemoStrip(): ReactElement | null {
  const { t } = useI18n();
  if (!useFeed(FEEDS.site)?.demo) return null;
  return (
    <AppText size="small" tone="demo" align="center" maxFontScale={1.5} style={styles.strip}>
      {t('common.demo')}
    </AppText>
  );
}

function StorageFaults(): ReactElement | null {
  const { t } = useI18n();
  const faults = useDevice((state) => state.faults);
  if (faults.length === 0) return null;
  const lines = faults.map(({ name, kind }) => {
    const what = name.split('.')[0] as keyof typeof en.storage.what;
    return t(`storage.${kind}`, { what: t(`storage.what.${what}`) });
  });
  return (
    <ScrollView style={styles.faults}>
      <Notice tone="error" text={[...new Set(lines)].join('\n')} testID="storage-fault">
        <AppButton
          kind="link"
          label={t('common.dismiss')}
          onPress={() => useDevice.setState({ faults: [] })}
        />
      </Notice>
    </ScrollView>
  );
}

/** Here and not in each page, so that a phone says a toast once. */
function SpokenToasts(): null {
  useAnnouncement(useLatestToast(({ toast }) => toast));
  useAnnouncement(useLatestToast(({ removals }) => removals.at(0)));
  return null;
}

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View
        role="main"
        style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <DemoStrip />
        <StorageFaults />
        {children}
        <SpokenToasts />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: PALETTE.page },
  frame: { flex: 1, width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  strip: { flexShrink: 0, paddingVertical: SPACING.xs, backgroundColor: PALETTE.card },
  faults: { flexGrow: 0, flexShrink: 0, maxHeight: '35%', margin: SPACING.s },
});
