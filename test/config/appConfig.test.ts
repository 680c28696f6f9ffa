import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { APP_ID, APP_RETURN_URL } from '../../domain/appIdentity';
import withAndroidBackupRules from '../../plugins/withAndroidBackupRules';
import { EXPO_CLI, EXPO_ENV } from '../../dev/server/expoCli';

async function expoConfig(type, env) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'config', '--type', type, '--json'],
    {
      env: {
        ...process.env,
        ...EXPO_ENV,
        EXPO_NO_DOTENV: '1',
        ...env,
      },
    },
  );
  return JSON.parse(stdout);
}

describe('the native projects', () => {
  let config, ios, android;
  beforeAll(async () => {
    config = await expoConfig('introspect', {
      NODE_ENV: 'production',
      API_URL: 'https://api.example.com',
    });
    ({ ios, android } = config._internal.modResults);
  });

  test('carry the API address', () => {
    expect(config.extra.apiUrl).toBe('https://api.example.com');
  });

  test('answer to the address that a social sign-in returns to', () => {
    const scheme = new URL(APP_RETURN_URL).protocol.slice(0, -1);
    const [activity] = android.manifest.manifest.application[0].activity;
    const filters = activity['intent-filter'].flatMap(({ data = [] }) => data);

    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_ID, APP_ID]);
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
    expect(filters).toContainEqual({ $: { 'android:scheme': scheme } });
  });

  test('on iOS ask for the camera, Face ID and location while in use, in both languages', () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
    for (const key of asked) {
      expect(ios.infoPlist[key]).toMatch(/^Najimi uses/);
      expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
      expect(config.locales.ja.ios[key]).toMatch(/を使用します/);
    }
  });

  test('on iOS use no push service, background mode or plain HTTP', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('on Android ask for exact alarms, and for no microphone or background location', () => {
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('on Android have room for a large account', () => {
    const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
    expect(size.value).toBe('1024');
  });

  test('put hidden memos in the phone’s backup, and the session not', async () => {
    const { $: application } = android.manifest.manifest.application[0];
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(application['android:allowBackup']).toBe('true');

    // Introspection writes no files, so the step that does is run here.
    const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'najimi-android-'));
    onTestFinished(() => rm(platformProjectRoot, { recursive: true }));
    const { mods } = withAndroidBackupRules({ name: 'Najimi', slug: 'najimi' });
    await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
    const includedBy = async (attribute) => {
      const file = `app/src/main/res/${application[attribute].slice(1)}.xml`;
      return (await readFile(path.join(platformProjectRoot, file), 'utf8')).match(/<include .*?>/g);
    };

    const database = '<include domain="database" path="RKStorage"/>';
    expect(await includedBy('android:fullBackupContent')).toEqual([database]);
    expect(await includedBy('android:dataExtractionRules')).toEqual([database, database]);
  });
});

describe('the API address', () => {
  test.each(['', 'http://api.example.com', 'api.example.com'])(
    'is refused by a release build when it is "%s"',
    async (API_URL) => {
      await expect(expoConfig('public', { NODE_ENV: 'production', API_URL })).rejects.toThrow(
        'A release build needs API_URL to be an HTTPS address',
      );
    },
  );

  test('may be plain HTTP in development', async () => {
    const API_URL = 'http://localhost:4000';
    const { extra } = await expoConfig('public', { NODE_ENV: 'development', API_URL });
    expect(extra.apiUrl).toBe(API_URL);
  });
});
