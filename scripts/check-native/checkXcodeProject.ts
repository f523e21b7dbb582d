import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { REPOSITORY_DIRECTORY, runTool } from './runTool';

type PlistValues = Record<string, unknown>;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'watch/app'];
const USAGE_DESCRIPTION = /^Holdpace .+\.$/;

const ENTITLEMENTS = { 'com.apple.developer.healthkit': true };
const HEALTH_INFO = {
  NSHealthShareUsageDescription: USAGE_DESCRIPTION,
  NSHealthUpdateUsageDescription: USAGE_DESCRIPTION,
};
const PHONE_INFO = { ...HEALTH_INFO, RCTAsyncStorageExcludeFromBackup: true };
const WATCH_INFO = {
  ...HEALTH_INFO,
  NSLocationWhenInUseUsageDescription: USAGE_DESCRIPTION,
  UIBackgroundModes: ['audio', 'location'],
  WKApplication: true,
  WKBackgroundModes: ['workout-processing'],
};

/** Generates the Xcode project in `projectDirectory`, which leaves the repository unchanged. */
export function checkXcodeProject(projectDirectory: string): void {
  runPrebuild(projectDirectory);
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Holdpace.xcodeproj/project.pbxproj'));
  const phone = findTarget(project, 'Holdpace');
  const watch = findTarget(project, 'HoldpaceWatch');

  function checkCapabilities(target: PBXNativeTarget, expectedInfo: PlistValues): void {
    checkPlist(path.join(iosDirectory, getSetting(target, 'CODE_SIGN_ENTITLEMENTS')), ENTITLEMENTS);
    checkPlist(path.join(iosDirectory, getSetting(target, 'INFOPLIST_FILE')), expectedInfo);
  }

  checkEmbedding(phone, watch);
  checkCapabilities(phone, PHONE_INFO);
  checkCapabilities(watch, WATCH_INFO);
  checkSceneManifest(path.join(iosDirectory, getSetting(phone, 'INFOPLIST_FILE')));
  checkWatchFiles(path.join(projectDirectory, 'watch/app'));
}

function runPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    const destination = path.join(projectDirectory, input);
    cpSync(path.join(REPOSITORY_DIRECTORY, input), destination, { recursive: true });
  }
  const modulesDirectory = path.join(REPOSITORY_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));

  const template = path.join(modulesDirectory, 'expo/template.tgz');
  const options = ['--platform', 'ios', '--no-install', '--template', template];
  runTool('expo', ['prebuild', ...options], projectDirectory);
}

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert(target && PBXNativeTarget.is(target), `Expected an Xcode target named ${name}`);
  return target;
}

function getSetting(
  target: PBXNativeTarget,
  name: Parameters<PBXNativeTarget['getDefaultBuildSetting']>[0]
): string {
  const value = target.getDefaultBuildSetting(name);
  assert(typeof value === 'string', `Expected build setting ${name} in ${target.props.name}`);
  return value;
}

function checkEmbedding(phone: PBXNativeTarget, watch: PBXNativeTarget): void {
  const embeddedPaths = phone.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .filter(({ props }) => props.dstPath === '$(CONTENTS_FOLDER_PATH)/Watch')
    .flatMap(({ props }) => props.files.map((file) => file.props.fileRef?.props.path));

  assert.deepEqual(embeddedPaths, ['HoldpaceWatch.app']);
  assert.equal(getSetting(watch, 'SDKROOT'), 'watchos');
  assert.equal(
    getSetting(watch, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
    getSetting(phone, 'PRODUCT_BUNDLE_IDENTIFIER')
  );
}

function readPlist(filePath: string): PlistValues {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

function checkPlist(filePath: string, expectedValues: PlistValues): void {
  const values = readPlist(filePath);
  for (const [key, expected] of Object.entries(expectedValues)) {
    const message = `${key} in ${filePath} is ${values[key]}; expected ${expected}`;
    if (expected instanceof RegExp) assert.match(String(values[key]), expected, message);
    else assert.deepEqual(values[key], expected, message);
  }
}

/** An app built with Xcode 27 crashes at launch unless it uses the scene life cycle. */
function checkSceneManifest(filePath: string): void {
  const values = readPlist(filePath);
  assert(values.UIApplicationSceneManifest, `Expected UIApplicationSceneManifest in ${filePath}`);
}

/** Xcode compiles the whole directory as one module, in which file names must be unique. */
function checkWatchFiles(directory: string): void {
  const iconPath = path.join(directory, 'Assets.xcassets/AppIcon.appiconset/Contents.json');
  assert(existsSync(iconPath), `Expected the watch icon at ${iconPath}`);

  const repeatedNames = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => path.basename(filePath))
    .filter((name, index, names) => names.indexOf(name) !== index);
  assert.equal(repeatedNames.length, 0, `Repeated file names in watch/app: ${repeatedNames}`);
}
