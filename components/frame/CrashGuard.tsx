// Catches a screen that throws, and shows a way back. Stored data is not touched.
import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { logFailure } from '../../services/log';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../common/buttons';
import { EmptyState } from '../common/messages';

export interface CrashGuardProps {
  /** Leaves the screen. The guard then tries its children again. */
  onLeave: () => void;
  children: ReactNode;
}

function CrashNote({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.note}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('frame.crashTitle')}
        text={t('frame.crashText')}
      >
        <AppButton kind="main" label={t('frame.toHome')} onPress={onLeave} />
      </EmptyState>
    </View>
  );
}

export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    logFailure('screen.render', error);
  }

  leave = (): void => {
    this.props.onLeave();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    return this.state.crashed ? <CrashNote onLeave={this.leave} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  note: { flex: 1, justifyContent: 'center', padding: SPACING.m },
});
