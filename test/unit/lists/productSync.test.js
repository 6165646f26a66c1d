import AsyncStorage from '@react-native-async-storage/async-storage';
import {cartActions} from '~redux/reducers/cartSlice';
import {listActions} from '~redux/reducers/listsSlice';
import {readProducts} from '~services/productCache';
import {attachProductCache, syncProducts} from '~sync/productSync';
import {buildProduct} from '../../support/fixtures';
import {buildLines, openSession} from './support';

const HOUR_MS = 60 * 60 * 1000;

let session;

const runSync = (orderProductIds = []) =>
  syncProducts(session, orderProductIds, new AbortController().signal);

const readStoredIds = async () => Object.keys(await readProducts('user-1'));

/** List 0 is the newest. List n holds the products from n × `lineCount` + 1. */
const restoreLists = (listCount, lineCount) => {
  const lists = Array.from({length: listCount}, (_list, index) => ({
    id: `list-${index}`,
    updatedAt: -index,
    lines: buildLines(lineCount, index * lineCount + 1),
  }));
  const listsById = Object.fromEntries(lists.map(list => [list.id, list]));
  session.store.dispatch(listActions.snapshotRestored({listsById}));
};

beforeEach(async () => {
  session = await openSession();
  session.api.get.mockImplementation(async (_url, {params}) => ({
    items: params.ids
      .split(',')
      .map(id => buildProduct({id, name: 'x'.repeat(120)})),
  }));
  await attachProductCache(session);
});

afterEach(() => {
  jest.useRealTimers();
  return session.flushStore();
});

describe('the offline product store', () => {
  it('holds the products of the lists, the cart and recent orders', async () => {
    restoreLists(1, 2);
    const product = buildProduct({id: '8'});
    session.store.dispatch(cartActions.linesAdded([{product, qty: 1}]));

    await runSync(['9']);

    expect(await readStoredIds()).toEqual(['1', '2', '8', '9']);
  });

  it('holds a product added offline at once', async () => {
    const product = buildProduct({barcodes: ['050000463916']});

    session.actions.addLines(session.actions.createList('Van'), [
      {product, qty: 1},
    ]);

    expect(await readProducts('user-1')).toMatchObject({1: product});
  });

  it('stops at 5,000 products, in keys of under 200,000 characters', async () => {
    restoreLists(11, 500);

    await runSync();

    const entries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys(),
    );
    expect(await readStoredIds()).toHaveLength(5000);
    expect(Math.max(...entries.map(([, value]) => value.length))).toBeLessThan(
      200000,
    );
  });

  it('evicts other products for the list opened last', async () => {
    restoreLists(11, 500);
    await runSync();
    session.store.dispatch(listActions.listOpened('list-10'));

    await runSync();

    const storedIds = await readStoredIds();
    expect(storedIds).toHaveLength(5000);
    expect(storedIds).toContain('5500');
  });

  it.each([
    [11, 1],
    [13, 2],
  ])(
    'after %i hours has fetched a price %i times',
    async (hourCount, requestCount) => {
      restoreLists(1, 1);
      await runSync();
      jest.useFakeTimers({now: Date.now() + hourCount * HOUR_MS});

      await runSync();

      expect(session.api.get).toHaveBeenCalledTimes(requestCount);
    },
  );

  it('marks a product that the server no longer has as withdrawn', async () => {
    restoreLists(1, 1);
    session.api.get.mockResolvedValue({items: []});

    await runSync();

    expect(await readProducts('user-1')).toMatchObject({1: {active: false}});
  });
});
