import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { generateNativeProjects, listLibraryManifests, mergePermissions } from './nativeProjects';

let projectDirectory: string;
let libraryManifests: string[];

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function getAndroidPermissions(buildType: 'debug' | 'release') {
  const appManifests = ['main', buildType].map((sourceSet) =>
    path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml'),
  );
  return mergePermissions([...libraryManifests, ...appManifests]);
}

beforeAll(() => {
  projectDirectory = generateNativeProjects();
  libraryManifests = listLibraryManifests();
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('builds SQLite with SQLCipher', () => {
    expect(readGeneratedFile('android/gradle.properties')).toMatch(/^expo\.sqlite\.useSQLCipher=true$/m);
  });

  test('disables system backups', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:allowBackup="false"',
    );
  });

  test('limits device transfers, which ignore allowBackup, to the rules of expo-secure-store', () => {
    expect(readGeneratedFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
    );
  });

  test('has no INTERNET permission in release builds', async () => {
    expect((await getAndroidPermissions('release')).has('INTERNET')).toBe(false);
  });

  test('keeps the INTERNET permission in debug builds, for Metro', async () => {
    expect((await getAndroidPermissions('debug')).has('INTERNET')).toBe(true);
  });

  test('declares only the permissions that the camera and screen protection need', async () => {
    const permissions = await getAndroidPermissions('release');

    expect([...permissions.keys()].sort()).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('limits WRITE_EXTERNAL_STORAGE to the versions on which the camera needs it', async () => {
    const permissions = await getAndroidPermissions('release');

    expect(permissions.get('WRITE_EXTERNAL_STORAGE')?.['android:maxSdkVersion']).toBe('28');
  });

  test('has the version of package.json', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Fieldkeep/Info.plist');

  test('builds SQLite with SQLCipher', () => {
    const properties = JSON.parse(readGeneratedFile('ios/Podfile.properties.json'));

    expect(properties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  test('declares only the camera and photo library permissions', () => {
    expect(
      readInfoPlist()
        .match(/\w+UsageDescription/g)
        ?.sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('excludes the document directory from system backups', () => {
    expect(readGeneratedFile('ios/Fieldkeep/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('does not expose the document directory to the Files app', () => {
    expect(readInfoPlist()).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });
});
