import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import plugins, { type AndroidConfig } from 'expo/config-plugins.js';
import { MOBILE, ROOT, run } from '../run';

export interface Keys {
  env: Record<string, string>;
  /** By name, as they would lie in apps/mobile. */
  files: Record<string, string>;
}

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

// What the native projects are made from. A developer's own keys and .env stay behind.
const SOURCES = ['package.json', 'app.config.ts', 'react-native.config.js', 'native', 'assets'];

export interface NativeProject {
  /** A generated file, by its path below apps/mobile. */
  read(path: string): string;
  /** The packages whose native code is built in. */
  linked: Record<'ios' | 'android', string[]>;
  appManifest: Manifest;
  /** Those that Gradle would merge into a release build. */
  libraryManifests: Manifest[];
}

async function readManifest(path: string): Promise<Manifest> {
  return (await plugins.XML.readXMLAsync({ path })).manifest as Manifest;
}

/** Asks Expo's autolinking, as Gradle and CocoaPods do, for each linked package's name and folder. */
function linkedPackages(cwd: string, platform: 'ios' | 'android'): Map<string, string> {
  const ask = (command: string): unknown => {
    run(`expo-modules-autolinking ${command} --platform ${platform} --json > linked.json`, {
      cwd,
      quiet: true,
    });
    return JSON.parse(readFileSync(join(cwd, 'linked.json'), 'utf8'));
  };
  const { dependencies } = ask('react-native-config') as { dependencies: Record<string, { root: string }> };
  const expoModules = ask('search') as Record<string, { path: string }>;
  return new Map([
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path] as const),
  ]);
}

/** Runs `expo prebuild` on a copy of the app's configuration in `folder`. */
export async function prebuild(folder: string, { env, files }: Keys): Promise<NativeProject> {
  const cwd = join(folder, relative(ROOT, MOBILE));
  for (const source of SOURCES) cpSync(join(MOBILE, source), join(cwd, source), { recursive: true });
  cpSync(join(ROOT, 'package.json'), join(folder, 'package.json'));
  for (const [from, to] of [
    [ROOT, folder],
    [MOBILE, cwd],
  ] as const) {
    if (existsSync(join(from, 'node_modules')))
      symlinkSync(join(from, 'node_modules'), join(to, 'node_modules'), 'junction');
  }
  for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
  run('expo prebuild --no-install', { cwd, env: { ...env, CI: '1' }, quiet: true });

  const android = linkedPackages(cwd, 'android');
  const manifestPaths = [...android.values()].flatMap((root) => {
    const main = join(root, 'android/src/main');
    const names = existsSync(main) ? readdirSync(main) : [];
    return names.filter((name) => name.startsWith('AndroidManifest')).map((name) => join(main, name));
  });
  return {
    read: (path) => readFileSync(join(cwd, path), 'utf8'),
    linked: { android: [...android.keys()], ios: [...linkedPackages(cwd, 'ios').keys()] },
    appManifest: await readManifest(join(cwd, 'android/app/src/main/AndroidManifest.xml')),
    libraryManifests: await Promise.all(manifestPaths.map(readManifest)),
  };
}
