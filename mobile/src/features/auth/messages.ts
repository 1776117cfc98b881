import { defineMessages } from '@/i18n/defineMessages'

export const authMessages = defineMessages('auth', {
  parentArea: { ar: 'فضاء الآباء والأمهات', fr: 'Espace parents', en: 'For parents' },
  schoolArea: { ar: 'فضاء المدرسة', fr: 'Espace école', en: 'For schools' },
  parentPitch: {
    ar: 'تتبّع تقدّم أطفالكم، ومعرفة ما يحتاجون فيه إلى دعم.',
    fr: 'Suivez les progrès de vos enfants et voyez où les aider.',
    en: 'Follow your children’s progress and see where to help.',
  },
  schoolPitch: {
    ar: 'إعداد قسم في دقيقتين، ومعرفة من يحتاج إلى دعم وفي أي مهارة.',
    fr: 'Créez une classe en deux minutes et voyez qui a besoin d’aide.',
    en: 'Set up a class in two minutes and see who needs help.',
  },
  signInTitle: { ar: 'تسجيل الدخول', fr: 'Connexion', en: 'Sign in' },
  signIn: { ar: 'دخول', fr: 'Se connecter', en: 'Sign in' },
  signUpTitle: { ar: 'حساب جديد', fr: 'Nouveau compte', en: 'New account' },
  signUp: { ar: 'إنشاء حساب', fr: 'Créer un compte', en: 'Create an account' },
  newHere: { ar: 'أول مرة مع فانوس؟', fr: 'Première visite ?', en: 'New to Fanous?' },
  forgotPassword: {
    ar: 'نسيت كلمة المرور',
    fr: 'Mot de passe oublié ?',
    en: 'Forgot your password?',
  },
  consentTitle: { ar: 'الموافقة', fr: 'Mon accord', en: 'My consent' },
  parentConsent: {
    ar: 'أوافق على حفظ الاسم الشخصي لأطفالي ومستواهم ونتائجهم، وفق إشعار الخصوصية.',
    fr: 'J’accepte que le prénom, le niveau et les résultats de mes enfants soient conservés, selon l’avis de confidentialité.',
    en: 'I agree to my children’s first names, levels and results being stored, as the privacy notice describes.',
  },
  schoolConsent: {
    ar: 'أشهد أن المدرسة أخبرت أولياء الأمور، وأوافق على إشعار الخصوصية.',
    fr: 'J’atteste que l’école a informé les parents, et j’accepte l’avis de confidentialité.',
    en: 'I confirm that the school has informed parents, and I accept the privacy notice.',
  },
  consentRequired: {
    ar: 'يلزم تحديد خانة الموافقة لإنشاء الحساب.',
    fr: 'Cochez la case pour créer le compte.',
    en: 'Tick the box to create the account.',
  },
  readPrivacyNotice: {
    ar: 'قراءة إشعار الخصوصية',
    fr: 'Lire l’avis de confidentialité',
    en: 'Read the privacy notice',
  },
  resetTitle: { ar: 'استعادة كلمة المرور', fr: 'Mot de passe oublié', en: 'Reset your password' },
  resetHelp: {
    ar: 'سنرسل إلى بريدكم الإلكتروني رابطًا لاختيار كلمة مرور جديدة.',
    fr: 'Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    en: 'We will send you a link to choose a new password.',
  },
  sendLink: { ar: 'إرسال الرابط', fr: 'Envoyer le lien', en: 'Send the link' },
  linkSentTitle: {
    ar: 'الرابط في طريقه إليكم',
    fr: 'Consultez vos e-mails',
    en: 'Check your e-mail',
  },
  linkSentBody: {
    ar: 'إذا كان للعنوان {{email}} حساب، فسيصله رابط صالح لمدة ساعة ولمرة واحدة. قد يصل إلى مجلد الرسائل غير المرغوب فيها.',
    fr: 'Si {{email}} a un compte, un lien y est envoyé. Il sert une fois et reste valable une heure. Pensez aux courriers indésirables.',
    en: 'If {{email}} has an account, a link is on its way. It works once, for one hour. Check your spam folder too.',
  },
  backToSignIn: {
    ar: 'العودة إلى تسجيل الدخول',
    fr: 'Retour à la connexion',
    en: 'Back to sign-in',
  },
  sendAgain: { ar: 'لم يصلني الرابط', fr: 'Je n’ai rien reçu', en: 'I received nothing' },
})
