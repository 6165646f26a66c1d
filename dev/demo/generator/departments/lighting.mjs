import {combineVariants, listPrices, parseTable} from '../variants.mjs';

export default {
  department: 'Lighting',
  brand: 'Brightfell',
  families: [
    {
      category: 'Downlights',
      code: 'DLG-{styleCode}{finishCode}',
      name: 'Fire Rated Downlight GU10 {style} {Finish}',
      image: 'downlight {finish}',
      description:
        'Steel can with a twist-lock bezel and a push-fit terminal block. Lamp not included.',
      'Fire rating': '30, 60 and 90 minutes',
      variants: combineVariants(
        parseTable(`
        style         | styleCode | price | Cut-out
        Fixed         | F         | 5.40  | 72 mm
        Tilt          | T         | 6.60  | 85 mm
        IP65 Bathroom | B         | 7.20  | 72 mm
      `),
        parseTable(`
        Finish        | finish | finishCode | priceFactor
        White         | white  | W          | 1
        Brushed Steel | steel  | S          | 1.12
        Matt Black    | black  | B          | 1.12
      `),
      ),
    },
    {
      category: 'Downlights',
      description:
        'Dimmable integrated fitting, switchable between 3000 K, 4000 K and 6000 K.',
      'IP rating': 'IP65',
      'Cut-out': '70 mm',
      image: 'downlight white',
      variants: parseTable(`
        code      | name                                        | price | Output | image           | status
        DL6-FR    | Fire Rated LED Downlight 6W IP65 White      | 8     | 600 lm
        DL6-FR-BS | Fire Rated LED Downlight 6W IP65 Brushed Steel | 9.20 | 600 lm | downlight steel
        DL6-FR-MB | Fire Rated LED Downlight 6W IP65 Matt Black | 9.20  | 600 lm | downlight black
        DL8-FR    | Fire Rated LED Downlight 8W IP65 White      | 10.60 | 820 lm
        DL10-FR   | Fire Rated LED Downlight 10W IP65 White     | 11.80 | 800 lm |                 | withdrawn
      `),
    },
    {
      category: 'Lamps',
      description: 'Non-flicker LED lamp with a rated life of 15,000 hours.',
      image: 'spotLamp',
      // The single warm white GU10 and its pack of 10 carry the same barcode.
      variants: parseTable(`
        code      | name                                          | price | Output | image    | unit | barcode
        GU10-WW   | LED GU10 Lamp 5W 2700K Warm White Dimmable    | 2.10  | 400 lm |          |      | 9520000000103
        GU10-WW10 | LED GU10 Lamp 5W 2700K Warm White Dimmable Pack of 10 | 18.50 | 400 lm |  | pack | 9520000000103
        GU10-CW   | LED GU10 Lamp 5W 4000K Cool White Dimmable    | 2.10  | 420 lm
        GU10-DL   | LED GU10 Lamp 5W 6500K Daylight Dimmable      | 2.10  | 420 lm
        GLS-B22W  | LED GLS Lamp 8W B22 2700K Warm White          | 1.85  | 806 lm | bulb B22
        GLS-B22C  | LED GLS Lamp 8W B22 4000K Cool White          | 1.85  | 806 lm | bulb B22
        GLS-E27W  | LED GLS Lamp 8W E27 2700K Warm White          | 1.85  | 806 lm | bulb E27
        GLS-E27C  | LED GLS Lamp 8W E27 4000K Cool White          | 1.85  | 806 lm | bulb E27
        GLF-E14W  | LED Golf Ball Lamp 5W E14 2700K Warm White    | 1.70  | 470 lm | bulb E27
      `),
    },
    {
      category: 'Battens and panels',
      code: '{styleCode}{length}-{temperatureCode}',
      name: '{style} {length}mm {temperature}K',
      image: 'batten {body}',
      description:
        'Linear fitting with an opal diffuser and rear or end cable entry.',
      Length: '{length} mm',
      'Colour temperature': '{temperature} K',
      variants: combineVariants(
        listPrices('length', {600: 12.4, 1200: 17.8, 1500: 21.6, 1800: 27.4}),
        parseTable(`
        style                        | styleCode | temperature | temperatureCode | body  | priceFactor
        LED Batten                   | BAT       | 4000        | 40              | white | 1
        LED Batten                   | BAT       | 6500        | 65              | white | 1
        LED Weatherproof Batten IP65 | WPB       | 4000        | 40              | grey  | 1.35
      `),
      ),
    },
    {
      category: 'Battens and panels',
      description:
        'Back-lit panel for suspended ceilings, supplied with its driver.',
      image: 'panel',
      Diffuser: 'TP(a), UGR under 19',
      variants: parseTable(`
        code     | name                             | price | Output
        PNL66-40 | LED Panel 600 x 600mm 30W 4000K  | 19.80 | 3,600 lm
        PNL66-65 | LED Panel 600 x 600mm 30W 6500K  | 19.80 | 3,600 lm
        PNL126-40 | LED Panel 1200 x 600mm 50W 4000K | 44   | 6,000 lm
      `),
    },
    {
      category: 'Outdoor lighting',
      code: 'FL{power}-{sensorCode}',
      name: 'LED Floodlight {power}W 4000K {sensorName}',
      image: 'floodlight {sensorCode}',
      description:
        'Slim die-cast floodlight on an adjustable bracket, with 1 m of cable.',
      Power: '{power} W',
      'IP rating': 'IP65',
      variants: combineVariants(
        listPrices('power', {10: 7.9, 20: 11.4, 30: 15.2, 50: 21.8}),
        parseTable(`
        sensorName     | sensorCode | priceFactor
        Black          | STD        | 1
        with PIR Black | PIR        | 1.6
      `),
      ),
    },
    {
      category: 'Outdoor lighting',
      description:
        'Impact-resistant round fitting for walls, porches and stairwells.',
      image: 'bulkhead',
      'IP rating': 'IP65',
      variants: parseTable(`
        code     | name                                              | price
        BH14     | LED Round Bulkhead 14W 4000K White                | 14.60
        BH14-MW  | LED Round Bulkhead 14W with Microwave Sensor White | 23.90
      `),
    },
    {
      category: 'Emergency lighting',
      description:
        'Self-contained fitting with a lithium battery and a charge indicator.',
      image: 'exitSign',
      Standard: 'BS EN 60598-2-22',
      Duration: '3 hours',
      variants: parseTable(`
        code    | name                                       | price
        EM-BH3  | LED Emergency Bulkhead 3 Hour with Legend  | 15.90
        EM-EXIT | LED Emergency Exit Box 3 Hour Maintained   | 28.40
        EM-HANG | LED Emergency Hanging Exit Sign 3 Hour     | 39.50
      `),
    },
    {
      category: 'Pendants and lampholders',
      brand: 'Norvale',
      description: 'Heat-resistant lampholder with loop-in terminals.',
      image: 'pendant',
      Standard: 'BS EN 61184',
      variants: parseTable(`
        code   | name                                | price | image
        PEN6   | Pendant Set 6 Inch B22 White        | 2.35
        PEN9   | Pendant Set 9 Inch B22 White        | 2.60
        BLH-ST | Batten Lampholder Straight B22 White | 2.20 | lampholder
      `),
    },
  ],
};
