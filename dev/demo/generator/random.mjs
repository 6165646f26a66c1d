import {createHash} from 'node:crypto';

const SEED = 'ferrule-demo';

/** Returns a number in [0, 1) fixed by `keys`, so adding a product changes no other row. */
export const getRandomFraction = (...keys) =>
  createHash('sha256')
    .update([SEED, ...keys].join('/'))
    .digest()
    .readUIntBE(0, 6) /
  2 ** 48;
