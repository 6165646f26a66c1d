// SVG primitives. A drawing is a nested array of them in a 200 × 200 view box,
// and `colour` is always a key of PALETTE.
import {PALETTE} from './palette.mjs';

const joinShapes = shapes => [shapes].flat(Infinity).join('');

const getPaint = (colour, fill = PALETTE[colour].base) =>
  `fill="${fill}" stroke="${PALETTE[colour].outline}"`;

const formatRect = (x, y, width, height, radius, paint) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" ${paint}/>`;

const formatStroke = (path, stroke, width, attributes = '') =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" ${attributes}/>`;

export const drawRect = (x, y, width, height, radius, colour) =>
  formatRect(x, y, width, height, radius, getPaint(colour));

/** Draws a rectangle with its lower side showing, `depth` units thick. */
export const drawBlock = (x, y, width, height, radius, colour, depth = 5) => [
  formatRect(
    x,
    y,
    width,
    height + depth,
    radius,
    getPaint(colour, PALETTE[colour].shade),
  ),
  drawRect(x, y, width, height, radius, colour),
];

/** Draws a cylinder lying along the x axis. */
export const drawRod = (x, y, width, height, radius, colour) =>
  formatRect(
    x,
    y,
    width,
    height,
    radius,
    getPaint(colour, `url(#${colour}-rod)`),
  );

/** Draws a cylinder standing along the y axis. */
export const drawColumn = (x, y, width, height, radius, colour) =>
  formatRect(
    x,
    y,
    width,
    height,
    radius,
    getPaint(colour, `url(#${colour}-column)`),
  );

export const drawEllipse = (x, y, radiusX, radiusY, colour, tone = 'base') =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" ${getPaint(colour, PALETTE[colour][tone])}/>`;

export const drawCircle = (x, y, radius, colour, tone) =>
  drawEllipse(x, y, radius, radius, colour, tone);

export const drawPath = (path, colour, tone = 'base') =>
  `<path d="${path}" fill-rule="evenodd" ${getPaint(colour, PALETTE[colour][tone])}/>`;

/** Draws a solid of revolution about the y axis from its outline. */
export const drawProfile = (path, colour) =>
  `<path d="${path}" ${getPaint(colour, `url(#${colour}-column)`)}/>`;

export const drawLine = (path, colour, width = 1, tone = 'base') =>
  formatStroke(path, PALETTE[colour][tone], width);

/** Draws an outlined round wire along `path`; the colour `earth` is green and yellow. */
export const drawWire = (path, colour, width) => [
  drawLine(path, colour, width + 1.8, 'outline'),
  drawLine(path, colour, width),
  colour === 'earth'
    ? drawLine(path, 'yellow', width * 0.38)
    : formatStroke(
        path,
        PALETTE[colour].highlight,
        width * 0.22,
        `transform="translate(${-width / 7} ${-width / 7})"`,
      ),
];

export const drawText = (x, y, size, text, colour = 'ink') =>
  `<text x="${x}" y="${y}" font-family="Poppins" font-weight="700" font-size="${size}" text-anchor="middle" fill="${PALETTE[colour].base}">${text}</text>`;

export const drawScrew = (x, y, radius = 4, colour = 'steel') => [
  drawCircle(x, y, radius, colour),
  drawLine(
    `M${x - radius * 0.5} ${y + radius * 0.35}l${radius} ${-radius * 0.7}`,
    colour,
    radius * 0.3,
    'outline',
  ),
];

export const transformShapes = (transform, shapes) =>
  `<g transform="${transform}">${joinShapes(shapes)}</g>`;

export const rotateShapes = (degrees, shapes) =>
  transformShapes(`rotate(${degrees} 100 100)`, shapes);

/** Draws `count` copies of `shapes`, each offset from the last by (stepX, stepY). */
export const repeatShapes = (count, stepX, stepY, shapes) =>
  Array.from({length: count}, (_, index) =>
    transformShapes(`translate(${index * stepX} ${index * stepY})`, shapes),
  );

// Hard stops keep the shading to three flat tones, which compress well.
const formatGradient = (id, direction, {base, highlight, shade}) => {
  const bands = [
    [base, 0, 0.14],
    [highlight, 0.14, 0.32],
    [base, 0.32, 0.72],
    [shade, 0.72, 1],
  ];
  const stops = bands.map(([colour, ...offsets]) =>
    offsets.map(offset => `<stop offset="${offset}" stop-color="${colour}"/>`),
  );
  return `<linearGradient id="${id}" ${direction}>${joinShapes(stops)}</linearGradient>`;
};

const GRADIENTS = Object.entries(PALETTE).map(([colour, tones]) => [
  formatGradient(`${colour}-rod`, 'x2="0" y2="1"', tones),
  formatGradient(`${colour}-column`, 'x2="1" y2="0"', tones),
]);

/** Wraps `shapes` in an SVG document, with a margin for parts that overhang the view box. */
export const formatSvg = shapes =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-30 -30 260 260" width="1300" height="1300" stroke-width="1.2" stroke-linecap="round" stroke-linejoin="round"><defs>${joinShapes(GRADIENTS)}</defs>${joinShapes(shapes)}</svg>`;
