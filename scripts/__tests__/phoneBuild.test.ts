import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT, runExpo } from '../expoCommand';

let folder;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'lottery-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: folder });
});

afterAll(() => rmSync(folder, { recursive: true }));

const read = (path) => readFileSync(join(folder, path), 'utf8');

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
  expect(read('android/app/src/main/res/values-b+en/strings.xml')).toContain('Lottery Companion');
  for (const image of [
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-xxhdpi/notification_icon.png',
  ]) {
    expect(existsSync(join(folder, 'android/app/src/main/res', image))).toBe(true);
  }
});

test('iOS: the scheme, the camera text in both languages, no microphone, icon and splash', () => {
  const project = `ios/${readdirSync(join(folder, 'ios'))
    .find((name) => name.endsWith('.xcodeproj'))
    .replace('.xcodeproj', '')}`;
  const plist = read(`${project}/Info.plist`);
  expect(plist).toMatch(/<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>app<\/string>/);
  expect(plist).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
  expect(read(`${project}/Supporting/de.lproj/InfoPlist.strings`)).toContain('Die Kamera liest');
  expect(read(`${project}/Supporting/en.lproj/InfoPlist.strings`)).toContain('The camera reads');
  expect(read(`${project}/Images.xcassets/AppIcon.appiconset/Contents.json`)).toContain('.png');
  expect(read(`${project}/SplashScreen.storyboard`)).toContain('SplashScreenLogo');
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
