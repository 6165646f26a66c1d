import {parseTable} from '../variants.mjs';

export default {
  department: 'Tools and testing',
  brand: 'Harthill',
  families: [
    {
      category: 'Test instruments',
      description: 'Supplied with leads, batteries and a carry case.',
      variants: parseTable(`
        code    | name                                     | price | image         | Safety rating
        VT-2P   | Two Pole Voltage and Continuity Tester   | 48.50 | voltageTester | CAT IV 600 V
        VT-2PL  | Two Pole Voltage Tester with LCD Display | 74    | voltageTester | CAT IV 600 V
        MM-600  | Digital Multimeter True RMS              | 56    | multimeter    | CAT III 600 V
        IR-1000 | Insulation and Continuity Tester 1000V   | 215   | multimeter    | CAT IV 600 V
        MFT-18  | Multifunction Installation Tester        | 645   | multimeter    | CAT IV 300 V
      `),
    },
    {
      category: 'Hand tools',
      description: 'Insulated tool, individually tested for work up to 1000 V.',
      Standard: 'BS EN 60900',
      image: 'screwdriver',
      variants: parseTable(`
        code    | name                                  | price | image
        SD-PZ1  | VDE Screwdriver PZ1 x 80mm            | 5.20
        SD-PZ2  | VDE Screwdriver PZ2 x 100mm           | 5.90
        SD-SL3  | VDE Terminal Screwdriver 3 x 100mm    | 4.40
        SD-SL55 | VDE Screwdriver Slotted 5.5 x 125mm   | 5.60
        SD-TRQ  | VDE Torque Screwdriver 1 to 5Nm       | 72
        PL-SC160 | VDE Side Cutters 160mm               | 18.90 | pliers
        PL-CB180 | VDE Combination Pliers 180mm         | 17.60 | pliers
        PL-LN200 | VDE Long Nose Pliers 200mm           | 18.20 | pliers
      `),
    },
    {
      category: 'Safe isolation',
      description: 'Secures a circuit breaker or isolator in the off position.',
      image: 'padlock',
      Keys: '1, keyed to differ',
      variants: parseTable(`
        code   | name                              | price
        LO-PAD | Safety Padlock Red                | 8.40
        LO-KIT | Lock Off Kit with Padlock and Tags | 24.90
      `),
    },
  ],
};
