const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉'

/** Writes the digits of a formula such as `H2O` as subscripts. */
export function formatMolecule(formula: string): string {
  return formula.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)))
}

/** Lists the elements of a formula that has no parentheses and names each element once. */
export function listAtoms(formula: string): { symbol: string; count: number }[] {
  return [...formula.matchAll(/([A-Z][a-z]?)(\d*)/g)].map(([, symbol = '', digits]) => ({
    symbol,
    count: Number(digits || 1),
  }))
}
