import { randomUUID } from 'node:crypto'

import { type ApiClient, createApiClient, getBody, type Schemas } from '@fanous/api-client'
import type { CatalogIndex, ExerciseFile, Language } from '@fanous/domain'
import { v5 as createNamedUuid } from 'uuid'

export const TEST_PASSWORD = 'fanous-test'

export type TestAdult = Schemas['AdultSession'] & { email: string; password: string }

export interface TestChild {
  id: string
  displayName: string
  code: string
}

export interface TestClass {
  id: string
  students: TestChild[]
}

export interface ChildOptions {
  displayName?: string
  grade?: number
  contentLanguage?: Language
  quranEnabled?: boolean
}

export interface ClassOptions {
  name?: string
  grade?: number
  contentLanguage?: Language
  studentNames?: string[]
}

/** The same parts give the same UUID, so repeating a request creates nothing twice. */
function deriveId(...parts: (string | number)[]): string {
  return createNamedUuid(parts.join('/'), createNamedUuid.URL)
}

/**
 * Creates accounts through the HTTP API. Ids and access codes derive from the adult's e-mail
 * address and the names, so they are the same in every database.
 */
export class SeedApi {
  private catalog?: Promise<CatalogIndex>
  private readonly exercises = new Map<string, Promise<ExerciseFile>>()

  constructor(
    private readonly apiUrl: string,
    private readonly fetchResponse: typeof fetch = fetch,
  ) {}

  /** Returns the app's client, which throws `ApiError`, signed in as `session` when it is given. */
  createClient(session?: { token: string }): ApiClient {
    return createApiClient({
      baseUrl: this.apiUrl,
      fetch: this.fetchResponse,
      getToken: () => session?.token,
    })
  }

  async createAdult(
    role: Schemas['Role'],
    {
      email = `${randomUUID().slice(0, 8)}@fanous.test`,
      locale = 'fr',
    }: { email?: string; locale?: Language } = {},
  ): Promise<TestAdult> {
    const credentials = { email, password: TEST_PASSWORD }
    const body = { ...credentials, role, locale, consent: true }
    return {
      ...credentials,
      ...(await getBody(this.createClient().POST('/auth/signup', { body }))),
    }
  }

  async signInAdult(email: string): Promise<TestAdult> {
    const body = { email, password: TEST_PASSWORD }
    return { ...body, ...(await getBody(this.createClient().POST('/auth/login', { body }))) }
  }

  async createChild(parent: TestAdult, options: ChildOptions = {}): Promise<TestChild> {
    const { displayName = 'Sami', grade = 2, contentLanguage = parent.guardian.locale } = options
    const id = deriveId(parent.email, displayName)
    const body = {
      ...options,
      id,
      idempotencyKey: deriveId(id),
      displayName,
      grade,
      contentLanguage,
    }
    const { code } = await getBody(this.createClient(parent).POST('/children', { body }))
    return { id, displayName, code }
  }

  createSchool(
    administrator: TestAdult,
    body: Schemas['SchoolInput'] = { name: 'École Al Amal', city: 'Fès' },
  ): Promise<Schemas['School']> {
    return getBody(this.createClient(administrator).POST('/schools', { body }))
  }

  async createClass(administrator: TestAdult, options: ClassOptions = {}): Promise<TestClass> {
    const { name = '2 A', grade = 2, studentNames = [] } = options
    const client = this.createClient(administrator)
    const id = deriveId(administrator.email, name)
    await getBody(client.POST('/classes', { body: { id, name, grade } }))
    if (studentNames.length === 0) return { id, students: [] }

    const { codes } = await getBody(
      client.POST('/classes/{id}/students/bulk', {
        params: { path: { id } },
        body: {
          idempotencyKey: deriveId(id),
          contentLanguage: options.contentLanguage ?? administrator.guardian.locale,
          students: studentNames.map((displayName, index) => ({
            id: deriveId(id, index),
            displayName,
          })),
        },
      }),
    )
    return { id, students: codes.map(({ childId, ...student }) => ({ id: childId, ...student })) }
  }

  signInChild({ code }: Pick<TestChild, 'code'>): Promise<Schemas['ChildSession']> {
    const body = { code, installationId: randomUUID() }
    return getBody(this.createClient().POST('/auth/code', { body }))
  }

  getCatalog(): Promise<CatalogIndex> {
    return (this.catalog ??= getBody(this.createClient().GET('/catalog/index')))
  }

  getExercise(activityId: string): Promise<ExerciseFile> {
    const exercise =
      this.exercises.get(activityId) ??
      (getBody(
        this.createClient().GET('/catalog/activities/{activityId}', {
          params: { path: { activityId } },
        }),
      ) as Promise<unknown> as Promise<ExerciseFile>)
    this.exercises.set(activityId, exercise)
    return exercise
  }
}
