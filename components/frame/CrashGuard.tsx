// Catches a screen that throws, and shows a way back. Stored data is not touched.
import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '../../hooks/useWording';
import { GAP } from '../../theme/tokens';
import { Action } from '../common/buttons';
import { BlankState } from '../common/messages';

export interface CrashGuardProps {
  /** Leaves the screen. The guard then tries its children again. */
  onLeave: () => void;
  children: ReactNode;
}

function CrashNote({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.note}>
      <BlankState
        icon="alert-circle-outline"
        title={t('frame.crashTitle')}
        text={t('frame.crashText')}
      >
        <Action kind="main" label={t('frame.toHome')} onPress={onLeave} />
      </BlankState>
    </View>
  );
}

export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  leave = (): void => {
    this.props.onLeave();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    return this.state.crashed ? <CrashNote onLeave={this.leave} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ note: { flex: 1, justifyContent: 'center', padding: GAP.m } });
