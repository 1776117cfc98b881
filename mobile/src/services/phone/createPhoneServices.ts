import NetInfo from '@react-native-community/netinfo'
import * as Crypto from 'expo-crypto'
import * as Haptics from 'expo-haptics'
import { getLocales } from 'expo-localization'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import * as SecureStore from 'expo-secure-store'

import { parseApiUrl } from '@/lib/apiUrl'
import type { DeviceServices, HapticPattern } from '@/services/deviceServices'

import { createPhoneAudio } from './phoneAudio'
import { phoneDocuments } from './phoneDocuments'
import { phoneFiles } from './phoneFiles'
import { phoneSpeech } from './phoneSpeech'

const HAPTIC_EFFECTS: Record<HapticPattern, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
}

/** iOS's default refuses access while the screen is locked, and copies items into backups. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createPhoneServices(): DeviceServices {
  // By default NetInfo probes a third-party address. The app contacts its own server only.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { requiresHttps: !__DEV__ }),
    fetch: (input, init) => fetch(input, init),
    getPreferredLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: SecureStore.deleteItemAsync,
    },
    files: phoneFiles,
    gallery: {
      async saveImage(uri) {
        const permission = await requestPermissionsAsync(true)
        if (!permission.granted) return 'denied'
        await Asset.create(uri)
        return 'saved'
      },
    },
    documents: phoneDocuments,
    speech: phoneSpeech,
    audio: createPhoneAudio(),
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    // A device without a vibration motor rejects, and nothing depends on the effect.
    haptics: { play: (pattern) => void HAPTIC_EFFECTS[pattern]().catch(() => undefined) },
    crypto: {
      createUuid: Crypto.randomUUID,
      getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
      computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    },
  }
}
