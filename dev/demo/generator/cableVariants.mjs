import {combineVariants, listPrices} from './variants.mjs';

const CUT_PER_METRE = {
  pack: 'Cut Per Metre',
  packCode: 'M',
  unit: 'metre',
  length: 1,
  priceFactor: 1.3,
  image: '{cutImage}',
  Supplied: 'Cut to length',
};

export const createDrum = length => ({
  pack: `${length}m Drum`,
  packCode: length,
  unit: 'drum',
  length,
  priceFactor: length < 100 ? length * 1.06 : length,
  image: 'drum {colour}, {cutImage}',
  Supplied: `${length} m drum`,
});

/** Crosses `{size in mm²: price per metre}` with the packs that those sizes come in. */
export const listCables = (pricesBySize, packs, sharedFields = {}) =>
  combineVariants(
    listPrices('size', pricesBySize).map(variant => ({
      ...variant,
      ...sharedFields,
      sizeCode: variant.size * 10,
      sizeLabel: variant.size === '1' ? '1.0mm²' : `${variant.size}mm²`,
      'Conductor size': `${variant.size} mm²`,
    })),
    packs,
  );

export const ALL_PACKS = [createDrum(100), createDrum(50), CUT_PER_METRE];
export const SHORT_PACKS = [createDrum(50), CUT_PER_METRE];
export const CUT_ONLY = [CUT_PER_METRE];
