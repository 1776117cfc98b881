import { CURRENT_NODE_SIZE, layOutNodes, NODE_SIZE } from './mapLayout'

function listCenters(labelHeights: number[], raisedLabelIndex: number): number[] {
  return layOutNodes(labelHeights, raisedLabelIndex, 360, false).positions.map(({ y }) => y)
}

test('a tall label above the current node stays clear of the next node', () => {
  const [currentY, nextY] = listCenters([140, 30], 0)

  expect(currentY! - CURRENT_NODE_SIZE / 2 - 140).toBeGreaterThan(nextY! + NODE_SIZE / 2)
})

test('tall labels beside consecutive nodes do not overlap', () => {
  const [firstY, secondY] = listCenters([170, 150], -1)

  expect(firstY! - 170 / 2).toBeGreaterThan(secondY! + 150 / 2)
})

test('labels of ordinary height leave the unmeasured layout unchanged', () => {
  expect(listCenters([50, 50, 80], 1)).toEqual(listCenters([0, 0, 0], 1))
})
