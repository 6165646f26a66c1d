import {
  drawBlock,
  drawCircle,
  drawColumn,
  drawLine,
  drawPath,
  drawProfile,
  drawRect,
  drawText,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

export const drawVoltageTester = () => [
  drawWire('M74 160c0 44 72 44 68 -16', 'black', 5),
  repeatShapes(2, 68, 0, drawColumn(72, 0, 4, 20, 2, 'steel')),
  drawColumn(68, 14, 12, 32, 3, 'red'),
  drawColumn(136, 14, 12, 40, 3, 'black'),
  drawColumn(130, 52, 24, 96, 9, 'red'),
  drawColumn(124, 50, 36, 8, 3, 'black'),
  drawBlock(48, 42, 52, 118, 15, 'red', 4),
  drawRect(56, 53, 36, 74, 6, 'ink'),
  ['690', '400', '230', '50', '12'].map((label, index) => [
    drawCircle(65, 64 + index * 13, 3, index < 2 ? 'slate' : 'yellow'),
    drawText(80, 67 + index * 13, 8, label, 'white'),
  ]),
  drawCircle(74, 143, 8, 'black'),
];

export const drawMultimeter = () => [
  drawBlock(46, 8, 108, 176, 18, 'yellow', 6),
  drawRect(55, 17, 90, 158, 11, 'black'),
  drawRect(63, 26, 74, 40, 4, 'glass'),
  drawText(100, 55, 23, '230.4'),
  repeatShapes(4, 19, 0, drawRect(64, 73, 15, 7, 3, 'grey')),
  drawCircle(100, 116, 27, 'slate'),
  drawCircle(100, 116, 21, 'ink'),
  drawLine('M89 129l22 -26', 'grey', 7),
  ['red', 'slate', 'red'].map((colour, index) => [
    drawCircle(75 + index * 25, 160, 7.5, colour),
    drawCircle(75 + index * 25, 160, 3.4, 'ink'),
  ]),
];

export const drawScrewdriver = () =>
  rotateShapes(42, [
    drawProfile('M96 20v-18l3 -14h2l3 14v18z', 'steel'),
    drawColumn(94, 10, 12, 100, 3, 'red'),
    drawProfile(
      'M82 106h36q2 10 -5 18q10 30 7 68q-2 18 -20 18t-20 -18q-3 -38 7 -68q-7 -8 -5 -18z',
      'red',
    ),
    drawColumn(91, 134, 18, 60, 9, 'yellow'),
  ]);

export const drawPliers = () =>
  rotateShapes(36, [
    ['', 'translate(200 0) scale(-1 1)'].map(transform =>
      transformShapes(transform, [
        drawPath('M100 4q-16 6 -22 44q0 14 6 24l-10 26l14 4l12 -24z', 'steel'),
        drawWire('M80 100c-16 34 -16 62 -10 90', 'red', 16),
        drawLine('M72 122c-6 22 -6 40 -3 58', 'yellow', 5),
        drawWire('M68 94l22 8', 'red', 7),
      ]),
    ),
    drawCircle(100, 60, 15, 'steel', 'highlight'),
    drawCircle(100, 60, 6, 'slate'),
  ]);

export const drawPadlock = () => [
  drawWire('M72 96V48a28 28 0 0 1 56 0v48', 'steel', 11),
  drawBlock(52, 86, 96, 94, 12, 'red', 7),
  drawRect(63, 104, 74, 58, 4, 'white'),
  drawText(100, 127, 15, 'DANGER', 'red'),
  drawText(100, 146, 10, 'LOCKED OFF'),
];
