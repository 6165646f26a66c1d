import reducer, {cartActions} from '~redux/reducers/cartSlice';
import {buildProduct} from '../support/fixtures';

const SOCKET = buildProduct({id: '1', price: '2.8600'});
const addSocket = cartActions.linesAdded([{product: SOCKET, qty: 1}]);

const applyActions = (...actions) => actions.reduce(reducer, undefined);

const refreshPrice = price =>
  cartActions.productsRefreshed({ids: ['1'], products: [{...SOCKET, price}]});

describe('cart', () => {
  it('remembers the agreed price through several changes', () => {
    const {lines} = applyActions(
      addSocket,
      refreshPrice('3.0000'),
      refreshPrice('3.1000'),
    );

    expect(lines[0].previousPrice).toBe('2.8600');
  });

  it('clears the mark when the price returns to the agreed one', () => {
    const {lines} = applyActions(
      addSocket,
      refreshPrice('3.0000'),
      refreshPrice('2.86'),
    );

    expect(lines[0].previousPrice).toBeUndefined();
  });

  it('keeps its identity when a refresh changes nothing', () => {
    const cart = applyActions(addSocket);

    expect(reducer(cart, refreshPrice('2.8600'))).toBe(cart);
  });

  it('marks a product that the server has deleted as withdrawn', () => {
    const {lines} = applyActions(
      addSocket,
      cartActions.productsRefreshed({ids: ['1'], products: []}),
    );

    expect(lines[0].product.active).toBe(false);
  });

  it('leaves a line that was added during a refresh unchanged', () => {
    const {lines} = applyActions(
      addSocket,
      cartActions.productsRefreshed({ids: ['2'], products: []}),
    );

    expect(lines[0].product.active).toBe(true);
  });

  it.each([
    addSocket,
    refreshPrice('3.0000'),
    cartActions.quantityChanged({productId: '1', qty: 5}),
    cartActions.lineRemoved('1'),
    cartActions.formChanged({poRef: 'J-105'}),
    cartActions.cartEmptied(),
  ])('ignores $type while a request is pending', action => {
    const lockedCart = applyActions(
      addSocket,
      cartActions.submitStarted({clientRequestId: 'request-1'}),
    );

    expect(reducer(lockedCart, action)).toBe(lockedCart);
  });

  it('keeps the branch but not the PO for the next order', () => {
    const {form} = applyActions(
      cartActions.formChanged({storeId: '7', poRef: 'J-104'}),
      cartActions.submitSucceeded(),
    );

    expect(form).toMatchObject({storeId: '7', poRef: ''});
  });
});
