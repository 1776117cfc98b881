import { createWrongAnswer, type SeedApi, type TestAdult, type TestChild } from '@fanous/dev'
import type { Item, Language } from '@fanous/domain'
import { expect, type Locator, type Page } from '@playwright/test'

import { findItem } from './catalog'
import { getTestEnvironment } from './environment'
import { Network } from './network'

/** Covers Metro's first bundle when `E2E_PREVIEW_URL` is set. */
const PAGE_LOAD_TIMEOUT_MS = 150_000
const ITEM_TEST_ID_PREFIX = 'item-'

/** One phone: a browser context with its own storage, running the preview. */
export class Device {
  readonly network: Network

  private constructor(
    readonly page: Page,
    private readonly api: SeedApi,
    private readonly language: Language,
  ) {
    this.network = new Network(page.context())
  }

  static async create(page: Page, api: SeedApi, language: Language): Promise<Device> {
    await page.context().addInitScript((apiUrl) => {
      Object.assign(window, { FANOUS_API_URL: apiUrl })
    }, getTestEnvironment().apiUrl)
    // A running Metro preview would reload the page whenever a source file is saved.
    await page.context().routeWebSocket(/\/(hot|message)$/, () => undefined)
    return new Device(page, api, language)
  }

  /** Visible elements only: the screens lower in the navigation stack stay in the document. */
  getByTestId(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true })
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true })
  }

  /** Taps each element in turn. */
  async tap(...testIds: string[]): Promise<void> {
    for (const testId of testIds) await this.getByTestId(testId).click()
  }

  /** Types each value into the field with that test id. */
  async fill(values: Record<string, string>): Promise<void> {
    for (const [testId, value] of Object.entries(values)) await this.getByTestId(testId).fill(value)
  }

  /** Starts the app at a route, keeping what the device has stored. */
  async open(route = '/'): Promise<void> {
    const url = new URL(route, getTestEnvironment().previewUrl).href
    await this.page.goto(url, { timeout: PAGE_LOAD_TIMEOUT_MS })
    await this.getByTestId(/./).first().waitFor({ timeout: PAGE_LOAD_TIMEOUT_MS })
  }

  /** Starts the app on Welcome, in the test's language. */
  async openWelcome(): Promise<void> {
    await this.open()
    await this.tap(`language-${this.language}`)
  }

  /** Signs in from a fresh start and waits until the dashboard's route is open. */
  async signInAdult(adult: TestAdult): Promise<void> {
    await this.openWelcome()
    await this.tap(adult.guardian.role === 'parent' ? 'role-parent' : 'role-school')
    await this.fill({ email: adult.email, password: adult.password })
    await this.tap('submit-sign-in')
    await this.page.waitForURL(/\/(parent|school)/)
  }

  /** Returns the access code that the parent's screen shows. */
  async readAccessCode(): Promise<string> {
    return (await this.getByTestId('access-code').innerText()).replace(/[^A-Z0-9]/g, '')
  }

  /** Types and submits a code on the open Code entry screen. */
  async enterCode(code: string): Promise<void> {
    await this.tap(...[...code].map((character) => `code-key-${character}`), 'submit-code')
  }

  /** Signs in from a fresh start and waits for Child home. */
  async signInChild(child: Pick<TestChild, 'code'>): Promise<void> {
    await this.openWelcome()
    await this.tap('role-child')
    await this.enterCode(child.code)
    await this.waitForChildHome()
  }

  /** Skips the first-run story when it shows. */
  async waitForChildHome(): Promise<void> {
    const subjectTile = this.getByTestId(/^subject-/).first()
    const skipButton = this.getByTestId('skip-introduction')
    await subjectTile.or(skipButton).first().waitFor()
    if (await skipButton.isVisible()) await skipButton.click()
    await subjectTile.waitFor()
  }

  /** From Child home, opens a skill and goes past its explanation to the first item. */
  async startLesson(subjectId: string, skillId: string): Promise<void> {
    await this.tap(`subject-${subjectId}`, `skill-${skillId}`)
    const startButton = this.getByTestId('start-lesson')
    await startButton.or(this.locateItem()).first().waitFor()
    if (await startButton.isVisible()) await startButton.click()
  }

  /** Returns the catalog's record of the item on screen. */
  async getCurrentItem(): Promise<Item> {
    const testId = await this.locateItem().getAttribute('data-testid')
    return findItem(this.api, testId!.slice(ITEM_TEST_ID_PREFIX.length))
  }

  /** Enters an answer to the item on screen without submitting it. */
  async selectAnswer(outcome: 'correct' | 'incorrect'): Promise<Item> {
    const item = await this.getCurrentItem()
    const answer = outcome === 'correct' ? item.answer : createWrongAnswer(item)
    const testIds =
      item.kind === 'number'
        ? [...answer.join('')].map((character) => `key-${character}`)
        : answer.map((optionIndex) => `option-${optionIndex}`)
    await this.tap(...testIds)
    return item
  }

  /** Answers the item on screen and stays on its feedback. */
  async answerItem(outcome: 'correct' | 'incorrect'): Promise<Item> {
    const item = await this.selectAnswer(outcome)
    await this.tap('check-answer')
    await this.getByTestId('continue-lesson').waitFor()
    return item
  }

  /** Leaves the feedback for the next item or the summary. */
  async continueLesson(): Promise<void> {
    await this.tap('continue-lesson')
    await expect(this.getByTestId('continue-lesson')).toBeHidden()
  }

  /** Answers every remaining item correctly and waits for the summary. */
  async finishLesson(): Promise<void> {
    const summary = this.getByTestId('lesson-summary')
    for (;;) {
      await summary.or(this.locateItem()).first().waitFor()
      if (await summary.isVisible()) return
      await this.answerItem('correct')
      await this.continueLesson()
    }
  }

  private locateItem(): Locator {
    return this.getByTestId(new RegExp(`^${ITEM_TEST_ID_PREFIX}`)).first()
  }
}
