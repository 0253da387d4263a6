// Pull to refresh. A browser has no such gesture, so there the page gets a button.
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Platform,
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import type { Refresh } from '../../hooks/useRefresh';
import { PALETTE, TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from './buttons';

/** A scroll view's `refreshControl`. */
export function pullControl({
  running,
  run,
}: Refresh): ReactElement<RefreshControlProps> | undefined {
  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={running}
      onRefresh={run}
      tintColor={PALETTE.link}
      colors={[PALETTE.link]}
      progressBackgroundColor={PALETTE.input}
    />
  );
}

export function RefreshButton({ running, run }: Refresh): ReactElement | null {
  const { t } = useI18n();
  if (Platform.OS !== 'web') return null;
  if (running)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={PALETTE.link}
        style={styles.busy}
      />
    );
  return <IconButton icon="refresh" label={t('home.refresh')} onPress={run} testID="refresh" />;
}

const styles = StyleSheet.create({
  busy: { width: TOUCH_TARGET.least, height: TOUCH_TARGET.least },
});
