// Generates both native projects in a temporary directory and checks what app.config.js put there.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const PROJECT_FILES = ['package.json', 'app.config.js', 'assets', 'locales', 'src/domain'];
const MAPS_API_KEY = 'test-maps-api-key';
const LINK_DOMAIN = 'links.example';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'READ_CALENDAR',
  'VIBRATE',
  'WRITE_CALENDAR',
];

function generateNativeProjects(projectDirectory) {
  for (const name of PROJECT_FILES) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));
  execFileSync(path.join(modulesDirectory, '.bin/expo'), ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ANDROID_MAPS_API_KEY: MAPS_API_KEY,
      EXPO_PUBLIC_LINK_DOMAIN: LINK_DOMAIN,
    },
  });
}

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function checkIosProject(appDirectory) {
  const readFile = (name) => fs.readFileSync(path.join(appDirectory, name), 'utf8');
  const infoPlist = readFile('Info.plist');

  // expo-dev-client adds the local network text, and removes it from release builds.
  const permissions = findMatches(infoPlist, /<key>(NS\w+UsageDescription)<\/key>/g).filter(
    (name) => name !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(permissions, EXPECTED_IOS_PERMISSIONS);
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, 'Info.plist has a default text');
  assert.match(infoPlist, /<string>studiolo<\/string>/, 'Info.plist lacks the URL scheme');

  const entitlements = readFile('Studiolo.entitlements');
  assert.match(entitlements, /com\.apple\.developer\.applesignin/);
  assert.deepEqual(findMatches(entitlements, /applinks:([\w.]+)/g), [LINK_DOMAIN]);

  for (const language of ['en', 'de']) {
    const translations = readFile(`Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(findMatches(translations, /(NS\w+UsageDescription)/g), permissions);
  }
}

function checkAndroidProject(manifestPath) {
  const manifest = fs.readFileSync(manifestPath, 'utf8');
  const permissions = findMatches(
    manifest,
    /<uses-permission android:name="(?:android\.permission\.)?([\w.]+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert.ok(manifest.includes(MAPS_API_KEY), 'AndroidManifest.xml lacks ANDROID_MAPS_API_KEY');
  assert.match(manifest, /android:scheme="studiolo"/, 'AndroidManifest.xml lacks the URL scheme');
  assert.deepEqual(findMatches(manifest, /android:autoVerify="true"[^]*?<data ([^>]+)\/>/g), [
    `android:scheme="https" android:host="${LINK_DOMAIN}" android:pathPrefix="/getCoursePage/"`,
  ]);
}

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'studiolo-prebuild-'));
try {
  generateNativeProjects(projectDirectory);
  checkIosProject(path.join(projectDirectory, 'ios/Studiolo'));
  checkAndroidProject(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
  console.log('The native projects declare the expected permissions, texts, links and map key.');
} finally {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
}
