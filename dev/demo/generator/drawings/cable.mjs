import {
  drawEllipse,
  drawRect,
  drawRod,
  drawText,
  drawWire,
  repeatShapes,
  rotateShapes,
  transformShapes,
} from './shapes.mjs';

const CORE_COLOURS = {
  2: ['brown', 'blue'],
  3: ['brown', 'earth', 'blue'],
  4: ['brown', 'black', 'grey', 'earth'],
  5: ['brown', 'black', 'grey', 'blue', 'earth'],
};

// Armoured and fire resistant cables have no green and yellow core below 5 cores.
const POWER_CORE_COLOURS = {
  ...CORE_COLOURS,
  3: ['brown', 'black', 'grey'],
  4: ['brown', 'black', 'grey', 'blue'],
};

/** Draws stripped cores fanning out to the right from x = 105. `copper` is a bare core. */
const drawCores = (colours, width) =>
  colours.map((colour, index) => {
    const offset = index - (colours.length - 1) / 2;
    const startY = 100 + (offset * 30) / colours.length;
    const endY = 100 + offset * (width + 9);
    return [
      drawRod(170, endY - width / 4, 32, width / 2, 1.5, 'copper'),
      drawWire(
        `M105 ${startY}C140 ${startY} 140 ${endY} 174 ${endY}`,
        colour,
        colour === 'copper' ? width / 2 - 1 : width,
      ),
    ];
  });

export const drawDrum = colour => [
  drawEllipse(100, 157, 80, 27, 'wood', 'shade'),
  drawEllipse(100, 151, 80, 27, 'wood'),
  repeatShapes(11, 0, -8.6, drawWire('M39 141a61 20 0 0 0 122 0', colour, 7.4)),
  drawEllipse(100, 53, 80, 27, 'wood', 'shade'),
  drawEllipse(100, 47, 80, 27, 'wood'),
  drawEllipse(100, 47, 50, 16, 'wood', 'highlight'),
  repeatShapes(2, 68, 0, drawEllipse(66, 47, 4.5, 2.2, 'steel')),
  drawEllipse(100, 47, 14, 5, 'brown', 'outline'),
];

export const drawFlatCable = (colour, coreCount) =>
  rotateShapes(-38, [
    drawCores(
      coreCount === '2'
        ? ['brown', 'copper', 'blue']
        : ['brown', 'black', 'copper', 'grey'],
      14,
    ),
    drawRod(0, 77, 116, 46, 7, colour),
    drawText(56, 104, 9, 'ALDWICK', 'slate'),
  ]);

export const drawFlex = (colour, coreCount) =>
  rotateShapes(-38, [
    drawCores(CORE_COLOURS[coreCount], 12),
    drawRod(0, 80, 116, 40, 8, colour),
  ]);

export const drawFireCable = (colour, coreCount) =>
  rotateShapes(-38, [
    drawCores(
      POWER_CORE_COLOURS[coreCount].toSpliced(coreCount / 2, 0, 'copper'),
      12,
    ),
    drawRod(90, 83, 28, 34, 3, 'steel'),
    drawRod(0, 80, 104, 40, 8, colour),
  ]);

export const drawArmoured = coreCount =>
  rotateShapes(-38, [
    drawCores(POWER_CORE_COLOURS[coreCount], 12),
    drawRod(80, 81, 42, 38, 5, 'black'),
    repeatShapes(8, 0, 5.8, drawWire('M60 82l44 -3.5', 'steel', 4.4)),
    drawRod(-4, 73, 76, 54, 8, 'black'),
  ]);

export const drawSingleCore = colour =>
  rotateShapes(-38, [
    repeatShapes(4, 0, 5.4, drawWire('M130 93l60 -2', 'copper', 4.4)),
    drawRod(5, 83, 138, 34, 6, colour),
    colour === 'earth' ? drawRect(5, 94, 138, 12, 0, 'yellow') : [],
  ]);

export const drawTails = () =>
  rotateShapes(-38, [
    ['brown', 'blue'].map((colour, index) =>
      transformShapes(`translate(0 ${index * 33})`, [
        repeatShapes(3, 0, 4.4, drawWire('M150 63h36', 'copper', 3.6)),
        drawRod(110, 57, 48, 21, 4, colour),
        drawRod(14, 53, 110, 29, 6, 'grey'),
      ]),
    ),
    repeatShapes(2, 0, 4.4, drawWire('M150 128h36', 'copper', 3.6)),
    drawRod(14, 120, 144, 20, 5, 'earth'),
    drawRect(14, 126.5, 144, 7, 0, 'yellow'),
  ]);

export const drawCoil = colour => [
  drawWire('M150 130q10 30 40 40', colour, 7),
  [0, 1, 2].map(layer =>
    [44, 53, 62, 71].map(radius =>
      drawWire(
        `M${100 - radius} ${112 - layer * 8}a${radius} ${radius - 16} 0 1 0 ${radius * 2} 0a${radius} ${radius - 16} 0 1 0 ${-radius * 2} 0`,
        colour,
        7,
      ),
    ),
  ),
  drawRod(93, 118, 14, 54, 3, 'white'),
];
