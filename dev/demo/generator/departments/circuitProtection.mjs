import {combineVariants, listPrices, parseTable} from '../variants.mjs';

const CURVES = parseTable(`
  curve | priceFactor
  B     | 1
  C     | 1.08
`);

const listBreakers = pricesByRating =>
  combineVariants(listPrices('rating', pricesByRating), CURVES);

const BREAKER_FIELDS = {
  Rating: '{rating} A',
  'Tripping curve': '{curve}',
  'Breaking capacity': '6 kA',
};
const MCB_FIELDS = {
  ...BREAKER_FIELDS,
  category: 'MCBs',
  description:
    'DIN rail circuit breaker for overload and short-circuit protection.',
  Standard: 'BS EN 60898-1',
};
const RCBO_FIELDS = {
  ...BREAKER_FIELDS,
  category: 'RCBOs',
  description:
    'Overcurrent and residual current protection for one circuit, with a neutral flying lead.',
  Standard: 'BS EN 61009-1',
  Sensitivity: '30 mA, Type A',
};

export default {
  department: 'Circuit protection',
  brand: 'Tessmark',
  families: [
    {
      category: 'Consumer units',
      description:
        'Steel enclosure with a drop-down lid, busbar, labels and rear knockouts.',
      Standard: 'BS EN 61439-3',
      image: 'consumerUnit large',
      variants: parseTable(`
        code     | name                                                | price  | Usable ways | image              | status
        CU6-MS   | Metal Consumer Unit 6 Way 100A Main Switch          | 42.50  | 6           | consumerUnit small
        CU10-MS  | Metal Consumer Unit 10 Way 100A Main Switch         | 54     | 10
        CU14-MS  | Metal Consumer Unit 14 Way 100A Main Switch         | 66     | 14
        CU6-SPD  | Metal Consumer Unit 6 Way 100A Main Switch with SPD | 79     | 6           | consumerUnit small
        CU10-SPD | Metal Consumer Unit 10 Way 100A Main Switch with SPD | 92    | 10
        CU14-SPD | Metal Consumer Unit 14 Way 100A Main Switch with SPD | 106   | 14
        CU20-SPD | Metal Consumer Unit 20 Way 100A Main Switch with SPD | 134   | 20
        CU10-DR  | Metal Consumer Unit 10 Way Dual RCD Type AC         | 84     | 10          |                    | withdrawn
        CU2-GAR  | Metal Garage Consumer Unit 2 Way 63A RCD            | 41.80  | 2           | consumerUnit small
        CU4-GAR  | Metal Garage Consumer Unit 4 Way 63A RCD            | 49.60  | 4           | consumerUnit small
        CU1-SHW  | Metal Shower Consumer Unit 63A RCD with 50A MCB     | 43.20  | 1           | consumerUnit small
      `),
    },
    {
      category: 'Distribution boards',
      code: 'DB{ways}-TPN',
      name: 'Three Phase Distribution Board {ways} Way 125A',
      image: 'distributionBoard',
      description:
        'Vertical board with a fully shrouded busbar and a four pole incomer.',
      Standard: 'BS EN 61439-3',
      'Triple pole ways': '{ways}',
      variants: listPrices('ways', {4: 168, 6: 189, 8: 214, 12: 268}),
    },
    {
      ...MCB_FIELDS,
      code: 'MCB-{curve}{rating}',
      name: 'MCB {rating}A {curve} Curve 6kA Single Pole',
      image: 'mcb 1 {curve}{rating}',
      variants: listBreakers({
        6: 3.4,
        10: 3.4,
        16: 3.4,
        20: 3.4,
        25: 3.6,
        32: 3.4,
        40: 3.6,
        50: 4.2,
        63: 4.8,
      }),
    },
    {
      ...MCB_FIELDS,
      code: 'MCB3-{curve}{rating}',
      name: 'MCB {rating}A {curve} Curve 10kA Triple Pole',
      image: 'mcb 3 {curve}{rating}',
      'Breaking capacity': '10 kA',
      curve: 'C',
      variants: listPrices('rating', {
        10: 21.5,
        16: 21.5,
        20: 21.5,
        32: 21.5,
        40: 23.4,
        63: 26.8,
      }),
    },
    {
      ...RCBO_FIELDS,
      code: 'RCB-{curve}{rating}',
      name: 'RCBO {rating}A {curve} Curve Type A 30mA 6kA Single Module',
      image: 'rcbo 1 {curve}{rating}',
      variants: listBreakers({
        6: 18.5,
        10: 18.5,
        16: 18.5,
        20: 18.5,
        32: 18.5,
        40: 18.5,
        50: 21.4,
      }),
    },
    {
      ...RCBO_FIELDS,
      code: 'RCB2-{curve}{rating}',
      name: 'RCBO {rating}A {curve} Curve Type A 30mA Double Pole',
      image: 'rcbo 2 {curve}{rating}',
      curve: 'B',
      description:
        'Bidirectional device that breaks line and neutral, for vehicle charging and solar circuits.',
      variants: listPrices('rating', {16: 27.5, 20: 27.5, 32: 27.5, 40: 28.9}),
    },
    {
      ...RCBO_FIELDS,
      category: 'Arc fault and surge',
      code: 'AFD-{curve}{rating}',
      name: 'AFDD with RCBO {rating}A {curve} Curve Type A 30mA',
      image: 'rcbo 1 {curve}{rating}',
      curve: 'B',
      Standard: 'BS EN 62606',
      description:
        'Arc fault detection, overcurrent and residual current protection in one module.',
      variants: listPrices('rating', {6: 118, 16: 118, 20: 118, 32: 118}),
    },
    {
      category: 'Arc fault and surge',
      description:
        'Limits transient overvoltages. The cartridge is replaceable and has a status window.',
      Standard: 'BS EN 61643-11',
      variants: parseTable(`
        code    | name                                        | price | image
        SPD-T2  | Surge Protection Device Type 2 Single Phase | 39.50 | surgeDevice 2
        SPD-T23 | Surge Protection Device Type 2 Three Phase  | 112   | surgeDevice 4
        SPD-T12 | Surge Protection Device Type 1+2 Single Phase | 96  | surgeDevice 2
      `),
    },
    {
      category: 'RCDs and main switches',
      code: 'RCD{rating}-{sensitivity}{Type}',
      name: 'RCD {rating}A {sensitivity}mA Type {Type} Double Pole',
      image: 'rcd {rating}A',
      description:
        'Residual current protection for a group of circuits. It gives no overcurrent protection.',
      Standard: 'BS EN 61008-1',
      Rating: '{rating} A',
      Sensitivity: '{sensitivity} mA',
      variants: parseTable(`
        rating | sensitivity | Type | price | status
        40     | 30          | A    | 24.50
        63     | 30          | A    | 25.80
        80     | 30          | A    | 27.90
        100    | 30          | A    | 32.40
        100    | 100         | A    | 36.80
        40     | 30          | B    | 138
        63     | 30          | B    | 152
        63     | 30          | AC   | 19.90 | withdrawn
      `),
    },
    {
      category: 'RCDs and main switches',
      code: 'MS{rating}-DP',
      name: 'Main Switch Isolator {rating}A Double Pole',
      image: 'mainSwitch {rating}A',
      description: 'Two-module incomer that can be locked off.',
      Standard: 'BS EN 60947-3',
      Rating: '{rating} A',
      variants: listPrices('rating', {63: 7.9, 100: 8.9, 125: 12.6}),
    },
    {
      category: 'Fuses',
      code: 'FUS{rating}-10',
      name: 'Plug Top Fuse {rating}A Pack of 10',
      unit: 'pack',
      image: 'fuses',
      description:
        'Ceramic cartridge fuses for plugs and fused connection units.',
      Standard: 'BS 1362',
      Rating: '{rating} A',
      variants: listPrices('rating', {3: 1.95, 5: 1.95, 13: 1.95}),
    },
  ],
};
