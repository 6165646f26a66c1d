import {getDataKey, getUserScope} from '../../src/utils/storageKeys';
import {createSession} from '../support/browser/apiDriver';
import {test} from '../support/browser/appDriver';
import captureScreen from '../support/browser/captureScreen';
import serializeSlice from '../support/serializeSlice';

test('a render error', async ({app, page}) => {
  const session = await createSession();
  const lines = [
    {product: {id: '1', active: true, price: 'not a number'}, qty: 1},
  ];
  const cartKey = getDataKey(getUserScope(session.user.id), 'cart');
  await app.launch({
    session,
    device: {isOnline: false},
    storage: {[cartKey]: serializeSlice({lines})},
  });
  await app.tap(/^Current order/);
  await app.getText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});
