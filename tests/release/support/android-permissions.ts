import { existsSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { runExpoTool } from './run-expo';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** Lists the Gradle projects that autolinking adds: Expo's modules, and React Native's. */
async function listLibraryDirectories(projectDirectory: string): Promise<string[]> {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map(async (command) =>
      JSON.parse(
        await runExpoTool(['expo-modules-autolinking', command, '--platform', 'android', '--json'], projectDirectory),
      ),
    ),
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

async function readPermissionElements(manifestPath: string): Promise<Record<string, string>[]> {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []).map(({ $ }) => $);
}

/** Merges the app's permissions with its libraries' as Gradle does, less those of Maven artifacts, which npm lacks. */
export async function listMergedPermissions(projectDirectory: string): Promise<string[]> {
  const directories = [path.join(projectDirectory, 'android/app'), ...(await listLibraryDirectories(projectDirectory))];
  const manifestPaths = directories.map((directory) => path.join(directory, MANIFEST_PATH)).filter(existsSync);
  const elements = (await Promise.all(manifestPaths.map(readPermissionElements))).flat();
  const names = new Set(elements.map((element) => element['android:name']));
  for (const element of elements) if (element['tools:node'] === 'remove') names.delete(element['android:name']);
  return [...names].sort();
}
