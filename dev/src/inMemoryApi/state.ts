import type { Schemas } from '@fanous/api-client'
import {
  ACCESS_CODE_ALPHABET,
  ACCESS_CODE_LENGTH,
  computeAverageMastery,
  getDisplayedStreak,
  isMastered,
  needsSupport,
  replayAttempts,
  type CatalogManifest,
  type Progress,
  type ScoredAttempt,
} from '@fanous/domain'
import type { Context } from 'hono'
import seedrandom from 'seedrandom'

export interface AdultRecord {
  guardian: Schemas['Guardian']
  password: string
  tokenVersion: number
  isDeleted: boolean
}

export interface ChildRecord {
  profile: Schemas['ChildProfile']
  /** A parent's id or a school's id. */
  ownerId: string
  classId: string | null
  code: string
  codeUpdatedAt: string
  tokenVersion: number
  isDeleted: boolean
  attempts: ScoredAttempt[]
}

export class ApiFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas['ErrorCode'],
    readonly details: Partial<Schemas['Error']> = {},
  ) {
    super(code)
  }
}

export function deriveAccessCode(idempotencyKey: string, childId: string): string {
  const random = seedrandom(`${idempotencyKey}/${childId}`)
  const drawCharacter = (): string =>
    ACCESS_CODE_ALPHABET.charAt(Math.floor(random() * ACCESS_CODE_ALPHABET.length))
  return Array.from({ length: ACCESS_CODE_LENGTH }, drawCharacter).join('')
}

export function createToken(record: AdultRecord | ChildRecord): string {
  return `${'guardian' in record ? record.guardian.id : record.profile.id}.${record.tokenVersion}`
}

export class ApiState {
  readonly adults: AdultRecord[] = []
  readonly children: ChildRecord[] = []
  readonly classes: (Schemas['Class'] & { schoolId: string })[] = []
  private idCount = 0

  constructor(readonly catalog: CatalogManifest) {}

  createId(): string {
    return `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`
  }

  findAdultByEmail(email: string): AdultRecord | undefined {
    const address = email.trim().toLowerCase()
    return this.adults.find((adult) => !adult.isDeleted && adult.guardian.email === address)
  }

  authenticate(context: Context): AdultRecord | ChildRecord {
    const token = context.req.header('Authorization')?.replace('Bearer ', '')
    const caller = [...this.adults, ...this.children].find(
      (record) => createToken(record) === token,
    )
    if (caller?.isDeleted && 'profile' in caller) throw new ApiFailure(401, 'profile_deleted')
    if (!caller || caller.isDeleted) throw new ApiFailure(401, 'session_expired')
    return caller
  }

  requireAdult(context: Context, role?: Schemas['Role']): AdultRecord {
    const caller = this.authenticate(context)
    if ('profile' in caller || (role && caller.guardian.role !== role)) {
      throw new ApiFailure(403, 'forbidden')
    }
    return caller
  }

  requireChild(context: Context): ChildRecord {
    const caller = this.authenticate(context)
    if ('guardian' in caller) throw new ApiFailure(403, 'forbidden')
    return caller
  }

  listChildren(caller: AdultRecord | ChildRecord): ChildRecord[] {
    if ('profile' in caller) return [caller]
    const ownerId = caller.guardian.schoolId ?? caller.guardian.id
    return this.children.filter((child) => !child.isDeleted && child.ownerId === ownerId)
  }

  getChild(caller: AdultRecord | ChildRecord, childId: string | undefined): ChildRecord {
    const child = this.listChildren(caller).find(({ profile }) => profile.id === childId)
    if (!child) throw new ApiFailure(404, 'not_found')
    return child
  }

  getProgress(child: ChildRecord): Progress {
    return replayAttempts(child.attempts, this.catalog.badges)
  }

  getChildState(child: ChildRecord): Schemas['ChildState'] {
    return { profile: child.profile, progress: this.getProgress(child), assignments: [] }
  }

  describeChild(
    child: ChildRecord,
    today = new Date().toISOString().slice(0, 10),
  ): Schemas['Child'] {
    const progress = this.getProgress(child)
    const lastLessons = child.attempts.filter(({ type }) => type === 'exercise').slice(-2)
    const failedLessons = lastLessons.filter(
      ({ answerOutcomes }) => answerOutcomes.filter(Boolean).length * 2 < answerOutcomes.length,
    )
    return {
      ...child.profile,
      classId: child.classId,
      codeUpdatedAt: child.codeUpdatedAt,
      summary: {
        points: progress.points,
        streak: getDisplayedStreak(progress, today),
        longestStreak: progress.longestStreak,
        lastActiveDate: progress.lastActiveDate,
        lastFinishedAt: progress.lastFinishedAt,
        averageMastery: computeAverageMastery(progress.skills),
        attemptedSkillCount: progress.skills.length,
        masteredSkillCount: progress.skills.filter(isMastered).length,
        supportSkillCount: progress.skills.filter(needsSupport).length,
        isStruggling: failedLessons.length === 2,
      },
    }
  }
}
