import type { SeedApi, TestAdult } from '@fanous/dev'
import { type Language, listSkills } from '@fanous/domain'

import type { Device } from './device'

/** Returns a new administrator who has a school. */
export async function createAdministrator(
  api: SeedApi,
  locale: Language = 'fr',
): Promise<TestAdult> {
  const administrator = await api.createAdult('school_admin', { locale })
  await api.createSchool(
    administrator,
    locale === 'ar' ? { name: 'مدرسة الأمل', city: 'فاس' } : undefined,
  )
  return administrator
}

export async function listMathematicsSkillIds(api: SeedApi, grade: number): Promise<string[]> {
  return listSkills((await api.getCatalog()).skills, 'mathematics', grade).map(({ id }) => id)
}

/** Signs in from a fresh start and opens the class. */
export async function openClass(
  device: Device,
  administrator: TestAdult,
  classId: string,
): Promise<void> {
  await device.signInAdult(administrator)
  await device.tap(`class-${classId}`)
}

/** Returns the access codes on the open code sheet screen, in its order. */
export async function readAccessCodes(device: Device): Promise<string[]> {
  await device.getByTestId('student-code').first().waitFor()
  const texts = await device.getByTestId('student-code').allInnerTexts()
  return texts.map((text) => text.replace(' ', ''))
}
