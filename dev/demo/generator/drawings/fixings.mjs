import {
  drawColumn,
  drawEllipse,
  drawLine,
  drawPath,
  drawProfile,
  drawRect,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

export const drawCableClips = colour =>
  [
    [0, 0, -12],
    [84, 18, 10],
    [26, 84, 4],
  ].map(([x, y, degrees]) =>
    transformShapes(`translate(${x} ${y}) rotate(${degrees} 50 60)`, [
      drawProfile('M70 16h6v78l-3 10l-3 -10z', 'steel'),
      drawColumn(65, 13, 16, 5, 2, 'steel'),
      drawPath('M12 84v-28q0 -12 12 -12h56q5 0 5 5v35h-24v-24h-38v24z', colour),
      drawLine('M24 50h52', colour, 2.5, 'highlight'),
    ]),
  );

export const drawCableTies = colour =>
  [-12, 6, 24, 42].map(degrees =>
    transformShapes(`rotate(${degrees} 70 190)`, [
      drawPath('M65 30h10v150l-3 16h-4l-3 -16z', colour),
      repeatShapes(16, 0, 6, drawLine('M67.5 46h5', 'grey')),
      drawRect(60, 12, 20, 21, 4, colour),
      drawRect(65, 19, 10, 6, 1, 'grey'),
    ]),
  );

export const drawScrews = () =>
  rotateShapes(
    32,
    repeatShapes(3, 50, 6, [
      drawProfile('M43 40h14v104l-7 26l-7 -26z', 'steel'),
      repeatShapes(9, 0, 10, drawWire('M40 72l20 -6', 'steel', 2.2)),
      drawProfile('M30 26h40l-13 18h-14z', 'steel'),
      drawEllipse(50, 26, 20, 7, 'steel', 'highlight'),
      drawLine('M42 26h16M50 23v6', 'slate', 2.4),
    ]),
  );

export const drawWallPlugs = colour =>
  rotateShapes(
    32,
    repeatShapes(3, 48, 6, [
      repeatShapes(
        5,
        0,
        15,
        drawPath('M35 72l5 13h24l5 -13z', colour, 'shade'),
      ),
      drawProfile('M39 32h26v104l-6 28h-14l-6 -28z', colour),
      drawLine('M52 84v78', colour, 2.5, 'outline'),
      drawEllipse(52, 32, 17, 7, colour, 'highlight'),
      drawEllipse(52, 32, 8, 3, 'ink'),
    ]),
  );

export const drawGrommets = () =>
  [
    [58, 62],
    [144, 78],
    [90, 140],
  ].map(([x, y]) => [
    drawWire(
      `M${x - 32} ${y + 7}a32 28 0 1 0 64 0a32 28 0 1 0 -64 0`,
      'ink',
      14,
    ),
    drawWire(`M${x - 32} ${y}a32 28 0 1 0 64 0a32 28 0 1 0 -64 0`, 'black', 14),
  ]);

export const drawTape = colour => [
  drawProfile('M20 78v44a80 42 0 0 0 160 0v-44z', colour),
  colour === 'earth'
    ? drawPath('M20 92a80 42 0 0 0 160 0v16a80 42 0 0 1 -160 0z', 'yellow')
    : [],
  drawEllipse(100, 78, 80, 42, colour, 'highlight'),
  drawEllipse(100, 78, 66, 34, colour),
  drawEllipse(100, 78, 48, 24, 'wood', 'highlight'),
  drawEllipse(100, 78, 43, 20.5, 'wood', 'shade'),
];
