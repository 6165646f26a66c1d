import Big from 'big.js';
import {createBarcodes} from './barcodes.mjs';
import {BEST_SELLER_CODES} from './bestSellers.mjs';
import accessories from './departments/accessories.mjs';
import cable from './departments/cable.mjs';
import circuitProtection from './departments/circuitProtection.mjs';
import connectors from './departments/connectors.mjs';
import containment from './departments/containment.mjs';
import fireAndSecurity from './departments/fireAndSecurity.mjs';
import fixings from './departments/fixings.mjs';
import heating from './departments/heating.mjs';
import industrial from './departments/industrial.mjs';
import lighting from './departments/lighting.mjs';
import tools from './departments/tools.mjs';
import {getRandomFraction} from './random.mjs';

const DEPARTMENTS = [
  cable,
  accessories,
  circuitProtection,
  lighting,
  containment,
  connectors,
  fixings,
  fireAndSecurity,
  heating,
  industrial,
  tools,
];

/** Rounds to 4 decimal places under £1, as small parts are priced, and otherwise to pence. */
export const formatPrice = price =>
  price.lt(1) ? price.toFixed(4).replace(/0{1,2}$/, '') : price.toFixed(2);

/** `image` is a drawing's name and its arguments: 'backBox 2 metal' is back-box-2-metal.png. */
export const getImageFileName = image =>
  `${image.replace(/ |(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase()}.png`;

const fillTemplate = (template, fields) =>
  template.replace(/\{(\w+)\}/g, (placeholder, key) => {
    if (fields[key] === undefined) {
      throw new Error(`Template "${template}" has no value for ${placeholder}`);
    }
    return fillTemplate(String(fields[key]), fields);
  });

/**
 * Builds one product from its department, family and variant fields, later ones
 * overriding earlier. Text fields may hold `{field}` placeholders, and a field
 * whose name is capitalised is a row of the specification table.
 */
const buildProduct = fields => {
  const getText = key => fillTemplate(String(fields[key] ?? ''), fields);
  const code = getText('code');
  const hasRatingTable = Boolean(fields.cableType);
  const getCableText = key => (hasRatingTable ? getText(key) : '');
  return {
    code,
    name: getText('name'),
    department: fields.department,
    category: fields.category,
    unit: fields.unit ?? 'each',
    listPrice: formatPrice(Big(fields.price).times(fields.priceFactor ?? 1)),
    brand: fields.brand,
    description: getText('description'),
    barcodes: fields.barcode ? [fields.barcode] : createBarcodes(code),
    images: getText('image').split(', '),
    specs: Object.keys(fields)
      .filter(key => /^[A-Z]/.test(key))
      .map(key => `${key}: ${getText(key)}`),
    isActive: fields.status !== 'withdrawn',
    cableType: getCableText('cableType'),
    cableSize: getCableText('size'),
    cableCores: getCableText('cores'),
    cableColour: getCableText('coreColour'),
    lengthMetres: getCableText('length'),
  };
};

/** Lower sells more: the listed best sellers in order, then cheaper lines tend to lead. */
const getSalesScore = ({code, listPrice}) =>
  BEST_SELLER_CODES.includes(code)
    ? BEST_SELLER_CODES.indexOf(code) - BEST_SELLER_CODES.length
    : Math.log10(1 + Number(listPrice)) + 3 * getRandomFraction('sales', code);

export const buildProducts = () => {
  const products = DEPARTMENTS.flatMap(({families, ...department}) =>
    families.flatMap(({variants, ...family}) =>
      variants.map(variant =>
        buildProduct({...department, ...family, ...variant}),
      ),
    ),
  );
  const rankedProducts = products.toSorted(
    (first, second) => getSalesScore(first) - getSalesScore(second),
  );
  return products.map(product => ({
    ...product,
    salesRank: rankedProducts.indexOf(product) + 1,
  }));
};
