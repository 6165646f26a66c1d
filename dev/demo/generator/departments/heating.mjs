import {listPrices, parseTable} from '../variants.mjs';

export default {
  department: 'Heating and ventilation',
  brand: 'Aerwold',
  families: [
    {
      category: 'Extractor fans',
      description:
        'Quiet axial fan for wall or ceiling mounting, with a backdraught shutter.',
      image: 'fan',
      'IP rating': 'IPX4',
      variants: parseTable(`
        code     | name                                      | price | Airflow
        FAN100   | Extractor Fan 100mm Standard White        | 15.80 | 24 l/s
        FAN100-T | Extractor Fan 100mm with Timer White      | 19.60 | 24 l/s
        FAN100-H | Extractor Fan 100mm with Humidistat White | 34.50 | 24 l/s
        FAN150   | Extractor Fan 150mm Standard White        | 36.20 | 65 l/s
        FAN150-T | Extractor Fan 150mm with Timer White      | 43.80 | 65 l/s
      `),
    },
    {
      category: 'Extractor fans',
      code: 'DUCT{diameter}-3',
      name: 'Flexible Ducting {diameter}mm White 3m',
      image: 'flexibleConduit white',
      description: 'Wire-reinforced PVC hose for short extract runs.',
      Diameter: '{diameter} mm',
      variants: listPrices('diameter', {100: 4.2, 125: 5.9, 150: 7.4}),
    },
    {
      category: 'Heaters',
      code: 'PH{power}',
      name: 'Panel Heater {power}W with 7 Day Timer White',
      image: 'panelHeater',
      description:
        'Wall-mounted convector with a digital thermostat and open window detection.',
      Power: '{power} W',
      'IP rating': 'IP24',
      variants: listPrices('power', {500: 78, 1000: 89, 1500: 102, 2000: 116}),
    },
    {
      category: 'Water heating',
      code: 'IMM{length}',
      name: 'Immersion Heater 3kW {length} Inch with Thermostat',
      image: 'immersionHeater',
      description:
        'Alloy-sheathed element for hard water, with a resettable safety cut-out.',
      Standard: 'BS EN 60335-2-73',
      Boss: '2¼ inch BSP',
      variants: listPrices('length', {11: 21.4, 14: 22.6, 27: 25.8}),
    },
  ],
};
