import { computeHeatMapLayout } from './heatMap'

test('widens the name column with the text, up to the compact font scale', () => {
  const nameWidths = [1, 1.2, 1.5].map((scale) => computeHeatMapLayout(360, scale).nameWidth)

  expect(nameWidths).toEqual([90, 108, 108])
})

test('keeps four skill columns on a 360 dp phone at the largest text scale', () => {
  expect(computeHeatMapLayout(360, 1.5).columnCount).toBe(4)
})
