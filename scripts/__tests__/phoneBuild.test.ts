import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { OPERATOR } from '../../testing/secondOperator';
import { ROOT, runExpo } from '../expoCommand';

const APP_ID = 'test.nord.tipp';
let folder;

const fillIn = (operator) =>
  writeFileSync(join(folder, 'operator.ts'), `export const OPERATOR = ${JSON.stringify(operator)}`);

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'lottery-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'domain/common'])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  fillIn(OPERATOR);
  runExpo(['prebuild', '--no-install'], { cwd: folder, env: { APP_ID, BUILD_NUMBER: '42' } });
});

afterAll(() => rmSync(folder, { recursive: true }));

const read = (path) => readFileSync(join(folder, path), 'utf8');
// The Xcode project's name is the app's, without its hyphens and spaces.
const readIos = (path) => read(`ios/NordTipp/${path}`);

test('Android: the scheme, only the permissions needed, the raised storage cap, icon and splash', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ];
  const named = (removed) =>
    permissions
      .filter(([, , rest]) => rest.includes('"remove"') === removed)
      .map(([, name]) => name)
      .sort();
  expect(named(false)).toEqual([
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(named(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('android:scheme="app"');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  expect(read('android/app/src/main/res/values-b+en/strings.xml')).toContain('North Tips');
  const colors = read('android/app/src/main/res/values/colors.xml');
  expect(new Set(colors.match(/#\w{6}/g))).toEqual(
    new Set([OPERATOR.colors.page, OPERATOR.colors.action, '#023c69'])
  );
  for (const image of [
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-xxhdpi/notification_icon.png',
  ]) {
    expect(existsSync(join(folder, 'android/app/src/main/res', image))).toBe(true);
  }
});

test('iOS: the scheme, the camera text in both languages, no microphone, icon and splash', () => {
  const plist = readIos('Info.plist');
  expect(plist).toMatch(/<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>app<\/string>/);
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
  expect(readIos('Supporting/de.lproj/InfoPlist.strings')).toContain('Die Kamera liest');
  expect(readIos('Supporting/en.lproj/InfoPlist.strings')).toContain('The camera reads');
  expect(readIos('Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
  expect(readIos('SplashScreen.storyboard')).toContain('SplashScreenLogo');
});

test('iOS starts from a scene, whose delegate passes the return link on, cold and warm', () => {
  expect(readIos('Info.plist')).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppScene/);
  const delegate = readIos('AppDelegate.swift');
  expect(delegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
  expect(delegate).toContain('RCTLinkingManager.application(app, open: url');
});

test('for the stores: the build number, the export declaration, and no push entitlement', () => {
  expect(read('android/app/build.gradle')).toMatch(/versionCode 42\s/);
  expect(readIos('Info.plist')).toMatch(/CFBundleVersion<\/key>\s*<string>42</);
  expect(readIos('Info.plist')).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
  expect(readIos('NordTipp.entitlements')).not.toContain('aps-environment');
  expect(() => runExpo(['config'], { cwd: folder, env: { BUILD_NUMBER: '1.2' } })).toThrow(
    'BUILD_NUMBER must be a whole number'
  );
});

test("iOS's sign-in alert names the app as its icon does", () => {
  const { de, en } = OPERATOR.texts;
  expect(readIos('Info.plist')).toMatch(new RegExp(`CFBundleName</key>\\s*<string>${de.appName}<`));
  expect(readIos('Supporting/en.lproj/InfoPlist.strings')).toMatch(
    new RegExp(`CFBundleName"? = "${en.appName}"`)
  );
});

test("prebuild leaves the project's packages as they are", () => {
  expect(read('package.json')).toBe(readFileSync(join(ROOT, 'package.json'), 'utf8'));
});

test('a build under a real APP_ID names what is left of the sample, and any other takes it', () => {
  const links = { ...OPERATOR.links, privacy: 'https://lotto.example/datenschutz' };
  fillIn({ ...OPERATOR, sample: true, links });
  expect(() => runExpo(['config'], { cwd: folder, env: { APP_ID } })).toThrow(
    /operator\.ts\.\s+sample: Still true\s+links\.privacy: Still the sample/
  );
  expect(() => runExpo(['config'], { cwd: folder, env: { APP_ID: undefined } })).not.toThrow();
});

test.each(['', 'http://127.0.0.1:8080'])(
  'a release build with the backend address "%s" fails',
  (url) => {
    const build = () =>
      runExpo(['export', '--platform', 'android', '--output-dir', 'dist/refused'], {
        env: { EXPO_PUBLIC_API_URL: url, NODE_ENV: 'production' },
      });
    expect(build).toThrow('EXPO_PUBLIC_API_URL');
  }
);
