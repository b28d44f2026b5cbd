import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';

// These read what `npx expo export` and `npx expo prebuild --no-install` have generated.
const read = (file) => readFileSync(file, 'utf8');

describe('the iOS project', () => {
  const info = read('ios/app/Info.plist');
  const entitlements = read('ios/app/app.entitlements');

  test('has a small and a medium widget', () => {
    assert.match(read('ios/ExpoWidgetsTarget/Deadlines.swift'), /\.systemSmall, \.systemMedium/);
  });

  test('shares an app group with the widget', () => {
    assert.match(entitlements, /group\.app\.betokef/);
    assert.match(
      read('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'),
      /group\.app\.betokef/,
    );
  });

  test('forces right-to-left', () => {
    assert.match(info, /ExpoLocalization_forcesRTL<\/key>\s*<true/);
  });

  test('allows the background task', () => {
    assert.match(info, /backgroundtask\.processing[\s\S]*<string>processing</);
  });

  test('explains the camera and the photos in Hebrew', () => {
    assert.match(info, /NSCameraUsageDescription<\/key>\s*<string>[א-ת]/);
    assert.match(info, /NSPhotoLibraryUsageDescription<\/key>\s*<string>[א-ת]/);
  });

  test("keeps the vehicles in the phone's own backups", () => {
    assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false/);
  });

  test('asks for no microphone and no push', () => {
    assert.doesNotMatch(info + entitlements, /Microphone|aps-environment|remote-notification/);
  });
});

describe('the Android project', () => {
  const resources = 'android/app/src/main/res';
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  test('has two widgets that the system redraws', () => {
    for (const widget of ['nextdeadline', 'nextdeadlines']) {
      assert.match(
        read(`${resources}/xml/widgetprovider_${widget}.xml`),
        /updatePeriodMillis="1800000"/,
      );
    }
  });

  test('forces right-to-left', () => {
    assert.match(read(`${resources}/values/strings.xml`), /ExpoLocalization_forcesRTL[^>]*>true/);
  });

  test('has a bundle that does not ask for @expo/ui, which is not linked', () => {
    const folder = 'dist/_expo/static/js/android';
    const [bundle] = readdirSync(folder);
    assert.equal(read(`${folder}/${bundle}`).includes('ExpoUI'), false);
  });

  test('declares only the permissions that it uses', () => {
    const declared = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g)];
    assert.deepEqual(
      declared.map(([, name]) => name),
      ['CAMERA', 'INTERNET', 'VIBRATE'],
    );
  });

  for (const unwanted of [
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'SCHEDULE_EXACT_ALARM',
    'c2dm.permission.RECEIVE',
    'TransportBackendDiscovery',
  ]) {
    test(`strips ${unwanted} from its libraries`, () => {
      assert.ok(manifest.includes(`${unwanted}" tools:node="remove"`));
    });
  }
});

test('both projects have their icons and splash', () => {
  const images = [
    'ios/app/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/app/Images.xcassets/SplashScreenLogo.imageset/image.png',
    'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml',
    'android/app/src/main/res/drawable-xhdpi/notification_icon.png',
    'android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png',
  ];
  assert.deepEqual(
    images.filter((image) => !existsSync(image)),
    [],
  );
});
