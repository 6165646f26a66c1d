import {combineVariants, parseTable} from '../variants.mjs';

const FINISHES = parseTable(`
  Finish        | finish | finishCode | priceFactor
  White         | white  |            | 1
  Brushed Steel | steel  | -BS        | 2.9
  Matt Black    | black  | -MB        | 3.2
`).map(finish => ({finishCode: '', ...finish}));

const PLATE_FIELDS = {
  code: '{baseCode}{finishCode}',
  name: '{baseName} {Finish}',
  image: '{drawing} {finish}',
};

export default {
  department: 'Accessories',
  brand: 'Norvale',
  families: [
    {
      ...PLATE_FIELDS,
      category: 'Sockets',
      description:
        'Shuttered outlet with in-line, backed-out terminals and twin earths.',
      Standard: 'BS 1363-2',
      Terminals: '3 × 2.5 mm²',
      variants: combineVariants(
        parseTable(`
        baseCode | baseName                               | price | drawing     | Box depth
        SK2G-DP  | 13A 2 Gang DP Switched Socket          | 4.10  | socket 2    | 25 mm
        SK1G-DP  | 13A 1 Gang DP Switched Socket          | 2.45  | socket 1    | 25 mm
        SK2G-USB | 13A 2 Gang Switched Socket with USB A+C | 14.90 | usbSocket 2 | 35 mm
        SK1G-USB | 13A 1 Gang Switched Socket with USB A+C | 12.60 | usbSocket 1 | 35 mm
      `),
        FINISHES,
      ),
    },
    {
      category: 'Sockets',
      description:
        'Surface-mounted steel outlet for garages and workshops, supplied with its box.',
      Standard: 'BS 1363-2',
      variants: parseTable(`
        code    | name                                 | price | image
        MCSK1G  | 13A 1 Gang Metal Clad Switched Socket | 5.60 | socket 1 steel
        MCSK2G  | 13A 2 Gang Metal Clad Switched Socket | 8.90 | socket 2 steel
      `),
    },
    {
      ...PLATE_FIELDS,
      category: 'Switches',
      description:
        'Plate switch rated for LED and fluorescent loads without derating.',
      Standard: 'BS EN 60669-1',
      'Box depth': '16 mm',
      variants: combineVariants(
        parseTable(`
        baseCode | baseName                             | price | drawing
        LS1G1W   | 10AX 1 Gang 1 Way Light Switch       | 1.25  | lightSwitch 1
        LS1G2W   | 10AX 1 Gang 2 Way Light Switch       | 1.48  | lightSwitch 1
        LS2G2W   | 10AX 2 Gang 2 Way Light Switch       | 2.60  | lightSwitch 2
        LS3G2W   | 10AX 3 Gang 2 Way Light Switch       | 4.15  | lightSwitch 3
        LS1G-INT | 10AX 1 Gang Intermediate Light Switch | 3.95 | lightSwitch 1
      `),
        FINISHES,
      ),
    },
    {
      ...PLATE_FIELDS,
      category: 'Switches',
      description:
        'Trailing-edge rotary dimmer with an adjustable minimum level.',
      Standard: 'BS EN 60669-2-1',
      Load: '5 to 100 W LED',
      variants: combineVariants(
        parseTable(`
        baseCode | baseName                       | price | drawing
        DIM1G    | 1 Gang 2 Way LED Dimmer Switch | 13.80 | dimmer 1
        DIM2G    | 2 Gang 2 Way LED Dimmer Switch | 24.50 | dimmer 2
      `),
        FINISHES,
      ),
    },
    {
      ...PLATE_FIELDS,
      category: 'Fused connection units',
      description:
        'Connects a fixed appliance through a 13 A fuse in a captive carrier.',
      Standard: 'BS 1363-4',
      'Box depth': '25 mm',
      variants: combineVariants(
        parseTable(`
        baseCode | baseName                                     | price | drawing
        FCU-S    | 13A Switched Fused Connection Unit           | 3.95  | fusedUnit switched
        FCU-SN   | 13A Switched Fused Connection Unit with Neon | 4.90  | fusedUnit neon
        FCU-U    | 13A Unswitched Fused Connection Unit         | 3.40  | fusedUnit unswitched
      `),
        FINISHES,
      ),
    },
    {
      category: 'Isolators and cooker controls',
      description:
        'Local isolation for a fixed appliance, with a clear off position.',
      Standard: 'BS EN 60669-1',
      image: 'controlSwitch red',
      variants: parseTable(`
        code     | name                                        | price | Rating | image
        CK45-N   | 45A DP Cooker Control Switch with Neon White | 6.85 | 45 A
        CK45-T   | 45A DP Tall Plate Switch White              | 7.40  | 45 A
        DP20-N   | 20A DP Switch with Neon White               | 4.35  | 20 A   | controlSwitch white
        DP32-N   | 32A DP Switch with Neon White               | 6.20  | 32 A
        FI10-TP  | 10A Triple Pole Fan Isolator Switch White   | 5.25  | 10 A   | lightSwitch 1 white
        PS6-2W   | 6AX 2 Way Ceiling Pull Switch White         | 3.10  | 6 A    | pullSwitch
        PS45-DP  | 45A DP Shower Ceiling Pull Switch with Neon White | 8.95 | 45 A | pullSwitch
        PS50-DP  | 50A DP Shower Ceiling Pull Switch with Neon White | 10.80 | 50 A | pullSwitch
      `),
    },
    {
      category: 'Plates and outlets',
      description: 'Moulded plate with fixing screws and screw caps.',
      Finish: 'White',
      variants: parseTable(`
        code    | name                             | price | image
        BP1G    | Blanking Plate 1 Gang White      | 0.68  | blankPlate 1
        BP2G    | Blanking Plate 2 Gang White      | 1.25  | blankPlate 2
        COP45   | 45A Cooker Outlet Plate White    | 3.45  | blankPlate 1
        FOP20   | 20A Flex Outlet Plate White      | 2.30  | blankPlate 1
        RJ45-1G | Cat6 RJ45 Data Outlet 1 Gang White | 5.40 | dataOutlet 1
        RJ45-2G | Cat6 RJ45 Twin Data Outlet 1 Gang White | 8.60 | dataOutlet 2
      `),
    },
    {
      category: 'Weatherproof',
      description:
        'Polycarbonate enclosure whose lid seals with a plug in use.',
      Standard: 'BS 1363-2',
      'IP rating': 'IP66',
      variants: parseTable(`
        code       | name                                          | price | image                | status
        WPSK2G     | 13A 2 Gang Weatherproof Switched Socket IP66  | 15.80 | weatherproofSocket 2
        WPSK1G     | 13A 1 Gang Weatherproof Switched Socket IP66  | 11.40 | weatherproofSocket 1
        WPSK2G-RCD | 13A 2 Gang Weatherproof RCD Socket 30mA IP66  | 38.50 | weatherproofSocket 2
        WPSK1G-T   | 13A 1 Gang Weatherproof Socket with Timer IP66 | 27.90 | weatherproofSocket 1 | withdrawn
      `),
    },
    {
      category: 'Back boxes',
      code: 'BB{gang}-{depth}',
      name: 'Flush Metal Back Box {gang} Gang {depth}mm',
      image: 'backBox {gang} metal',
      description:
        'Galvanised steel box with 20 mm knockouts, an adjustable lug and an earth terminal.',
      Standard: 'BS 4662',
      Depth: '{depth} mm',
      variants: parseTable(`
        gang | depth | price
        1    | 16    | 0.58
        1    | 25    | 0.62
        1    | 35    | 0.74
        1    | 47    | 1.25
        2    | 25    | 0.92
        2    | 35    | 1.06
        2    | 47    | 1.75
      `),
    },
    {
      category: 'Back boxes',
      code: 'DLB{gang}-{depth}',
      name: 'Dry Lining Box {gang} Gang {depth}mm',
      image: 'backBox {gang} dryLining',
      description:
        'Flanged box whose sliding lugs grip plasterboard from 6 to 19 mm thick.',
      Standard: 'BS EN 60670-1',
      Depth: '{depth} mm',
      variants: parseTable(`
        gang | depth | price
        1    | 35    | 0.66
        1    | 47    | 1.15
        2    | 35    | 1.05
        2    | 47    | 1.68
      `),
    },
    {
      category: 'Back boxes',
      code: 'PB{gang}-{depth}',
      name: 'Surface Pattress Box {gang} Gang {depth}mm White',
      image: 'backBox {gang} surface',
      description:
        'Moulded surface box with knockouts for cable and mini trunking.',
      Standard: 'BS EN 60670-1',
      Depth: '{depth} mm',
      variants: parseTable(`
        gang | depth | price
        1    | 16    | 0.82
        1    | 25    | 0.95
        1    | 47    | 1.55
        2    | 25    | 1.60
        2    | 47    | 2.45
      `),
    },
  ],
};
