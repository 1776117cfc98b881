/** Returns the `points` of an eight-pointed star. The inner radius keeps it from reading as six-pointed. */
export function createStarPoints(centerX: number, centerY: number, radius: number): string {
  return Array.from({ length: 16 }, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.77
    const angle = (index * Math.PI) / 8
    return `${(centerX + distance * Math.sin(angle)).toFixed(1)},${(centerY - distance * Math.cos(angle)).toFixed(1)}`
  }).join(' ')
}
