import AsyncStorage from '@react-native-async-storage/async-storage';
import ApiError from '~services/ApiError';
import {readListSnapshot} from '~services/listCache';
import {syncLists} from '~sync/listSync';
import {getCacheKey} from '~utils/storageKeys';
import {buildError, buildList} from '../../support/fixtures';
import {openSession} from './support';

const createInvalidInputError = fields =>
  new ApiError('response', {
    status: 422,
    body: buildError('invalid_input', 'Check', fields),
  });

let session;

const getQueue = () => session.store.getState().listEdits;
const getSentNames = () =>
  session.api.put.mock.calls.map(([, {edits}]) => edits.map(edit => edit.name));

beforeEach(async () => {
  session = await openSession();
  session.api.put.mockResolvedValue({items: [], refusals: []});
});

afterEach(() => session.flushStore());

describe('syncLists', () => {
  it('sends edits in order, 50 at a time', async () => {
    const names = Array.from({length: 51}, (_name, index) => `Job ${index}`);
    names.forEach(name => session.actions.createList(name));

    await syncLists(session);

    expect(getSentNames()).toEqual([names.slice(0, 50), ['Job 50']]);
  });

  it('drops and reports only the edit that a 422 names', async () => {
    ['First', 'Second', 'Third'].forEach(name =>
      session.actions.createList(name),
    );
    session.api.put.mockRejectedValueOnce(
      createInvalidInputError({'edits.1.name': 'Invalid'}),
    );

    await syncLists(session);

    expect(getSentNames()[1]).toEqual(['First', 'Third']);
    expect(getQueue().refusalMessages).toEqual([
      "Second: couldn't create the list. The change wasn't accepted.",
    ]);
  });

  it('keeps every edit after a 422 that names none', async () => {
    session.actions.createList('First');
    session.api.put.mockRejectedValue(createInvalidInputError({}));

    await expect(syncLists(session)).rejects.toThrow('Check');

    expect(getQueue().pending).toHaveLength(1);
  });

  it('sends nothing if the user changes while the queue is being stored', async () => {
    session.actions.createList('First');
    const flushStore = async () => session.isCurrent.mockReturnValue(false);

    await syncLists({...session, flushStore});

    expect(getSentNames()).toEqual([]);
  });

  it('keeps the lines of a list whose revision is unchanged', async () => {
    session.api.get
      .mockResolvedValueOnce({items: [buildList({id: 'van'})]})
      .mockResolvedValueOnce({items: [buildList({id: 'van', lines: null})]});

    await Promise.all([syncLists(session), syncLists(session)]);

    expect(session.api.get.mock.calls[1][1].params).toEqual({
      knownRevisions: '1',
    });
    expect((await readListSnapshot('user-1')).listsById.van.lines).toEqual([
      {productId: '1', qty: 2},
    ]);
  });

  it('restores the readable lists as incomplete when one is corrupt', async () => {
    session.api.get.mockResolvedValue({
      items: [buildList({id: 'van'}), buildList({id: 'loft'})],
    });
    await syncLists(session);
    await AsyncStorage.setItem(getCacheKey('user-1', 'lists:loft'), '{"name":');

    const {listsById, syncedAt} = await readListSnapshot('user-1');

    expect([Object.keys(listsById), syncedAt]).toEqual([['van'], 0]);
  });
});
