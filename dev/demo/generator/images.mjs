import {mkdir, rm} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';
import * as accessories from './drawings/accessories.mjs';
import * as cable from './drawings/cable.mjs';
import * as circuitProtection from './drawings/circuitProtection.mjs';
import * as connectors from './drawings/connectors.mjs';
import * as containment from './drawings/containment.mjs';
import * as equipment from './drawings/equipment.mjs';
import * as fixings from './drawings/fixings.mjs';
import * as lighting from './drawings/lighting.mjs';
import {formatSvg} from './drawings/shapes.mjs';
import * as tools from './drawings/tools.mjs';
import {getImageFileName} from './products.mjs';

const DRAWINGS = {
  ...accessories,
  ...cable,
  ...circuitProtection,
  ...connectors,
  ...containment,
  ...equipment,
  ...fixings,
  ...lighting,
  ...tools,
};

const CONTENT_PIXELS = 600;
const MARGIN_PIXELS = 20;

/** Returns the SVG for `image`: 'backBox 2 metal' calls drawBackBox('2', 'metal'). */
const drawImage = image => {
  const [name, ...parameters] = image.split(' ');
  const functionName = `draw${name[0].toUpperCase()}${name.slice(1)}`;
  if (!(functionName in DRAWINGS)) {
    throw new Error(`Image "${image}" needs ${functionName} in drawings/`);
  }
  return formatSvg(DRAWINGS[functionName](...parameters));
};

/** Replaces the contents of `outputDirectory` (a file URL) with a PNG for each image of `products`. */
export const writeImages = async (products, outputDirectory) => {
  process.env.FONTCONFIG_FILE = fileURLToPath(
    new URL('fonts.conf', import.meta.url),
  );
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory);
  for (const image of new Set(products.flatMap(product => product.images))) {
    await sharp(Buffer.from(drawImage(image)))
      .trim()
      .resize(CONTENT_PIXELS, CONTENT_PIXELS, {fit: 'inside', kernel: 'linear'})
      .extend({
        top: MARGIN_PIXELS,
        bottom: MARGIN_PIXELS,
        left: MARGIN_PIXELS,
        right: MARGIN_PIXELS,
        background: 'transparent',
      })
      .png({
        palette: true,
        quality: 70,
        dither: 0,
        effort: 1,
        compressionLevel: 9,
      })
      .toFile(fileURLToPath(new URL(getImageFileName(image), outputDirectory)));
  }
};
