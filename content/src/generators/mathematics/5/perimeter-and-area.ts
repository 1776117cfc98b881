import { defineForm, defineSkill } from '../../../generation'
import {
  chooseRectangleArea,
  findCircumference,
  findDiscArea,
  findRectangleArea,
  findRectanglePerimeter,
  findTriangleArea,
  findWidthFromArea,
} from '../forms/area-and-perimeter'
import { relateRadiusAndDiameter } from '../forms/plane-figures'
import { offerChoices } from '../forms/prompts'

export default defineSkill({
  order: 8,
  title: 'المحيط والمساحة | Périmètres et aires | Perimeter and area',
  remedial: 'mathematics-4-measures-and-area',
  explanation:
    'المحيط طول ويقاس بـ cm أو m، والمساحة تقاس بـ cm² أو m². مساحة المثلث نصف جداء القاعدة والارتفاع، ومحيط الدائرة هو القطر في $π$. | Un périmètre est une longueur, en cm ou en m ; une aire s’exprime en cm² ou en m². L’aire d’un triangle est la moitié de base fois hauteur, et le périmètre d’un cercle vaut le diamètre fois $π$. | A perimeter is a length, in cm or m; an area is in cm² or m². The area of a triangle is half of base times height, and a circumference is the diameter times $π$.',
  example:
    'مساحة هذا المثلث: $6 × 4 ÷ 2 = 12 cm²$. | L’aire de ce triangle : $6 × 4 ÷ 2 = 12 cm²$. | The area of this triangle: $6 × 4 ÷ 2 = 12 cm²$.',
  picture: findTriangleArea(6, 4, 0).picture,
  forms: {
    perimeter: defineForm([1, 2], (random, difficulty) =>
      findRectanglePerimeter(
        difficulty === 1 ? random.integer(6, 12) : random.decimal(6, 12, 1),
        random.integer(3, 6),
      ),
    ),
    chooseArea: defineForm([1], (random) =>
      chooseRectangleArea(random.integer(5, 9), random.integer(3, 5)),
    ),
    diameter: defineForm([1], (random) =>
      relateRadiusAndDiameter(random.integer(3, 15), random.boolean()),
    ),
    area: defineForm([2, 3], (random, difficulty) =>
      findRectangleArea(
        random.integer(8, 15),
        random.integer(4, 7) + (difficulty === 3 ? 0.5 : 0),
        'm',
      ),
    ),
    rightTriangle: defineForm([2, 3], (random) => {
      const [base, height] = [random.integer(6, 12, 2), random.integer(4, 7)]
      return offerChoices(findTriangleArea(base, height, 0), [
        base * height,
        base + height,
        2 * (base + height),
      ])
    }),
    triangle: defineForm([4, 5], (random) =>
      findTriangleArea(random.integer(9, 14), random.integer(5, 8), random.integer(2, 4)),
    ),
    circumference: defineForm([3, 4, 5], (random, difficulty) =>
      findCircumference(
        difficulty === 3 ? random.pick([1, 2, 5, 10]) : random.integer(3, 12),
        difficulty < 5,
      ),
    ),
    width: defineForm([4], (random) =>
      findWidthFromArea(random.integer(12, 20), random.integer(6, 9)),
    ),
    disc: defineForm([5], (random) => findDiscArea(random.pick([2, 3, 4, 5, 10]), false)),
    fence: defineForm([5], (random) => {
      const [length, width, gate] = [
        random.integer(25, 45),
        random.integer(14, 22),
        random.integer(2, 4),
      ]
      const perimeter = 2 * (length + width)
      return {
        prompt: `نحيط هذا الحقل بسياج ونترك مدخلا عرضه ${gate} m. ما طول السياج؟ | On clôture ce champ en laissant une entrée de ${gate} m. Quelle est la longueur de la clôture ? | We fence this field, leaving an entrance ${gate} m wide. How long is the fence?`,
        picture: findRectanglePerimeter(length, width, 'm').picture,
        number: perimeter - gate,
        unit: 'm',
        hint: `أحسب المحيط، ثم أفكر في ${gate} m التي بدون سياج. | Calcule le périmètre, puis pense aux ${gate} m sans clôture. | Find the perimeter, then think about the ${gate} m with no fence.`,
        explanation: `$2 × (${length} + ${width}) = ${perimeter}$\n$${perimeter} − ${gate} = ${perimeter - gate}$`,
      }
    }),
  },
})
