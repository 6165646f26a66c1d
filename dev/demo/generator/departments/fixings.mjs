import {listPrices, parseTable} from '../variants.mjs';

export default {
  department: 'Fixings',
  brand: 'Gripdale',
  families: [
    {
      category: 'Clips and ties',
      unit: 'box',
      description: 'Cable supports for masonry and timber.',
      image: 'cableClips grey',
      'Box quantity': '100',
      variants: parseTable(`
        code      | name                                                       | price | image
        CLP-TE10  | Flat Cable Clips for 1.0mm² Twin and Earth Grey Box of 100 | 1.35
        CLP-TE15  | Flat Cable Clips for 1.5mm² Twin and Earth Grey Box of 100 | 1.45
        CLP-TE25  | Flat Cable Clips for 2.5mm² Twin and Earth Grey Box of 100 | 1.60
        CLP-TE60  | Flat Cable Clips for 6mm² Twin and Earth Grey Box of 100   | 2.55
        CLP-TE100 | Flat Cable Clips for 10mm² Twin and Earth Grey Box of 100  | 3.60
        CLP-R7    | Round Cable Clips 7mm White Box of 100                     | 1.50  | cableClips white
        CLP-R9    | Round Cable Clips 9mm Black Box of 100                     | 1.85  | cableClips black
        CLP-FR15R | Fire Clips for 1.5mm² Fire Resistant Cable Red Box of 100  | 14.80 | cableClips red
        CLP-FR15W | Fire Clips for 1.5mm² Fire Resistant Cable White Box of 100 | 14.80 | cableClips white
      `),
    },
    {
      category: 'Clips and ties',
      code: 'CLT{size}',
      name: 'SWA Cable Cleat Size {size} Black',
      image: 'saddle black',
      description: 'One-piece, UV-stable cleat fixed with a single screw.',
      Material: 'Polypropylene',
      variants: listPrices('size', {
        5: 0.0925,
        6: 0.1075,
        7: 0.128,
        8: 0.164,
        9: 0.2125,
      }),
    },
    {
      category: 'Clips and ties',
      code: 'CT{length}-{colourCode}',
      name: 'Cable Ties {length}mm {Colour} Pack of 100',
      unit: 'pack',
      image: 'cableTies {colour}',
      description: 'Self-locking nylon ties.',
      Length: '{length} mm',
      variants: parseTable(`
        length | Colour  | colour | colourCode | price
        100    | Black   | black  | BK         | 0.85
        200    | Black   | black  | BK         | 2.10
        300    | Black   | black  | BK         | 3.30
        370    | Black   | black  | BK         | 6.40
        200    | Natural | white  | NT         | 2.10
        300    | Natural | white  | NT         | 3.30
      `),
    },
    {
      category: 'Screws and plugs',
      unit: 'box',
      description: 'Everyday fixings for boxes, accessories and containment.',
      image: 'screws',
      Material: 'Zinc-plated steel',
      variants: parseTable(`
        code     | name                                  | price  | image           | Material | unit
        WS4-25   | Wood Screws 4 x 25mm Box of 200       | 2.60
        WS4-40   | Wood Screws 4 x 40mm Box of 200       | 3.45
        WS5-50   | Wood Screws 5 x 50mm Box of 200       | 5.80
        MS35-25  | Socket Screw M3.5 x 25mm              | 0.0345 |                 |          | each
        MS35-50  | Socket Screw M3.5 x 50mm              | 0.0575 |                 |          | each
        MS35-75  | Socket Screw M3.5 x 75mm              | 0.098  |                 |          | each
        WP-RED   | Wall Plugs 6mm Red Box of 100         | 1.20   | wallPlugs red   | Nylon
        WP-BRN   | Wall Plugs 7mm Brown Box of 100       | 1.50   | wallPlugs brown | Nylon
        GRM20-O  | Open Grommets 20mm Box of 100         | 2.95   | grommets        | PVC
        GRM25-O  | Open Grommets 25mm Box of 100         | 4.40   | grommets        | PVC
      `),
    },
    {
      category: 'Tape and sleeving',
      code: 'TAPE-{colourCode}',
      name: 'PVC Insulation Tape 19mm {Colour} 33m',
      unit: 'roll',
      price: 0.95,
      image: 'tape {colour}',
      description:
        'Flame-retardant tape for insulating and identifying conductors.',
      Standard: 'BS EN 60454',
      variants: parseTable(`
        Colour       | colour | colourCode | barcode
        Black        | black  | BK         | 050000463916
        Brown        | brown  | BR
        Blue         | blue   | BL
        Grey         | grey   | GR
        Red          | red    | RD
        White        | white  | WH
        Green/Yellow | earth  | GY
      `),
    },
    {
      category: 'Tape and sleeving',
      code: 'SLV{bore}-{colourCode}',
      name: 'PVC Sleeving {bore}mm {Colour} 100m',
      unit: 'roll',
      image: 'coil {colour}',
      description:
        'Identifies bare protective conductors and switch wires at terminations.',
      Bore: '{bore} mm',
      variants: parseTable(`
        bore | Colour       | colour | colourCode | price
        2    | Green/Yellow | earth  | GY         | 4.60
        3    | Green/Yellow | earth  | GY         | 5.40
        4    | Green/Yellow | earth  | GY         | 7.20
        3    | Brown        | brown  | BR         | 5.40
        3    | Blue         | blue   | BL         | 5.40
      `),
    },
  ],
};
