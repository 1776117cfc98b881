import { GAME_IDS } from '@fanous/domain'

import { finishGame, openActivity } from '../support/activities'
import { expect, test } from '../support/fixtures'

for (const gameId of GAME_IDS) {
  test(`${gameId} is played to its end, and the server scores it as the phone did`, async ({
    api,
    device,
    queryDatabase,
  }) => {
    const child = await openActivity(api, device, 'open-games', { grade: 1 })
    await device.tap(gameId)
    await expect(device.getByTestId('relaxed-mode')).toBeChecked()

    await device.tap('start-game')
    await finishGame(device)

    const readAttempts = () =>
      queryDatabase('SELECT activity_id, outcomes FROM attempts WHERE child_id = $1', [child.id])
    await expect.poll(readAttempts).toMatchObject([{ activity_id: gameId }])
    const outcomes = String((await readAttempts())[0]?.outcomes)
    const correctCount = outcomes.replaceAll('0', '').length
    await expect(device.getByTestId('correct-count')).toContainText(
      `${correctCount}/${outcomes.length}`,
    )
    await expect(device.getByTestId('points-earned')).toContainText(`+${20 + 10 * correctCount}`)
  })
}

test('dragging Atlas catches the lantern of that lane', async ({ api, device }) => {
  await openActivity(api, device, 'open-games', { grade: 1 })
  await device.tap('game-catch', 'game-subject-mathematics', 'start-game')
  const item = await device.getCurrentItem()
  const lane = (await device.getByTestId('option-0').boundingBox())!

  await device.page.mouse.move(lane.x + lane.width * 1.5, lane.y + lane.height - 40)
  await device.page.mouse.down()
  await device.page.mouse.move(lane.x + lane.width / 2, lane.y + lane.height - 40, { steps: 8 })
  const getGuideLeft = async () => (await device.getByTestId('guide-atlas').boundingBox())?.x
  await expect.poll(getGuideLeft).toBeLessThan(lane.x + lane.width / 2)
  await device.page.mouse.up()

  await expect(device.getByTestId(`item-${item.id}`)).toBeHidden()
})

test('a personal best is kept after a restart', async ({ api, device }) => {
  await openActivity(api, device, 'open-games', { grade: 4, contentLanguage: 'en' })
  await device.tap('game-pairs', 'start-game')
  await finishGame(device)
  await expect(device.getByText('New personal best!')).toBeVisible()

  await device.open('/games')

  await expect(device.getByTestId('game-pairs')).toContainText(/Best: .?\d+ s/)
})
