import {combineVariants, parseTable} from '../variants.mjs';

const PVC_COLOURS = parseTable(`
  Colour | colour | colourCode
  White  | white  | WH
  Black  | black  | BK
`);

const DIAMETERS = parseTable(`
  diameter | priceFactor
  20       | 1
  25       | 1.5
`);

const CONDUIT_FIELDS = {Standard: 'BS EN 61386', Diameter: '{diameter} mm'};

export default {
  department: 'Containment',
  brand: 'Corrwell',
  families: [
    {
      ...CONDUIT_FIELDS,
      category: 'PVC conduit',
      code: '{baseCode}{diameter}-{colourCode}',
      description:
        'Impact-resistant PVC system for surface or buried wiring, joined with solvent cement.',
      variants: combineVariants(
        combineVariants(
          parseTable(`
        baseCode | name                                                       | price | image                  | unit
        CD       | PVC Round Conduit {diameter}mm Heavy Gauge {Colour} 3m Length | 2.40 | conduit {colour}     | length
        SAD      | PVC Spacer Bar Saddle {diameter}mm {Colour}                | 0.24  | saddle {colour}
        CPL      | PVC Conduit Coupler {diameter}mm {Colour}                  | 0.145 | coupler {colour}
        ADF      | PVC Female Adaptor {diameter}mm {Colour}                   | 0.285 | coupler {colour}
        CBE      | PVC Conduit Box {diameter}mm Terminal {Colour}             | 0.88  | conduitBox 1 {colour}
        CBT      | PVC Conduit Box {diameter}mm Through {Colour}              | 0.96  | conduitBox 2 {colour}
        CBY      | PVC Conduit Box {diameter}mm Tee {Colour}                  | 1.08  | conduitBox 3 {colour}
      `),
          DIAMETERS,
        ),
        PVC_COLOURS,
      ),
    },
    {
      ...CONDUIT_FIELDS,
      category: 'Steel conduit',
      code: '{baseCode}{diameter}',
      description:
        'Hot-dip galvanised, threaded system for industrial and outdoor wiring.',
      Finish: 'Class 4 galvanised',
      variants: combineVariants(
        parseTable(`
        baseCode | name                                            | price | image              | unit
        GCD      | Galvanised Steel Conduit {diameter}mm 3m Length | 9.80  | conduit steel      | length
        GSAD     | Galvanised Spacer Bar Saddle {diameter}mm       | 0.385 | saddle steel
        GCPL     | Galvanised Conduit Coupler {diameter}mm         | 0.34  | coupler steel
        GBE      | Galvanised Conduit Box {diameter}mm Terminal    | 1.95  | conduitBox 1 steel
        GBT      | Galvanised Conduit Box {diameter}mm Through     | 2.15  | conduitBox 2 steel
        GBY      | Galvanised Conduit Box {diameter}mm Tee         | 2.45  | conduitBox 3 steel
        GBX      | Galvanised Conduit Box {diameter}mm Intersection | 2.90 | conduitBox 4 steel
      `),
        DIAMETERS,
      ),
    },
    {
      ...CONDUIT_FIELDS,
      category: 'Flexible conduit',
      code: 'FC{diameter}-{colourCode}',
      name: 'Flexible Conduit {diameter}mm {Colour} 10m Pack with Glands',
      unit: 'pack',
      price: 13.4,
      image: 'flexibleConduit {colour}',
      description: 'Corrugated polypropylene, with ten glands and locknuts.',
      variants: combineVariants(DIAMETERS, PVC_COLOURS),
    },
    {
      category: 'Trunking',
      unit: 'length',
      description: 'Surface cable enclosure with a clip-on lid.',
      image: 'trunking white',
      Standard: 'BS EN 50085',
      Length: '3 m',
      variants: parseTable(`
        code     | name                                              | price | image
        MT1616   | Mini Trunking 16 x 16mm White 3m Length           | 2.15
        MT2516   | Mini Trunking 25 x 16mm White 3m Length           | 2.65
        MT2516-A | Self Adhesive Mini Trunking 25 x 16mm White 3m Length | 3.85
        MT3816   | Mini Trunking 38 x 16mm White 3m Length           | 4.30
        MT3825   | Mini Trunking 38 x 25mm White 3m Length           | 5.20
        MX5050   | Maxi Trunking 50 x 50mm White 3m Length           | 13.60
        MX7575   | Maxi Trunking 75 x 75mm White 3m Length           | 22.80
        DT17050  | Dado Trunking 170 x 50mm 3 Compartment White 3m Length | 38.50
        GT5050   | Galvanised Trunking 50 x 50mm 3m Length           | 21.40 | trunking steel
        GT7575   | Galvanised Trunking 75 x 75mm 3m Length           | 29.80 | trunking steel
        GT100100 | Galvanised Trunking 100 x 100mm 3m Length         | 41.50 | trunking steel
      `),
    },
    {
      category: 'Channel and tray',
      unit: 'length',
      description: 'Steel support system for cable runs, trunking and plant.',
      Finish: 'Pre-galvanised',
      variants: parseTable(`
        code    | name                                       | price | image       | unit
        CH4141  | Slotted Steel Channel 41 x 41mm 3m Length  | 19.80 | channel
        CH4121  | Slotted Steel Channel 41 x 21mm 3m Length  | 15.60 | channel
        CHN-M6  | Channel Spring Nut M6                      | 0.265 | springNut   | each
        CHN-M8  | Channel Spring Nut M8                      | 0.285 | springNut   | each
        CHN-M10 | Channel Spring Nut M10                     | 0.315 | springNut   | each
        ROD-M8  | Threaded Rod M8 3m Length                  | 3.40  | threadedRod
        ROD-M10 | Threaded Rod M10 3m Length                 | 4.90  | threadedRod
        TRY75   | Cable Tray Medium Duty 75mm 3m Length      | 14.20 | tray
        TRY100  | Cable Tray Medium Duty 100mm 3m Length     | 16.40 | tray
        TRY150  | Cable Tray Medium Duty 150mm 3m Length     | 20.90 | tray
        TRY300  | Cable Tray Medium Duty 300mm 3m Length     | 39.80 | tray
      `),
    },
  ],
};
