import { fraction, type Random, reduceFraction, roundFloat } from '../../../generation'
import { drawVertexNames, PYTHAGOREAN_TRIPLES } from './secondary-draws'
import { formatAngle, formatRoot } from './secondary-notation'
import { askValue, suggestFormula } from './secondary-prompts'
import { type Question } from './secondary-skill'

export type VertexNames = readonly [string, string, string]

/** A triangle with its right angle at the first vertex, and legs to the second and the third. */
export function createRightTriangle(
  [a, b, c]: VertexNames,
  width: number,
  height: number,
  fields: Record<string, unknown> = {},
): Record<string, unknown> {
  return {
    type: 'figure',
    points: { [a]: [0, 0], [b]: [width, 0], [c]: [0, height] },
    polygons: [a + b + c],
    rightAngles: [b + a + c],
    ...fields,
  }
}

export function describeRightTriangle([a, b, c]: VertexNames): string {
  return `المثلث $${a + b + c}$ قائم الزاوية في $${a}$. | $${a + b + c}$ est rectangle en $${a}$. | $${a + b + c}$ has a right angle at $${a}$.`
}

export function drawRightSides(random: Random): [number, number, number] {
  const [width, height, hypotenuse] = random.pick(PYTHAGOREAN_TRIPLES.slice(0, 6))
  const scale = random.integer(1, hypotenuse === 5 ? 5 : 2)
  return [width * scale, height * scale, hypotenuse * scale]
}

export function askHypotenuse(random: Random): Question {
  const [[a, b, c], [width, height, hypotenuse]] = [drawVertexNames(random), drawRightSides(random)]
  return {
    prompt: [describeRightTriangle([a, b, c]), askValue(b + c)],
    picture: createRightTriangle([a, b, c], width, height, {
      sides: { [a + b]: width, [a + c]: height, [b + c]: '?' },
    }),
    number: hypotenuse,
    distractors: [width + height, hypotenuse ** 2, hypotenuse + 1],
    check: `hypot(${width}, ${height})`,
    hint: suggestFormula(`${b + c}^2 = ${a + b}^2 + ${a + c}^2`),
    explanation: `${b + c}^2 = ${width}^2 + ${height}^2 = ${hypotenuse ** 2}`,
    calculation: `${b + c} = ${formatRoot(hypotenuse ** 2)}`,
  }
}

export function askLeg(random: Random): Question {
  const [[a, b, c], [width, height, hypotenuse]] = [drawVertexNames(random), drawRightSides(random)]
  return {
    prompt: [describeRightTriangle([a, b, c]), askValue(a + c)],
    picture: createRightTriangle([a, b, c], width, height, {
      sides: { [a + b]: width, [a + c]: '?', [b + c]: hypotenuse },
    }),
    number: height,
    distractors: [hypotenuse - width, height ** 2, hypotenuse + width],
    check: `hypot(${width}, option) == ${hypotenuse}`,
    hint: `الوتر هو $[${b + c}]$: مربعه يساوي مجموع مربعي الضلعين الآخرين. | L’hypoténuse est $[${b + c}]$ : son carré est la somme des deux autres carrés. | The hypotenuse is $[${b + c}]$: its square is the sum of the other two squares.`,
    explanation: `${a + c}^2 = ${hypotenuse}^2 - ${width}^2 = ${height ** 2}`,
    calculation: `${a + c} = ${formatRoot(height ** 2)}`,
  }
}

export function askRatio(random: Random, name: 'sin' | 'cos' | 'tan'): Question {
  const [[a, b, c], [width, height, hypotenuse], isAtBase] = [
    drawVertexNames(random),
    drawRightSides(random),
    random.boolean(),
  ]
  const legs = [
    { side: a + b, length: width },
    { side: a + c, length: height },
  ] as const
  const [adjacent, opposite] = isAtBase ? legs : [legs[1], legs[0]]
  const longest = { side: b + c, length: hypotenuse }
  const [top, bottom] = (
    { sin: [opposite, longest], cos: [adjacent, longest], tan: [opposite, adjacent] } as const
  )[name]
  const angle = isAtBase ? a + b + c : a + c + b
  const ratio = `\\${name}${formatAngle(angle)}`
  return {
    prompt: askValue(ratio),
    picture: createRightTriangle([a, b, c], width, height, {
      sides: { [a + b]: width, [a + c]: height, [b + c]: hypotenuse },
      angles: { [angle]: '' },
    }),
    answer: reduceFraction(top.length, bottom.length),
    distractors: [
      reduceFraction(opposite.length, hypotenuse),
      reduceFraction(adjacent.length, hypotenuse),
      reduceFraction(bottom.length, top.length),
      reduceFraction(opposite.length, adjacent.length),
    ],
    check: `${name}(atan2(${opposite.length}, ${adjacent.length}))`,
    hint: `الوتر هو $[${b + c}]$، والضلع المحاذي للزاوية هو $[${adjacent.side}]$. | L’hypoténuse est $[${b + c}]$ et le côté adjacent est $[${adjacent.side}]$. | The hypotenuse is $[${b + c}]$ and the adjacent side is $[${adjacent.side}]$.`,
    calculation: `${ratio} = ${fraction(top.side, bottom.side)} = ${fraction(top.length, bottom.length)}`,
  }
}

export function askSideFromRatio(
  random: Random,
  name: 'sin' | 'cos' | 'tan',
  isDivision: boolean,
): Question {
  const [[a, b, c], ratio, length] = [
    drawVertexNames(random),
    random.pick([0.4, 0.5, 0.6, 0.7, 0.75, 0.8]),
    random.integer(4, 20, 2),
  ]
  const [top, bottom] = (
    { sin: [a + c, b + c], cos: [a + b, b + c], tan: [a + c, a + b] } as const
  )[name]
  const [angle, call, product] = [
    Math[`a${name}`](ratio),
    `\\${name}${formatAngle(a + b + c)}`,
    roundFloat(ratio * length),
  ]
  return {
    prompt: [`${call} = ${ratio}`, askValue(isDivision ? bottom : top)],
    picture: createRightTriangle([a, b, c], Math.cos(angle), Math.sin(angle), {
      sides: { [top]: isDivision ? product : '?', [bottom]: isDivision ? '?' : length },
      angles: { [a + b + c]: '' },
    }),
    number: isDivision ? length : product,
    distractors: isDivision
      ? [product * ratio, product + ratio]
      : [length / ratio, length - ratio, length + ratio],
    hint: suggestFormula(`${call} = ${fraction(top, bottom)}`),
    calculation: isDivision ? `${bottom} = ${product} ÷ ${ratio}` : `${top} = ${length} × ${ratio}`,
  }
}

export function askLadderHeight(random: Random): Question {
  const [foot, height, length] = random.pick([
    [1.5, 2, 2.5],
    [1.8, 2.4, 3],
    [1, 2.4, 2.6],
    [1.5, 3.6, 3.9],
    [2.5, 6, 6.5],
    [1.6, 3, 3.4],
    [1.4, 4.8, 5],
    [2, 4.8, 5.2],
  ] as const)
  return {
    prompt: `سلم طوله ${length} m يستند إلى حائط رأسي، وتبعد قدمه ${foot} m عن الحائط. إلى أي ارتفاع يصل؟ | Une échelle de ${length} m est appuyée contre un mur vertical, son pied à ${foot} m du mur. Quelle hauteur atteint-elle ? | A ladder ${length} m long leans on a vertical wall, with its foot ${foot} m from the wall. How high does it reach?`,
    picture: createRightTriangle(['a', 'b', 'c'], foot, height, {
      sides: { ab: `${foot} m`, ac: 'h', bc: `${length} m` },
    }),
    number: height,
    unit: 'm',
    check: `sqrt(${length}^2 - ${foot}^2)`,
    hint: suggestFormula(`h^2 + ${foot}^2 = ${length}^2`),
    explanation: `h^2 = ${length}^2 - ${foot}^2 = ${roundFloat(height ** 2)}`,
    calculation: `h = ${formatRoot(roundFloat(height ** 2))}`,
  }
}

/** Triangle ABC with M on (AB) and N on (AC), at `ratio` from A. A negative ratio is beyond A. */
export function createThalesFigure(
  ratio: number,
  fields: Record<string, unknown> = {},
): Record<string, unknown> {
  return {
    type: 'figure',
    points: {
      A: [0, 0],
      B: [-2.6, -4],
      C: [3.6, -4],
      M: [-2.6 * ratio, -4 * ratio],
      N: [3.6 * ratio, -4 * ratio],
    },
    polygons: ['ABC', 'AMN'],
    ...fields,
  }
}

export function askThalesLength(
  random: Random,
  unknown: 'AN' | 'MN' | 'BC',
  isCrossed = false,
): Question | undefined {
  const [part, whole, [first, second]] = [
    random.integer(2, 5),
    random.integer(3, 8),
    random.integers(2, 2, 3),
  ]
  if (part / whole < 0.35 || part / whole > 0.76) return undefined
  const [short, long] = unknown === 'AN' ? ['AN', 'AC'] : ['MN', 'BC']
  const [am, ab, shortLength, longLength] = [
    part * first,
    whole * first,
    part * second,
    whole * second,
  ]
  const isLong = unknown === 'BC'
  return {
    prompt: [
      'المستقيمان $(MN)$ و $(BC)$ متوازيان. | $(MN)$ et $(BC)$ sont parallèles. | $(MN)$ and $(BC)$ are parallel.',
      `AM = ${am} ; AB = ${ab} ; ${isLong ? `${short} = ${shortLength}` : `${long} = ${longLength}`}`,
      askValue(unknown),
    ],
    picture: createThalesFigure(((isCrossed ? -1 : 1) * part) / whole),
    number: isLong ? longLength : shortLength,
    distractors: [
      longLength - ab + am,
      longLength - shortLength,
      (longLength * whole) / part,
      am,
    ].filter((value) => value > 0),
    hint: suggestFormula(`${fraction('AM', 'AB')} = ${fraction(short, long)}`),
    calculation: `${unknown} = ${isLong ? fraction(`${shortLength} × ${ab}`, am) : fraction(`${am} × ${longLength}`, ab)}`,
  }
}
