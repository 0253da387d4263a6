// The camera permission, checked again whenever the player comes back from the system's settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { onForeground } from '../services/deviceEvents';
import { showToast } from '../stores/toastStore';
import { useI18n } from './useI18n';

export interface CameraAccess {
  /** Undefined until the system has answered. */
  status: 'granted' | 'denied' | 'undetermined' | undefined;
  /** Whether `request` shows a prompt. Android's does also when denied, as after "Only this time". */
  canAsk: boolean;
  request: () => Promise<void>;
  openSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { t } = useI18n();
  const [permission, request, look] = useCameraPermissions();
  // A browser whose prompt was refused can go on reporting "undetermined".
  const [refused, setRefused] = useState(false);
  useEffect(() => onForeground(() => void look()), [look]);
  const status = refused && !permission?.granted ? 'denied' : permission?.status;
  // On the web `canAskAgain` is always true.
  const asksAgain = Platform.OS !== 'web' && permission?.canAskAgain === true;
  return {
    status,
    canAsk: status === 'undetermined' || (status === 'denied' && asksAgain),
    request: async () => setRefused(!(await request()).granted),
    openSettings() {
      if (Platform.OS === 'web') showToast({ tone: 'quiet', text: t('check.cameraInBrowser') });
      else void Linking.openSettings();
    },
  };
}
