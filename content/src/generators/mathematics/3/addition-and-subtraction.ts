import { defineForm, defineSkill } from '../../../generation'
import { defineAdditiveForms } from '../forms/columns'
import { compareSales, drawSalesChart, drawSalesTable, totalSales } from '../forms/data'
import {
  chooseOperation,
  solveStory,
  tellAdditionOrSubtraction,
  tellChange,
} from '../forms/stories'

export default defineSkill({
  order: 2,
  title:
    'الْجَمْعُ وَالطَّرْحُ عَمودِيًّا | Additions et soustractions posées | Column addition and subtraction',
  remedial: 'mathematics-2-subtraction-with-borrowing',
  explanation:
    'أَضَعُ كُلَّ رَقْمٍ تَحْتَ رَقْمِ رُتْبَتِهِ، وَأَبْدَأُ بِالْوَحَداتِ دونَ أَنْ أَنْسى الِاحْتِفاظَ. أَتَحَقَّقُ مِنَ الطَّرْحِ بِالْجَمْعِ. | On aligne les chiffres rang par rang et on commence par les unités, sans oublier les retenues. Une addition permet de vérifier une soustraction. | Line up the digits and start with the ones, remembering to carry. An addition can check a subtraction.',
  example:
    '$1475 + 2318 = 3793$. أَتَحَقَّقُ: $3793 − 2318 = 1475$. | $1475 + 2318 = 3793$. On vérifie : $3793 − 2318 = 1475$. | $1475 + 2318 = 3793$. Check: $3793 − 2318 = 1475$.',
  picture: { type: 'columnOperation', operands: [1475, 2318], operator: '+', solved: true },
  forms: {
    ...defineAdditiveForms([3, 3, 4, 4, 4]),
    operation: defineForm([1, 2], (random) =>
      chooseOperation(tellAdditionOrSubtraction(random, 3)),
    ),
    story: defineForm([3, 4, 5], (random, difficulty) =>
      solveStory(tellAdditionOrSubtraction(random, difficulty === 3 ? 3 : 4)),
    ),
    chart: defineForm([2], (random) => compareSales(random, drawSalesChart(random, 50))),
    table: defineForm([3, 5], (random) => totalSales(drawSalesTable(random, 120, 690))),
    twoSteps: defineForm([5], (random) =>
      tellChange(
        random,
        random.pick([200, 300, 500]),
        random.integer(65, 145),
        random.integer(25, 75),
      ),
    ),
  },
})
