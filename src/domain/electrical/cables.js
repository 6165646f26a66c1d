import {CABLE_RATING_TABLES} from './tables/cableRatings';

/**
 * @typedef {object} CableSelection
 * @property {string} type A key of CABLE_TYPES.
 * @property {string} method A key of METHODS.
 * @property {'single' | 'three'} phase
 *
 * @typedef {{sizeMm2: number, ratingA: number, mVAm: number}} CableSpec
 */

export const PHASES = {
  single: {label: 'Single phase', nominalVoltageV: 230},
  three: {label: 'Three phase', nominalVoltageV: 400},
};

/** The keys equal the catalogue's `cable_type` values. `name` follows a size. */
export const CABLE_TYPES = {
  twin_and_earth: {
    label: 'Twin and earth',
    name: 'T&E',
    description: 'Flat PVC, 6242Y',
    source: 'Table 4D5',
    conductorTemperatureC: 70,
  },
  singles: {
    label: 'Singles',
    name: 'singles',
    description: 'Single-core PVC, 6491X',
    source: 'Tables 4D1A and 4D1B',
    conductorTemperatureC: 70,
  },
  xlpe_swa: {
    label: 'XLPE SWA',
    name: 'XLPE SWA',
    description: 'Armoured, 90 °C thermosetting',
    source: 'Tables 4E4A and 4E4B',
    conductorTemperatureC: 90,
    typeAt70C: 'pvc_swa',
  },
  pvc_swa: {
    label: 'PVC SWA',
    name: 'PVC SWA',
    description: 'Armoured, 70 °C PVC',
    source: 'Tables 4D4A and 4D4B',
    conductorTemperatureC: 70,
  },
  multicore: {
    label: 'Multicore',
    name: 'multicore',
    description: 'Round PVC, not armoured',
    source: 'Tables 4D2A and 4D2B',
    conductorTemperatureC: 70,
  },
  flex: {
    label: 'Flex',
    name: 'flex',
    description: 'Flexible cable, 60 °C',
    source: 'Tables 4F3A and 4F3B',
    conductorTemperatureC: 60,
  },
};

/** `arrangements` lists the rows of Table 4C1 that apply to the method. */
export const METHODS = {
  A: {
    label: 'Conduit in insulated wall',
    description: 'In conduit inside a thermally insulated wall',
    arrangements: ['bunched'],
  },
  B: {
    label: 'Conduit or trunking',
    description: 'Enclosed in conduit or trunking, on a wall or in masonry',
    arrangements: ['bunched'],
  },
  C: {
    label: 'Clipped direct',
    description: 'Clipped to a surface, or set directly in plaster or masonry',
    arrangements: ['bunched', 'wall'],
  },
  D: {
    label: 'Buried',
    description: 'In the ground, in a duct or direct, 0.7 m deep',
    arrangements: [],
    isBuried: true,
  },
  E: {
    label: 'Tray or free air',
    description: 'On perforated tray, ladder or cleats, with air all round',
    arrangements: ['bunched', 'tray', 'ladder'],
  },
  100: {
    label: 'Ceiling, thin insulation',
    description:
      'On a plasterboard ceiling or joist, under up to 100 mm of insulation',
    arrangements: ['bunched'],
    includesInsulation: true,
  },
  101: {
    label: 'Ceiling, thick insulation',
    description:
      'On a plasterboard ceiling or joist, under more than 100 mm of insulation',
    arrangements: ['bunched'],
    includesInsulation: true,
  },
  102: {
    label: 'Stud wall, touching',
    description: 'In an insulated stud wall, touching the inner wall surface',
    arrangements: ['bunched'],
    includesInsulation: true,
  },
  103: {
    label: 'Stud wall, surrounded',
    description: 'In an insulated stud wall, not touching the wall surface',
    arrangements: ['bunched'],
    includesInsulation: true,
  },
  free_air: {
    label: 'Free air',
    description: 'Uncoiled and uncovered',
    arrangements: ['bunched'],
  },
};

const findTables = (type, phase) =>
  CABLE_RATING_TABLES.filter(
    table => table.type === type && table.phase === phase,
  );

/** Returns the methods tabulated for `type` and `phase`. */
export const getMethods = (type, phase) =>
  findTables(type, phase).flatMap(table => table.methods);

/** Returns the cable types tabulated for `phase`. */
export const getCableTypes = phase =>
  Object.keys(CABLE_TYPES).filter(type => findTables(type, phase).length > 0);

/** Returns the phases tabulated for `type`. */
export const getPhases = type =>
  Object.keys(PHASES).filter(phase => findTables(type, phase).length > 0);

/**
 * Returns the tabulated sizes, smallest first, or [] if the selection is not
 * tabulated. No other method or phase is ever substituted.
 * @param {CableSelection} selection
 * @returns {CableSpec[]}
 */
export const getCableSpecs = ({type, method, phase}) =>
  findTables(type, phase)
    .filter(table => table.methods.includes(method))
    .flatMap(({methods, rows}) =>
      rows.map(([sizeMm2, mVAm, ...ratings]) => ({
        sizeMm2,
        mVAm,
        ratingA: ratings[methods.indexOf(method)],
      })),
    )
    .filter(spec => spec.ratingA !== null);

/** @returns {CableSpec | undefined} */
export const findCableSpec = (selection, sizeMm2) =>
  getCableSpecs(selection).find(spec => spec.sizeMm2 === sizeMm2);

/** Returns the method's BS 7671 reference. Flex has none. */
export const getMethodReference = method =>
  method === 'free_air' ? null : method;

/** Returns, for example, "Twin and earth · clipped direct (C)". */
export const describeCable = ({type, method}) => {
  const reference = getMethodReference(method);
  const name = `${CABLE_TYPES[type].label} · ${METHODS[method].label.toLowerCase()}`;
  return reference ? `${name} (${reference})` : name;
};

/** Returns the source and reference conditions of a selection's figures. */
export const describeCableSource = ({type, method}) => {
  const {source, conductorTemperatureC} = CABLE_TYPES[type];
  const surroundings = METHODS[method].isBuried
    ? '20 °C ground, 2.5 K·m/W soil'
    : '30 °C ambient';
  return `BS 7671 ${source}, ${conductorTemperatureC} °C copper conductor, ${surroundings}.`;
};
