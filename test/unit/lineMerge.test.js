import {mergeLines} from '~domain/lineMerge';
import {buildProduct} from '../support/fixtures';

const SOCKET = buildProduct({id: '1'});
const BACK_BOX = buildProduct({id: '2'});

describe('mergeLines', () => {
  it('increases the quantity of a product that is present', () => {
    const {lines} = mergeLines(
      [{product: SOCKET, qty: 2}],
      [{product: SOCKET, qty: 3}],
      200,
    );

    expect(lines).toEqual([{product: SOCKET, qty: 5}]);
  });

  it('reports the quantity that would pass 9999', () => {
    const {omissions} = mergeLines(
      [{product: SOCKET, qty: 9990}],
      [{product: SOCKET, qty: 12}],
      200,
    );

    expect(omissions).toEqual([
      {product: SOCKET, qty: 3, reason: 'quantityLimit'},
    ]);
  });

  it('reports a new line beyond the line limit', () => {
    const {omissions} = mergeLines(
      [{product: SOCKET, qty: 1}],
      [{product: BACK_BOX, qty: 4}],
      1,
    );

    expect(omissions).toEqual([
      {product: BACK_BOX, qty: 4, reason: 'lineLimit'},
    ]);
  });

  it('still increases a line at the line limit', () => {
    const line = {product: SOCKET, qty: 1};

    expect(mergeLines([line], [line], 1).lines[0].qty).toBe(2);
  });

  it('reports a withdrawn product', () => {
    const line = {product: buildProduct({active: false}), qty: 1};

    expect(mergeLines([], [line], 200)).toEqual({
      lines: [],
      accepted: [],
      omissions: [{...line, reason: 'withdrawn'}],
    });
  });
});
