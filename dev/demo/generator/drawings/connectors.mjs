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
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

export const drawLeverConnector = wayCount => {
  const count = Number(wayCount);
  return rotateShapes(-14, [
    repeatShapes(count, 36, 0, drawWire('M34 140v38', 'brown', 13)),
    drawBlock(10, 36, count * 36 + 12, 96, 10, 'glass', 16),
    drawRect(18, 44, count * 36 - 4, 14, 3, 'steel'),
    repeatShapes(count, 36, 0, [
      drawBlock(20, 62, 28, 58, 5, 'orange', 7),
      repeatShapes(3, 0, 6, drawLine('M27 100h14', 'orange', 2, 'highlight')),
    ]),
  ]);
};

export const drawConnectorStrip = () =>
  rotateShapes(-28, [
    drawRect(6, 90, 186, 20, 2, 'pale'),
    repeatShapes(6, 33, 0, [
      drawBlock(4, 64, 26, 70, 7, 'white', 7),
      repeatShapes(2, 0, 38, [
        drawCircle(17, 80, 10, 'pale', 'shade'),
        drawScrew(17, 80, 7, 'brass'),
      ]),
    ]),
  ]);

export const drawServiceBlock = () => [
  drawBlock(20, 48, 160, 78, 10, 'black', 32),
  drawRect(32, 58, 136, 58, 6, 'slate'),
  drawRect(38, 70, 124, 34, 3, 'brass'),
  repeatShapes(5, 24, 0, [drawScrew(52, 87, 9), drawCircle(52, 142, 9, 'ink')]),
];

export const drawFerrules = () =>
  rotateShapes(
    28,
    ['red', 'black', 'blue', 'grey'].map((colour, index) =>
      transformShapes(`translate(${index * 40} ${(index % 2) * 16})`, [
        drawColumn(33, 30, 14, 70, 2, 'steel'),
        drawProfile('M32 92h16l7 12v50q-15 6 -30 0v-50z', colour),
      ]),
    ),
  );

export const drawJunctionBox = () => [
  drawRod(-4, 94, 208, 22, 5, 'grey'),
  drawCircle(100, 108, 74, 'white', 'shade'),
  drawCircle(100, 100, 74, 'white'),
  drawCircle(100, 100, 63, 'pale'),
  [0, 120, 240].map(degrees =>
    rotateShapes(degrees, [
      drawRect(85, 50, 30, 30, 6, 'white'),
      drawRect(89, 54, 22, 22, 4, 'brass'),
      drawScrew(100, 65, 7.5, 'brass'),
    ]),
  ),
  drawCircle(100, 100, 10, 'white'),
  drawCircle(100, 100, 4, 'slate'),
];

export const drawWeatherproofBox = colour => [
  [0, 90, 180, 270].map(degrees =>
    rotateShapes(
      degrees,
      repeatShapes(2, 48, 0, drawColumn(59, 20, 34, 18, 5, 'slate')),
    ),
  ),
  drawBlock(30, 30, 140, 134, 22, colour, 8),
  drawRect(56, 54, 88, 86, 12, colour),
  repeatShapes(2, 0, 102, repeatShapes(2, 108, 0, drawScrew(46, 46, 6.5))),
  drawText(100, 104, 20, 'IP66', 'pale'),
];

export const drawGland = colour =>
  rotateShapes(-32, [
    drawRod(-12, 85, 60, 30, 4, colour === 'brass' ? 'black' : 'grey'),
    drawRod(132, 76, 50, 48, 3, colour),
    repeatShapes(7, 5.5, 0, drawLine('M144 123l2 -46', colour, 1.5, 'outline')),
    drawRod(26, 72, 40, 56, 16, colour),
    drawRod(80, 73, 40, 54, 2, colour),
    repeatShapes(2, 62, 0, [
      drawRod(48, 63, 36, 74, 5, colour),
      drawLine('M48 82h36M48 118h36', colour, 1.2, 'outline'),
    ]),
  ]);

export const drawEarthClamp = () => [
  drawRod(0, 112, 200, 48, 4, 'copper'),
  drawWire('M100 68c20 -44 54 -44 84 -40', 'earth', 9),
  drawRod(87, 100, 26, 65, 4, 'steel'),
  drawColumn(95, 50, 10, 40, 1, 'steel'),
  drawColumn(88, 44, 24, 10, 3, 'steel'),
  drawBlock(78, 70, 44, 30, 4, 'brass'),
  drawScrew(100, 85, 8, 'brass'),
  transformShapes('rotate(-10 70 80)', [
    drawRect(6, 62, 72, 34, 4, 'white'),
    drawText(42, 77, 10, 'SAFETY', 'red'),
    drawText(42, 88, 7, 'DO NOT REMOVE', 'red'),
  ]),
];

export const drawEarthRod = () =>
  rotateShapes(38, [
    drawProfile('M92 -10h16v200l-8 22l-8 -22z', 'copper'),
    drawWire('M86 36c-40 10 -36 50 -34 80', 'earth', 8),
    drawRod(112, 27, 28, 10, 1, 'steel'),
    drawRod(136, 21, 9, 22, 2, 'steel'),
    drawColumn(79, 16, 42, 32, 9, 'brass'),
  ]);

export const drawEarthTag = () =>
  rotateShapes(
    -35,
    drawPath(
      'M104 82a48 48 0 1 0 0 36h66a18 18 0 0 0 0 -36zM26 100a34 34 0 1 0 68 0a34 34 0 1 0 -68 0zM160 100a8 8 0 1 0 16 0a8 8 0 1 0 -16 0z',
      'brass',
    ),
  );
