import { expect, test } from 'vitest'

import { EXPO_ENVIRONMENT } from '../src/stack/expo'
import { MOBILE_DIRECTORY } from '../src/stack/paths'
import { runCommand } from '../src/stack/processes'

interface NativeConfiguration {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } }
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> }
}

/** The Android manifest and Info.plist as `expo prebuild` writes them, with every config plugin applied. */
const { android, ios }: NativeConfiguration = JSON.parse(
  await runCommand('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: MOBILE_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.fanous.test' },
  }),
)._internal.modResults

function listAndroidPermissions(isRemoved: boolean): string[] {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']!.split('.').pop()!)
    .sort()
}

test('Android asks only for the network, vibration, audio settings and saving a drawing', () => {
  const expected = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']
  expect(listAndroidPermissions(false)).toEqual(expected)
})

test("Android removes camera, microphone, location and advertising id from any library's manifest", () => {
  const expected = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'AD_ID',
    'CAMERA',
    'RECORD_AUDIO',
  ]
  expect(listAndroidPermissions(true)).toEqual(expect.arrayContaining(expected))
})

test('iOS asks only to add a drawing to the photo library', () => {
  // The development client adds the local network key, and removes it from release builds.
  const expected = ['NSLocalNetworkUsageDescription', 'NSPhotoLibraryAddUsageDescription']
  const actual = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
  expect(actual.sort()).toEqual(expected)
})

test('iOS has no background mode and no entitlement', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([])
  expect(ios.entitlements).toEqual({})
})
