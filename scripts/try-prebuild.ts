// Generates both native projects in a scratch folder, and checks what a phone reads first. It needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import configPlugins from '@expo/config-plugins';
import { expo } from '../mobile/app.json';

// Its default export is not reachable by `import`.
const { default: plist }: typeof import('@expo/plist') = createRequire(import.meta.url)('@expo/plist');
const { Manifest } = configPlugins.AndroidConfig;

async function checkAndroid(folder: string): Promise<void> {
  const android = await Manifest.readAndroidManifestAsync(join(folder, 'app/src/main/AndroidManifest.xml'));
  const application = Manifest.getMainApplicationOrThrow(android).$;
  const activity = Manifest.getMainActivityOrThrow(android);
  const asked = android.manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');
  const schemes = activity['intent-filter']?.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
  const noticeIcon = 'expo.modules.notifications.default_notification_icon';

  // Gradle adds the modules' own later, POST_NOTIFICATIONS among them.
  assert.deepEqual(
    asked?.map(({ $ }) => $['android:name']),
    ['android.permission.INTERNET', 'android.permission.VIBRATE'],
  );
  assert.equal(application['android:allowBackup'], 'false', 'Children’s records would go into a backup');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true', 'Tokens could travel over plain HTTP');
  assert.equal(Manifest.getMainApplicationMetaDataValue(android, 'expo.modules.updates.ENABLED'), 'false');
  assert.notEqual(Manifest.findMetaDataItem(Manifest.getMainApplicationOrThrow(android), noticeIcon), -1);
  assert.deepEqual(schemes, [expo.scheme], 'A sign-in link would not open the app');
  assert.equal(activity.$['android:launchMode'], 'singleTask', 'A tap on a notice would start a second copy');
  assert.equal(activity.$['android:screenOrientation'], 'portrait');
}

function checkIos(folder: string): void {
  const info = plist.parse(readFileSync(join(folder, 'Info.plist'), 'utf8'));
  const appDelegate = readFileSync(join(folder, 'AppDelegate.swift'), 'utf8');
  const [scene] = info.UIApplicationSceneManifest?.UISceneConfigurations.UIWindowSceneSessionRoleApplication ?? [];

  assert.equal(scene?.UISceneDelegateClassName, 'EXExpoAppSceneDelegate', 'iOS 27 asserts at launch without scenes');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/, 'The scene starts React Native, so it would start twice');
  assert.ok(info.UIBackgroundModes.includes('processing'), 'The background task would never run');
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
  assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(expo.scheme), 'A sign-in link would not open the app');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false, 'Tokens could travel over plain HTTP');
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
}

const folder = mkdtempSync(join(tmpdir(), 'tracker-prebuild-'));
try {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join('mobile', name), join(folder, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: folder, env, stdio: 'inherit' });
  await checkAndroid(join(folder, 'android'));
  checkIos(join(folder, 'ios', expo.name.replaceAll(' ', '')));
  console.log('The generated AndroidManifest.xml and Info.plist are as the app needs them.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
