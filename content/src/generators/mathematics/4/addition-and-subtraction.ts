import { defineForm, defineSkill } from '../../../generation'
import { defineAdditiveForms } from '../forms/columns'
import { compareSales, drawSalesChart, drawSalesTable, totalSales } from '../forms/data'
import { solveStory, tellAdditionOrSubtraction, tellChange } from '../forms/stories'

export default defineSkill({
  order: 2,
  title:
    'جَمْعُ الْأَعْدادِ الْكَبيرَةِ وَطَرْحُها | Additionner et soustraire de grands nombres | Adding and subtracting large numbers',
  remedial: 'mathematics-3-addition-and-subtraction',
  explanation:
    'الطَّريقَةُ هِيَ نَفْسُها مَعَ الْأَعْدادِ الْكَبيرَةِ: رُتْبَةً رُتْبَةً مِنَ الْيَمينِ. أُقَدِّرُ النَّتيجَةَ أَوَّلًا لِأَكْتَشِفَ الْأَخْطاءَ. | La méthode reste la même avec les grands nombres : rang par rang, depuis la droite. Un ordre de grandeur aide à repérer les erreurs. | The method is the same with large numbers: column by column, from the right. An estimate helps to spot mistakes.',
  example:
    'أُقَدِّرُ: $50000 − 20000 = 30000$. ثُمَّ أَحْسُبُ: $51240 − 19615 = 31625$. | On estime : $50000 − 20000 = 30000$. Puis on calcule : $51240 − 19615 = 31625$. | Estimate: $50000 − 20000 = 30000$. Then work it out: $51240 − 19615 = 31625$.',
  picture: { type: 'columnOperation', operands: [51240, 19615], operator: '−', solved: true },
  forms: {
    ...defineAdditiveForms([4, 4, 5, 5, 6]),
    chart: defineForm([1, 2], (random, difficulty) =>
      difficulty === 1
        ? compareSales(random, drawSalesChart(random, 100))
        : totalSales(drawSalesChart(random, 50)),
    ),
    story: defineForm([2, 3, 4, 5], (random, difficulty) =>
      solveStory(tellAdditionOrSubtraction(random, difficulty < 4 ? 4 : 5)),
    ),
    table: defineForm([3], (random) => totalSales(drawSalesTable(random, 450, 1900))),
    twoSteps: defineForm([5], (random) =>
      tellChange(
        random,
        random.integer(20000, 50000, 5000),
        random.integer(4250, 9850, 25),
        random.integer(6100, 18900, 50),
      ),
    ),
  },
})
