import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { appLinkOrigin, appName, linkPaths } from '@pov/contract';
import plist from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { appDirectory } from './support';

const readAppFile = (path) => readFileSync(join(appDirectory, path), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

const manifest = readAppFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = plist.parse(readAppFile('ios/PhotoOpinionVoting/Info.plist'));
const permissionSource = readAppFile('native/permissions.ts');

/** react-native-permissions' handler and Apple's purpose string for each permission. */
const iosDeclarations = {
  CAMERA: { handler: 'Camera', purposeKey: 'NSCameraUsageDescription' },
  CONTACTS: { handler: 'Contacts', purposeKey: 'NSContactsUsageDescription' },
  LOCATION_WHEN_IN_USE: {
    handler: 'LocationWhenInUse',
    purposeKey: 'NSLocationWhenInUseUsageDescription',
  },
  PHOTO_LIBRARY: { handler: 'PhotoLibrary', purposeKey: 'NSPhotoLibraryUsageDescription' },
};
const iosPermissions = listMatches(permissionSource, /PERMISSIONS\.IOS\.(\w+)/g).map(
  (name) => iosDeclarations[name],
);

test.each([
  ['android/settings.gradle', 2],
  ['android/app/build.gradle', 4],
  ['ios/Podfile', 2],
])('every package path in %s exists', (file, pathCount) => {
  const paths = listMatches(readAppFile(file), /["']([./]+node_modules\/[^"']+)/g);
  expect(paths).toHaveLength(pathCount);
  expect(paths.filter((path) => !existsSync(join(appDirectory, dirname(file), path)))).toEqual([]);
});

test('Android declares exactly the permissions that the app requests', () => {
  const requestedNames = listMatches(permissionSource, /PERMISSIONS\.ANDROID\.(\w+)/g);
  expect(listMatches(manifest, /"android\.permission\.(\w+)" \/>/g)).toEqual(
    [...requestedNames, 'INTERNET', 'POST_NOTIFICATIONS'].sort(),
  );
});

test('the Podfile has exactly the permission handlers that the app uses', () => {
  const [, handlerList] = readAppFile('ios/Podfile').match(/setup_permissions\((.*)\)/);
  expect(listMatches(handlerList, /'(\w+)'/g)).toEqual(
    [...iosPermissions.map(({ handler }) => handler), 'Notifications'].sort(),
  );
});

test('iOS has a purpose string for exactly the permissions that the app requests', () => {
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && infoPlist[key],
  );
  expect(purposeKeys.sort()).toEqual(iosPermissions.map(({ purposeKey }) => purposeKey).sort());
});

test("Android opens exactly the contract's link paths", () => {
  const expectedPaths = Object.values(linkPaths).map((path) => path.split(':')[0]);
  expect(listMatches(manifest, /android:path(?:Prefix)?="([^"]+)"/g)).toEqual(expectedPaths.sort());
});

test("both platforms register the contract's URL scheme", () => {
  const [scheme, host] = appLinkOrigin.split('://');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
  expect(manifest).toContain(`android:scheme="${scheme}" android:host="${host}"`);
});

test("both platforms show the contract's app name", () => {
  expect(infoPlist.CFBundleDisplayName).toBe(appName);
  expect(readAppFile('android/app/src/main/res/values/strings.xml')).toContain(`>${appName}<`);
});

test('the privacy manifest lists collected data, none of it for tracking', () => {
  const privacy = plist.parse(readAppFile('ios/PhotoOpinionVoting/PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(
    new Set(
      privacy.NSPrivacyCollectedDataTypes.map((type) => type.NSPrivacyCollectedDataTypeTracking),
    ),
  ).toEqual(new Set([false]));
});

test('the Xcode project parses, and each of its own files exists', () => {
  const project = xcode
    .project(join(appDirectory, 'ios/PhotoOpinionVoting.xcodeproj/project.pbxproj'))
    .parseSync();
  const paths = Object.values(project.pbxFileReferenceSection())
    .map(({ path }) => path)
    .filter((path) => path?.startsWith('PhotoOpinionVoting/'));
  expect(paths).toContain('PhotoOpinionVoting/PhotoOpinionVoting.entitlements');
  expect(paths.filter((path) => !existsSync(join(appDirectory, 'ios', path)))).toEqual([]);
});

test('iOS declares a scene delegate that the Xcode project compiles', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').at(-1);
  expect(readAppFile('ios/PhotoOpinionVoting.xcodeproj/project.pbxproj')).toContain(
    `/* ${className}.swift in Sources */,`,
  );
});
