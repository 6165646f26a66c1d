import {act, fireEvent, screen} from '@testing-library/react-native';
import {FlatList, Linking, Platform} from 'react-native';
import * as stock from '~domain/stock';
import {
  buildCataloguePage,
  buildProduct,
  buildStore,
} from '../support/fixtures';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  server,
} from '../support/renderApp';

const DEBOUNCE_MS = 200;
const SOCKET = buildProduct();
const CABLE = buildProduct({id: '2', code: 'TE25', name: 'Twin and earth'});
const STORES = [buildStore(), buildStore({id: '2', name: 'York', lat: 53.99})];

/** `getPage` receives the request's parameters and may return a promise. */
const mockCatalogue = getPage =>
  server
    .onGet('/catalogue')
    .reply(async ({params}) => [200, await getPage(params)]);

const openCatalogue = async options => {
  const app = await renderApp(options);
  await openTab('Catalogue');
  await screen.findByText(SOCKET.name);
  return app;
};

const typeSearch = text =>
  fireEvent.changeText(screen.getByRole('searchbox'), text);

const searchFor = async text => {
  typeSearch(text);
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(1);
};

beforeEach(() => {
  server.onGet('/stores').reply(200, {items: STORES});
  mockCatalogue(() => buildCataloguePage([SOCKET, CABLE]));
});

describe('search', () => {
  it('re-renders no row on a keystroke, or while the request is pending', async () => {
    await openCatalogue();
    mockCatalogue(() => new Promise(() => {}));
    // Each render of a row calls this once.
    const getStockBadge = jest.spyOn(stock, 'getStockBadge');
    await searchFor('s');
    expect(screen.getByText(SOCKET.name)).toBeVisible();
    expect(getStockBadge).not.toHaveBeenCalled();
  });

  it('hides the previous results when a response is slow', async () => {
    await openCatalogue();
    mockCatalogue(() => new Promise(() => {}));
    await searchFor('rcbo');
    await advanceTime(500);
    expect(screen.getByRole('progressbar')).toBeVisible();
    expect(screen.queryByText(SOCKET.name)).toBeNull();
  });

  it('ignores a late response to an earlier search', async () => {
    await openCatalogue();
    let sendLateResponse;
    mockCatalogue(({search}) =>
      search === 'twin'
        ? buildCataloguePage([CABLE])
        : new Promise(resolve => (sendLateResponse = resolve)),
    );
    await searchFor('socket');
    await searchFor('twin');
    sendLateResponse(buildCataloguePage([SOCKET]));
    await advanceTime(100);
    expect(screen.getByText(CABLE.name)).toBeVisible();
    expect(screen.queryByText(SOCKET.name)).toBeNull();
  });

  it('offers a submitted search again', async () => {
    await openCatalogue();
    typeSearch('2.5 t&e');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await searchFor('');
    fireEvent(screen.getByRole('searchbox'), 'focus');
    await press('2.5 t&e');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('2.5 t&e');
  });

  it('searches the products already seen when offline', async () => {
    const {device} = await openCatalogue();
    act(() => device.setState({isOnline: false}));
    await searchFor('earth twin');
    expect(screen.getByText(CABLE.name)).toBeVisible();
    expect(screen.queryByText(SOCKET.name)).toBeNull();
  });

  it('loads the next page at the end of the list', async () => {
    mockCatalogue(({cursor}) =>
      cursor
        ? buildCataloguePage([CABLE])
        : buildCataloguePage([SOCKET], {nextCursor: 'next'}),
    );
    await openCatalogue();
    act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());
    expect(await screen.findByText(CABLE.name)).toBeVisible();
  });
});

describe('stock', () => {
  beforeEach(() =>
    mockCatalogue(({storeId}) =>
      buildCataloguePage([
        {...SOCKET, stockQty: {1: 4, 2: 0}[storeId] ?? null},
      ]),
    ),
  );

  it('does not prompt for location outside the store finder', async () => {
    const {device} = await openCatalogue();
    expect(device.getState().locationPermission).toBe('undetermined');
  });

  it('follows the branch that the user chooses', async () => {
    await openCatalogue();
    await press('Choose branch');
    await press(/^York/, 'radio');
    expect(await screen.findByText('Out of stock')).toBeVisible();
  });

  it("does not show one branch's cached stock as another's", async () => {
    const {device} = await openCatalogue({
      device: {locationPermission: 'granted'},
    });
    await screen.findByText('4 left');
    act(() => device.setState({isOnline: false}));
    await press('Branches');
    await press(/^York/);
    await press(/^Make this my branch/);
    await press('Back');
    await press('Back');
    expect(screen.getByText(SOCKET.name)).toBeVisible();
    expect(screen.queryByText('4 left')).toBeNull();
  });
});

describe('product detail', () => {
  it('opens from the result before the detail has loaded', async () => {
    server.onGet('/products/1').reply(() => new Promise(() => {}));
    await openCatalogue();
    await press(/^Double socket/);
    expect(screen.getByRole('heading', {name: SOCKET.name})).toBeVisible();
  });

  it('shows a branch with no stock figure as not known', async () => {
    server.onGet('/products/1').reply(200, {
      ...SOCKET,
      brand: '',
      description: '',
      images: [],
      specs: [],
      categoryId: '1',
      categoryName: 'Sockets',
      stock: [{storeId: '1', qty: 146}],
    });
    await openCatalogue({device: {locationPermission: 'granted'}});
    await press(/^Double socket/);
    await screen.findByText('146 in stock');
    expect(screen.getByText('Stock not known')).toBeVisible();
  });
});

describe('branches', () => {
  it("hands Directions to the platform's maps app", async () => {
    Linking.openURL.mockResolvedValue();
    await openCatalogue();
    await press('Branches');
    await press('Directions');
    expect(Linking.openURL).toHaveBeenCalledWith(
      {
        ios: 'https://maps.apple.com/?daddr=53.7869,-1.5382',
        android:
          'https://www.google.com/maps/dir/?api=1&destination=53.7869,-1.5382',
      }[Platform.OS],
    );
  });
});
