import { listSymmetricPoints, type PagePoint } from '@fanous/domain'

import {
  listDrawingFiles,
  openActivity,
  readSavedColors,
  strokeCanvas,
  tapCanvas,
} from '../support/activities'
import { expect, test } from '../support/fixtures'

const [RED, BLUE, WHITE] = ['#EE4B4B', '#4A63E7', '#FFFFFF']
/** Points of the template `coloring-nour`. */
const SKY: PagePoint = [570, 30]
const GROUND: PagePoint = [40, 570]
const FOREHEAD: PagePoint = [295, 210]

test('acceptance check 12: deleting a drawing removes it and its file', async ({ api, device }) => {
  await openActivity(api, device, 'open-coloring', {})
  await device.tap('coloring-nour')
  await tapCanvas(device, SKY)
  await device.tap('back', 'tab-myDrawings')
  await device.getByTestId('drawing-image').waitFor()
  expect(await listDrawingFiles(device)).toHaveLength(2)

  await device.tap('saved-drawing', 'delete-drawing', 'confirm')

  await expect(device.getByTestId('no-drawings')).toBeVisible()
  expect(await listDrawingFiles(device)).toEqual([])
})

test('a fill colors only its region in the saved image, and earns 5 points', async ({
  api,
  device,
  queryDatabase,
}) => {
  const child = await openActivity(api, device, 'open-coloring', { contentLanguage: 'en' })
  await device.tap('coloring-nour', 'color-blue')
  await tapCanvas(device, SKY)
  await device.tap('color-red')
  await tapCanvas(device, GROUND)
  await tapCanvas(device, FOREHEAD)
  await device.tap('undo', 'undo', 'redo', 'finish-drawing')

  expect(await readSavedColors(device, [SKY, GROUND, FOREHEAD])).toEqual([BLUE, RED, WHITE])
  await expect(device.getByText(/You earned 5 points/)).toBeVisible()
  await expect
    .poll(() => queryDatabase('SELECT activity_id FROM attempts WHERE child_id = $1', [child.id]))
    .toEqual([{ activity_id: 'coloring-nour' }])
})

test('a template opens when its picture loads during the press', async ({ api, device }) => {
  await device.network.hold(/\/catalog\/activities\/coloring-/)
  await openActivity(api, device, 'open-coloring', {})
  const tile = device.getByTestId('coloring-blank')
  await tile.hover()
  await device.page.mouse.down()
  await device.network.restore()
  await tile.locator('img').waitFor()
  await device.page.mouse.up()

  await expect(device.getByTestId('drawing-editor')).toBeVisible()
})

test('an autosaved drawing reopens after a restart, and can be erased', async ({ api, device }) => {
  await openActivity(api, device, 'open-coloring', {})
  await device.tap('coloring-blank')
  await strokeCanvas(device, [
    [100, 300],
    [500, 300],
  ])
  await expect.poll(() => listDrawingFiles(device)).toHaveLength(1)

  await device.open('/coloring')
  await device.tap('tab-myDrawings', 'saved-drawing', 'keep-coloring', 'tool-eraser')
  await strokeCanvas(device, [
    [300, 200],
    [300, 400],
  ])
  await device.tap('finish-drawing')

  expect(
    await readSavedColors(device, [
      [200, 300],
      [300, 300],
    ]),
  ).toEqual([RED, WHITE])
})

test('a tap on a zoomed page paints the point under the finger', async ({ api, device }) => {
  await openActivity(api, device, 'open-coloring', {})
  await device.tap('coloring-blank', 'zoom')
  await tapCanvas(device, [100, 100])
  await device.tap('finish-drawing')

  expect(
    await readSavedColors(device, [
      [200, 200],
      [100, 100],
    ]),
  ).toEqual([RED, WHITE])
})

test('the zellige mode repeats a fill eight times', async ({ api, device }) => {
  await openActivity(api, device, 'open-coloring', {})
  await device.tap('coloring-zellige')
  await tapCanvas(device, [300, 220])
  await device.tap('finish-drawing')

  const actual = await readSavedColors(device, [...listSymmetricPoints([300, 220], 8), [300, 300]])
  expect(actual).toEqual([...Array(8).fill(RED), WHITE])
})
