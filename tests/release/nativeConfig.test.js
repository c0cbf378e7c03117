import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import test from 'node:test';
import { runExpo } from '../../scripts/runExpo.js';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { stdio: 'pipe' }));
const { android, ios } = config._internal.modResults;

test('Android is granted no microphone, storage or overlay permission', () => {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => [
    $['android:name'].split('.').at(-1),
    $['tools:node'],
  ]);
  const named = (isRemoved) =>
    permissions.flatMap(([name, node]) => ((node === 'remove') === isRemoved ? name : [])).sort();
  assert.deepEqual(named(false), ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  assert.deepEqual(named(true), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('nothing is backed up to a cloud, and no update is fetched', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
  // AsyncStorage keeps its files out of iCloud backups unless this key is false.
  assert.notEqual(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(config.updates.enabled, false);
});

test('Android wraps text as React Native measured it, and keeps the light theme', () => {
  const named = (entries, name) => entries.find(({ $ }) => $.name === name);
  const theme = named(android.styles.resources.style, 'AppTheme');
  assert.equal(named(theme.item, 'android:useBoundsForWidth')._, 'false');
  assert.equal(named(android.strings.resources.string, 'expo_system_ui_user_interface_style')._, 'light');
});

test('iOS declares only the microphone sentence that expo-av forces, and it says that none is used', () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSMicrophoneUsageDescription'],
  );
  assert.match(ios.infoPlist.NSMicrophoneUsageDescription, /jamais le micro/);
});

test('a phone release stops and asks for the address of the website', () => {
  delete process.env.EXPO_PUBLIC_SITE_URL;
  const { resolveRequest } = createRequire(import.meta.url)('../../metro.config.cjs').resolver;
  const resolve = (platform, dev) => resolveRequest({ dev, resolveRequest: () => 'found' }, 'react', platform);
  assert.throws(() => resolve('ios', false), /EXPO_PUBLIC_SITE_URL/);
  assert.deepEqual([resolve('android', true), resolve('web', false)], ['found', 'found']);
});
