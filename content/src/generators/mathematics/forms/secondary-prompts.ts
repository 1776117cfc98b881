export const CALCULATE = 'أحسب: | Calcule : | Work out:'
export const COMPLETE = 'أتمم: | Complète : | Complete:'
export const SIMPLIFY = 'أبسط: | Simplifie : | Simplify:'
export const EXPAND = 'أنشر وأبسط: | Développe et réduis : | Expand and simplify:'
export const FACTORISE = 'أنجز تعميل التعبير التالي: | Factorise : | Factorise:'
export const SOLVE_EQUATION = 'أحل المعادلة: | Résous l’équation : | Solve the equation:'
export const SOLVE_INEQUALITY = 'أحل المتراجحة: | Résous l’inéquation : | Solve the inequality:'
export const CALCULATE_LIMIT = 'أحسب النهاية: | Calcule la limite : | Find the limit:'
export const CALCULATE_FRACTION =
  'أحسب وأختزل إن أمكن: | Calcule, puis simplifie si possible : | Work out, in lowest terms:'
export const SORT_ASCENDING =
  'أرتب تزايديا. | Range dans l’ordre croissant. | Put in ascending order.'
export const ORTHONORMAL =
  'في معلم متعامد ممنظم: | Dans un repère orthonormé : | In an orthonormal coordinate system:'

export function askValue(name: string): string {
  return `أحسب $${name}$. | Calcule $${name}$. | Find $${name}$.`
}

export function askCoordinates(name: string): string {
  return `أحدد إحداثيات $${name}$. | Détermine les coordonnées de $${name}$. | Find the coordinates of $${name}$.`
}

export function suggestFormula(formula: string): string[] {
  return ['أستعمل العلاقة: | Utilise la relation : | Use this rule:', formula]
}

export function suggestFirstStep(name: string): string {
  return `أبدأ بحساب $${name}$. | Commence par calculer $${name}$. | Start by working out $${name}$.`
}

export function suggestSubstitution(value: number | string, variable = 'x'): string {
  return `أعوض $${variable}$ بالقيمة $${value}$. | Remplace $${variable}$ par $${value}$. | Replace $${variable}$ with $${value}$.`
}

export function suggestFactor(factor: number | string): string {
  return `أستعمل التعميل بالعامل $${factor}$. | Mets $${factor}$ en facteur. | Take out the factor $${factor}$.`
}

/** Joins two formulas with "and". */
export function joinFormulas(first: string, second: string): string {
  return `$${first}$ و $${second}$ | $${first}$ et $${second}$ | $${first}$ and $${second}$`
}

/** Joins two formulas with "or". */
export function joinAlternatives(first: string, second: string): string {
  return `$${first}$ أو $${second}$ | $${first}$ ou $${second}$ | $${first}$ or $${second}$`
}
