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
  return {
    type: 'graph',
    axes,
    steps,
    x: [0, xMax],
    y: [0, yMax],
    curves: [
      [
        [0, 0],
        [xMax, (xMax * point[1]) / point[0]],
      ],
    ],
    points: { A: point },
  }
}
