// The camera permission, checked again whenever the player comes back from the system's settings.
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { onForeground } from '../services/deviceEvents';
import { showToast } from '../stores/toastStore';
import { useI18n } from './useI18n';

export interface CameraAccess {
  /** Undefined until the system has answered. `canAskAgain` is unreliable, so only this counts. */
  status: 'granted' | 'denied' | 'undetermined' | undefined;
  request: () => Promise<void>;
  openSettings: () => void;
}

export function useCameraAccess(): CameraAccess {
  const { t } = useI18n();
  const [permission, request, look] = useCameraPermissions();
  // A browser whose prompt was refused can go on reporting "undetermined".
  const [refused, setRefused] = useState(false);
  useEffect(() => onForeground(() => void look()), [look]);
  return {
    status: refused && !permission?.granted ? 'denied' : permission?.status,
    request: async () => setRefused(!(await request()).granted),
    openSettings() {
      if (Platform.OS === 'web') showToast({ tone: 'quiet', text: t('check.cameraInBrowser') });
      else void Linking.openSettings();
    },
  };
}
