import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const EXPECTED_TEXTS_BY_FILE: Record<string, string[]> = {
  'ios/GolfMatch.xcodeproj/project.pbxproj': [
    'com.apple.product-type.app-extension',
    'ExpoWidgetsTarget.appex',
    'Strip Local Network Keys for Release',
  ],
  'ios/ExpoWidgetsTarget/index.swift': ['WidgetLiveActivity()'],
  'ios/ExpoWidgetsTarget/Info.plist': ['com.apple.widgetkit-extension'],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': ['com.apple.security.application-groups'],
  'ios/GolfMatch/GolfMatch.entitlements': [
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.security.application-groups',
    'applinks:',
  ],
  'ios/GolfMatch/Info.plist': [
    '<key>NSSupportsLiveActivities</key><true/>',
    '<key>ExpoWidgets_EnablePushNotifications</key><true/>',
    '<string>golfmatch</string>',
  ],
  'android/app/src/main/AndroidManifest.xml': [
    'android:scheme="golfmatch"',
    'android:pathPrefix="/join"',
    'android:pathPrefix="/follow"',
    'android:screenOrientation="portrait"',
  ],
};

/** A build phase of the development client removes the local network text from release builds. */
const EXPECTED_IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** The crop picker needs the storage permissions on Android 10 and older. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'BILLING',
  'CAMERA',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function readProjectFile(relativePath: string): string {
  return readFileSync(`app/${relativePath}`, 'utf8').replace(/>\s+</g, '><');
}

function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

export function checkNativeProjects(): void {
  for (const [relativePath, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_FILE)) {
    const content = readProjectFile(relativePath);
    for (const text of expectedTexts) assert.ok(content.includes(text), `${relativePath} lacks ${text}`);
  }
  const infoPlist = readProjectFile('ios/GolfMatch/Info.plist');
  assert.deepEqual(listCaptures(infoPlist, /<key>(\w+UsageDescription)<\/key>/g), EXPECTED_IOS_PERMISSION_KEYS);
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    listCaptures(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}
