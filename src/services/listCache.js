import createRecordCache, {findChangedIds} from './recordCache';

const isList = list =>
  typeof list.name === 'string' &&
  Array.isArray(list.appliedEditIds) &&
  list.lines.every(line => line.productId && line.qty > 0);

const openCaches = scope => ({
  lists: createRecordCache({scope, name: 'lists', isValid: isList}),
  status: createRecordCache({
    scope,
    name: 'listStatus',
    isValid: status => status.syncedAt > 0,
  }),
});

/** Resolves to `{listsById, syncedAt}`. `syncedAt` is 0 if a list was lost. */
export const readListSnapshot = async scope => {
  const caches = openCaches(scope);
  const [listsById, {latest}] = await Promise.all([
    caches.lists.readRecords(),
    caches.status.readRecords(),
  ]);
  const isComplete = latest?.listCount === Object.keys(listsById).length;
  return {listsById, syncedAt: isComplete ? latest.syncedAt : 0};
};

/** Writes the lists that differ from `previousListsById`, one key each. */
export const writeListSnapshot = async (scope, snapshot, previousListsById) => {
  const {listsById, syncedAt} = snapshot;
  const caches = openCaches(scope);
  await caches.lists.writeRecords(
    findChangedIds(previousListsById, listsById).map(id => [id, listsById[id]]),
  );
  const listCount = Object.keys(listsById).length;
  await caches.status.writeRecords([['latest', {syncedAt, listCount}]]);
};
