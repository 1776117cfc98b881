const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// A release bundle inlines the address, and would otherwise fail only when the app starts.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? ''
if (process.env.NODE_ENV === 'production' && !apiUrl.trim().startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// in a release build, received "${apiUrl}"`,
  )
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
})
