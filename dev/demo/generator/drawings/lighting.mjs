import {
  drawBlock,
  drawCircle,
  drawColumn,
  drawEllipse,
  drawLine,
  drawPath,
  drawProfile,
  drawRect,
  drawRod,
  drawText,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

export const drawDownlight = finish => [
  ['', 'translate(200 0) scale(-1 1)'].map(transform =>
    transformShapes(transform, [
      drawWire('M58 112L14 66l9 -9l38 42', 'steel', 3),
      drawWire('M12 68l13 -13', 'orange', 7),
    ]),
  ),
  drawWire('M100 48q2 -26 34 -22', 'white', 6),
  drawProfile('M56 56q0 -14 44 -14t44 14v70h-88z', 'black'),
  repeatShapes(7, 11.5, 0, drawLine('M65.5 60v26', 'ink', 2.4)),
  drawEllipse(100, 128, 80, 34, finish, 'shade'),
  drawEllipse(100, 133, 80, 34, finish),
  drawEllipse(100, 134, 54, 22, 'pale', 'shade'),
  drawEllipse(100, 136, 46, 18, 'glow'),
  drawEllipse(100, 137, 24, 9, 'glow', 'highlight'),
];

export const drawSpotLamp = () =>
  rotateShapes(-24, [
    repeatShapes(2, 26, 0, [
      drawColumn(84, 150, 6, 22, 1, 'steel'),
      drawColumn(81, 168, 12, 9, 2, 'steel'),
    ]),
    drawProfile(
      'M36 56c0 38 26 52 36 66v28q0 7 7 7h42q7 0 7 -7v-28c10 -14 36 -28 36 -66z',
      'white',
    ),
    drawText(100, 142, 11, 'GU10', 'slate'),
    drawEllipse(100, 56, 64, 27, 'white'),
    drawEllipse(100, 56, 51, 20, 'glow'),
    drawEllipse(100, 56, 24, 9, 'glow', 'highlight'),
  ]);

export const drawBulb = cap => [
  drawColumn(91, 176, 18, 12, 5, 'black'),
  cap === 'B22' ? drawRod(73, 166, 54, 5, 2, 'steel') : [],
  drawColumn(79, 146, 42, 36, 5, 'steel'),
  cap === 'B22'
    ? []
    : repeatShapes(3, 0, 9, drawWire('M79 159l42 -4', 'steel', 4)),
  drawPath('M54 98a55 55 0 1 1 92 0z', 'glow', 'highlight'),
  drawLine('M64 58a38 38 0 0 1 26 -28', 'white', 6),
  drawProfile(
    'M54 98h92c-10 16 -20 26 -22 52h-48c-2 -26 -12 -36 -22 -52z',
    'white',
  ),
];

export const drawBatten = body =>
  rotateShapes(-36, [
    drawRod(-18, 78, 236, 22, 4, body),
    drawRod(-12, 92, 224, 28, 9, 'glow'),
    repeatShapes(2, 224, 0, drawRod(-19, 78, 14, 43, 6, body)),
    body === 'grey'
      ? repeatShapes(4, 50, 0, drawRect(21, 84, 8, 18, 2, 'steel'))
      : [],
  ]);

export const drawPanel = () => [
  drawPath('M8 140v8h184v-8z', 'white', 'shade'),
  drawPath('M40 44h120l32 96h-184z', 'white'),
  drawPath('M46 51h108l26 81h-160z', 'glow', 'highlight'),
  drawLine('M66 62l-14 34M82 62l-22 54', 'white', 4),
];

export const drawFloodlight = sensor => [
  drawWire('M18 90V26q0 -8 8 -8h148q8 0 8 8v64', 'slate', 6),
  sensor === 'PIR'
    ? [
        drawColumn(92, 140, 16, 20, 2, 'black'),
        drawBlock(72, 154, 56, 34, 9, 'black', 3),
        drawColumn(80, 163, 40, 21, 8, 'pale'),
      ]
    : [],
  drawRod(12, 82, 176, 14, 3, 'black'),
  drawBlock(25, 34, 150, 108, 9, 'black'),
  drawRect(37, 46, 126, 84, 4, 'steel'),
  drawPath('M39 48l16 14h90l16 -14z', 'steel', 'shade'),
  drawRect(55, 62, 90, 54, 2, 'white'),
  repeatShapes(
    4,
    0,
    12,
    repeatShapes(7, 12, 0, drawRect(60.5, 67.5, 7, 7, 1, 'yellow')),
  ),
];

export const drawBulkhead = () => [
  drawCircle(100, 106, 80, 'white', 'shade'),
  drawCircle(100, 100, 80, 'white'),
  drawCircle(100, 100, 66, 'glow', 'highlight'),
  drawLine('M50 90a52 52 0 0 1 40 -40', 'white', 7),
];

export const drawExitSign = () => [
  drawBlock(6, 50, 188, 98, 8, 'white', 7),
  drawRect(16, 60, 168, 78, 3, 'green'),
  drawText(78, 113, 40, 'EXIT', 'white'),
  drawLine('M134 99h36m-15 -16l16 16l-16 16', 'white', 8),
];

export const drawLampholder = () => [
  drawProfile('M72 112h56l12 52q-40 14 -80 0z', 'white'),
  drawColumn(76, 70, 48, 36, 3, 'white'),
  drawColumn(69, 101, 62, 13, 4, 'white'),
  drawProfile('M40 44h120l-5 18q-6 14 -55 14t-55 -14z', 'white'),
  drawColumn(36, 36, 128, 10, 4, 'white'),
  repeatShapes(3, 20, 0, drawLine('M80 128v18', 'steel', 4)),
];

export const drawPendant = () => [
  drawWire('M100 40v70', 'white', 6),
  drawProfile('M48 12h104v12q-4 20 -52 20t-52 -20z', 'white'),
  drawProfile('M79 148h42l9 38q-30 10 -60 0z', 'white'),
  drawProfile('M93 102h14q14 10 14 40h-42q0 -30 14 -40z', 'white'),
  drawColumn(75, 140, 50, 10, 3, 'white'),
  repeatShapes(3, 14, 0, drawLine('M86 161v13', 'steel', 3)),
];
