import {writeFile} from 'node:fs/promises';
import {writeImages} from './images.mjs';
import {buildProducts} from './products.mjs';
import {STORES} from './stores.mjs';
import {
  buildAccountRows,
  buildLogins,
  buildPriceRows,
  buildProductRows,
  buildStockRows,
} from './tables.mjs';

const DEMO_DIRECTORY = new URL('../', import.meta.url);

const formatCell = value =>
  /[",\n]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value;

const writeCsv = (kind, rows) =>
  writeFile(
    new URL(`data/${kind}.csv`, DEMO_DIRECTORY),
    [Object.keys(rows[0]), ...rows.map(Object.values)]
      .map(cells => `${cells.map(formatCell).join(',')}\n`)
      .join(''),
  );

const products = buildProducts();
await writeCsv('products', buildProductRows(products));
await writeCsv('stores', STORES);
await writeCsv('accounts', buildAccountRows());
await writeCsv('prices', buildPriceRows(products));
await writeCsv('stock', buildStockRows(products));
await writeFile(
  new URL('logins.json', DEMO_DIRECTORY),
  `${JSON.stringify(buildLogins(), null, 2)}\n`,
);
await writeImages(products, new URL('images/', DEMO_DIRECTORY));
console.log(`Generated ${products.length} products in dev/demo/.`);
