import {
  BOAT,
  FOUNTAIN,
  drawDoor,
  drawHouse,
  drawRampart,
  drawTileRow,
  drawWindow,
} from './buildings'
import { GULL, PALM, POTTED_ORANGE_TREE, drawFlowerPot } from './nature'
import {
  BOOKCASE,
  ORANGE,
  TAGINE,
  drawCarpet,
  drawLantern,
  drawSpiceBowl,
  drawStall,
} from './objects'
import {
  BLUE,
  BRICK,
  CLAY,
  CREAM,
  NAVY,
  ROSE,
  SAFFRON,
  TEAL,
  WHITE,
  WOOD,
  drawLine,
  drawPath,
  drawRect,
  drawShade,
  drawStar,
  repeat,
  translate,
} from './svg'
import { DAY_SKY, SEA, type SceneLayers, WARM_SKY, drawPaving } from './scene'

export const TOWN_SCENES: Record<string, SceneLayers> = {
  harbor: {
    skyColors: DAY_SKY,
    sunX: 800,
    far: [
      SEA,
      translate(1090, 330, 0.3, BOAT),
      translate(660, 170, 1, GULL),
      translate(930, 210, 0.8, GULL),
      translate(480, 150, 0.7, GULL),
    ],
    middle: [
      translate(70, 400, 1, drawHouse(150, 220, WHITE, '#2F7BE0')),
      translate(220, 400, 1, drawHouse(140, 180, '#F4F2FF', '#2F7BE0')),
      translate(150, 492, 1, drawRampart(11, 140, '#EDBE84')),
      translate(
        390,
        492,
        1,
        drawRampart(4, 250, '#F5CD96'),
        drawWindow(-6, -160),
        translate(-6, 0, 0.8, drawDoor('#2F7BE0')),
      ),
      translate(660, 440, 0.8, BOAT),
      translate(960, 470, 1, BOAT),
    ],
    ground: [
      drawPaving('#F3DDB6', '#E3C493'),
      translate(80, 520, 1, drawFlowerPot('#2F7BE0')),
      repeat(3, (index) => drawRect(560 + index * 280, 462, 26, 44, WOOD, 10)),
    ],
  },
  'blue-town': {
    skyColors: ['#B5E4FF', '#FFF6E0'],
    sunX: 720,
    far: [
      drawPath(
        'M0 330Q160 130 300 190Q400 110 520 220Q700 300 860 190Q1000 120 1200 260V600H0Z',
        '#9BD9B0',
      ),
      repeat(8, (index) =>
        translate(
          180 + index * 120,
          380 - (index % 3) * 22,
          0.6,
          drawHouse(170, 210, index % 2 ? '#DCEBFF' : WHITE, CLAY),
        ),
      ),
    ],
    middle: [
      drawRect(500, 330, 220, 170, '#A9CDFF'),
      translate(610, 400, 0.7, drawDoor(NAVY, WHITE)),
      repeat(5, (index) =>
        drawRect(500, 400 + index * 18, 220, 18, index % 2 ? '#6FA4F5' : '#CFE3FF'),
      ),
      translate(100, 492, 1, drawHouse(230, 340, '#6FA4F5'), drawDoor(NAVY, WHITE)),
      translate(365, 492, 1, drawHouse(290, 290, '#8FBDFF'), drawDoor('#2F6BD8', WHITE)),
      translate(835, 492, 1, drawHouse(260, 310, '#5F95EE'), drawDoor(TEAL, WHITE)),
      translate(1090, 492, 1, drawHouse(250, 270, '#A9CDFF'), drawDoor(BLUE, WHITE)),
      translate(262, 400, 0.6, drawFlowerPot(SAFFRON)),
      translate(462, 400, 0.6, drawFlowerPot(ROSE, WHITE)),
      translate(742, 390, 0.6, drawFlowerPot(SAFFRON)),
    ],
    ground: [
      drawPaving('#DCE6FA', '#BFD0F2'),
      translate(215, 512, 1, drawFlowerPot(BRICK)),
      translate(965, 514, 1.1, drawFlowerPot(SAFFRON)),
    ],
  },
  souk: {
    skyColors: WARM_SKY,
    sunX: 380,
    far: [
      translate(180, 330, 0.9, PALM),
      translate(1010, 320, 0.8, PALM),
      translate(600, 492, 1, drawRampart(35, 290, '#F2A07E')),
    ],
    middle: [
      translate(
        190,
        492,
        1,
        drawStall(
          BRICK,
          repeat(3, (index) =>
            translate(
              index * 92 - 92,
              0,
              1.05,
              drawSpiceBowl([SAFFRON, '#F0563C', '#8CC84B'][index]),
            ),
          ),
        ),
      ),
      translate(
        600,
        492,
        1,
        drawStall(
          TEAL,
          repeat(3, (row) =>
            repeat(6 - row, (column) =>
              translate(column * 42 + row * 21 - 105, -row * 32, 0.54, ORANGE),
            ),
          ),
        ),
      ),
      translate(
        1010,
        492,
        1,
        drawStall(BLUE, translate(-70, 0, 0.66, TAGINE) + translate(70, 0, 0.66, TAGINE)),
      ),
      translate(395, 440, 0.62, drawCarpet(BLUE)),
      translate(805, 440, 0.62, drawCarpet(BRICK)),
    ],
    ground: [drawPaving('#F8DDB4', '#EBC590')],
  },
  courtyard: {
    skyColors: DAY_SKY,
    sunX: 860,
    far: [
      drawRect(0, 130, 1200, 400, '#FBE6C4'),
      drawShade('M0 130H1200v24H0Z'),
      repeat(30, (index) =>
        drawPath(`M${index * 40} 96h40v34a20 14 0 0 1-40 0Z`, index % 2 ? '#1FA37A' : '#2FB98C'),
      ),
      translate(0, 440, 1, drawTileRow(24)),
      drawRect(0, 430, 1200, 10, NAVY),
    ],
    middle: [
      translate(200, 492, 1.85, drawDoor('#0B9088', WHITE)),
      translate(1000, 492, 1.85, drawDoor(WOOD, WHITE)),
      translate(600, 496, 0.94, FOUNTAIN),
    ],
    ground: [
      drawRect(0, 490, 1200, 110, '#DDF3EC'),
      repeat(2, (row) =>
        repeat(13, (column) =>
          drawPath(`M${column * 100 - row * 50} ${524 + row * 46}l30-14 30 14-30 14Z`, '#AEDFD3'),
        ),
      ),
      translate(370, 508, 1.1, POTTED_ORANGE_TREE),
      translate(830, 508, 1.1, POTTED_ORANGE_TREE),
    ],
  },
  library: {
    skyColors: DAY_SKY,
    sunX: 630,
    far: [
      translate(600, 420, 0.7, drawHouse(220, 180, CREAM, '#1FA37A')),
      drawPath(
        'M0 0H1200V600H0ZM508 380H692V256H678C716 212 704 136 644 110Q614 98 600 80Q586 98 556 110C496 136 484 212 522 256H508Z',
        '#F6DDB8',
      ),
      drawLine(
        'M508 380H692V256H678C716 212 704 136 644 110Q614 98 600 80Q586 98 556 110C496 136 484 212 522 256H508Z',
        WOOD,
        14,
      ),
      drawRect(0, 0, 1200, 44, WOOD),
      repeat(20, (index) => drawStar(index * 60 + 30, 22, 13, SAFFRON)),
      translate(0, 440, 1, drawTileRow(24, 2)),
    ],
    middle: [
      ...[70, 335, 865, 1130].map((x) => translate(x, 492, 1, BOOKCASE)),
      ...[470, 730].map(
        (x) => drawLine(`M${x} 44V70`, NAVY, 3) + translate(x, 146, 0.42, drawLantern(BLUE, true)),
      ),
    ],
    ground: [
      drawRect(0, 490, 1200, 110, '#D9A877'),
      drawPath('M170 512H1030L1090 600H110Z', '#B8434A'),
      drawPath('M196 524H1004L1050 600H150Z', '#D65A57'),
      repeat(7, (index) => drawPath(`M${index * 120 + 200} 564l40-20 40 20-40 20Z`, '#EE8F70')),
    ],
  },
}
