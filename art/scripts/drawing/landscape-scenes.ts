import { BOAT, KASBAH, LIGHTHOUSE } from './buildings'
import { GULL, PALM, ROCK, SHRUB, drawCedar, drawFlower, drawTree } from './nature'
import {
  ROSE,
  WATER,
  WHITE,
  drawEllipse,
  drawLine,
  drawPath,
  drawStar,
  repeat,
  translate,
} from './svg'
import { DAY_SKY, SEA, type SceneLayers, WARM_SKY, scatter } from './scene'

export const LANDSCAPE_SCENES: Record<string, SceneLayers> = {
  'cedar-forest': {
    skyColors: ['#B7D4FF', '#F3F1FF'],
    sunX: 760,
    far: [
      drawPath(
        'M0 360 220 190Q240 176 260 190L470 340 640 230Q660 218 680 230L860 340 1020 220Q1040 206 1060 220L1200 320V600H0Z',
        '#C9C6F7',
      ),
      drawPath('M0 400Q300 330 600 390T1200 370V600H0Z', '#E6E8FF'),
      scatter(11, 400, 24, translate(0, 0, 0.36, drawCedar('#7FC4B4', '#E9F5F7'))),
    ],
    middle: [
      drawPath('M0 460Q300 420 640 460T1200 440V600H0Z', '#F5F6FF'),
      ...[
        [110, 500, 1.4],
        [370, 470, 0.85],
        [850, 474, 0.95],
        [1100, 505, 1.5],
      ].map(([x, y, scale]) => translate(x, y, scale, drawCedar('#1B8F70', WHITE))),
    ],
    ground: [
      drawPath('M0 505Q300 480 600 500T1200 498V600H0Z', WHITE),
      scatter(9, 530, 56, drawLine('M-22 0q22-9 44 0', '#DADDF7', 4)),
      scatter(26, 40, 420, drawStar(0, 0, 5, WHITE)),
    ],
  },
  'argan-grove': {
    skyColors: WARM_SKY,
    sunX: 800,
    far: [
      drawPath('M0 330Q200 230 420 310Q620 240 840 320Q1040 250 1200 300V600H0Z', '#EDB7A0'),
      drawPath('M0 400Q300 330 600 385T1200 360V600H0Z', '#E5C88A'),
      scatter(9, 386, 26, translate(0, 0, 0.26, drawTree('#86BE78', '#86BE78'))),
    ],
    middle: [
      drawPath('M0 460Q300 420 640 455T1200 440V600H0Z', '#D9D283'),
      translate(300, 496, 1.65, drawTree('#4FAE62', '#F3DE5A')),
      translate(760, 462, 0.7, drawTree('#5DB86C', '#F3DE5A')),
      translate(1050, 490, 1.15, drawTree('#4FAE62', '#F3DE5A')),
    ],
    ground: [
      drawPath('M0 498Q300 480 600 496T1200 486V600H0Z', '#EFE3A6'),
      translate(70, 540, 0.8, ROCK),
      translate(900, 516, 0.6, SHRUB),
      scatter(10, 530, 58, translate(0, 0, 0.45, drawFlower(WHITE))),
    ],
  },
  oasis: {
    skyColors: WARM_SKY,
    sunX: 400,
    far: [
      drawPath('M0 300 90 250H300L380 320H620L720 220H980L1060 280H1200V600H0Z', '#F3B98F'),
      translate(850, 390, 0.62, KASBAH),
      drawPath('M0 390Q300 360 600 385T1200 380V600H0Z', '#8ED394'),
      repeat(6, (index) => translate(60 + index * 116, 396, 0.42 + (index % 2) / 10, PALM)),
    ],
    middle: [
      drawPath('M0 430Q300 410 600 428T1200 420V600H0Z', '#6CC583'),
      translate(110, 470, 1.35, PALM),
      translate(290, 455, 0.95, PALM),
      translate(1100, 465, 1.25, PALM),
      drawPath('M0 466Q300 448 600 464T1200 458V520H0Z', '#D99456'),
      drawPath('M0 474Q300 456 600 472T1200 466V520H0Z', WATER),
      scatter(9, 478, 10, drawLine('M-18 0h36', '#C8F5F7', 4)),
    ],
    ground: [
      drawPath('M0 504Q300 488 600 502T1200 496V600H0Z', '#B5E3A0'),
      translate(60, 570, 1, SHRUB),
      translate(1140, 560, 1, SHRUB),
      scatter(9, 530, 58, translate(0, 0, 0.45, drawFlower(ROSE))),
    ],
  },
  lighthouse: {
    skyColors: DAY_SKY,
    sunX: 820,
    far: [
      drawPath('M820 302Q930 250 1030 280Q1120 240 1200 262V302Z', '#B9B8F5'),
      SEA,
      translate(980, 390, 0.4, BOAT),
      translate(700, 190, 0.9, GULL),
      translate(920, 220, 0.7, GULL),
    ],
    middle: [
      translate(780, 478, 1, ROCK),
      translate(860, 484, 0.6, ROCK),
      drawPath('M0 400Q260 380 600 440Q690 460 730 540H0Z', '#6CC583'),
      translate(120, 440, 0.95, PALM),
      translate(400, 460, 1, LIGHTHOUSE),
      translate(570, 470, 0.9, SHRUB),
    ],
    ground: [
      drawPath('M0 490Q400 470 760 500T1200 510V600H0Z', '#A5E3A0'),
      drawPath('M372 486H428Q470 540 600 600H400Q400 540 372 486Z', '#FFF0CC'),
      drawEllipse(400, 474, 40, 12, '#FFF0CC'),
      scatter(10, 530, 58, translate(0, 0, 0.45, drawFlower(WHITE))),
      translate(1110, 560, 0.9, ROCK),
    ],
  },
}
