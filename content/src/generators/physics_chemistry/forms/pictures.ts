import type { GeneratedItem, Point } from '../../../generation'

type Picture = NonNullable<GeneratedItem['picture']>

export function drawCircuit(...branches: string[][]): Picture {
  return { type: 'circuit', branches }
}

export function drawTable(...rows: (string | number)[][]): Picture {
  return { type: 'table', rows }
}

/** Draws the line from the origin through a marked `point` that lies on a grid intersection. */
export function drawProportionalGraph(axes: [string, string], point: Point, steps: Point): Picture {
  const [xMax, yMax] = [point[0] + steps[0], point[1] + steps[1]]
  const scale = Math.min(xMax / point[0], yMax / point[1])
  return {
    type: 'graph',
    axes,
    steps,
    x: [0, xMax],
    y: [0, yMax],
    points: { o: [0, 0], A: point, e: [point[0] * scale, point[1] * scale] },
    segments: ['oA', 'Ae'],
  }
}
