import {screen} from '@testing-library/react-native';
import {
  buildAccount,
  buildOrder,
  buildPage,
  buildProduct,
  buildStore,
  buildUser,
} from '../support/fixtures';
import {
  enterText,
  listRequests,
  openAccountRow,
  openTab,
  press,
  pressAndDismiss,
  renderApp,
  server,
} from '../support/renderApp';

const QUOTE = {
  id: '7',
  number: 'Q-5203',
  title: 'Board change',
  status: 'open',
  total: '28.60',
  createdAt: '2027-01-04T09:00:00+00:00',
  expiresAt: '2027-02-03T23:59:59+00:00',
  orderId: null,
  orderNumber: null,
  lines: buildOrder().lines,
};

const openQuote = async () => {
  await openAccountRow(/^Quotations/, {locationPermission: 'granted'});
  await press(/^Q-5203/);
};

const openAcceptance = async () => {
  await openQuote();
  await press('Accept');
  await screen.findByText('Leeds Central');
};

beforeEach(() => {
  server.onGet('/account').reply(200, buildAccount());
  server.onGet('/stores').reply(200, {items: [buildStore()]});
  server.onGet('/quotes/7').reply(200, QUOTE);
  server
    .onGet('/quotes')
    .reply(200, buildPage([{...QUOTE, lineCount: 1}], {openCount: 1}));
});

describe('a quote', () => {
  it('is counted on the Account tab while it is open', async () => {
    await renderApp({user: buildUser()});

    await openTab('Account');

    expect(await screen.findByText('1 open')).toBeOnTheScreen();
  });

  it('is accepted with the PO and the total on screen', async () => {
    server.onPost('/quotes/7/accept').reply(201, buildOrder());
    await openAcceptance();

    await enterText('Your PO reference', 'J-104');
    await press('Accept and order');

    expect(await screen.findByText('Order 10427')).toBeOnTheScreen();
    expect(
      JSON.parse(listRequests('post', '/quotes/7/accept')[0].data),
    ).toMatchObject({
      poRef: 'J-104',
      storeId: '1',
      total: '28.60',
    });
  });

  it('keeps the typed PO after going back', async () => {
    await openAcceptance();
    await enterText('Your PO reference', 'J-104');

    await press('Back');
    await press('Accept');

    expect(await screen.findByDisplayValue('J-104')).toBeOnTheScreen();
  });

  it('is not declined when the confirmation is cancelled', async () => {
    await openQuote();

    await press('Decline');
    await pressAndDismiss('Cancel');

    expect(listRequests('post', '/quotes/7/decline')).toEqual([]);
  });

  it('is declined once that is confirmed', async () => {
    const declinedQuote = {...QUOTE, status: 'declined'};
    server.onPost('/quotes/7/decline').reply(200, declinedQuote);
    await openQuote();
    await press('Decline');
    server.onGet('/quotes/7').reply(200, declinedQuote);

    await pressAndDismiss('Decline quotation');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('offers its title as the name of the copied list', async () => {
    server.onGet('/products').reply(200, {items: [buildProduct()]});
    await openQuote();

    await press(/^Copy to list/);
    await press('Save to a new list');

    expect(await screen.findByDisplayValue('Board change')).toBeOnTheScreen();
  });
});
