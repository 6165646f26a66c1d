import {
  drawBlock,
  drawCircle,
  drawColumn,
  drawLine,
  drawPath,
  drawProfile,
  drawRect,
  drawRod,
  drawScrew,
  drawText,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

const PLATE_WIDTHS = {1: 108, 2: 184};

const drawPlate = (gangCount, finish) => {
  const width = PLATE_WIDTHS[gangCount];
  return [
    drawBlock(100 - width / 2, 46, width, 108, 9, finish),
    repeatShapes(
      2,
      width - 24,
      0,
      drawScrew(
        112 - width / 2,
        100,
        3.6,
        finish === 'black' ? 'slate' : 'steel',
      ),
    ),
  ];
};

const getInsertColour = finish =>
  ({white: 'pale', steel: 'white', black: 'slate'})[finish];

const drawRocker = (x, y, width, height, colour) => [
  drawRect(x - width / 2, y, width, height, 2.5, colour),
  drawPath(
    `M${x - width / 2} ${y + height * 0.6}h${width}v${height * 0.4 - 2.5}q0 2.5 -2.5 2.500h${5 - width}q-2.5 0 -2.5 -2.500z`,
    colour,
    'shade',
  ),
];

const drawSocketSwitch = (x, finish) => [
  drawRocker(x, 58, 16, 27, getInsertColour(finish)),
  drawRect(x - 4.5, 61, 9, 3.5, 1, 'red'),
];

const drawApertures = x => [
  drawRect(x - 3, 90, 6, 14, 1, 'ink'),
  repeatShapes(2, 28, 0, drawRect(x - 20.5, 120, 13, 6.5, 1, 'ink')),
];

export const drawSocket = (gangCount, finish) => [
  drawPlate(gangCount, finish),
  gangCount === '1'
    ? [drawApertures(96), drawSocketSwitch(124, finish)]
    : [
        repeatShapes(2, 88, 0, drawApertures(56)),
        repeatShapes(2, 24, 0, drawSocketSwitch(88, finish)),
      ],
];

export const drawUsbSocket = (gangCount, finish) => [
  drawSocket(gangCount, finish),
  transformShapes(gangCount === '1' ? 'translate(-22 -44)' : 'translate(0 0)', [
    drawRect(91, 103, 18, 8, 1, 'ink'),
    drawLine('M94 106h12', 'blue', 2.4),
    drawRect(93.5, 118, 13, 5.5, 2.7, 'ink'),
  ]),
];

export const drawLightSwitch = (rockerCount, finish) => {
  const width = rockerCount === '1' ? 26 : 19;
  return [
    drawPlate(1, finish),
    repeatShapes(
      Number(rockerCount),
      width + 3,
      0,
      drawRocker(
        100 - ((rockerCount - 1) * (width + 3)) / 2,
        79,
        width,
        42,
        getInsertColour(finish),
      ),
    ),
  ];
};

export const drawDimmer = (knobCount, finish) => {
  const radius = knobCount === '1' ? 19 : 14;
  const x = 100 - (knobCount - 1) * 17;
  return [
    drawPlate(1, finish),
    repeatShapes(Number(knobCount), 34, 0, [
      drawCircle(x, 103, radius, getInsertColour(finish), 'shade'),
      drawCircle(x, 98, radius, getInsertColour(finish)),
      drawLine(`M${x} ${102 - radius}v6`, 'grey', 2),
    ]),
  ];
};

export const drawFusedUnit = (type, finish) => {
  const carrierX = type === 'unswitched' ? 100 : 116;
  return [
    drawPlate(1, finish),
    drawRect(carrierX - 11, 80, 22, 42, 2.5, getInsertColour(finish)),
    drawText(carrierX, 96, 6.5, 'FUSE', finish === 'black' ? 'pale' : 'slate'),
    drawScrew(carrierX, 112, 3.4),
    type === 'unswitched'
      ? []
      : [
          drawRocker(84, 80, 22, 42, getInsertColour(finish)),
          drawRect(79, 84, 10, 3.5, 1, 'red'),
        ],
    type === 'neon' ? drawRect(90, 61, 20, 7, 2, 'red') : [],
  ];
};

export const drawControlSwitch = rockerColour => [
  drawPlate(1, 'white'),
  drawRocker(100, 80, 36, 46, rockerColour),
  drawRect(90, 60, 20, 7, 2, 'orange'),
];

export const drawBlankPlate = gangCount => drawPlate(gangCount, 'white');

export const drawDataOutlet = portCount => [
  drawPlate(1, 'white'),
  repeatShapes(
    Number(portCount),
    32,
    0,
    transformShapes(`translate(${(1 - portCount) * 16} 0)`, [
      drawRect(84, 69, 32, 62, 2, 'pale'),
      drawRect(89, 76, 22, 10, 1, 'white'),
      drawPath('M90 100h20v14h-5v4h-10v-4h-5z', 'ink'),
      repeatShapes(6, 2.8, 0, drawLine('M93 102v4', 'brass')),
    ]),
  ),
];

export const drawPullSwitch = () => [
  drawLine('M100 70V150', 'grey', 2.4),
  drawProfile('M96 138h8l7 36q-11 7 -22 0z', 'white'),
  drawColumn(93, 104, 14, 12, 4, 'white'),
  drawColumn(88, 60, 24, 20, 5, 'white'),
  drawProfile('M44 30h112l-6 26q-4 14 -50 14t-50 -14z', 'white'),
  drawColumn(38, 20, 124, 12, 4, 'white'),
  drawRect(68, 46, 16, 7, 3, 'red'),
];

export const drawWeatherproofSocket = gangCount => {
  const width = PLATE_WIDTHS[gangCount] + 6;
  const left = 100 - width / 2;
  return [
    drawBlock(left, 34, width, 132, 16, 'slate', 8),
    drawRect(left + 7, 44, width - 14, 112, 11, 'grey'),
    transformShapes(
      'translate(18 16) scale(0.82)',
      drawSocket(gangCount, 'steel'),
    ),
    repeatShapes(2, width - 62, 0, drawRod(left + 18, 28, 26, 13, 4, 'black')),
    drawBlock(82, 150, 36, 17, 5, 'black', 4),
  ];
};

export const drawBackBox = (gangCount, type) => {
  const width = PLATE_WIDTHS[gangCount];
  const left = 100 - width / 2;
  const [rim, interior] =
    type === 'metal' ? ['steel', 'steel'] : ['white', 'pale'];
  const knockoutCount = gangCount === '1' ? 1 : 3;
  const lugColour = {metal: 'pale', dryLining: 'yellow', surface: 'white'}[
    type
  ];
  return [
    drawBlock(left, 46, width, 108, type === 'metal' ? 4 : 8, rim),
    drawPath(
      `M${left + 6} 52h${width - 12}v96h${12 - width}z`,
      interior,
      'shade',
    ),
    drawPath(
      `M${left + 6} 52h${width - 12}l-13 17h${38 - width}z`,
      interior,
      'outline',
    ),
    drawPath(
      `M${left + 6} 148h${width - 12}l-13 -10h${38 - width}z`,
      interior,
      'highlight',
    ),
    drawRect(left + 19, 69, width - 38, 69, 0, interior),
    repeatShapes(
      knockoutCount,
      42,
      0,
      drawCircle(121 - knockoutCount * 21, 102, 14, interior, 'highlight'),
    ),
    [0, 180].map(degrees =>
      rotateShapes(degrees, [
        drawRect(left + 4, 90, 18, 20, 5, lugColour),
        drawCircle(left + 13, 100, 3.4, 'slate'),
      ]),
    ),
    type === 'metal'
      ? [
          drawRect(left + width - 38, 122, 15, 13, 2, 'brass'),
          drawScrew(left + width - 30.5, 128.5, 4, 'brass'),
        ]
      : [],
  ];
};
