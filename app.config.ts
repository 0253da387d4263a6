// What the phone builds are made from.
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID ?? 'example.lottery.companion';
const PAGE_COLOR = '#111015';
const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

const NAMES = { de: 'Lotto-Begleiter', en: 'Lottery Companion' };
const CAMERA_TEXTS = {
  de: 'Die Kamera liest den Barcode auf Ihrer Spielquittung.',
  en: 'The camera reads the barcode on your receipt.',
};

function localeOf(language: 'de' | 'en'): NonNullable<ExpoConfig['locales']>[string] {
  return {
    ios: { CFBundleDisplayName: NAMES[language], NSCameraUsageDescription: CAMERA_TEXTS[language] },
    android: { app_name: NAMES[language] },
  };
}

const config: ExpoConfig = {
  name: NAMES.de,
  slug: 'lottery-companion',
  version: '1.0.0',
  // The return link is `<scheme>://handover`. The backend's RETURN_URLS must list it.
  scheme: process.env.APP_SCHEME ?? 'app',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: { de: localeOf('de'), en: localeOf('en') },
  ios: {
    bundleIdentifier: APP_ID,
    // AsyncStorage would otherwise keep favourites and tickets out of the phone's backup.
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOR },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXTS.de, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#1858E4' }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    'expo-localization',
  ],
};

// Android's AsyncStorage stops at 6 MB unless it is told otherwise.
export default withGradleProperties(config, (gradle) => {
  const others = gradle.modResults.filter(
    (item) => !('key' in item) || item.key !== STORAGE_CAP.key
  );
  return { ...gradle, modResults: [...others, STORAGE_CAP] };
});
