/** Runs the phone app in a browser, with browser stand-ins for the device. */
import '@expo/metro-runtime'
import './preview.css'

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web'
import { registerRootComponent } from 'expo'

import { overrideFontScale } from './fontScale'
import { createBrowserServices } from './services/createBrowserServices'

overrideFontScale()

// CanvasKit must load before any module that imports Skia.
void LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }).then(async () => {
  const { AppRoot } = await import('../../mobile/src/AppRoot')
  const services = createBrowserServices()
  registerRootComponent(() => <AppRoot services={services} />)
})
