import Big from 'big.js';
import {ACCOUNTS} from './accounts.mjs';
import {formatPrice, getImageFileName} from './products.mjs';
import {getRandomFraction} from './random.mjs';
import {STORES} from './stores.mjs';

// Lines cheaper than this are sold at the list price to every account.
const MINIMUM_DISCOUNTED_PRICE = '0.50';

// Cumulative shares of branch and product pairs; the remainder are well stocked.
const UNKNOWN_STOCK_SHARE = 0.08;
const ZERO_STOCK_SHARE = 0.15;
const LOW_STOCK_SHARE = 0.27;
// No branch runs low on products with this sales rank or better.
const ALWAYS_STOCKED_RANK = 4;

export const buildProductRows = products =>
  products.map(product => ({
    code: product.code,
    name: product.name,
    category: `${product.department} > ${product.category}`,
    unit: product.unit,
    list_price: product.listPrice,
    brand: product.brand,
    description: product.description,
    barcodes: product.barcodes.join('|'),
    images: product.images
      .map(image => `/dev/images/${getImageFileName(image)}`)
      .join('|'),
    specs: product.specs.join('|'),
    sales_rank: product.salesRank,
    active: product.isActive ? 'yes' : 'no',
    cable_type: product.cableType,
    cable_size_mm2: product.cableSize,
    cable_cores: product.cableCores,
    cable_colour: product.cableColour,
    length_m: product.lengthMetres,
  }));

export const buildAccountRows = () =>
  ACCOUNTS.map(account => ({
    account_number: account.accountNumber,
    name: account.name,
    credit_limit: account.creditLimit,
    balance: account.balance,
    overdue: account.overdue,
    link_code: account.linkCode,
  }));

export const buildLogins = () =>
  ACCOUNTS.flatMap(({logins, accountNumber, linkCode}) =>
    logins.map(login => ({...login, accountNumber, linkCode})),
  );

export const buildPriceRows = products =>
  ACCOUNTS.flatMap(({accountNumber, discounts}) =>
    products
      .filter(({department}) => department in discounts)
      .filter(({listPrice}) => Big(listPrice).gte(MINIMUM_DISCOUNTED_PRICE))
      .map(({code, department, listPrice}) => ({
        account_number: accountNumber,
        product_code: code,
        price: formatPrice(
          Big(listPrice)
            .times(100 - discounts[department])
            .div(100),
        ),
      })),
  );

/** Returns null where the branch has reported no stock figure. */
const getStockQuantity = (store, product) => {
  const level =
    product.salesRank <= ALWAYS_STOCKED_RANK
      ? 1
      : getRandomFraction('stockLevel', store.code, product.code);
  const scale = getRandomFraction('stockScale', store.code, product.code);
  if (level < UNKNOWN_STOCK_SHARE) {
    return null;
  }
  if (level < ZERO_STOCK_SHARE) {
    return 0;
  }
  if (level < LOW_STOCK_SHARE) {
    return 1 + Math.floor(scale * 5);
  }
  const unitFactor = product.unit === 'metre' ? 5 : 1;
  return Math.round(
    (12 + (scale * 300) / Math.sqrt(product.listPrice)) * unitFactor,
  );
};

export const buildStockRows = products =>
  STORES.flatMap(store =>
    products
      .filter(product => product.isActive)
      .map(product => ({
        store_code: store.code,
        product_code: product.code,
        qty: getStockQuantity(store, product),
      }))
      .filter(row => row.qty !== null),
  );
