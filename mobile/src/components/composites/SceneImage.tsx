import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import desert from '../../../../art/scenes/desert.svg'
import medina from '../../../../art/scenes/medina.svg'
import mountains from '../../../../art/scenes/mountains.svg'

const SCENES = { desert, medina, mountains }

export type SceneName = keyof typeof SCENES

/** Fills its parent with a landscape. `focus` is the horizontal point kept in view, from 0 to 1. */
export function SceneImage({
  scene,
  focus = 0.5,
}: {
  scene: SceneName
  focus?: number
}): ReactElement {
  return (
    <Image
      accessibilityLabel=""
      accessible={false}
      source={SCENES[scene]}
      contentFit="cover"
      contentPosition={{ left: `${focus * 100}%`, bottom: 0 }}
      style={StyleSheet.absoluteFill}
    />
  )
}
