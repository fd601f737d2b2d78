/* Checks the iOS and Android builds as far as is possible without their SDKs. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
const PREBUILD_INPUTS = ['app.json', 'app.config.js', 'package.json', 'assets', 'modules'];
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

function runTool(workingDirectory: string, toolName: string, args: string[]): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', toolName), args, {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readMatchingFile(directory: string, pattern: string): Buffer {
  const [fileName] = globSync(pattern, { cwd: directory });
  assert(fileName, `no file matches ${pattern}`);
  return readFileSync(path.join(directory, fileName));
}

function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

function checkBundles(outputDirectory: string): void {
  runTool(APP_DIRECTORY, 'expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    `--output-dir=${outputDirectory}`,
  ]);
  for (const platform of ['ios', 'android']) {
    const bundle = readMatchingFile(outputDirectory, `_expo/static/js/${platform}/*.hbc`);
    assert.equal(
      bundle.toString('hex', 0, 8),
      HERMES_MAGIC_NUMBER,
      `${platform} bundle is not Hermes bytecode`,
    );
    console.log(`${platform}: ${Math.round(bundle.length / 1024)} KiB of Hermes bytecode`);
  }
}

/** Works on a copy, because prebuild rewrites package.json. */
function generateNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runTool(projectDirectory, 'expo', ['prebuild', '--no-install']);
}

/** Gradle merges the manifests of all autolinked libraries into the app's. */
function readLibraryManifests(): string[] {
  return ['resolve', 'react-native-config']
    .map((command) =>
      runTool(APP_DIRECTORY, 'expo-modules-autolinking', [command, '--platform=android', '--json']),
    )
    .flatMap((json) => listCaptures(json, /"sourceDir":"([^"]+)"/g))
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

function checkAndroidProject(projectDirectory: string): void {
  const manifest = readMatchingFile(
    projectDirectory,
    'android/app/src/main/AndroidManifest.xml',
  ).toString();
  const allManifests = [manifest, ...readLibraryManifests()].join('\n');
  const declared = new Set(
    listCaptures(allManifests, /<uses-permission[^>]*android:name="([^"]+)"/g),
  );
  const blocked = new Set(
    listCaptures(manifest, /android:name="([^"]+)"[^>]*tools:node="remove"/g),
  );
  const permissions = [...declared].filter((permission) => !blocked.has(permission));
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);
  assert(manifest.includes('android:allowBackup="false"'), 'android:allowBackup is not false');
  // A right-to-left layout would mirror the views on a scene but not the SVG drawing behind them.
  assert(manifest.includes('android:supportsRtl="false"'), 'android:supportsRtl is not false');
  console.log(`android: allowBackup is false; permissions are ${EXPECTED_PERMISSIONS.join(', ')}`);
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = readMatchingFile(projectDirectory, 'ios/*/Info.plist').toString();
  assert.deepEqual(listCaptures(infoPlist, /<key>(\w+UsageDescription)</g), []);
  const linkedModules = runTool(APP_DIRECTORY, 'expo-modules-autolinking', [
    'resolve',
    '--platform=apple',
    '--json',
  ]);
  assert(
    linkedModules.includes('NoBackupDirectoryModule'),
    'NoBackupDirectoryModule is not autolinked',
  );
  console.log('ios: no permission strings; the backup exclusion module is linked');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'money-quests-native-'));
try {
  generateNativeProjects(temporaryDirectory);
  checkAndroidProject(temporaryDirectory);
  checkIosProject(temporaryDirectory);
  checkBundles(path.join(temporaryDirectory, 'bundles'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
