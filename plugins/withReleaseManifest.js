const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

// Debug builds keep INTERNET, since they load the bundle from Metro.
// Before Android 10 (API 29), expo-image-picker opens the camera only with WRITE_EXTERNAL_STORAGE.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.WRITE_EXTERNAL_STORAGE"
    android:maxSdkVersion="28" tools:node="replace" />
</manifest>
`;

/** Writes the manifest that Gradle merges over the main one in Android release builds. */
module.exports = function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
