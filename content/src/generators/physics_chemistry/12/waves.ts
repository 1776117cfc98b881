import { defineForm, defineSkill, type GeneratedItem, sampleCurve } from '../../../generation'
import { askValue, defineQuestions } from '../forms/items'

/** Draws a sine wave whose quarter period is one grid step of the x axis. */
function drawSine(period: number, xLabel: string): GeneratedItem['picture'] {
  const end = period * 2.5
  return {
    type: 'graph',
    axes: [xLabel, 'y (mm)'],
    x: [0, end],
    y: [-6, 6],
    steps: [period / 4, 2],
    curves: [sampleCurve((x) => 4 * Math.sin((2 * Math.PI * x) / period), 0, 2 * period)],
  }
}

export default defineSkill({
  order: 1,
  title:
    'الموجات الميكانيكية والضوئية | Ondes mécaniques et lumineuses | Mechanical and light waves',
  remedial: 'physics_chemistry-11-mechanical-energy',
  picture: drawSine(20, 'x (cm)'),
  explanation:
    'تنقل الموجة الطاقة دون نقل المادة. للموجة الدورية $$v = \\frac{\\lambda}{T} = \\lambda N$$ وعند حيود الضوء بشق عرضه $a$ يكون الفرق الزاوي $$\\theta = \\frac{\\lambda}{a}$$ ولا يتغير التردد من وسط إلى آخر. | Une onde transporte de l’énergie sans transporter de matière. Pour une onde périodique, $$v = \\frac{\\lambda}{T} = \\lambda N$$. Une fente de largeur $a$ diffracte la lumière d’un écart angulaire $$\\theta = \\frac{\\lambda}{a}$$. La fréquence ne dépend pas du milieu. | A wave carries energy without carrying matter. For a periodic wave, $$v = \\frac{\\lambda}{T} = \\lambda N$$. A slit of width $a$ diffracts light through a half-angle $$\\theta = \\frac{\\lambda}{a}$$. Frequency does not depend on the medium.',
  example:
    'صوت تردده $680 Hz$ وسرعته 340 m/s: $λ = 340 ÷ 680 = 0.5 m$. | Un son de $680 Hz$ se propage à 340 m/s : $λ = 340 ÷ 680 = 0.5 m$. | A $680 Hz$ sound travels at 340 m/s: $λ = 340 ÷ 680 = 0.5 m$.',
  forms: {
    nature: defineQuestions(
      [1, 2],
      [
        [
          'أي هذه الموجات طولية؟ | Quelle onde est longitudinale ? | Which wave is longitudinal?',
          [
            'الصوت في الهواء | le son dans l’air | sound in air',
            'موجة طول حبل | l’onde sur une corde | a wave on a rope',
            'الضوء في الفراغ | la lumière dans le vide | light in a vacuum',
          ],
          'أبحث عن تشويه مواز لاتجاه الانتشار. | Cherche une perturbation parallèle à la propagation. | Look for a disturbance parallel to the direction of travel.',
          'ينضغط الهواء ويتمدد في اتجاه انتشار الصوت. | L’air se comprime et se dilate dans la direction de propagation du son. | Air is compressed and expanded along the direction in which sound travels.',
        ],
        [
          'أي موجة تنتشر في الفراغ؟ | Quelle onde se propage dans le vide ? | Which wave travels through a vacuum?',
          [
            'الضوء | la lumière | light',
            'الصوت | le son | sound',
            'الموجة الزلزالية | l’onde sismique | a seismic wave',
          ],
          'الموجة الميكانيكية تحتاج إلى وسط مادي. | Une onde mécanique a besoin d’un milieu matériel. | A mechanical wave needs a material medium.',
          'الضوء موجة كهرمغناطيسية لا تحتاج إلى مادة. | La lumière est une onde électromagnétique : elle n’a pas besoin de matière. | Light is an electromagnetic wave, so it needs no matter.',
        ],
      ],
    ),
    delay: defineForm([1], (random) => {
      const delay = random.integer(3, 16) / 2
      return askValue({
        prompt: `نسمع الرعد بعد ${delay} s من رؤية البرق. على أي مسافة وقع البرق؟ سرعة الصوت 340 m/s. | On entend le tonnerre ${delay} s après l’éclair. À quelle distance est tombée la foudre ? Le son va à 340 m/s. | Thunder is heard ${delay} s after the flash. How far away was the lightning? Sound travels at 340 m/s.`,
        hint: 'يصل الضوء فورا تقريبا، فالتأخر هو مدة انتشار الصوت. | La lumière arrive presque aussitôt : le retard est la durée du trajet du son. | Light arrives almost at once, so the delay is the sound’s travel time.',
        law: 'd = v \\times \\tau',
        expression: `340 × ${delay}`,
        value: 340 * delay,
        unit: 'm',
        check: `option / 340 == ${delay}`,
      })
    }),
    frequencyGraph: defineForm([2, 3], (random) => {
      const period = random.pick([2, 4, 8, 20, 40, 80, 200])
      return askValue({
        prompt:
          'يمثل المنحنى استطالة نقطة من حبل بدلالة الزمن. ما تردد الموجة؟ | La courbe donne l’élongation d’un point d’une corde en fonction du temps. Quelle est la fréquence de l’onde ? | The curve shows the displacement of one point of a rope over time. What is the wave’s frequency?',
        picture: drawSine(period, 't (ms)'),
        hint: 'أقرأ مدة تذبذب كامل وأحولها إلى الثانية. | Lis la durée d’une oscillation complète et convertis-la en secondes. | Read the time of one full oscillation and convert it to seconds.',
        law: 'N = \\frac{1}{T}',
        steps: [`$T = ${period} ms = ${period / 1000} s$`],
        expression: `1 ÷ ${period / 1000}`,
        value: 1000 / period,
        unit: 'Hz',
        check: `number(1 / unit(${period}, "ms"), "Hz")`,
      })
    }),
    sonar: defineForm([2, 3], (random) => {
      const delay = random.integer(40, 400, 20)
      return askValue({
        prompt: `يستقبل سونار مركب صدى القعر بعد $${delay} ms$ من الإرسال. ما العمق؟ سرعة الصوت في الماء 1500 m/s. | Le sonar d’un bateau reçoit l’écho du fond $${delay} ms$ après l’émission. Quelle est la profondeur ? Dans l’eau, le son va à 1500 m/s. | A boat’s sonar hears the echo from the seabed after $${delay} ms$. What is the depth? Sound travels at 1500 m/s in water.`,
        hint: 'تقطع الموجة المسافة ذهابا وإيابا. | L’onde fait un aller et un retour. | The wave goes there and back.',
        law: 'd = \\frac{v\\,\\Delta t}{2}',
        expression: `1500 × ${delay / 1000} ÷ 2`,
        value: 0.75 * delay,
        unit: 'm',
        check: `number(unit(1500, "m/s") * unit(${delay / 2}, "ms"), "m")`,
      })
    }),
    speedGraph: defineForm([4, 5], (random) => {
      const [wavelength, frequency] = [
        random.pick([8, 12, 16, 20, 40]),
        random.pick([20, 25, 50, 100]),
      ]
      return askValue({
        prompt: `هذا مظهر حبل في لحظة معينة. تردد الهزاز $${frequency} Hz$. ما سرعة انتشار الموجة؟ | Voici l’aspect d’une corde à un instant donné. Le vibreur est à $${frequency} Hz$. Quelle est la célérité de l’onde ? | This is a rope at one instant. The vibrator runs at $${frequency} Hz$. What is the wave speed?`,
        picture: drawSine(wavelength, 'x (cm)'),
        hint: 'أقرأ طول الموجة على المنحنى وأحوله إلى المتر. | Lis la longueur d’onde sur la courbe et convertis-la en mètres. | Read the wavelength from the curve and convert it to metres.',
        law: 'v = \\lambda N',
        steps: [`$λ = ${wavelength} cm = ${wavelength / 100} m$`],
        expression: `${wavelength / 100} × ${frequency}`,
        value: (wavelength * frequency) / 100,
        unit: 'm/s',
        check: `number(unit(${wavelength}, "cm") * unit(${frequency}, "Hz"), "m/s")`,
      })
    }),
    refraction: defineForm([4], (random) => {
      const wavelength = random.integer(420, 750, 30)
      return askValue({
        prompt: `طول موجة ضوء في الفراغ $${wavelength} nm$. ما طول موجته في زجاج معامل انكساره 1.5؟ | Une lumière a une longueur d’onde de $${wavelength} nm$ dans le vide. Que vaut-elle dans un verre d’indice 1.5 ? | Light has a wavelength of $${wavelength} nm$ in a vacuum. What is it in glass of refractive index 1.5?`,
        hint: 'يبقى التردد ثابتا، وتقسم السرعة على معامل الانكسار. | La fréquence se conserve, et la célérité est divisée par l’indice. | The frequency stays the same, and the speed is divided by the index.',
        law: '\\lambda = \\frac{\\lambda_0}{n}',
        expression: `${wavelength} ÷ 1.5`,
        value: wavelength / 1.5,
        unit: 'nm',
        check: `3e8 / ${wavelength} == 2e8 / option`,
      })
    }),
    diffraction: defineForm([5], (random) => {
      const [wavelength, slit, distance] = [
        random.integer(450, 650, 50),
        random.pick([50, 100]),
        random.pick([1, 1.5, 2]),
      ]
      const spot = (2 * wavelength * distance) / slit
      return askValue({
        prompt:
          'يعبر ضوء لازر شقا عرضه $a$. عرض البقعة المركزية $L$ على شاشة تبعد بالمسافة $D$. ما طول الموجة بالنانومتر؟ | Un laser traverse une fente de largeur $a$. Sur un écran à la distance $D$, la tache centrale a une largeur $L$. Quelle est la longueur d’onde, en nm ? | A laser passes through a slit of width $a$. On a screen at distance $D$, the central spot has width $L$. What is the wavelength, in nm?',
        data: [`a = ${slit} µm`, `D = ${distance} m`, `L = ${spot} mm`],
        picture: {
          type: 'figure',
          points: {
            o: [0, 0],
            m: [9, 0],
            p: [9, 1.6],
            q: [9, -1.6],
            a: [0, 0.2],
            b: [0, 2],
            c: [0, -0.2],
            d: [0, -2],
            e: [9, 2.4],
            f: [9, -2.4],
          },
          segments: ['ab', 'cd', 'ef'],
          polygons: ['opq'],
          dashed: ['om'],
          texts: [
            [-0.7, 0, 'a'],
            [6, 0.45, 'D'],
            [9.7, 0, 'L'],
          ],
        },
        hint: 'الفرق الزاوي صغير، ويوافق نصف عرض البقعة. | L’écart angulaire est petit et correspond à la moitié de la tache. | The angle is small, and it spans half of the spot.',
        law: '\\frac{\\lambda}{a} = \\frac{L}{2D}',
        steps: ['$1 µm × 1 mm ÷ 1 m = 1 nm$'],
        expression: `${slit} × ${spot} ÷ (2 × ${distance})`,
        value: wavelength,
        unit: 'nm',
        check: `number(unit(${slit}, "um") * unit(${spot}, "mm") / unit(${2 * distance}, "m"), "nm")`,
      })
    }),
    reasoning: defineQuestions(
      [5],
      [
        [
          'نعوض لازرا أحمر بلازر أخضر أمام الشق نفسه. ماذا يحدث للبقعة المركزية؟ | On remplace un laser rouge par un laser vert devant la même fente. Que devient la tache centrale ? | A red laser is replaced by a green one at the same slit. What happens to the central spot?',
          [
            'تضيق | elle rétrécit | it narrows',
            'تتسع | elle s’élargit | it widens',
            'يبقى عرضها ثابتا | elle garde sa largeur | it keeps its width',
          ],
          'أي اللونين له طول موجة أكبر؟ | Quelle couleur a la plus grande longueur d’onde ? | Which colour has the longer wavelength?',
          'طول موجة الأخضر أصغر، وعرض البقعة يتناسب مع طول الموجة. | Le vert a une longueur d’onde plus courte, et la largeur lui est proportionnelle. | Green has a shorter wavelength, and the width is proportional to it.',
        ],
        [
          'تفصل بين نقطتين من حبل المسافة $2.5 λ$. كيف تهتزان؟ | Deux points d’une corde sont distants de $2.5 λ$. Comment vibrent-ils ? | Two points of a rope are $2.5 λ$ apart. How do they vibrate?',
          [
            'على تعاكس في الطور | en opposition de phase | in antiphase',
            'على توافق في الطور | en phase | in phase',
            'بترددين مختلفين | à des fréquences différentes | at different frequencies',
          ],
          'أطرح عددا صحيحا من أطوال الموجة. | Retire un nombre entier de longueurs d’onde. | Remove a whole number of wavelengths.',
          'يبقى نصف طول موجة: عندما تكون نقطة في الأعلى تكون الأخرى في الأسفل. | Il reste une demi-longueur d’onde : quand l’un est en haut, l’autre est en bas. | Half a wavelength remains: when one is at the top, the other is at the bottom.',
        ],
      ],
    ),
  },
})
