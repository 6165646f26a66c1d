import createRecordCache, {findChangedIds} from './recordCache';

// A prime spreads ids evenly whatever their step: about 300 products a shard.
const SHARD_COUNT = 17;

const getShardIndex = productId => Number(productId.slice(-9)) % SHARD_COUNT;

const isProduct = product =>
  ['id', 'code', 'name', 'unit'].every(
    key => typeof product[key] === 'string',
  ) &&
  /^\d+(\.\d+)?$/.test(product.price) &&
  Array.isArray(product.barcodes);

const openCache = scope =>
  createRecordCache({
    scope,
    name: 'products',
    isValid: shard => shard.every(isProduct),
  });

export const readProducts = async scope => {
  const shards = Object.values(await openCache(scope).readRecords());
  return Object.fromEntries(
    shards.flat().map(product => [product.id, product]),
  );
};

/** Rewrites the shards in which `productsById` and `previousById` differ. */
export const writeProducts = (scope, productsById, previousById) => {
  const changedIds = findChangedIds(previousById, productsById);
  const shards = new Map(changedIds.map(id => [getShardIndex(id), []]));
  Object.values(productsById).forEach(product =>
    shards.get(getShardIndex(product.id))?.push(product),
  );
  return openCache(scope).writeRecords([...shards]);
};
