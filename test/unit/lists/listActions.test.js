import {listEditActions} from '~redux/reducers/listEditsSlice';
import {
  selectListLines,
  selectPendingEdits,
} from '~redux/selectors/listSelectors';
import {buildProduct} from '../../support/fixtures';
import {buildLines, openSession} from './support';

let session;
let actions;

const getLines = listId => selectListLines(session.store.getState(), listId);
const getQueuedQuantities = () =>
  selectPendingEdits(session.store.getState()).flatMap(edit => edit.qty ?? []);

beforeEach(async () => {
  session = await openSession();
  ({actions} = session);
});

afterEach(() => session.flushStore());

describe('list actions', () => {
  it('leaves out line 501', () => {
    const listId = actions.createList('Full', buildLines(500));
    const product = buildProduct({id: '501'});

    expect(actions.addLines(listId, [{product, qty: 2}])).toMatchObject({
      accepted: [],
      omissions: [{product, qty: 2, reason: 'lineLimit'}],
    });
  });

  it('undoes only the added quantities', () => {
    const listId = actions.createList('Van', buildLines(1));
    const additions = ['1', '2'].map(id => ({
      product: buildProduct({id}),
      qty: 3,
    }));

    actions.addLines(listId, additions).undo();

    expect(getLines(listId)).toEqual([{productId: '1', qty: 1}]);
  });

  it('restores a line whose previous line was removed since', () => {
    const listId = actions.createList('Van', buildLines(4));
    const undo = actions.removeLine(listId, '3');
    actions.removeLine(listId, '2');

    undo();

    expect(getLines(listId).map(line => line.productId)).toEqual([
      '1',
      '3',
      '4',
    ]);
  });

  it('merges the unsent quantities of one line', () => {
    const listId = actions.createList('Van', buildLines(1));

    [3, 4, 5].forEach(qty => actions.setQuantity(listId, '1', qty));

    expect(getQueuedQuantities()).toEqual([5]);
  });

  it('does not merge a quantity into an edit that was sent', () => {
    const listId = actions.createList('Van', buildLines(1));
    actions.setQuantity(listId, '1', 2);
    session.store.dispatch(listEditActions.batchSent(3));

    actions.setQuantity(listId, '1', 5);

    expect(getQueuedQuantities()).toEqual([2, 5]);
  });

  it('refuses list 201', () => {
    const listIds = Array.from({length: 201}, () => actions.createList('Job'));

    expect(listIds.indexOf(null)).toBe(200);
    expect(session.onLimitReached).toHaveBeenCalledTimes(1);
  });

  it('refuses an edit that would exceed the queue limit', () => {
    const listIds = Array.from({length: 10}, () =>
      actions.createList('Job', buildLines(500)),
    );

    expect(listIds.indexOf(null)).toBe(9);
    expect(session.onLimitReached).toHaveBeenCalledTimes(1);
  });
});
