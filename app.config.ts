// What the phone builds are made from.
// Expo compiles only this file, so tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import {
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import type { Language } from './domain/common/language';
import { releaseFaults } from './domain/common/operatorProfile';
import { OPERATOR } from './operator';
import { version } from './package.json';

const SAMPLE_APP_ID = 'example.lottery.companion';
const APP_ID = process.env.APP_ID ?? SAMPLE_APP_ID;
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const PAGE_COLOR = OPERATOR.colors.page;
const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' } as const;

const faults = APP_ID === SAMPLE_APP_ID ? [] : releaseFaults(OPERATOR);
if (faults.length > 0) {
  throw new Error(
    [`A build as ${APP_ID} needs your own details in operator.ts.`, ...faults].join('\n  ')
  );
}

// Google Play takes no higher number.
if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || Number(BUILD_NUMBER) > 2_100_000_000) {
  throw new Error(
    `BUILD_NUMBER must be a whole number from 1 to 2100000000, not "${BUILD_NUMBER}".`
  );
}

const CAMERA_TEXTS = {
  de: 'Die Kamera liest den Barcode auf Ihrer Spielquittung.',
  en: 'The camera reads the barcode on your receipt.',
};

function localeOf(language: Language): NonNullable<ExpoConfig['locales']>[string] {
  const { appName } = OPERATOR.texts[language];
  return {
    ios: {
      CFBundleDisplayName: appName,
      CFBundleName: appName,
      NSCameraUsageDescription: CAMERA_TEXTS[language],
    },
    android: { app_name: appName },
  };
}

const config: ExpoConfig = {
  name: OPERATOR.texts.de.appName,
  slug: 'lottery-companion',
  version,
  // The return link is `<scheme>://handover`. The backend's RETURN_URLS must list it.
  scheme: process.env.APP_SCHEME ?? 'app',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: { de: localeOf('de'), en: localeOf('en') },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    // The only encryption is the system's https.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The sign-in alert shows this name, which is otherwise the Xcode project's.
      CFBundleName: OPERATOR.texts.de.appName,
      // AsyncStorage would otherwise keep favourites and tickets out of the phone's backup.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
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
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXTS.de, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: OPERATOR.colors.action }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOR },
    ],
    'expo-localization',
  ],
};

// Android's AsyncStorage stops at 6 MB unless it is told otherwise.
const withLargerStorage: ConfigPlugin = (app) =>
  withGradleProperties(app, (gradle) => {
    const others = gradle.modResults.filter(
      (item) => !('key' in item) || item.key !== STORAGE_CAP.key
    );
    return { ...gradle, modResults: [...others, STORAGE_CAP] };
  });

// expo-notifications asks for push, which reminders on the phone itself do not need.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush(withLargerStorage(config));
