/** Paints a drawing in page coordinates. The screen and the saved image share these functions. */
import {
  COLORING_OUTLINE_COLOR,
  COLORING_OUTLINE_WIDTH,
  COLORING_PAGE_SIZE,
  COLORING_PAPER_COLOR,
  type ColoringFile,
  type DrawingOperation,
  listSymmetricPoints,
  type PagePoint,
} from '@fanous/domain'
import {
  FillType,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPath,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia'

const IMAGE_SIZE = 1200
const PAGE_CENTER = COLORING_PAGE_SIZE / 2

export interface ParsedTemplate {
  symmetryOrder: number
  regions: SkPath[]
  ink: SkPath[]
}

function parsePath(data: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(data)
  if (!path) throw new Error(`Invalid SVG path "${data.slice(0, 40)}"`)
  return Skia.PathBuilder.MakeFromPath(path).setFillType(FillType.EvenOdd).build()
}

export function parseTemplate({
  symmetryOrder,
  regionPaths,
  inkPaths,
}: ColoringFile): ParsedTemplate {
  return { symmetryOrder, regions: regionPaths.map(parsePath), ink: inkPaths.map(parsePath) }
}

function createPaint(color: string, strokeWidth?: number): SkPaint {
  const paint = Skia.Paint()
  paint.setColor(Skia.Color(color))
  if (strokeWidth === undefined) return paint
  paint.setStyle(PaintStyle.Stroke)
  paint.setStrokeWidth(strokeWidth)
  paint.setStrokeCap(StrokeCap.Round)
  paint.setStrokeJoin(StrokeJoin.Round)
  return paint
}

/** Curves through the midpoints between samples. A single point gives a dot. */
function createStrokePath(points: PagePoint[]): SkPath {
  const builder = Skia.PathBuilder.Make()
  points.forEach(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y]
    if (index === 0) builder.moveTo(x, y).lineTo(x + 0.01, y)
    builder.quadTo(x, y, (x + nextX) / 2, (y + nextY) / 2)
  })
  return builder.build()
}

export function paintOperation(
  canvas: SkCanvas,
  { regions, symmetryOrder }: ParsedTemplate,
  operation: DrawingOperation,
): void {
  if (operation.type === 'fill') {
    const paint = createPaint(operation.color)
    for (const [x, y] of listSymmetricPoints(operation.point, symmetryOrder)) {
      const region = regions.find((path) => path.contains(x, y))
      if (region) canvas.drawPath(region, paint)
    }
    return
  }
  const paint = createPaint(operation.color, operation.width)
  const paths = [createStrokePath(operation.points)]
  // With symmetry, a stroke is also reflected, as in a kaleidoscope.
  if (symmetryOrder > 1)
    paths.push(createStrokePath(operation.points.map(([x, y]) => [COLORING_PAGE_SIZE - x, y])))
  for (let index = 0; index < symmetryOrder; index++) {
    canvas.save()
    canvas.rotate((360 * index) / symmetryOrder, PAGE_CENTER, PAGE_CENTER)
    for (const path of paths) canvas.drawPath(path, paint)
    canvas.restore()
  }
}

export function paintColors(
  canvas: SkCanvas,
  template: ParsedTemplate,
  operations: DrawingOperation[],
): void {
  canvas.drawColor(Skia.Color(COLORING_PAPER_COLOR))
  for (const operation of operations) paintOperation(canvas, template, operation)
}

export function paintOutlines(canvas: SkCanvas, { regions, ink }: ParsedTemplate): void {
  const outlinePaint = createPaint(COLORING_OUTLINE_COLOR, COLORING_OUTLINE_WIDTH)
  const inkPaint = createPaint(COLORING_OUTLINE_COLOR)
  for (const path of regions) canvas.drawPath(path, outlinePaint)
  for (const path of ink) canvas.drawPath(path, inkPaint)
}

/** Returns a square PNG of side `IMAGE_SIZE`. */
export function renderDrawingImage(file: ColoringFile, operations: DrawingOperation[]): Uint8Array {
  const surface = Skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE)
  if (!surface) throw new Error(`Could not allocate a surface of ${IMAGE_SIZE} x ${IMAGE_SIZE}`)
  const template = parseTemplate(file)
  const canvas = surface.getCanvas()
  canvas.scale(IMAGE_SIZE / COLORING_PAGE_SIZE, IMAGE_SIZE / COLORING_PAGE_SIZE)
  paintColors(canvas, template, operations)
  paintOutlines(canvas, template)
  const image = surface.makeImageSnapshot()
  const bytes = image.encodeToBytes()
  image.dispose()
  surface.dispose()
  return bytes
}
