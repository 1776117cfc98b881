import {
  createTone,
  finishGame,
  finishQuiz,
  importRecitation,
  installPendingVoices,
  openActivity,
  strokeCanvas,
  tapCanvas,
  turnToStoryEnd,
} from '../support/activities'
import { scenario } from '../support/screenshots'

scenario('stories', async ({ api, device, language, capture }) => {
  await installPendingVoices(device)
  await openActivity(api, device, 'open-stories', { grade: 1, contentLanguage: language })
  await device.getByTestId('story-zahra-in-the-snow').locator('img').waitFor()
  await capture('stories-list')
  await capture('stories-list-end', device.getByTestId('story-zahra-in-the-snow'))
  await device.tap('story-first-lantern', 'next-page', 'next-page')
  await capture('stories-reader')
  await turnToStoryEnd(device)
  await device.tap('replay-clip')
  await capture('stories-clip')
  await device.tap('start-quiz', 'hint')
  await capture('stories-quiz')
  await device.answerItem('incorrect')
  await capture('stories-quiz-incorrect')
  await device.continueLesson()
  await finishQuiz(device, 2)
  await capture('stories-summary')
  await device.tap('close-summary', 'story-level-secondary', 'story-cape-spartel')
  await device.getByTestId('page-text').waitFor()
  await capture('stories-reader-secondary')
  await turnToStoryEnd(device)
  await capture('stories-ending')
})

scenario('stories without a connection', async ({ api, device, language, capture }) => {
  await openActivity(api, device, 'open-stories', { grade: 4, contentLanguage: language })
  await device.network.hold(/story-cape/)
  await device.tap('story-level-secondary', 'story-cape-spartel')
  await capture('stories-loading')
  await device.tap('back')
  await device.network.drop()
  await device.tap('story-level-early')
  await capture('stories-list-offline')
  await device.tap('story-first-lantern')
  await device.getByTestId('load-failure').waitFor()
  await capture('stories-offline')
  await device.network.fail()
  await device.tap('retry')
  await device.getByTestId('load-failure').waitFor()
  await capture('stories-error')
})

for (const grade of [1, 5]) {
  scenario(`games in grade ${grade}`, async ({ api, device, language, capture }) => {
    await installPendingVoices(device)
    await openActivity(api, device, 'open-games', { grade, contentLanguage: language })
    for (const gameId of ['game-sprint', 'game-catch', 'game-pairs']) {
      await device.tap(gameId)
      await device.getByTestId('start-game').waitFor()
      if (gameId === 'game-catch') await capture(`games-setup-${grade}`)
      await device.tap('start-game')
      await capture(`${gameId}-${grade}`)
      if (gameId === 'game-pairs') break
      await device.tap('pause')
      if (gameId === 'game-sprint' && grade === 1) await capture('games-paused')
      await device.tap('quit-game', 'back')
    }
    await finishGame(device)
    await capture(`games-summary-${grade}`)
    await device.tap('close-summary')
    await capture(`games-list-${grade}`)
  })
}

scenario('coloring', async ({ api, device, language, capture }) => {
  await openActivity(api, device, 'open-coloring', { contentLanguage: language })
  await device.getByTestId('coloring-nour').locator('img').waitFor()
  await capture('coloring-list')
  await device.tap('tab-myDrawings')
  await capture('coloring-drawings-empty')
  await device.tap('tab-templates', 'coloring-zahra')
  const fills = [
    ['lightBlue', 300, 60],
    ['yellow', 505, 95],
    ['lightGreen', 300, 570],
    ['green', 470, 260],
    ['turquoise', 200, 330],
  ] as const
  for (const [color, x, y] of fills) {
    await device.tap(`color-${color}`)
    await tapCanvas(device, [x, y])
  }
  await capture('coloring-editor')
  await device.tap('back', 'coloring-zellige', 'color-blue')
  await tapCanvas(device, [300, 70])
  await device.tap('color-yellow')
  await tapCanvas(device, [300, 220])
  await device.tap('tool-brush', 'color-pink')
  await strokeCanvas(device, [
    [310, 280],
    [350, 200],
    [390, 170],
    [380, 90],
  ])
  await capture('coloring-zellige')
  await device.tap('finish-drawing')
  await device.getByTestId('drawing-image').waitFor()
  await capture('coloring-drawing')
  await device.tap('save-to-gallery')
  await capture('coloring-adult-gate')
  await device.tap('close-sheet', 'delete-drawing')
  await capture('coloring-delete')
  await device.tap('close-sheet', 'back', 'tab-myDrawings')
  await device.getByTestId('saved-drawing').nth(1).locator('img').waitFor()
  await capture('coloring-drawings')
  await device.open('/coloring/drawings/removed-drawing')
  await device.getByTestId('drawing-details').waitFor()
  await capture('coloring-drawing-missing')
})

scenario('crash', async ({ api, device, language, capture }) => {
  await openActivity(api, device, 'open-coloring', { contentLanguage: language })
  // The editor creates its drawing's id while it renders.
  await device.page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('Injected failure')
    }
  })
  await device.tap('coloring-nour')
  await device.getByTestId('crash').waitFor()
  await capture('crash')
})

scenario('calm corner', async ({ api, device, language, capture }) => {
  await device.page.clock.install()
  await openActivity(api, device, 'open-calm', { contentLanguage: language })
  await device.tap('calm-long-exhale')
  await capture('calm-setup')
  await device.tap('start-breathing')
  await capture('calm-breathing')
  await device.tap('pause')
  await capture('calm-paused')
  await device.tap('pause')
  await device.page.clock.runFor('01:10')
  await device.getByTestId('finish-breathing').waitFor()
  await capture('calm-summary')
})

scenario('quran', async ({ api, device, language, capture }) => {
  await importRecitation(
    'verse',
    Object.fromEntries(
      [1, 2, 3].map((verse) => [`10800${verse}.wav`, createTone(220 * verse, 20_000)]),
    ),
  )
  await openActivity(api, device, 'open-quran', { contentLanguage: language, quranEnabled: true })
  await capture('quran-list')
  await device.tap('surah-1', 'next-verse')
  await capture('quran-reader')
  await device.tap('verse-7', 'next-verse')
  await device.getByTestId('surah-finished').waitFor()
  await capture('quran-finished')
  await device.tap('back', 'surah-108', 'verse-2', 'repeat-verse')
  await capture('quran-recitation')
})

scenario('activities that are not on the device', async ({ api, device, language, capture }) => {
  const activityFiles = /^\/catalog\/activities\//
  await device.network.drop(activityFiles)
  await openActivity(api, device, 'open-coloring', {
    contentLanguage: language,
    quranEnabled: true,
  })
  await capture('coloring-list-offline')
  const routes = {
    games: '/games/game-sprint',
    coloring: '/coloring/coloring-nour',
    quran: '/quran/1',
  }
  for (const [name, route] of Object.entries(routes)) {
    await device.network.drop(activityFiles)
    await device.open(route)
    await device.getByTestId('load-failure').waitFor()
    await capture(`${name}-offline`)
    await device.network.fail(activityFiles)
    await device.tap('retry')
    await device.getByTestId('load-failure').waitFor()
    await capture(`${name}-error`)
  }
})

scenario('activities while they load', async ({ api, device, language, capture }) => {
  await device.network.hold(/^\/catalog\/activities\//)
  await openActivity(api, device, 'open-quran', { contentLanguage: language, quranEnabled: true })
  await device.tap('surah-1')
  await capture('quran-loading')
  await device.tap('back', 'back', 'open-games', 'game-sprint')
  await capture('games-loading')
  await device.tap('back', 'back', 'open-coloring')
  await capture('coloring-loading')
})

scenario('activities missing from the catalog', async ({ api, device, language, capture }) => {
  const catalog = await api.getCatalog()
  const activities = catalog.activities.filter(
    ({ type }) => type !== 'story' && type !== 'exercise',
  )
  await device.page.route(/\/catalog\/index/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...catalog, activities } }),
  )
  await openActivity(api, device, 'open-stories', { contentLanguage: language })
  await capture('stories-empty')
  await device.tap('back', 'open-games', 'game-sprint')
  await device.getByTestId('no-questions').waitFor()
  await capture('games-empty')
})
