import { fireEvent, screen } from 'expo-router/testing-library'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { setUpActivities, TEMPLATE } from '../../../tests/activityFixtures'
import { pressInTurn } from '../../../tests/adultAccount'
import { advanceTime } from '../../../tests/renderApp'
import { createDrawingStorage, type Drawing } from './drawingStorage'

const DIGIT_NAMES = 'zero one two three four five six seven eight nine'.split(' ')
const DRAWING: Drawing = {
  formatVersion: 1,
  activityId: TEMPLATE.id,
  updatedAt: '2027-01-10T10:00:00+01:00',
  operations: [{ type: 'fill', color: '#FF0000', point: [10, 10] }],
}

async function setUpDrawing(galleryResult: 'saved' | 'denied' = 'saved') {
  const saveImage = jest.fn(async () => galleryResult)
  const setup = await setUpActivities({}, { gallery: { saveImage } })
  const storage = createDrawingStorage(setup.services.files, setup.child.id)
  await storage.saveDrawing('first', DRAWING)
  return { ...setup, storage, saveImage }
}

function readGateDigits(): string[] {
  return DIGIT_NAMES.flatMap((name, digit) => {
    const position = [screen.getByTestId('gate-challenge').props.children]
      .flat()
      .join('')
      .indexOf(name)
    return position < 0 ? [] : { position, testId: `pin-key-${digit}` }
  })
    .sort((a, b) => a.position - b.position)
    .map(({ testId }) => testId)
}

async function tapCanvas(): Promise<void> {
  fireEvent(screen.getByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 320 } },
  })
  await advanceTime()
  fireGestureHandler(getByGestureTestId('canvas-tap'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.END, x: 30, y: 60 },
  ])
  await advanceTime()
}

test('the gallery is not asked until the adult gate is passed', async () => {
  const { renderSignedIn, saveImage } = await setUpDrawing()
  await renderSignedIn('/coloring/drawings/first')

  await pressInTurn('save-to-gallery')
  await pressInTurn(...readGateDigits())
  expect(saveImage).not.toHaveBeenCalled()
  await pressInTurn(...readGateDigits().reverse())

  expect(saveImage).toHaveBeenCalledWith(expect.stringMatching(/first\.png$/))
  expect(screen.getByTestId('gallery-saved')).toBeOnTheScreen()
})

test('a refused permission keeps the drawing in the app, and says so', async () => {
  const { renderSignedIn, storage } = await setUpDrawing('denied')
  await renderSignedIn('/coloring/drawings/first')

  await pressInTurn('save-to-gallery')
  await pressInTurn(...readGateDigits().reverse())

  expect(screen.getByTestId('gallery-denied')).toHaveTextContent(/The drawing stays here/)
  expect(await storage.listDrawings()).toEqual([{ id: 'first', drawing: DRAWING }])
})

test('a tap is saved at once, in page coordinates', async () => {
  const { renderSignedIn, storage } = await setUpDrawing()
  await renderSignedIn(`/coloring/${TEMPLATE.id}?drawingId=first`)

  await tapCanvas()

  const { drawing } = await storage.readDrawing('first')
  expect(
    drawing?.operations.map((operation) => operation.type === 'fill' && operation.point),
  ).toEqual([
    [10, 10],
    [60, 120],
  ])
})

test('a full disk is reported, and the editor keeps the drawing', async () => {
  const { renderSignedIn, services } = await setUpDrawing()
  await renderSignedIn(`/coloring/${TEMPLATE.id}`)
  jest.spyOn(services.files, 'write').mockRejectedValue(new Error('ENOSPC'))

  await tapCanvas()
  await pressInTurn('finish-drawing')

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
  expect(screen.getByTestId('undo')).toBeEnabled()
})

test('a damaged file hides no other drawing', async () => {
  const { services, storage, child } = await setUpDrawing()
  await services.files.write(`children/${child.id}/drawings/second.json`, '{"operat')

  expect(await storage.listDrawings()).toEqual([
    { id: 'first', drawing: DRAWING },
    { id: 'second', drawing: null },
  ])
})

test('a child does not see the drawings of another', async () => {
  const { services } = await setUpDrawing()

  expect(await createDrawingStorage(services.files, 'another-child').listDrawings()).toEqual([])
})
