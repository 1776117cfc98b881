import { defineMessages } from '@/i18n/defineMessages'

export const credentialMessages = defineMessages('credentials', {
  email: { ar: 'البريد الإلكتروني', fr: 'Adresse e-mail', en: 'E-mail address' },
  emailRequired: {
    ar: 'يلزم إدخال البريد الإلكتروني.',
    fr: 'Saisissez votre adresse e-mail.',
    en: 'Enter your e-mail address.',
  },
  emailInvalid: {
    ar: 'العنوان غير مكتمل. مثال: name@example.ma',
    fr: 'Cette adresse est incomplète. Exemple : nom@exemple.ma',
    en: 'This address is incomplete. Example: name@example.ma',
  },
  emailTaken: {
    ar: 'لهذا العنوان حساب من قبل. يمكن تسجيل الدخول به.',
    fr: 'Cette adresse a déjà un compte. Connectez-vous.',
    en: 'This address already has an account. Sign in instead.',
  },
  password: { ar: 'كلمة المرور', fr: 'Mot de passe', en: 'Password' },
  passwordRequired: {
    ar: 'يلزم إدخال كلمة المرور.',
    fr: 'Saisissez votre mot de passe.',
    en: 'Enter your password.',
  },
  passwordWrong: {
    ar: 'كلمة المرور غير صحيحة.',
    fr: 'Ce mot de passe est incorrect.',
    en: 'This password is not correct.',
  },
  passwordHelp: {
    ar: '{{minLength}} أحرف على الأقل.',
    fr: 'Au moins {{minLength}} caractères.',
    en: 'At least {{minLength}} characters.',
  },
  passwordTooShort: {
    ar: 'كلمة المرور قصيرة: يلزم {{minLength}} أحرف على الأقل.',
    fr: 'Trop court : il faut au moins {{minLength}} caractères.',
    en: 'Too short: use at least {{minLength}} characters.',
  },
  passwordTooLong: {
    ar: 'كلمة المرور طويلة: الحد الأقصى 72 حرفًا لاتينيًا أو 36 حرفًا عربيًا.',
    fr: 'Trop long : 72 lettres latines ou 36 lettres arabes au maximum.',
    en: 'Too long: use at most 72 Latin or 36 Arabic letters.',
  },
})
