import {
  ALL_PACKS,
  createDrum,
  CUT_ONLY,
  listCables,
  SHORT_PACKS,
} from '../cableVariants.mjs';
import {combineVariants, parseTable} from '../variants.mjs';

const CORE_COLOURS = parseTable(`
  colourName   | colourCode | colour | coreColour
  Brown        | BR         | brown  | brown
  Blue         | BL         | blue   | blue
  Green/Yellow | GY         | earth  | green_yellow
  Black        | BK         | black  | black
  Grey         | GR         | grey   | grey
`);

const ARMOURED_FIELDS = {
  category: 'Armoured',
  colour: 'black',
  cutImage: 'armoured {cores}',
  Cores: '{cores}',
  Armour: 'Galvanised steel wire',
  'Voltage rating': '600/1000 V',
};
const FLEX_FIELDS = {
  category: 'Flex',
  cableType: 'flex',
  colour: 'white',
  cutImage: 'flex {colour} {cores}',
  Cores: '{cores}',
  'Voltage rating': '300/500 V',
};

export default {
  department: 'Cable',
  brand: 'Aldwick',
  families: [
    {
      category: 'Twin and earth',
      code: 'TE{sizeCode}-{packCode}',
      name: '6242Y Twin and Earth Cable {sizeLabel} Grey {pack}',
      description:
        'Flat PVC cable with two insulated cores and a bare protective conductor, for fixed wiring in dry premises.',
      cableType: 'twin_and_earth',
      cores: 2,
      colour: 'grey',
      cutImage: 'flatCable grey 2',
      Standard: 'BS 6004',
      Insulation: 'PVC, 70 °C',
      'Voltage rating': '300/500 V',
      variants: [
        ...listCables(
          {1: 0.425, 1.5: 0.565, 2.5: 0.855, 4: 1.42, 6: 2.05},
          ALL_PACKS,
        ),
        ...listCables({10: 3.38, 16: 5.3}, SHORT_PACKS),
      ],
    },
    {
      category: 'Twin and earth',
      code: 'TEL{sizeCode}-{packCode}',
      name: '6242B LSZH Twin and Earth Cable {sizeLabel} White {pack}',
      description:
        'Low smoke, halogen-free flat cable for schools, flats and other public buildings.',
      colour: 'white',
      cutImage: 'flatCable white 2',
      Standard: 'BS 7211',
      Insulation: 'Thermosetting, 90 °C',
      variants: listCables({1.5: 0.72, 2.5: 1.08, 4: 1.76}, [createDrum(100)]),
    },
    {
      category: 'Three core and earth',
      code: 'TCE{sizeCode}-{packCode}',
      name: '6243Y Three Core and Earth Cable {sizeLabel} Grey {pack}',
      description:
        'Flat PVC cable for two-way switching, timer fans and interlinked alarms.',
      colour: 'grey',
      cutImage: 'flatCable grey 3',
      Standard: 'BS 6004',
      'Core colours': 'Brown, black, grey',
      variants: listCables({1: 0.61, 1.5: 0.84}, ALL_PACKS),
    },
    {
      category: 'Singles',
      code: 'SG{sizeCode}-{colourCode}{packCode}',
      name: '6491X Single Core Cable {sizeLabel} {colourName} {pack}',
      description:
        'Stranded copper with PVC insulation, for drawing into conduit and trunking.',
      cableType: 'singles',
      cores: 1,
      cutImage: 'singleCore {colour}',
      Standard: 'BS EN 50525-2-31',
      Colour: '{colourName}',
      'Voltage rating': '450/750 V',
      variants: combineVariants(
        [
          ...listCables({1.5: 0.215, 2.5: 0.335, 4: 0.53}, ALL_PACKS),
          ...listCables({6: 0.78, 10: 1.34, 16: 2.08}, SHORT_PACKS),
          ...listCables({25: 3.3, 35: 4.55, 50: 6.4}, CUT_ONLY),
        ],
        CORE_COLOURS,
      ),
    },
    {
      ...ARMOURED_FIELDS,
      code: 'SWA{cores}C{sizeCode}-{packCode}',
      name: '694{cores}X SWA Armoured Cable {cores} Core {sizeLabel} {pack}',
      description:
        'XLPE insulated power cable for direct burial, outdoor runs and sub-mains.',
      cableType: 'xlpe_swa',
      Standard: 'BS 5467',
      Insulation: 'XLPE, 90 °C',
      variants: [
        ...listCables(
          {1.5: 1.05, 2.5: 1.38, 4: 1.85, 6: 2.45, 10: 3.7, 16: 5.4, 25: 8.1},
          SHORT_PACKS,
          {cores: 2},
        ),
        ...listCables(
          {1.5: 1.2, 2.5: 1.62, 4: 2.25, 6: 3.05, 10: 4.85},
          ALL_PACKS,
          {cores: 3},
        ),
        ...listCables(
          {16: 7.2, 25: 11.3, 35: 15.1, 50: 20.4, 70: 28.6, 95: 38.9},
          CUT_ONLY,
          {cores: 3},
        ),
        ...listCables({1.5: 1.42, 2.5: 1.98, 4: 2.8, 6: 4.05}, SHORT_PACKS, {
          cores: 4,
        }),
        ...listCables(
          {
            10: 6.2,
            16: 9.3,
            25: 14.2,
            35: 19.2,
            50: 25.8,
            70: 37.1,
            95: 50.4,
            120: 64.5,
          },
          CUT_ONLY,
          {cores: 4},
        ),
        ...listCables(
          {
            1.5: 1.75,
            2.5: 2.45,
            4: 3.55,
            6: 4.95,
            10: 7.7,
            16: 11.8,
            25: 17.9,
            35: 24.3,
            50: 33.2,
            70: 47.5,
          },
          CUT_ONLY,
          {cores: 5},
        ),
      ],
    },
    {
      ...ARMOURED_FIELDS,
      code: 'PSW{cores}C{sizeCode}-{packCode}',
      name: 'PVC Insulated SWA Armoured Cable {cores} Core {sizeLabel} {pack}',
      description:
        'PVC insulated power cable for buried and outdoor circuits designed at 70 °C.',
      cableType: 'pvc_swa',
      Standard: 'IEC 60502-1',
      Insulation: 'PVC, 70 °C',
      variants: [
        ...listCables(
          {1.5: 1.1, 2.5: 1.45, 4: 1.95, 6: 2.55, 10: 3.85, 16: 5.6},
          CUT_ONLY,
          {cores: 2},
        ),
        ...listCables({1.5: 1.26, 2.5: 1.7, 4: 2.35, 6: 3.2}, SHORT_PACKS, {
          cores: 3,
        }),
        ...listCables({10: 5.05, 16: 7.5, 25: 11.7, 35: 15.6}, CUT_ONLY, {
          cores: 3,
        }),
        ...listCables(
          {
            1.5: 1.5,
            2.5: 2.08,
            4: 2.95,
            6: 4.2,
            10: 6.45,
            16: 9.65,
            25: 14.7,
            35: 19.9,
          },
          CUT_ONLY,
          {cores: 4},
        ),
        ...listCables(
          {
            1.5: 1.85,
            2.5: 2.58,
            4: 3.7,
            6: 5.15,
            10: 8,
            16: 12.2,
            25: 18.5,
            35: 25.1,
          },
          CUT_ONLY,
          {cores: 5},
        ),
      ],
    },
    {
      category: 'Multicore',
      code: 'NYY{cores}C{sizeCode}-{packCode}',
      name: 'NYY-J Multicore Cable {cores} Core {sizeLabel} Black {pack}',
      description:
        'Tough, UV-stable, unarmoured power cable with a green and yellow core.',
      cableType: 'multicore',
      colour: 'black',
      cutImage: 'flex black {cores}',
      Standard: 'IEC 60502-1',
      Cores: '{cores}',
      Insulation: 'PVC, 70 °C',
      variants: [
        ...listCables({1.5: 0.82, 2.5: 1.2, 4: 1.85, 6: 2.6}, SHORT_PACKS, {
          cores: 3,
        }),
        ...listCables({10: 4.2, 16: 6.5, 25: 10.2}, CUT_ONLY, {cores: 3}),
        ...listCables({1.5: 1.05, 2.5: 1.55, 4: 2.4, 6: 3.4}, CUT_ONLY, {
          cores: 4,
        }),
        ...listCables(
          {1.5: 1.25, 2.5: 1.9, 4: 2.95, 6: 4.2, 10: 6.8, 16: 10.6, 25: 16.5},
          CUT_ONLY,
          {cores: 5},
        ),
      ],
    },
    {
      ...FLEX_FIELDS,
      code: 'FX{cores}C{sizeCode}-{packCode}',
      name: '318{cores}Y Flexible Cable {cores} Core {sizeLabel} White {pack}',
      description:
        'Round PVC cord for appliances, luminaires and heating controls.',
      Standard: 'BS EN 50525-2-11',
      variants: [
        ...listCables({0.75: 0.32, 1: 0.4}, SHORT_PACKS, {cores: 2}),
        ...listCables(
          {0.75: 0.42, 1: 0.53, 1.5: 0.74, 2.5: 1.18, 4: 1.95},
          SHORT_PACKS,
          {cores: 3},
        ),
        ...listCables({1: 0.72, 1.5: 1.02}, CUT_ONLY, {cores: 4}),
        ...listCables({0.75: 0.74, 1.5: 1.3, 2.5: 2.05, 4: 3.2}, CUT_ONLY, {
          cores: 5,
        }),
      ],
    },
    {
      ...FLEX_FIELDS,
      code: 'HR3C{sizeCode}-{packCode}',
      name: '3093Y Heat Resistant Flexible Cable 3 Core {sizeLabel} White {pack}',
      description: 'Cord for immersion heaters, boilers and storage heaters.',
      cores: 3,
      Standard: 'BS EN 50525-2-11',
      Insulation: 'PVC, 90 °C',
      variants: listCables({0.75: 0.52, 1.5: 0.88, 2.5: 1.36}, SHORT_PACKS),
    },
    {
      ...FLEX_FIELDS,
      code: 'AR3C{sizeCode}-{colourCode}{packCode}',
      name: '3183A Arctic Flexible Cable 3 Core {sizeLabel} {colourName} {pack}',
      description: 'Site lead cable that stays pliable in frost.',
      cores: 3,
      Standard: 'BS 6004',
      variants: combineVariants(
        listCables({1.5: 0.86, 2.5: 1.34}, [createDrum(50)]),
        parseTable(`
        colourName | colourCode | colour
        Yellow     | Y          | yellow
        Blue       | B          | blue
      `),
      ),
    },
    {
      category: 'Fire resistant',
      code: 'FR{cores}C{sizeCode}-{colourCode}{packCode}',
      name: 'Fire Resistant Cable {cores} Core and Earth {sizeLabel} {colourName} {pack}',
      description:
        'Standard-grade, screened, low smoke cable for fire alarm and emergency lighting circuits.',
      cutImage: 'fireCable {colour} {cores}',
      Standard: 'BS 7629-1',
      'Fire rating': 'PH30',
      variants: combineVariants(
        [
          ...listCables({1.5: 0.98, 2.5: 1.42}, [createDrum(100)], {cores: 2}),
          ...listCables({1.5: 1.72}, [createDrum(100)], {
            cores: 4,
          }),
        ],
        parseTable(`
          colourName | colourCode | colour
          Red        | R          | red
          White      | W          | white
        `),
      ),
    },
    {
      category: 'Meter tails',
      description:
        'Double insulated single cores for the run from meter to consumer unit.',
      image: 'tails',
      Standard: 'BS 6004',
      variants: parseTable(`
        code       | name                                                        | price | unit  | Conductor size | image
        TAIL25-PK  | 6181Y Meter Tails Pack 25mm² Brown and Blue with 16mm² Earth | 24.80 | pack  | 25 mm²
        TAIL16-PK  | 6181Y Meter Tails Pack 16mm² Brown and Blue with 10mm² Earth | 17.40 | pack  | 16 mm²
        TAIL25-BRM | 6181Y Meter Tails 25mm² Brown Cut Per Metre                 | 4.95  | metre | 25 mm²         | singleCore brown
        TAIL25-BLM | 6181Y Meter Tails 25mm² Blue Cut Per Metre                  | 4.95  | metre | 25 mm²         | singleCore blue
      `),
    },
    {
      category: 'Data and coaxial',
      description:
        'Solid copper signal cable for fixed runs. Keep it apart from mains wiring.',
      unit: 'drum',
      variants: parseTable(`
        code      | name                                         | price | image       | Supplied
        CAT5E-305 | Cat5e U/UTP Data Cable Grey 305m Drum        | 84    | drum grey   | 305 m drum
        CAT6-305  | Cat6 U/UTP LSZH Data Cable Violet 305m Drum  | 128   | drum violet | 305 m drum
        CAT6-E100 | Cat6 U/UTP External Data Cable Black 100m Drum | 54  | drum black  | 100 m drum
        COAX-100  | Satellite Coaxial Cable 75 Ohm Black 100m Drum | 42  | drum black  | 100 m drum
        ALM6-100  | Intruder Alarm Cable 6 Core White 100m Drum  | 19.60 | drum white  | 100 m drum
      `),
    },
  ],
};
