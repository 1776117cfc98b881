import { randomUUID } from 'node:crypto'

import { TEST_PASSWORD } from '@fanous/dev'

import { findFirstSkill } from '../support/catalog'
import { expect, test } from '../support/fixtures'

const JOURNEYS = [
  { language: 'fr', childName: 'Sami', activeToday: 'Activité aujourd’hui', direction: 'ltr' },
  { language: 'ar', childName: 'ليلى', activeToday: 'آخر نشاط: اليوم', direction: 'rtl' },
  { language: 'en', childName: 'Ines', activeToday: 'Active today', direction: 'ltr' },
] as const

for (const { language, childName, activeToday, direction } of JOURNEYS) {
  test.describe(() => {
    test.use({ language })

    test(`a parent signs up, the child finishes a lesson and the parent sees it (${language})`, async ({
      api,
      device: parentPhone,
      createDevice,
    }) => {
      await parentPhone.openWelcome()
      await parentPhone.tap('role-parent', 'open-sign-up')
      await parentPhone.fill({ email: `${randomUUID()}@fanous.test`, password: TEST_PASSWORD })
      await parentPhone.tap('consent', 'submit-sign-up', 'add-child')
      await parentPhone.fill({ 'child-name': childName })
      await parentPhone.tap('grade-2', 'submit-child')
      const code = await parentPhone.readAccessCode()
      await parentPhone.tap('confirm-code')

      const childPhone = await createDevice()
      await childPhone.signInChild({ code })
      await childPhone.startLesson('mathematics', (await findFirstSkill(api, 'mathematics', 2)).id)
      await childPhone.answerItem('incorrect')
      await childPhone.continueLesson()
      await childPhone.finishLesson()
      // 7 of 8 items: 7 × 10 + 20 points, and a mastery of 0.3 × 7/8.
      const summary = childPhone.getByTestId('lesson-summary')
      await expect(summary).toContainText('90')
      await expect(summary).toContainText(/26\s?%/)
      await expect(summary).toHaveCSS('direction', direction)

      // The dashboard has stayed open, so this arrives as a live update.
      await expect(parentPhone.getByTestId(/^child-card-/)).toContainText(activeToday)
      await expect(parentPhone.getByTestId('child-points')).toContainText('90')
      await expect(parentPhone.getByTestId('child-streak')).toContainText('1')
      await expect(parentPhone.getByTestId('child-mastery')).toContainText(/26\s?%/)
      await expect(parentPhone.getByTestId('parent-dashboard')).toHaveCSS('direction', direction)
    })
  })
}
