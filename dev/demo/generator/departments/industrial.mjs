import {combineVariants, listPrices, parseTable} from '../variants.mjs';

export default {
  department: 'Industrial and EV',
  brand: 'Tessmark',
  families: [
    {
      category: 'Plugs and sockets',
      code: '{styleCode}{rating}-{voltage}',
      name: '{rating}A Industrial {style} {voltage}V {Pins} {colourName} IP44',
      image: 'industrial{style} {colour}',
      description:
        'Keyed, colour-coded connector for sites, workshops and caravans.',
      Standard: 'BS EN 60309-2',
      Rating: '{rating} A',
      variants: combineVariants(
        parseTable(`
          style  | styleCode | rating | price
          Socket | ISK       | 16     | 5.80
          Socket | ISK       | 32     | 8.40
          Plug   | IPL       | 16     | 3.10
          Plug   | IPL       | 32     | 5.20
        `),
        parseTable(`
          voltage | Pins   | colourName | colour | priceFactor
          110     | 2P+E   | Yellow     | yellow | 1
          230     | 2P+E   | Blue       | blue   | 1
          400     | 3P+N+E | Red        | red    | 1.45
        `),
      ),
    },
    {
      category: 'Rotary isolators',
      code: 'RI{rating}-4P',
      name: 'Rotary Isolator {rating}A 4 Pole IP65',
      image: 'rotaryIsolator',
      description:
        'Enclosed switch-disconnector with a padlockable, door-interlocked handle.',
      Standard: 'BS EN 60947-3',
      Rating: '{rating} A',
      variants: listPrices('rating', {
        20: 14.8,
        32: 17.6,
        40: 24.2,
        63: 33.5,
        100: 58,
      }),
    },
    {
      category: 'EV charging',
      brand: 'Voltmere',
      description:
        'Smart charger with load balancing, open PEN protection and 6 mA DC leakage detection.',
      image: 'chargePoint',
      Standard: 'BS EN IEC 61851-1',
      Connector: 'Type 2',
      variants: parseTable(`
        code    | name                                      | price | Supply
        EVC7-T  | EV Charge Point 7.4kW Tethered 5m         | 465   | 32 A single phase
        EVC7-U  | EV Charge Point 7.4kW Untethered          | 425   | 32 A single phase
        EVC22-T | EV Charge Point 22kW Three Phase Tethered 5m | 695 | 32 A three phase
      `),
    },
  ],
};
