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
  drawScrew,
  drawText,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

export const drawAlarm = () => [
  drawCircle(100, 107, 82, 'white', 'shade'),
  drawCircle(100, 100, 82, 'white'),
  drawCircle(100, 100, 68, 'pale'),
  Array.from({length: 24}, (_, index) =>
    rotateShapes(index * 15, drawLine('M100 38v10', 'slate', 4)),
  ),
  drawCircle(100, 103, 45, 'white', 'shade'),
  drawCircle(100, 99, 45, 'white'),
  drawCircle(100, 99, 21, 'pale'),
  drawText(100, 103, 10, 'TEST', 'slate'),
  drawCircle(91, 131, 3.4, 'green'),
  drawCircle(109, 131, 3.4, 'red'),
];

export const drawCallPoint = () => [
  drawBlock(26, 24, 148, 146, 10, 'red', 8),
  drawText(100, 62, 26, 'FIRE', 'white'),
  drawRect(42, 78, 116, 66, 4, 'white'),
  drawCircle(100, 111, 10, 'ink'),
  drawLine('M54 111h26m-9 -9l10 9l-10 9M146 111h-26m9 -9l-10 9l10 9', 'ink', 4),
  drawCircle(100, 157, 4, 'ink'),
];

export const drawMotionSensor = () => [
  drawBlock(58, 16, 84, 70, 12, 'white'),
  drawColumn(86, 56, 28, 44, 8, 'pale'),
  repeatShapes(2, 40, 0, drawColumn(71, 164, 18, 14, 3, 'slate')),
  drawColumn(44, 88, 112, 80, 24, 'white'),
  drawColumn(54, 112, 92, 44, 16, 'glass'),
  repeatShapes(5, 14, 0, drawLine('M72 114v40', 'glass', 1, 'outline')),
  drawCircle(100, 100, 3, 'red'),
];

export const drawFan = () => [
  drawBlock(20, 18, 160, 158, 16, 'white', 8),
  drawCircle(100, 97, 64, 'pale'),
  drawCircle(100, 97, 58, 'slate'),
  transformShapes(
    'translate(0 -3)',
    [0, 72, 144, 216, 288].map(degrees =>
      rotateShapes(
        degrees,
        drawPath(
          'M100 100c-26 -16 -26 -46 -6 -54q22 -2 32 8q-20 16 -26 46z',
          'steel',
        ),
      ),
    ),
  ),
  [30, 44].map(radius =>
    drawLine(
      `M${100 - radius} 97a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`,
      'white',
      4,
    ),
  ),
  drawLine('M41 97h118M100 38v118', 'white', 4),
  drawCircle(100, 97, 17, 'white'),
  drawCircle(162, 160, 3, 'orange'),
];

export const drawPanelHeater = () => [
  drawBlock(6, 40, 188, 118, 10, 'white', 7),
  repeatShapes(4, 0, 9, drawLine('M22 56h112', 'slate', 3.4)),
  drawRect(148, 52, 34, 22, 3, 'ink'),
  drawText(165, 68, 13, '21°', 'orange'),
  repeatShapes(3, 12, 0, drawCircle(153, 83, 3.4, 'pale')),
  drawText(100, 146, 8, 'AERWOLD', 'grey'),
];

export const drawImmersionHeater = () =>
  rotateShapes(-38, [
    drawWire('M60 84h130a16 16 0 0 1 0 32h-130', 'steel', 8),
    drawRod(60, 96, 104, 8, 4, 'copper'),
    drawRod(50, 70, 20, 60, 2, 'brass'),
    repeatShapes(3, 5, 0, drawLine('M59 71v58', 'brass', 1.2, 'outline')),
    drawRod(-2, 66, 46, 68, 12, 'black'),
    drawRod(40, 60, 14, 80, 3, 'brass'),
  ]);

export const drawIndustrialPlug = colour =>
  rotateShapes(-32, [
    drawRod(-12, 90, 40, 20, 3, 'black'),
    drawRod(12, 78, 30, 44, 8, 'pale'),
    drawRod(36, 70, 80, 60, 14, 'pale'),
    repeatShapes(4, 11, 0, drawLine('M56 80v40', 'pale', 3, 'outline')),
    drawRod(116, 68, 62, 64, 3, colour),
    drawRod(106, 61, 18, 78, 5, colour),
    drawEllipse(177, 100, 16, 32, colour, 'highlight'),
    drawEllipse(177, 100, 12, 27, 'ink'),
    [
      [168, 85],
      [174, 97],
      [168, 109],
    ].map(([x, y]) => drawRod(x, y, 14, 6, 3, 'brass')),
  ]);

export const drawIndustrialSocket = colour => [
  drawBlock(42, 50, 116, 126, 14, 'pale', 8),
  drawEllipse(100, 42, 50, 26, colour, 'shade'),
  drawEllipse(100, 40, 39, 17, colour),
  drawRod(78, 60, 44, 13, 4, colour),
  drawCircle(100, 123, 49, colour, 'shade'),
  drawCircle(100, 118, 49, colour),
  drawCircle(100, 118, 39, 'ink'),
  drawCircle(100, 118, 33, 'pale'),
  drawCircle(100, 137, 7.5, 'ink'),
  // Red is the 400 V connector, which has three phases and a neutral.
  (colour === 'red' ? [72, 144, 216, 288] : [120, 240]).map(degrees =>
    transformShapes(
      `rotate(${degrees} 100 118)`,
      drawCircle(100, 137, 6, 'ink'),
    ),
  ),
];

export const drawRotaryIsolator = () => [
  drawBlock(38, 14, 124, 166, 12, 'pale', 8),
  repeatShapes(2, 0, 142, repeatShapes(2, 100, 0, drawScrew(50, 26, 5))),
  drawBlock(52, 48, 96, 96, 10, 'yellow', 4),
  drawText(100, 61, 9, 'ON'),
  drawCircle(100, 103, 35, 'red', 'shade'),
  drawCircle(100, 100, 35, 'red'),
  drawColumn(90, 64, 20, 76, 8, 'red'),
  drawLine('M100 71v12', 'white', 3),
];

export const drawChargePoint = () => [
  drawWire('M80 140c-4 62 84 66 82 -14', 'black', 8),
  drawBlock(34, 8, 94, 134, 28, 'white', 6),
  drawRect(45, 19, 72, 112, 20, 'black'),
  drawCircle(81, 62, 24, 'green', 'highlight'),
  drawCircle(81, 62, 20, 'ink'),
  drawPath('M84 48l-12 17h8l-2 12l12 -18h-8z', 'white'),
  drawText(81, 114, 9, 'VOLTMERE', 'steel'),
  drawColumn(149, 50, 26, 22, 5, 'black'),
  drawProfile('M145 68h34v20l-9 44h-16l-9 -44z', 'white'),
];
