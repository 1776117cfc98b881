import type { ColoringFile } from '@fanous/domain'
import { z } from 'zod'

import type { FileStorage } from '@/services/deviceServices'
import { getChildKey } from '@/stores/childDataStore'

import { renderDrawingImage } from './drawingRenderer'

export const DRAWING_FORMAT_VERSION = 1

const pointSchema = z.tuple([z.number(), z.number()])
const drawingSchema = z.object({
  formatVersion: z.literal(DRAWING_FORMAT_VERSION),
  /** The coloring template. */
  activityId: z.string(),
  updatedAt: z.string(),
  operations: z.array(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('fill'), color: z.string(), point: pointSchema }),
      z.object({
        type: z.literal('stroke'),
        color: z.string(),
        width: z.number(),
        points: z.array(pointSchema),
      }),
    ]),
  ),
})
export type Drawing = z.infer<typeof drawingSchema>

/** `drawing` is null when the file is missing or damaged, which still leaves it deletable. */
export interface StoredDrawing {
  id: string
  drawing: Drawing | null
}

/** One child's drawings. `<id>.json` holds the operations, and `<id>.png` is derived from it. */
export interface DrawingStorage {
  /** Most recently changed first. */
  listDrawings(): Promise<StoredDrawing[]>
  readDrawing(id: string): Promise<StoredDrawing>
  saveDrawing(id: string, drawing: Drawing): Promise<void>
  /** Renders the image if the drawing has changed since it was last rendered. */
  getImageUri(id: string, template: ColoringFile): Promise<string | null>
  deleteDrawing(id: string): Promise<void>
}

/** Shared by every screen, so that a list never reads a drawing ahead of its last autosave. */
let lastTask: Promise<unknown> = Promise.resolve()

function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task)
  lastTask = result.catch(() => undefined)
  return result
}

export function createDrawingStorage(files: FileStorage, childId: string): DrawingStorage {
  const directory = getChildKey(childId, 'drawings')
  // An id can come from a link, so it is escaped to stay inside the directory.
  const getPath = (id: string, extension: 'json' | 'png'): string =>
    `${directory}/${id.replace(/[^\w-]/g, '_')}.${extension}`

  async function readDrawing(id: string): Promise<StoredDrawing> {
    const text = await files.readText(getPath(id, 'json'))
    try {
      return { id, drawing: drawingSchema.parse(JSON.parse(text ?? '')) }
    } catch {
      return { id, drawing: null }
    }
  }

  const getUpdateTime = ({ drawing }: StoredDrawing): number =>
    drawing ? Date.parse(drawing.updatedAt) : 0

  return {
    listDrawings: () =>
      enqueueTask(async () => {
        const ids = (await files.list(directory)).flatMap(
          (name) => /^(.+)\.json$/.exec(name)?.[1] ?? [],
        )
        // One unreadable file must not hide the other drawings.
        const drawings = await Promise.all(
          ids.map((id) => readDrawing(id).catch(() => ({ id, drawing: null }))),
        )
        return drawings.sort((a, b) => getUpdateTime(b) - getUpdateTime(a))
      }),
    readDrawing: (id) => enqueueTask(() => readDrawing(id)),
    saveDrawing: (id, drawing) =>
      enqueueTask(async () => {
        await files.remove(getPath(id, 'png'))
        await files.write(getPath(id, 'json'), JSON.stringify(drawing))
      }),
    getImageUri: (id, template) =>
      enqueueTask(async () => {
        const path = getPath(id, 'png')
        const storedUri = await files.getUri(path)
        if (storedUri) return storedUri
        const { drawing } = await readDrawing(id)
        if (drawing) await files.write(path, renderDrawingImage(template, drawing.operations))
        return files.getUri(path)
      }),
    deleteDrawing: (id) =>
      enqueueTask(async () => {
        await files.remove(getPath(id, 'png'))
        await files.remove(getPath(id, 'json'))
      }),
  }
}
