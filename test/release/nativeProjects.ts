import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function runNodeScript(scriptName: string, parameters: string[], directory: string) {
  return execFileSync(process.execPath, [require.resolve(scriptName), ...parameters], {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Runs `expo prebuild` in a new temporary directory, which it returns. It needs no platform SDK. */
export function generateNativeProjects() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fieldkeep-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install'], directory);
  return directory;
}

/** Returns the Android manifests of the Expo modules and React Native libraries that the build links. */
export function listLibraryManifests() {
  const runAutolinking = (command: string) =>
    JSON.parse(runNodeScript('expo/bin/autolinking', [command, '-p', 'android', '--json'], PROJECT_ROOT));
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const libraries: Record<string, { platforms: { android: { sourceDir: string } } }> =
    runAutolinking('react-native-config').dependencies;
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...Object.values(libraries).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Applies `manifestPaths` from the lowest to the highest priority, as Gradle's manifest merger does. */
export async function mergePermissions(manifestPaths: string[]) {
  const permissions = new Map<string, Record<string, string | undefined>>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.set(name, attributes);
    }
  }
  return permissions;
}
