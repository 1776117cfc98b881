import { ApiError, getBody, type Schemas } from '@fanous/api-client'
import { formatAccessCode, type Language } from '@fanous/domain'

import { playHistory, type HistoryOptions } from './history'
import {
  SeedApi,
  TEST_PASSWORD,
  type ChildOptions,
  type ClassOptions,
  type TestAdult,
  type TestChild,
} from './seedApi'

const PARENT_EMAIL = 'parent@fanous.test'
const ADMINISTRATOR_EMAIL = 'school@fanous.test'

const FAMILY: { child: ChildOptions; history: HistoryOptions }[] = [
  {
    child: { displayName: 'ليلى', grade: 0, contentLanguage: 'ar', quranEnabled: true },
    history: { dayCount: 4, accuracy: 0.8 },
  },
  {
    child: { displayName: 'Sami', grade: 2, contentLanguage: 'fr' },
    history: {
      dayCount: 7,
      lessonsPerDay: 5,
      accuracy: 0.95,
      subjectIds: ['mathematics', 'french'],
    },
  },
  {
    child: { displayName: 'ياسين', grade: 5, contentLanguage: 'ar' },
    history: {
      dayCount: 20,
      lessonsPerDay: 3,
      accuracy: 0.45,
      attendance: 0.7,
      subjectIds: ['mathematics', 'arabic'],
    },
  },
  {
    child: { displayName: 'Ines', grade: 11, contentLanguage: 'en' },
    history: { dayCount: 14, endDaysAgo: 2, lessonsPerDay: 4, accuracy: 0.85, attendance: 0.8 },
  },
]

const LATIN_NAMES =
  'Adam B.,Aya M.,Hamza K.,Imane T.,Malak R.,Rayan E.,Salma O.,Yahya L.,Zineb A.,Omar F.,Hiba S.,Anas D.,Douaa H.,Ilyas N.,Kenza Z.,Mehdi C.,Nada G.,Walid J.'.split(
    ',',
  )
const ARABIC_NAMES =
  'آدم ب.,آية م.,حمزة ك.,إيمان ت.,ملاك ر.,ريان ع.,سلمى و.,يحيى ل.,زينب أ.,عمر ف.,هبة س.,أنس د.,دعاء ح.,إلياس ن.'.split(
    ',',
  )

const CLASSES: ClassOptions[] = [
  { name: '2 A', grade: 2, contentLanguage: 'ar', studentNames: ARABIC_NAMES },
  { name: '4 A', grade: 4, contentLanguage: 'fr', studentNames: LATIN_NAMES },
  { name: '6 B', grade: 6, contentLanguage: 'fr', studentNames: LATIN_NAMES.slice(6) },
]

/** Assigned to the students of a class in rotation. */
const STUDENT_HISTORIES: HistoryOptions[] = [
  { accuracy: 0.9, attendance: 0.8 },
  { accuracy: 0.97, attendance: 0.9 },
  { accuracy: 0.42, attendance: 0.7 },
  { accuracy: 0.8, attendance: 0.6 },
  { accuracy: 0.88, attendance: 0.7 },
  { accuracy: 0.5, attendance: 0.6 },
  { accuracy: 0.7, attendance: 0.5, dayCount: 20, endDaysAgo: 10 },
  { accuracy: 0.85, attendance: 0.75 },
  { attendance: 0 },
]
const SCHOOL_MONTH: HistoryOptions = {
  dayCount: 30,
  lessonsPerDay: 5,
  subjectIds: ['mathematics', 'arabic', 'french'],
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient
}

async function signInOrSignUp(
  api: SeedApi,
  role: Schemas['Role'],
  options: { email: string; locale: Language },
): Promise<TestAdult> {
  return api.signInAdult(options.email).catch((error) => {
    if (!isRefusal(error)) throw error
    return api.createAdult(role, options)
  })
}

/** A developer may have changed a password or a code, or deleted a child; that is left as it is. */
function describeUnlessChanged(label: string, lines: Promise<string[]>): Promise<string[]> {
  return lines.catch((error) => {
    if (!isRefusal(error)) throw error
    return [`  ${label}: changed since it was loaded (${(error as Error).message})`]
  })
}

async function playHistoryOnce(
  api: SeedApi,
  adult: TestAdult,
  child: TestChild,
  history: HistoryOptions,
): Promise<void> {
  const params = { path: { id: child.id } }
  const progress = await getBody(api.createClient(adult).GET('/children/{id}/progress', { params }))
  if (progress.lastActiveDate === null) await playHistory(api, child, history)
}

function describeCode(child: TestChild, detail: string): string {
  return `  Child code      ${formatAccessCode(child.code)}   ${detail}: ${child.displayName}`
}

async function loadFamily(api: SeedApi): Promise<string[]> {
  const parent = await signInOrSignUp(api, 'parent', { email: PARENT_EMAIL, locale: 'fr' })
  const lines = [`Parent            ${PARENT_EMAIL} / ${TEST_PASSWORD}`]
  for (const { child: options, history } of FAMILY) {
    const loadChild = async (): Promise<string[]> => {
      const child = await api.createChild(parent, options)
      await playHistoryOnce(api, parent, child, history)
      return [describeCode(child, `grade ${options.grade}, ${options.contentLanguage}`)]
    }
    lines.push(...(await describeUnlessChanged(`Child ${options.displayName}`, loadChild())))
  }
  return lines
}

async function loadClass(
  api: SeedApi,
  administrator: TestAdult,
  options: ClassOptions,
): Promise<string[]> {
  const { students } = await api.createClass(administrator, options)
  for (const [index, student] of students.entries()) {
    const history = { ...SCHOOL_MONTH, ...STUDENT_HISTORIES[index % STUDENT_HISTORIES.length] }
    await playHistoryOnce(api, administrator, student, history)
  }
  return students.slice(0, 1).map((student) => describeCode(student, `class ${options.name}`))
}

async function loadSchool(api: SeedApi): Promise<string[]> {
  const administrator = await signInOrSignUp(api, 'school_admin', {
    email: ADMINISTRATOR_EMAIL,
    locale: 'fr',
  })
  if (administrator.guardian.schoolId === null) await api.createSchool(administrator)
  const classLines = await Promise.all(
    CLASSES.map((options) =>
      describeUnlessChanged(`Class ${options.name}`, loadClass(api, administrator, options)),
    ),
  )
  return [`School            ${ADMINISTRATOR_EMAIL} / ${TEST_PASSWORD}`, ...classLines.flat()]
}

/** Loads whatever is missing of the demo family and school, and returns their logins as lines. */
export async function loadDemoData(apiUrl: string): Promise<string[]> {
  const api = new SeedApi(apiUrl)
  const lines = await Promise.all([
    describeUnlessChanged(PARENT_EMAIL, loadFamily(api)),
    describeUnlessChanged(ADMINISTRATOR_EMAIL, loadSchool(api)),
  ])
  return lines.flat()
}
