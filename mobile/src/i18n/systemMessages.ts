import { ApiError, type ApiErrorCode } from '@fanous/api-client'
import type { LocalizedString } from '@fanous/domain'

import { isStorageFullError } from '@/lib/storageErrors'

/** Messages that services raise outside any screen. Children and adults both read them. */
export const systemMessages = {
  storageFull: {
    ar: 'تعذّر الحفظ لأن ذاكرة الهاتف ممتلئة. يلزم توفير بعض المساحة.',
    fr: 'Enregistrement impossible : le téléphone est plein. Il faut libérer de la place.',
    en: 'Could not save: the phone is full. Free up some space.',
  },
  storedValueCorrupt: {
    ar: 'تعذّرت قراءة عنصر محفوظ على الهاتف. بقية البيانات سليمة.',
    fr: 'Une donnée du téléphone était illisible. Tout le reste est intact.',
    en: 'One saved item could not be read. Everything else is safe.',
  },
  attemptRejected: {
    ar: 'تعذّر احتساب أحد الأنشطة. بقية الأنشطة محفوظة.',
    fr: 'Une activité n’a pas pu être comptée. Les autres sont enregistrées.',
    en: 'One activity could not be counted. The others are saved.',
  },
  codeChanged: {
    ar: 'تغيّر الرمز السري. أطلب الرمز الجديد من شخص كبير.',
    fr: 'Ton code a changé. Demande le nouveau à un adulte.',
    en: 'Your code has changed. Ask an adult for the new one.',
  },
  profileDeleted: {
    ar: 'تم حذف هذا الحساب.',
    fr: 'Ce profil a été supprimé.',
    en: 'This profile has been deleted.',
  },
  sessionExpired: {
    ar: 'انتهت الجلسة. يُرجى تسجيل الدخول من جديد.',
    fr: 'Votre session a expiré. Reconnectez-vous.',
    en: 'Your session has ended. Sign in again.',
  },
} satisfies Record<string, LocalizedString>

const SERVER_FAILURE = {
  ar: 'الخادم غير متاح حاليًا.',
  fr: 'Le serveur est indisponible pour le moment.',
  en: 'The server is unavailable right now.',
}
const TOO_MANY_TRIES = {
  ar: 'محاولات كثيرة. يلزم الانتظار بضع دقائق.',
  fr: 'Trop d’essais. Il faut attendre quelques minutes.',
  en: 'Too many tries. Wait a few minutes.',
}
const UNEXPECTED_FAILURE = {
  ar: 'لم تنجح العملية.',
  fr: 'L’opération n’a pas abouti.',
  en: 'That did not work.',
}

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, LocalizedString>> = {
  network: {
    ar: 'لا يوجد اتصال بالإنترنت.',
    fr: 'Pas de connexion à Internet.',
    en: 'No Internet connection.',
  },
  timeout: {
    ar: 'الاتصال بطيء ولم يصل أي رد.',
    fr: 'La connexion est trop lente : pas de réponse.',
    en: 'The connection is too slow: no answer came.',
  },
  unavailable: SERVER_FAILURE,
  internal: SERVER_FAILURE,
  locked: TOO_MANY_TRIES,
  rate_limited: TOO_MANY_TRIES,
  session_expired: systemMessages.sessionExpired,
  profile_deleted: systemMessages.profileDeleted,
  invalid_credentials: {
    ar: 'البريد الإلكتروني أو كلمة المرور غير صحيحة.',
    fr: 'Adresse e-mail ou mot de passe incorrect.',
    en: 'Wrong e-mail address or password.',
  },
  wrong_password: {
    ar: 'كلمة المرور غير صحيحة.',
    fr: 'Mot de passe incorrect.',
    en: 'Wrong password.',
  },
  email_taken: {
    ar: 'يوجد حساب بهذا البريد الإلكتروني.',
    fr: 'Un compte existe déjà avec cette adresse.',
    en: 'An account already uses this address.',
  },
  invalid_invitation: {
    ar: 'رمز الدعوة غير صحيح أو انتهت صلاحيته.',
    fr: 'Ce code d’invitation est incorrect ou a expiré.',
    en: 'This invitation code is wrong or has expired.',
  },
  school_required: {
    ar: 'هذا الحساب غير مرتبط بأي مؤسسة.',
    fr: 'Ce compte n’est rattaché à aucun établissement.',
    en: 'This account belongs to no school.',
  },
  not_found: {
    ar: 'هذا العنصر لم يعد موجودًا.',
    fr: 'Cet élément n’existe plus.',
    en: 'This no longer exists.',
  },
  forbidden: {
    ar: 'هذا الحساب لا يملك صلاحية ذلك.',
    fr: 'Ce compte n’a pas accès à cette action.',
    en: 'This account cannot do that.',
  },
  conflict: {
    ar: 'تغيّرت البيانات في الأثناء. يلزم تحديث الصفحة.',
    fr: 'Les données ont changé entre-temps. Actualisez la page.',
    en: 'The data has changed meanwhile. Refresh the page.',
  },
  invalid_request: {
    ar: 'إحدى القيم المُدخلة غير صالحة.',
    fr: 'Une des valeurs saisies n’est pas valide.',
    en: 'One of the values entered is not valid.',
  },
}

export function getErrorMessage(error: unknown): LocalizedString {
  if (!(error instanceof ApiError))
    return isStorageFullError(error) ? systemMessages.storageFull : UNEXPECTED_FAILURE
  if (error.code === 'limit_exceeded' && error.limit) {
    const { limit } = error
    return {
      ar: `الحد الأقصى هو ${limit}.`,
      fr: `La limite est de ${limit}.`,
      en: `The limit is ${limit}.`,
    }
  }
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_FAILURE
}
