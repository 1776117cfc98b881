/**
 * Test support. Solves, from its English prompt and picture alone, an item whose options are
 * tuples, sets, intervals, vectors or infinities, which a `check` cannot express.
 */
import { add, cross, deepEqual, divide, evaluate, multiply, norm, subtract } from 'mathjs'

import type { ItemSource } from '../../../source/schema'
import { listFormulas, toExpression } from '../../../verification/expressions'

type Judge = (option: string) => boolean
type Scope = Record<string, number>

const TUPLE = /\(([^()]*;[^()]*)\)/
const LIMIT = /\\lim_\{([xn]) → (.+?)(?:\^\{([+-])\})?\} (.+)/
const STEP = 1e-4

function normalize(text: string): string {
  return text.replace(/\$|\\left|\\right|\\,/g, '').replaceAll('−', '-')
}

function evaluateFormula<Result = number>(formula: string, scope: Scope = {}): Result {
  const expression = toExpression(formula.replace(/\|([^|]+)\|/g, 'abs($1)'))
  return evaluate(
    expression
      .replaceAll('=', '==')
      .replaceAll('≤', '<=')
      .replaceAll('≥', '>=')
      .replaceAll('∞', 'Infinity'),
    { ...scope },
  )
}

function parseTuple(text: string): number[] {
  return (TUPLE.exec(text)?.[1] ?? '').split(';').map(Number)
}

/** Returns the values that an option names: its elements, or the bounds of its intervals. */
function listBounds(option: string): number[] {
  return (option.match(/-?(?:\\frac\{\d+\}\{\d+\}|\d+(?:\.\d+)?)/g) ?? []).map((value) =>
    evaluateFormula(value),
  )
}

function containsValue(option: string, x: number): boolean {
  if (option.includes('∪')) return option.split('∪').some((part) => containsValue(part.trim(), x))
  if (option.includes('setminus')) return !listBounds(option).includes(x)
  if (/[<>≤≥]/.test(option)) return evaluateFormula(option, { x })
  const [, start, low, high, end] = /^([[\]])(.+);(.+)([[\]])$/.exec(option) ?? []
  if (!start) return listBounds(option).includes(x)
  return evaluateFormula(
    `${low} ${start === '[' ? '≤' : '<'} x ${end === ']' ? '≤' : '<'} ${high}`,
    { x },
  )
}

/** Compares an option with `isMember` at, and next to, every value that `texts` name. */
function judgeSet(texts: string[], isMember: (x: number) => boolean): Judge {
  const samples = texts.flatMap(listBounds).flatMap((x) => [x - 0.01, x, x + 0.01])
  return (option) => samples.every((x) => containsValue(option, x) === isMember(x))
}

function judgeTuple(expected: unknown): Judge {
  return (option) => Boolean(deepEqual(parseTuple(option), expected as number[]))
}

function judgeLimit([, variable = 'x', target = '', side, expression = '']: string[]): Judge {
  const offset = side === '-' ? -1e-7 : 1e-7
  const sample = target.includes('∞')
    ? Math.sign(evaluateFormula(target)) * 1e7
    : evaluateFormula(target) + offset
  const value = evaluateFormula(expression, { [variable]: sample })
  const expected = Math.abs(value) > 1e4 ? value * Infinity : value
  return (option) =>
    evaluateFormula(option) === expected || Math.abs(evaluateFormula(option) - expected) < 0.01
}

/** Evaluates a sum of named vectors. A point that the picture lacks gets arbitrary coordinates. */
function sumVectors(formula: string, points: Record<string, number[]>): number[] {
  const locate = (name: string) => points[name] ?? [2 ** (name.charCodeAt(0) - 65), 0]
  return [...formula.matchAll(/(- ?)?\\overrightarrow\{(\w)(\w)\}/g)].reduce<number[]>(
    (sum, [, minus, start = '', end = '']) =>
      add(sum, minus ? subtract(locate(start), locate(end)) : subtract(locate(end), locate(start))),
    [0, 0],
  )
}

function createGeometryJudge(
  item: ItemSource,
  prompt: string,
  formulas: string[],
): Judge | undefined {
  const [a = [], b = [], c = []] = (prompt.match(new RegExp(TUPLE, 'g')) ?? []).map(parseTuple)
  const points = (item.picture as { points?: Record<string, number[]> } | undefined)?.points ?? {}
  const [first = '', last = ''] = [formulas[0], formulas.at(-1)]
  const evaluateLeftSide = ([x = 0, y = 0, z = 0]: number[]) =>
    evaluateFormula(first.split('=')[0] ?? '', { x, y, z })
  const getGradient = (origin: number[]) =>
    [
      [STEP, 0, 0],
      [0, STEP, 0],
      [0, 0, STEP],
    ].map(
      (step) =>
        (evaluateLeftSide(add(origin, step)) - evaluateLeftSide(subtract(origin, step))) /
        (2 * STEP),
    )
  const [, p, q] = (/of (\d)\\vec\{u\} - (\d)/.exec(prompt) ?? []).map(Number)
  const [, weightA, weightB] = (
    /\(A ; (\d)\) and \(B ; (\d)\)\.\nFind the coord/.exec(prompt) ?? []
  ).map(Number)

  if (p && q) return judgeTuple(subtract(multiply(a, p), multiply(b, q)))
  if (weightA && weightB)
    return judgeTuple(divide(add(multiply(a, weightA), multiply(b, weightB)), weightA + weightB))
  if (prompt.includes('coordinates of \\overrightarrow{AB}')) return judgeTuple(subtract(b, a))
  if (prompt.includes('coordinates of the midpoint')) return judgeTuple(divide(add(a, b), 2))
  if (prompt.includes('coordinates of D')) return judgeTuple(subtract(add(a, c), b))
  if (prompt.includes('coordinates of A')) return judgeTuple(points.A)
  if (prompt.includes('cross product')) return judgeTuple(cross(a, b))
  if (prompt.includes('direction vector'))
    return (option) => evaluateLeftSide(parseTuple(option)) === evaluateLeftSide([])
  if (prompt.includes('normal to this plane'))
    return (option) => Number(norm(cross(parseTuple(option), getGradient([0, 0, 0])))) < STEP
  if (prompt.includes('centre of this sphere'))
    return (option) => Number(norm(getGradient(parseTuple(option)))) < STEP
  if (prompt.includes('line through A'))
    return (option) => [a, add(a, b)].every(([x = 0, y = 0]) => evaluateFormula(option, { x, y }))
  if (/vector sum|Which vector equals/.test(prompt))
    return (option) => Boolean(deepEqual(sumVectors(option, points), sumVectors(last, points)))
  return undefined
}

function createAlgebraJudge(
  prompt: string,
  formulas: string[],
  options: string[],
): Judge | undefined {
  const [first = '', last = ''] = [formulas[0], formulas.at(-1)]
  const getImage = (x: number) => evaluateFormula<unknown>(first.replace('f(x) =', ''), { x })
  const limit = LIMIT.exec(last)

  if (limit && prompt.startsWith('Find the limit')) return judgeLimit(limit)
  if (
    /^(?:Solve the|What are the solutions|Which interval matches|Which inequality is)/.test(
      prompt,
    ) &&
    !last.includes('P(x)')
  )
    return judgeSet([...options, last], (x) => evaluateFormula(last, { x }))
  if (prompt.startsWith('Find the domain'))
    return judgeSet(options, (x) => Number.isFinite(getImage(x)))
  if (prompt.startsWith('Simplify') && /[∩∪]/.test(last))
    return judgeSet(options, (x) => last.split('∩').every((part) => containsValue(part.trim(), x)))
  if (first.startsWith('f(x) =') && prompt.includes('On which interval')) {
    const direction = prompt.includes('increasing') ? 1 : -1
    return judgeSet(
      options,
      (x) => direction * (Number(getImage(x + STEP)) - Number(getImage(x - STEP))) > -1e-9,
    )
  }
  if (prompt.includes('contains the solution'))
    return (option) =>
      listBounds(option).reduce((product, x) => product * Number(getImage(x)), 1) < 0
  if (prompt.includes('Find f^{-1}(x)')) {
    const [start = 0] = listBounds(formulas[2] ?? '')
    return (option) =>
      Math.abs(evaluateFormula(option, { x: Number(getImage(start + 7)) }) - start - 7) < STEP
  }
  if (prompt.includes('solves the system')) {
    const equations = last.replace(/\\(?:begin|end)\{cases\}/g, '').split('\\\\')
    return (option) => {
      const [x = 0, y = 0] = parseTuple(option)
      return equations.every((equation) => evaluateFormula(equation, { x, y }))
    }
  }
  if (prompt.includes('Find y(x)')) {
    const [slope = '', initialValue = ''] = formulas.map((formula) => formula.split('=')[1])
    return (option) => {
      const getY = (x: number) => evaluateFormula(option, { x })
      return (
        getY(0) === Number(initialValue) &&
        Math.abs((getY(STEP) - getY(-STEP)) / (2 * STEP) - evaluateFormula(slope, { y: getY(0) })) <
          STEP
      )
    }
  }
  return undefined
}

/** Returns the options that solve a choice without `check`, or undefined for an unknown question. */
export function findCorrectOptions(item: ItemSource): unknown[] | undefined {
  if (item.check || !item.distractors) return undefined
  const sources = [item.answer, ...item.distractors]
  const options = sources.map((option) => normalize(option as string))
  const [prompt, formulas] = [
    normalize(String(item.prompt)),
    listFormulas(item.prompt).map(normalize),
  ]
  const judge =
    createAlgebraJudge(prompt, formulas, options) ?? createGeometryJudge(item, prompt, formulas)
  return judge && sources.filter((_, index) => judge(options[index] ?? ''))
}
