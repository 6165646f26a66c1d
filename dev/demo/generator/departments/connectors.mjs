import {listPrices, parseTable} from '../variants.mjs';

export default {
  department: 'Connectors',
  brand: 'Linkmoor',
  families: [
    {
      category: 'Terminals',
      name: 'Lever Connector {ways} Way {size}mm² {code} Box of {count}',
      unit: 'box',
      image: 'leverConnector {ways}',
      description:
        'Reusable, tool-free splice for solid, stranded and flexible conductors.',
      Standard: 'BS EN 60998',
      'Largest conductor': '{size} mm²',
      variants: parseTable(`
        code    | ways | size | count | price | Rating
        221-412 | 2    | 4    | 100   | 24.60 | 32 A
        221-413 | 3    | 4    | 50    | 15.40 | 32 A
        221-415 | 5    | 4    | 25    | 13.20 | 32 A
        221-612 | 2    | 6    | 50    | 27.80 | 41 A
        221-613 | 3    | 6    | 30    | 22.40 | 41 A
      `),
    },
    {
      category: 'Terminals',
      code: 'CS{rating}',
      name: 'Connector Strip 12 Way {rating}A',
      image: 'connectorStrip',
      description: 'Brass screw terminals in a strip that cuts to length.',
      Standard: 'BS EN 60998',
      Rating: '{rating} A',
      variants: listPrices('rating', {5: 0.48, 15: 0.78, 30: 1.45, 60: 3.2}),
    },
    {
      category: 'Terminals',
      description:
        'Sealable block for splitting a supply, taking conductors up to 35 mm².',
      image: 'serviceBlock',
      Rating: '100 A',
      variants: parseTable(`
        code      | name                                          | price
        SCB100-SP | Service Connector Block 100A Single Pole 5 Way | 4.85
        SCB100-DP | Service Connector Block 100A Double Pole 5 Way | 8.60
      `),
    },
    {
      category: 'Terminals',
      code: 'BF{size}-100',
      name: 'Bootlace Ferrule {size}mm² Pack of 100',
      unit: 'pack',
      image: 'ferrules',
      description: 'Insulated, tinned copper ends for flexible conductors.',
      'Conductor size': '{size} mm²',
      variants: listPrices('size', {
        0.75: 1.6,
        1.5: 1.8,
        2.5: 2.2,
        4: 3.4,
        6: 4.6,
      }),
    },
    {
      category: 'Junction boxes',
      description: 'Enclosure for cable joints, with knockout entries.',
      Standard: 'BS EN 60670-22',
      variants: parseTable(`
        code    | name                                           | price | image
        JB20-4  | Junction Box 20A 4 Terminal                    | 1.15  | junctionBox
        JB20-6  | Junction Box 20A 6 Terminal                    | 1.60  | junctionBox
        JB30-3  | Junction Box 30A 3 Terminal                    | 1.55  | junctionBox
        WJB85-G | Weatherproof Junction Box 85 x 85mm IP66 Grey  | 3.95  | weatherproofBox grey
        WJB85-B | Weatherproof Junction Box 85 x 85mm IP66 Black | 3.95  | weatherproofBox black
        WJB110-G | Weatherproof Junction Box 110 x 110mm IP66 Grey | 6.80 | weatherproofBox grey
        WJB140-G | Weatherproof Junction Box 140 x 140mm IP66 Grey | 11.20 | weatherproofBox grey
      `),
    },
    {
      category: 'Glands',
      code: 'GL-{type}{Size}',
      name: 'SWA Gland Pack {type} {Size} {location}',
      unit: 'pack',
      image: 'gland brass',
      description: 'Two brass glands with locknuts, earth tags and shrouds.',
      Standard: 'BS 6121',
      variants: parseTable(`
        type | location | Size | price
        CW   | Outdoor  | 20S  | 5.90
        CW   | Outdoor  | 20   | 6.60
        CW   | Outdoor  | 25   | 9.80
        CW   | Outdoor  | 32   | 15.40
        BW   | Indoor   | 20S  | 3.70
        BW   | Indoor   | 20   | 4.10
        BW   | Indoor   | 25   | 6.50
        BW   | Indoor   | 32   | 10.20
      `),
    },
    {
      category: 'Glands',
      description:
        'Seals and grips a sheathed cable where it enters an enclosure. Locknut included.',
      Material: 'Nylon',
      image: 'gland black',
      variants: parseTable(`
        code    | name                                  | price | image
        NG20-BK | Nylon Compression Gland 20mm Black    | 0.385
        NG20-WH | Nylon Compression Gland 20mm White    | 0.385 | gland white
        NG25-BK | Nylon Compression Gland 25mm Black    | 0.64
        NG25-WH | Nylon Compression Gland 25mm White    | 0.64  | gland white
        TG32    | Meter Tails Gland 32mm                | 3.20  | gland white
        TG40    | Meter Tails Gland 40mm                | 3.85  | gland white
      `),
    },
    {
      category: 'Earthing',
      description: 'For protective earthing and bonding connections.',
      variants: parseTable(`
        code    | name                                 | price | image      | Material
        EC14    | Earth Clamp 12-32mm Dry Conditions   | 0.98  | earthClamp | Brass
        EC15    | Earth Clamp 12-32mm All Conditions   | 1.35  | earthClamp | Phosphor bronze
        EC16    | Earth Clamp 32-50mm All Conditions   | 1.70  | earthClamp | Phosphor bronze
        ER38    | Earth Rod 3/8 Inch 1200mm with Clamp | 5.40  | earthRod   | Copper-bonded steel
        ER58    | Earth Rod 5/8 Inch 1200mm with Clamp | 11.80 | earthRod   | Copper-bonded steel
        ETAG20  | Earth Tag 20mm                       | 0.225 | earthTag   | Brass
        ETAG25  | Earth Tag 25mm                       | 0.345 | earthTag   | Brass
      `),
    },
  ],
};
