import {parseTable} from '../variants.mjs';

export default {
  department: 'Fire and security',
  brand: 'Wardlow',
  families: [
    {
      category: 'Smoke and heat alarms',
      description:
        'Interlinkable domestic alarm with a test and hush button, on a slide-on base.',
      image: 'alarm',
      Sounder: '85 dB at 3 m',
      variants: parseTable(`
        code    | name                                               | price | Standard    | status
        SA-OPT  | Optical Smoke Alarm Mains with Battery Backup      | 21.50 | BS EN 14604
        SA-OPTL | Optical Smoke Alarm Mains with 10 Year Lithium Backup | 38.90 | BS EN 14604
        SA-RF   | Optical Smoke Alarm Radio Interlink 10 Year Battery | 44   | BS EN 14604
        SA-ION  | Ionisation Smoke Alarm Mains with Battery Backup   | 16.80 | BS EN 14604 | withdrawn
        HA-MN   | Heat Alarm Mains with Battery Backup               | 25.40 | BS 5446-2
        HA-MNL  | Heat Alarm Mains with 10 Year Lithium Backup       | 41.60 | BS 5446-2
        CO-MN   | Carbon Monoxide Alarm Mains with Battery Backup    | 46.50 | BS EN 50291-1
      `),
    },
    {
      category: 'Fire alarm systems',
      description:
        'Conventional 24 V device for commercial fire detection systems.',
      variants: parseTable(`
        code    | name                                     | price | image     | Standard
        FA-MCP  | Manual Call Point Resettable Red         | 9.80  | callPoint | BS EN 54-11
        FA-MCPW | Manual Call Point Weatherproof IP67 Red  | 36.50 | callPoint | BS EN 54-11
        FA-OPT  | Conventional Optical Detector with Base  | 17.60 | alarm     | BS EN 54-7
        FA-HEAT | Conventional Heat Detector with Base     | 15.90 | alarm     | BS EN 54-5
      `),
    },
    {
      category: 'Sensors',
      description:
        'Switches lighting on movement, with adjustable time and light level.',
      image: 'motionSensor',
      'Maximum load': '300 W LED',
      variants: parseTable(`
        code    | name                                  | price | Range
        PIR-180 | PIR Sensor 180 Degree Wall Mount IP44 | 10.90 | 12 m
        PIR-270 | PIR Sensor 270 Degree Corner Mount IP55 | 18.40 | 15 m
      `),
    },
  ],
};
