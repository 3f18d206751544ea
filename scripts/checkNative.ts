// Checks all of a phone build that needs no mobile SDK: autolinking, codegen and the release bundles.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import { runCommand } from '../dev/stack/ManagedProcess';
import { REACT_NATIVE_CLI } from '../dev/stack/metro';
import { REPOSITORY_DIRECTORY, resolveRepositoryPath } from '../dev/stack/paths';
import { dependencies, version } from '../package.json';

type Platform = 'android' | 'ios';
type LinkedLibraries = Record<
  string,
  { root: string; platforms: Record<Platform, { sourceDir?: string } | null> }
>;

const PLATFORMS: Platform[] = ['android', 'ios'];
const BUILD_VARIABLES = {
  ROAMTAB_RELAY_URL: 'https://relay.example.com',
  ROAMTAB_PRIVACY_POLICY_URL: 'https://example.com/roamtab-privacy',
};
const IOS_ONLY_LIBRARIES = [
  '@invertase/react-native-apple-authentication',
  '@react-native-community/push-notification-ios',
  'react-native-heic-converter',
];
/** iOS terminates an app that uses a resource without one, and the App Store checks linked APIs. */
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const TOOLING_PATH =
  /^(dev|test|bench|scripts)[\\/]|^(src|protocol)[\\/].*\.test\.tsx?$|^node_modules[\\/]react-native-web[\\/]/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const readRepositoryFile = (path: string): Promise<string> =>
  readFile(resolveRepositoryPath(path), 'utf8');

async function checkAutolinking(libraries: LinkedLibraries): Promise<void> {
  for (const name of Object.keys(dependencies).filter(each => each !== 'react-native')) {
    const fileNames = await readdir(resolveRepositoryPath(`node_modules/${name}`));
    if (fileNames.some(fileName => fileName.endsWith('.podspec'))) {
      const linkedPlatforms = PLATFORMS.filter(platform => libraries[name]?.platforms[platform]);
      const expectedPlatforms = IOS_ONLY_LIBRARIES.includes(name) ? ['ios'] : PLATFORMS;
      assert.deepEqual(linkedPlatforms, expectedPlatforms, `${name} links on [${linkedPlatforms}]`);
    }
  }
  console.log(`Autolinking: ${Object.keys(libraries).length} libraries`);
}

/** The app's manifest must keep or remove each permission that a library adds. */
async function checkAndroidPermissions(libraries: LinkedLibraries): Promise<void> {
  const appManifest = await readRepositoryFile('android/app/src/main/AndroidManifest.xml');
  for (const [name, { platforms }] of Object.entries(libraries)) {
    const path = `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`;
    const manifest = existsSync(path) ? await readFile(path, 'utf8') : '';
    for (const permission of manifest.match(/"android\.permission\.\w+"/g) ?? []) {
      assert.ok(appManifest.includes(permission), `${name} adds the unlisted ${permission}`);
    }
  }
}

async function checkIosProject(): Promise<void> {
  const project = await readRepositoryFile('ios/Roamtab.xcodeproj/project.pbxproj');
  for (const [, iosVersion] of project.matchAll(/MARKETING_VERSION = (.*);/g)) {
    assert.equal(iosVersion, version, `MARKETING_VERSION=${iosVersion} differs from package.json`);
  }
  const fileNames = await readdir(resolveRepositoryPath('ios/Roamtab'));
  for (const name of fileNames.filter(fileName => /\.(swift|mm?)$/.test(fileName))) {
    assert.ok(project.includes(`${name} in Sources */,`), `The Xcode target lacks ${name}`);
  }
  const infoPlist = await readRepositoryFile('ios/Roamtab/Info.plist');
  assert.ok(infoPlist.includes('UISceneDelegateClassName'), 'Info.plist names no scene delegate');
  const translationPaths = fileNames
    .filter(name => name.endsWith('.lproj'))
    .map(name => `${name}/InfoPlist.strings`);
  for (const path of ['Info.plist', ...translationPaths]) {
    const keys = (await readRepositoryFile(`ios/Roamtab/${path}`)).match(/NS\w+UsageDescription/g);
    assert.deepEqual(keys, IOS_USAGE_KEYS, `${path} must describe [${IOS_USAGE_KEYS}]`);
  }
}

async function checkCodegen(platform: Platform, outputDirectory: string): Promise<void> {
  await runCommand([
    ...REACT_NATIVE_CLI,
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);
  const fileNames = (await readdir(outputDirectory, { recursive: true })).map(path =>
    basename(path),
  );
  const expectedName = platform === 'ios' ? 'RoamtabSpecs.h' : 'NativeElapsedClockSpec.java';
  assert.ok(fileNames.includes(expectedName), `Codegen for ${platform} wrote no ${expectedName}`);
  console.log(`Codegen for ${platform}: ${fileNames.length} files`);
}

async function checkReleaseBundle(platform: Platform, outputDirectory: string): Promise<void> {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);
  await runCommand(
    [
      ...REACT_NATIVE_CLI,
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { environment: BUILD_VARIABLES },
  );

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const toolingPaths = sources
    .map(source => relative(REPOSITORY_DIRECTORY, source))
    .filter(path => TOOLING_PATH.test(path));
  assert.deepEqual(toolingPaths, [], `The ${platform} bundle holds ${toolingPaths.join(', ')}`);
  const bundle = await readFile(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(BUILD_VARIABLES)) {
    assert.ok(bundle.includes(value), `The ${platform} bundle lacks ${name}`);
  }

  const hermesc = resolveRepositoryPath(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  await runCommand([hermesc, '-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const megabytes = ((await stat(bytecodePath)).size / 1e6).toFixed(1);
  console.log(`Bundle for ${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`);
}

async function checkNativeBuild(): Promise<void> {
  const libraries = JSON.parse(await runCommand([...REACT_NATIVE_CLI, 'config'])).dependencies;
  await checkAutolinking(libraries);
  await checkAndroidPermissions(libraries);
  await checkIosProject();
  const outputDirectory = await mkdtemp(join(tmpdir(), 'roamtab-native-'));
  try {
    for (const platform of PLATFORMS) {
      await checkCodegen(platform, join(outputDirectory, platform));
      await checkReleaseBundle(platform, outputDirectory);
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

checkNativeBuild().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
