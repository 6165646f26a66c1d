import {
  drawBlock,
  drawCircle,
  drawColumn,
  drawEllipse,
  drawLine,
  drawPath,
  drawRod,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

const drawTube = (x, y, length, diameter, colour) => [
  drawRod(x, y - diameter / 2, length, diameter, 4, colour),
  drawEllipse(
    x + length - 2,
    y,
    diameter / 4,
    diameter / 2,
    colour,
    'highlight',
  ),
  drawEllipse(x + length - 2, y, diameter / 4 - 2.5, diameter / 2 - 4, 'ink'),
];

// Path segment for an edge that runs along a length, receding to the upper right.
const RECEDING_EDGE = 'l120 -84';

export const drawConduit = colour =>
  rotateShapes(-38, [
    drawTube(0, 68, 180, 30, colour),
    drawTube(14, 100, 190, 30, colour),
    drawTube(0, 132, 180, 30, colour),
  ]);

export const drawCoupler = colour =>
  rotateShapes(-30, [
    drawTube(34, 100, 132, 68, colour),
    drawRod(88, 63, 12, 74, 4, colour),
  ]);

export const drawSaddle = colour => [
  drawBlock(14, 128, 172, 12, 5, colour, 8),
  repeatShapes(2, 132, 0, drawColumn(24, 108, 20, 12, 4, 'steel')),
  drawPath(
    'M18 128v-10h36v-22a46 46 0 0 1 92 0v22h36v10h-48v-32a34 34 0 0 0 -68 0v32z',
    colour,
  ),
  drawLine('M63 82a40 40 0 0 1 34 -26', colour, 3, 'highlight'),
];

export const drawConduitBox = (spoutCount, colour) => [
  [0, 180, 270, 90]
    .slice(0, Number(spoutCount))
    .map(degrees =>
      rotateShapes(degrees, [
        drawRod(6, 81, 50, 38, 3, colour),
        drawRod(4, 78, 10, 44, 3, colour),
      ]),
    ),
  drawCircle(100, 105, 56, colour, 'shade'),
  drawCircle(100, 100, 56, colour, 'highlight'),
  drawCircle(100, 100, 47, colour, 'outline'),
  drawCircle(100, 104, 42, colour, 'shade'),
  [45, 225].map(degrees =>
    rotateShapes(degrees, [
      drawCircle(100, 58, 10, colour),
      drawCircle(100, 58, 4, 'brass'),
    ]),
  ),
  drawCircle(100, 104, 13, colour, 'highlight'),
];

export const drawFlexibleConduit = colour => [
  Array.from({length: 30}, (_, index) =>
    rotateShapes(index * 10 - 100, drawColumn(95, 14, 13, 38, 5, colour)),
  ),
  rotateShapes(195, [
    drawEllipse(102, 33, 8, 19, colour, 'highlight'),
    drawEllipse(102, 33, 5, 14, 'ink'),
  ]),
];

/** Draws an open U-section of the given end `width` and `height`, its end at the lower left. */
const drawSection = (width, height, colour) => [
  drawPath(`M10 170${RECEDING_EDGE}h${width}l-120 84z`, colour, 'shade'),
  drawPath(`M10 170v${-height}${RECEDING_EDGE}v${height}z`, colour, 'outline'),
];

const drawNearWall = (width, height, colour) => [
  drawPath(`M${10 + width} 170v${-height}${RECEDING_EDGE}v${height}z`, colour),
  drawWire(`M10 ${170 - height}V170h${width}v${-height}`, colour, 3),
  repeatShapes(
    2,
    width,
    0,
    drawWire(`M10 ${170 - height}${RECEDING_EDGE}`, colour, 3),
  ),
];

export const drawTrunking = colour => [
  drawSection(56, 38, colour),
  drawNearWall(56, 38, colour),
  drawPath('M38 108l92 -64h60l-92 64z', colour, 'highlight'),
  drawPath('M38 108h60l92 -64v6l-92 64h-60z', colour),
];

export const drawChannel = () => [
  drawPath(`M10 118${RECEDING_EDGE}h52l-120 84z`, 'steel', 'highlight'),
  drawPath(`M62 170v-52${RECEDING_EDGE}v52z`, 'steel'),
  drawPath('M10 118h52v52l-52 -10z', 'slate'),
  drawPath('M10 170v-10l14 -10h38v20z', 'steel', 'shade'),
  drawWire('M22 160v10h-12v-52h52v52h-12v-10', 'steel', 4),
  repeatShapes(
    4,
    28,
    -19.6,
    drawPath('M38 111l13 -9q12 -4 14 0l-13 9q-12 4 -14 0z', 'slate'),
  ),
];

export const drawTray = () =>
  transformShapes('translate(-18 0)', [
    drawSection(100, 18, 'steel'),
    repeatShapes(
      5,
      22,
      -15.4,
      repeatShapes(4, 19, 0, drawLine('M34 163l9 -6.3', 'slate', 4)),
    ),
    drawNearWall(100, 18, 'steel'),
  ]);

export const drawSpringNut = () => [
  repeatShapes(
    5,
    0,
    16,
    drawWire('M72 98c-8 20 64 22 56 4c-4 -10 -50 -4 -56 12', 'steel', 3.4),
  ),
  drawPath('M26 72v20h116l32 -36v-20z', 'steel', 'shade'),
  drawPath('M58 36h116l-32 36h-116z', 'steel', 'highlight'),
  drawEllipse(100, 54, 20, 10, 'slate'),
  repeatShapes(2, 84, 0, drawLine('M70 41l-24 26', 'steel', 4, 'outline')),
];

export const drawThreadedRod = () =>
  rotateShapes(-40, [
    drawRod(-10, 89, 220, 22, 3, 'steel'),
    repeatShapes(36, 6, 0, drawLine('M-7 110l3 -20', 'steel', 1.6, 'outline')),
    drawRod(130, 77, 22, 46, 4, 'steel'),
    drawRod(123, 70, 6, 60, 2, 'steel'),
  ]);
