import { createFakeServices } from '../../../tests/fakeServices'
import { createDrawingStorage, type Drawing } from './drawingStorage'

const DRAWING: Drawing = {
  formatVersion: 1,
  activityId: 'lantern',
  updatedAt: '2027-01-10T10:00:00+01:00',
  operations: [],
}

test('an unreadable drawing is listed as damaged, after the others', async () => {
  const { files } = createFakeServices(fetch)
  const storage = createDrawingStorage(files, 'child')
  await storage.saveDrawing('first', DRAWING)
  await storage.saveDrawing('second', DRAWING)
  jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('The text is not valid UTF-8'))

  expect(await storage.listDrawings()).toEqual([
    { id: 'second', drawing: DRAWING },
    { id: 'first', drawing: null },
  ])
})
