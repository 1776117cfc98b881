import { LANGUAGES, type Language, type Subject, type SubjectId } from '@fanous/domain'

import { splitLanguages } from './text/localize'

interface SubjectDefinition {
  names: string
  shortNames?: string
  grades: [number, number]
  pathway?: Subject['pathway']
  language?: Language
}

const DEFINITIONS: Record<SubjectId, SubjectDefinition> = {
  arabic: {
    names: 'اللغة العربية | Arabe | Arabic',
    shortNames: 'العربية | Arabe | Arabic',
    grades: [0, 12],
    language: 'ar',
  },
  french: {
    names: 'اللغة الفرنسية | Français | French',
    shortNames: 'الفرنسية | Français | French',
    grades: [0, 12],
    language: 'fr',
  },
  mathematics: {
    names: 'الرياضيات | Mathématiques | Mathematics',
    shortNames: 'الرياضيات | Maths | Maths',
    grades: [0, 12],
  },
  science: {
    names: 'النشاط العلمي | Éveil scientifique | Science',
    shortNames: 'العلوم | Sciences | Science',
    grades: [0, 6],
  },
  physics_chemistry: {
    names: 'الفيزياء والكيمياء | Physique-chimie | Physics and chemistry',
    shortNames: 'الفيزياء | Physique | Physics',
    grades: [7, 12],
  },
  life_earth_sciences: {
    names: 'علوم الحياة والأرض | Sciences de la vie et de la Terre | Life and earth sciences',
    shortNames: 'علوم الحياة | SVT | Life sciences',
    grades: [7, 12],
  },
  islamic_education: {
    names: 'التربية الإسلامية | Éducation islamique | Islamic education',
    shortNames: 'الإسلاميات | Islam | Islam',
    grades: [0, 12],
  },
  english: {
    names: 'اللغة الإنجليزية | Anglais | English',
    shortNames: 'الإنجليزية | Anglais | English',
    grades: [7, 12],
    language: 'en',
  },
  history: { names: 'التاريخ | Histoire | History', grades: [4, 12] },
  geography: { names: 'الجغرافيا | Géographie | Geography', grades: [4, 12] },
  civics: {
    names: 'التربية المدنية | Éducation civique | Civics',
    shortNames: 'المواطنة | Civisme | Civics',
    grades: [4, 9],
  },
  philosophy: { names: 'الفلسفة | Philosophie | Philosophy', grades: [10, 12] },
  early_english: {
    names: 'اللغة الإنجليزية | Anglais | English',
    shortNames: 'الإنجليزية | Anglais | English',
    grades: [0, 6],
    pathway: 'enrichment',
    language: 'en',
  },
  coding: {
    names: 'البرمجة والذكاء الاصطناعي | Code et IA | Coding and AI',
    shortNames: 'البرمجة | Code et IA | Coding',
    grades: [1, 12],
    pathway: 'enrichment',
  },
}

/** In display order. */
export const SUBJECTS: Subject[] = Object.entries(DEFINITIONS).map(([id, definition]) => ({
  id,
  key: id,
  names: splitLanguages(definition.names),
  shortNames: splitLanguages(definition.shortNames ?? definition.names),
  minGrade: definition.grades[0],
  maxGrade: definition.grades[1],
  pathway: definition.pathway ?? 'curriculum',
  language: definition.language,
}))

export function getSubject(subjectId: string): Subject {
  const subject = SUBJECTS.find(({ id }) => id === subjectId)
  if (!subject) throw new Error(`unknown subject "${subjectId}"`)
  return subject
}

export function getSubjectLanguages(subject: Subject): readonly Language[] {
  return subject.language ? [subject.language] : LANGUAGES
}
