import {
  drawBlock,
  drawCircle,
  drawColumn,
  drawLine,
  drawPath,
  drawRect,
  drawRod,
  drawScrew,
  drawText,
  drawWire,
  repeatShapes,
  rotateShapes,
} from './shapes.mjs';

const MODULE_WIDTH = 46;

/** Draws a DIN rail housing `moduleCount` wide, starting at x = 0. */
const drawHousing = moduleCount => [
  drawBlock(0, 16, moduleCount * MODULE_WIDTH, 164, 4, 'pale', 4),
  repeatShapes(
    moduleCount,
    MODULE_WIDTH,
    0,
    repeatShapes(2, 0, 132, [
      drawCircle(23, 32, 9, 'slate'),
      drawScrew(23, 32, 6.5),
    ]),
  ),
  drawBlock(0, 50, moduleCount * MODULE_WIDTH, 94, 3, 'white', 4),
  drawLine(`M5 57h${moduleCount * MODULE_WIDTH - 10}`, 'navy', 3),
];

const drawToggles = (moduleCount, colour) => [
  repeatShapes(
    moduleCount,
    MODULE_WIDTH,
    0,
    drawRect(11, 92, 24, 32, 3, 'ink'),
  ),
  drawBlock(7, 94, moduleCount * MODULE_WIDTH - 14, 11, 3, colour, 5),
];

const drawRating = label => drawText(23, 81, label.length > 3 ? 15 : 18, label);

export const drawMcb = (moduleCount, label) => [
  drawHousing(Number(moduleCount)),
  drawRating(label),
  drawToggles(Number(moduleCount), 'slate'),
  drawText(23, 137, 8, 'MCB', 'slate'),
];

export const drawRcbo = (moduleCount, label) => [
  drawWire('M10 176C4 208 -26 200 -20 124', 'blue', 5),
  drawColumn(-22, 109, 4, 13, 1, 'copper'),
  drawHousing(Number(moduleCount)),
  drawRating(label),
  drawToggles(Number(moduleCount), 'blue'),
  drawRect(13, 129, 20, 10, 3, 'yellow'),
  drawText(23, 137, 8, 'T'),
];

export const drawRcd = label => [
  drawHousing(2),
  drawRating(label),
  drawToggles(1, 'blue'),
  drawBlock(56, 96, 26, 18, 5, 'yellow', 3),
  drawText(69, 110, 13, 'T'),
  drawText(69, 80, 11, 'RCD', 'slate'),
];

export const drawMainSwitch = label => [
  drawHousing(2),
  drawRating(label),
  drawToggles(2, 'red'),
  drawText(46, 137, 8, 'MAIN SWITCH', 'slate'),
];

export const drawSurgeDevice = moduleCount => [
  drawHousing(Number(moduleCount)),
  repeatShapes(Number(moduleCount), MODULE_WIDTH, 0, [
    drawBlock(4, 64, 38, 72, 4, 'navy', 4),
    drawRect(12, 72, 22, 10, 2, 'green'),
    drawPath('M26 91l-11 19h7l-2 15l11 -20h-7z', 'yellow'),
  ]),
];

/** Draws a row of miniature breakers with a red main switch at its right-hand end. */
const drawDeviceRow = (x, y, breakerCount) => {
  const switchX = x + breakerCount * 13;
  return [
    drawRect(x - 3, y - 3, breakerCount * 13 + 32, 46, 2, 'slate'),
    repeatShapes(breakerCount, 13, 0, [
      drawRect(x, y, 13, 40, 1, 'white'),
      drawLine(`M${x + 3} ${y + 7}h7`, 'navy', 2),
      drawRect(x + 2.5, y + 16, 8, 11, 1.5, 'blue'),
      drawRect(x + 4, y + 32, 5, 3, 1, 'yellow'),
    ]),
    drawRect(switchX, y, 26, 40, 1, 'white'),
    drawRect(switchX + 3, y + 16, 20, 11, 1.5, 'red'),
  ];
};

export const drawConsumerUnit = size => {
  const breakerCount = size === 'large' ? 10 : 4;
  const width = breakerCount * 13 + 58;
  return [
    drawBlock(0, 40, width, 122, 7, 'white', 7),
    drawRect(9, 76, width - 18, 72, 3, 'pale'),
    drawDeviceRow(16, 87, breakerCount),
    drawRect(13, 135, width - 26, 8, 1, 'white'),
    drawPath(`M9 78h${width - 18}l7 -24h${4 - width}z`, 'pale'),
    drawText(width / 2, 70, 8, 'TESSMARK', 'navy'),
    repeatShapes(2, width - 16, 0, drawScrew(8, 155, 2.6)),
  ];
};

export const drawDistributionBoard = () => [
  drawBlock(36, 6, 132, 184, 6, 'pale'),
  drawRect(45, 15, 114, 166, 3, 'white'),
  repeatShapes(2, 50, 0, [
    drawRect(56, 28, 42, 106, 2, 'slate'),
    repeatShapes(9, 0, 11.3, [
      drawRect(58, 30, 38, 11.3, 1, 'white'),
      drawRect(72, 32.5, 11, 6, 1, 'black'),
    ]),
  ]),
  drawRect(74, 143, 56, 28, 2, 'pale'),
  drawBlock(80, 151, 44, 8, 2, 'red', 3),
];

export const drawFuses = () =>
  rotateShapes(
    -35,
    repeatShapes(3, 8, 44, [
      drawRod(40, 41, 104, 30, 2, 'white'),
      repeatShapes(2, 94, 0, drawRod(30, 39, 30, 34, 5, 'steel')),
      drawText(92, 60, 12, 'BS 1362', 'brown'),
    ]),
  );
