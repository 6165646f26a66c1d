import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {getDataKey} from '~utils/storageKeys';
import {
  buildError,
  buildList,
  buildProduct,
  buildUser,
} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  openTab,
  press,
  pressAndDismiss,
  renderApp,
  server,
  storeSlice,
} from '../support/renderApp';

const USER = buildUser();
const SOCKET = buildProduct();
const CABLE = buildProduct({
  id: '2',
  code: 'TE25',
  name: 'Cable',
  unit: 'metre',
  price: '0.1450',
});
const WITHDRAWN = buildProduct({
  id: '3',
  code: 'DL10',
  name: 'Downlight',
  active: false,
});
const RENAME_EDIT = {
  id: 'edit-1',
  type: 'renameList',
  listId: 'list-1',
  name: 'Loft',
  queuedAt: 1,
};

const buildLists = products => ({
  items: [
    buildList({
      lines: products.map(({id}, sort) => ({productId: id, qty: 7, sort})),
    }),
  ],
});

const getSentEdits = () =>
  server.history.put.map(request => JSON.parse(request.data).edits);

const getLineNames = () =>
  screen
    .getAllByLabelText(/^Quantity of/)
    .map(input => input.props['aria-label'].replace('Quantity of ', ''));

/** Opens a list of 7 of each of `products`. `PUT /lists` fails unless mocked. */
const openList = async (products = [SOCKET, CABLE]) => {
  server.onGet('/lists').reply(200, buildLists(products));
  server
    .onGet('/products')
    .reply(({params}) => [
      200,
      {items: products.filter(({id}) => params.ids.split(',').includes(id))},
    ]);
  const app = await renderApp({user: USER});
  await openTab('Lists');
  await press(/Kitchen/);
  await screen.findByLabelText(`Quantity of ${products[0].name}`);
  return app;
};

describe('a list', () => {
  it('totals the rounded lines that are still sold', async () => {
    await openList([SOCKET, CABLE, WITHDRAWN]);

    // 7 × 2.86 + 7 × 0.145
    expect(screen.getByText('£21.04')).toBeOnTheScreen();
  });

  it('re-renders only the stepped row and the total of 500 lines', async () => {
    const products = Array.from({length: 500}, (_product, index) =>
      buildProduct({id: `${index + 1}`, name: `Item ${index + 1}`}),
    );
    const syncedLists = buildLists(products);
    const [syncedList] = syncedLists.items;
    syncedList.revision = '2';
    syncedList.lines[0].qty = 8;
    server.onPut('/lists').reply(200, {...syncedLists, refusals: []});
    await openList(products);
    await advanceTime(2000);
    const getOtherProps = () =>
      ['Quantity of Item 2', 'List options'].map(
        label => screen.getByLabelText(label).props,
      );
    const initialProps = getOtherProps();

    await press('Increase quantity of Item 1');
    await advanceTime(2000);

    // 500 × 20.02 + 2.86
    expect(screen.getByText('£10,012.86')).toBeOnTheScreen();
    expect(getSentEdits()).toHaveLength(1);
    getOtherProps().forEach((props, index) =>
      expect(props).toBe(initialProps[index]),
    );
  });

  it('restores a removed line at its index on Undo', async () => {
    await openList();
    await press('Remove Double socket');
    await press('Undo');

    expect(getLineNames()).toEqual(['Double socket', 'Cable']);
  });

  it('disables pull to refresh during a drag', async () => {
    await openList();
    fireEvent(screen.getByRole('button', {name: 'Move Cable'}), 'longPress');

    const list = screen.UNSAFE_getByType(DraggableFlatList);
    expect(list.props.refreshControl.props.enabled).toBe(false);
  });

  it('reorders a line without dragging', async () => {
    await openList();
    await press('Move Cable');
    await pressAndDismiss('Move up');

    expect(getLineNames()).toEqual(['Cable', 'Double socket']);
  });

  it('names the withdrawn product that Add all to order left out', async () => {
    await openList([SOCKET, WITHDRAWN]);
    await press('Add all to order');

    expect(screen.getByText('7 × Downlight: no longer sold')).toBeOnTheScreen();
  });

  it('is shared as text without prices', async () => {
    const {device} = await openList();
    await press('List options');
    await pressAndDismiss('Share as text');

    expect(device.shares[0].text).toBe(
      'Kitchen\n\n7 × Double socket (SK2G-DP)\n7 metre × Cable (TE25)',
    );
  });

  it('opens its duplicate with the same lines', async () => {
    await openList();
    await press('List options');
    await pressAndDismiss('Duplicate');
    await pressAndDismiss('Create copy');

    expect(
      screen.getByRole('heading', {name: 'Kitchen copy'}),
    ).toBeOnTheScreen();
    expect(getLineNames()).toEqual(['Double socket', 'Cable']);
  });

  it('refuses a name of 61 characters beside the field', async () => {
    await openList();
    await press('List options');
    await pressAndDismiss('Rename');
    await enterText('List name', 'x'.repeat(61));
    await press('Save name');

    expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  });
});

describe('the edit queue', () => {
  beforeEach(() => storeSlice(USER, 'listEdits', {pending: [RENAME_EDIT]}));

  it('retries with a growing delay', async () => {
    const requestTimes = [];
    server.onPut('/lists').reply(() => {
      requestTimes.push(Date.now());
      return [503];
    });
    await renderApp({user: USER});
    for (let tickCount = 0; tickCount < 100; tickCount += 1) {
      await advanceTime(100);
    }

    const delays = requestTimes
      .slice(1)
      .map((time, index) => time - requestTimes[index]);
    expect(delays.map(delay => Math.round(delay / 1000))).toEqual([1, 2, 4]);
  });

  it('reports an edit that the server refused', async () => {
    const refusal = {
      editId: 'edit-1',
      code: 'list_not_found',
      message: 'It is gone.',
      productId: null,
    };
    server.onPut('/lists').reply(200, {items: [], refusals: [refusal]});
    await renderApp({user: USER});
    await openTab('Lists');
    await press('Details');

    expect(
      screen.getByText("Deleted list: couldn't rename the list. It is gone."),
    ).toBeOnTheScreen();
  });

  it('survives an expired session', async () => {
    server.onPut('/lists').reply(401, buildError('unauthorized'));
    const {device} = await renderApp({user: USER, device: {isOnline: false}});
    act(() => device.setState({isOnline: true}));
    await screen.findByText(/been signed out/);

    expect(
      await AsyncStorage.getItem(getDataKey('user-1', 'listEdits')),
    ).toContain('Loft');
  });

  it('is not sent as another user', async () => {
    server.onGet('/lists').reply(200, {items: []});
    await renderApp({user: buildUser({id: '2'})});
    await openTab('Lists');
    await screen.findByText('No lists yet');
    await advanceTime(5000);

    expect(getSentEdits()).toEqual([]);
  });

  it('makes sign-out warn', async () => {
    await renderApp({user: USER, device: {isOnline: false}});
    await openTab('Account');
    await press(/Sign out/);

    expect(screen.getByText('1 list change not sent yet')).toBeOnTheScreen();
  });
});
