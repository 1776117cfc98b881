import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import {
  type ChildOptions,
  runCommand,
  type SeedApi,
  SERVER_BINARY,
  type TestChild,
} from '@fanous/dev'
import { COLORING_PAGE_SIZE, type PagePoint } from '@fanous/domain'
import { expect } from '@playwright/test'

import type { Device } from './device'
import { getTestEnvironment } from './environment'

const SAMPLE_RATE = 8_000

/** Creates a child, signs the device in and taps `testId` on Child home. */
export async function openActivity(
  api: SeedApi,
  device: Device,
  testId: string,
  options: ChildOptions,
): Promise<TestChild> {
  const child = await api.createChild(await api.createAdult('parent'), options)
  await device.signInChild(child)
  await device.tap(testId)
  return child
}

/** Gives the device a voice that reports the start of the second word, and never finishes. */
export async function installPendingVoices(device: Device): Promise<void> {
  await device.page.addInitScript(`
    window.spokenTexts = []
    window.FANOUS_SERVICE_OVERRIDES = { speech: {
      listVoices: async () => ['ar', 'fr', 'en'].map((language) => ({ identifier: language, language })),
      speak: ({ text, onBoundary }) => new Promise(() => {
        window.spokenTexts.push(text)
        onBoundary?.(text.indexOf(' ') + 1)
      }),
      stop() {},
    } }`)
}

export async function turnToStoryEnd(device: Device): Promise<void> {
  const nextButton = device.getByTestId('next-page')
  await nextButton.waitFor()
  while (await nextButton.isVisible()) await nextButton.click()
}

/** Answers each question of the quiz correctly, and waits for the summary. */
export async function finishQuiz(device: Device, questionCount: number): Promise<void> {
  for (let index = 0; index < questionCount; index++) {
    await device.answerItem('correct')
    await device.continueLesson()
  }
  await device.getByTestId('story-summary').waitFor()
}

const CARD_TIMEOUT_MS = 3_000

/** Plays a game to its summary, matching every pair, and otherwise choosing the first option. */
export async function finishGame(device: Device): Promise<void> {
  const summary = device.getByTestId('game-summary')
  const card = device
    .getByTestId(/^(option-0|prompt-.+)$/)
    .and(device.page.locator(':not([aria-disabled])'))
    .first()
  async function playCard(): Promise<void> {
    if (await summary.isVisible()) return
    const testId = (await card.getAttribute('data-testid', { timeout: CARD_TIMEOUT_MS })) ?? ''
    await device.getByTestId(testId).click({ timeout: CARD_TIMEOUT_MS })
    if (testId.startsWith('prompt-')) await device.tap(testId.replace('prompt-', 'answer-'))
  }

  // A timer can replace the card, or end the game, between finding the card and tapping it.
  while (!(await summary.isVisible())) await expect(playCard).toPass({ timeout: 30_000 })
}

export async function tapCanvas(device: Device, [x, y]: PagePoint): Promise<void> {
  const canvas = device.getByTestId('drawing-canvas')
  const scale = (await canvas.boundingBox())!.width / COLORING_PAGE_SIZE
  await canvas.click({ position: { x: x * scale, y: y * scale } })
}

export async function strokeCanvas(device: Device, points: PagePoint[]): Promise<void> {
  const box = (await device.getByTestId('drawing-canvas').boundingBox())!
  const scale = box.width / COLORING_PAGE_SIZE
  for (const [index, [x, y]] of points.entries()) {
    await device.page.mouse.move(box.x + x * scale, box.y + y * scale, { steps: 6 })
    if (index === 0) await device.page.mouse.down()
  }
  await device.page.mouse.up()
}

/** Returns the paths of the files in the preview's storage that belong to drawings. */
export function listDrawingFiles(device: Device): Promise<string[]> {
  return device.page.evaluate(`new Promise((resolve) => {
    indexedDB.open('fanous').onsuccess = ({ target: { result: database } }) => {
      database.transaction('files').objectStore('files').getAllKeys().onsuccess = ({ target }) =>
        resolve(target.result.filter((path) => path.includes('/drawings/')))
    }
  })`)
}

/** Returns the color, as `#RRGGBB`, of the saved image at each point of the page. */
export async function readSavedColors(device: Device, points: PagePoint[]): Promise<string[]> {
  const image = device.getByTestId('drawing-details').locator('img[src^="blob:"]')
  await expect(image).toBeVisible()
  return image.evaluate(
    async (element: HTMLImageElement, ratios) => {
      await element.decode()
      const size = element.naturalWidth
      const context = new OffscreenCanvas(size, size).getContext('2d')!
      context.drawImage(element, 0, 0)
      return ratios.map(({ x, y }) => {
        const channels = [...context.getImageData(x * size, y * size, 1, 1).data.slice(0, 3)]
        return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase()
      })
    },
    points.map(([x, y]) => ({ x: x / COLORING_PAGE_SIZE, y: y / COLORING_PAGE_SIZE })),
  )
}

/** Returns a WAV file of a sine tone: 8-bit mono PCM. */
export function createTone(frequencyHz: number, durationMs: number): Buffer {
  const samples = Buffer.from(
    Array.from(
      { length: (SAMPLE_RATE * durationMs) / 1000 },
      (_, index) => 128 + 40 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
    ),
  )
  const header = Buffer.from(
    'RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x01\0\x08\0data....',
    'latin1',
  )
  header.writeUInt32LE(36 + samples.length, 4)
  header.writeUInt32LE(SAMPLE_RATE, 24)
  header.writeUInt32LE(SAMPLE_RATE, 28)
  header.writeUInt32LE(samples.length, 40)
  return Buffer.concat([header, samples])
}

/** Runs `fanous import-quran` on a directory that holds `files`, as a Hafs recitation. */
export async function importRecitation(
  layout: 'verse' | 'surah',
  files: Record<string, Buffer | string>,
): Promise<void> {
  const { databaseUrl, mediaDirectory } = getTestEnvironment()
  const directory = await mkdtemp(path.join(tmpdir(), 'fanous-recitation-'))
  try {
    for (const [name, content] of Object.entries(files))
      await writeFile(path.join(directory, name), content)
    const options = `-layout ${layout} -reading hafs -numbering hafs`.split(' ')
    await runCommand(SERVER_BINARY, ['import-quran', '-audio', directory, ...options], {
      env: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    })
  } finally {
    await rm(directory, { recursive: true })
  }
}
