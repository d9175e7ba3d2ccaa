import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig, XML } from 'expo/config-plugins';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const mobileDirectory = path.resolve(__dirname, '..');

let projectDirectory: string;
let androidManifest: AndroidConfig.Manifest.AndroidManifest;
let infoPlist: string;

function readProjectFile(relativePath: string): Promise<string> {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the manifests of the installed npm packages, which Gradle merges into the app's. */
async function readLibraryManifests() {
  const lockFile = await readFile(path.join(mobileDirectory, '../package-lock.json'), 'utf8');
  const { packages } = JSON.parse(lockFile) as { packages: object };
  const manifestPaths = Object.keys(packages)
    .map((name) => path.join(mobileDirectory, '..', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

// Prebuild writes into its project, so it runs in a temporary copy.
beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'tillside-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    await cp(path.join(mobileDirectory, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(mobileDirectory, '../node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  androidManifest = await readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  infoPlist = await readProjectFile('ios/Tillside/Info.plist');
}, 300_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  test('the app and its libraries request only the camera, network and vibration', async () => {
    const permissions = [androidManifest, ...(await readLibraryManifests())]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map((permission) => permission.$);
    const mergedNames = new Set(permissions.map((permission) => permission['android:name']));
    for (const permission of permissions) {
      if (permission['tools:node'] === 'remove') mergedNames.delete(permission['android:name']);
    }

    expect([...mergedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test.each(['USE_BIOMETRIC', 'USE_FINGERPRINT'])('%s of androidx.biometric is removed', (name) => {
    expect(androidManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });

  test('the camera is optional hardware', () => {
    expect(androidManifest.manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
      { $: { 'android:name': 'android.hardware.camera.autofocus', 'android:required': 'false' } },
    ]);
  });

  test('the app may query for a dialer', () => {
    expect(androidManifest.manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'tel' } }],
    });
  });

  test('cleartext traffic is disabled', () => {
    expect(getMainApplicationOrThrow(androidManifest).$['android:usesCleartextTraffic']).toBe(
      'false',
    );
  });

  test('backup is disabled', () => {
    expect(getMainApplicationOrThrow(androidManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    async (section) => {
      const rules = await XML.parseXMLAsync(
        await readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
      );
      const expectedDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

      expect(rules).toHaveProperty(
        ['data-extraction-rules', section, 0, 'exclude'],
        expectedDomains.map((domain) => ({ $: { domain, path: '.' } })),
      );
    },
  );

  test.each(['en', 'hi'])('the system settings offer the language %s', async (language) => {
    expect(await readProjectFile('android/app/src/main/res/xml/locales_config.xml')).toContain(
      `<locale android:name="${language}"/>`,
    );
  });
});

describe('iOS', () => {
  test('the only usage descriptions are for the camera and the development launcher', () => {
    expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('a build phase removes the usage description of the development launcher', async () => {
    expect(await readProjectFile('ios/Tillside.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test.each([
    ['en', 'Tillside uses the camera'],
    ['hi', 'Tillside कैमरे से'],
  ])('the camera prompt has a text in the language %s', async (language, expectedText) => {
    expect(
      await readProjectFile(`ios/Tillside/Supporting/${language}.lproj/InfoPlist.strings`),
    ).toContain(`NSCameraUsageDescription = "${expectedText}`);
  });

  test('the app may query for a dialer', () => {
    expect(infoPlist).toMatch(/<key>LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</);
  });

  test('App Transport Security is enabled', () => {
    expect(infoPlist).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('the launch method excludes the Documents directory from backups', async () => {
    expect(await readProjectFile('ios/Tillside/AppDelegate.swift')).toMatch(
      /isExcludedFromBackup = true\n.*\.documentDirectory.*\n.*setResourceValues.*\s+return super\.application/,
    );
  });
});
