// Pull to refresh. A browser has no such gesture, so there the page gets a button.
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Platform,
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';

import type { Refresh } from '../../hooks/useRefresh';
import { useWording } from '../../hooks/useWording';
import { INK, TARGET } from '../../theme/tokens';
import { GlyphAction } from './buttons';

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
      tintColor={INK.link}
      colors={[INK.link]}
      progressBackgroundColor={INK.input}
    />
  );
}

export function RefreshButton({ running, run }: Refresh): ReactElement | null {
  const { t } = useWording();
  if (Platform.OS !== 'web') return null;
  if (running)
    return (
      <ActivityIndicator aria-label={t('common.loading')} color={INK.link} style={styles.busy} />
    );
  return <GlyphAction icon="refresh" label={t('home.refresh')} onPress={run} testID="refresh" />;
}

const styles = StyleSheet.create({ busy: { width: TARGET.least, height: TARGET.least } });
