import {randomUUID} from 'node:crypto';
import {callApi, fetchProduct} from './apiDriver';

export const SOCKET_QUANTITY = /^Quantity of .*Socket/;
export const TAPE_QUANTITY = /^Quantity of .*Tape/;

/** Sends `edits` as another phone of the same user would. */
export const sendEdits = ({token}, ...edits) =>
  callApi('PUT', '/lists', {
    token,
    body: {edits: edits.map(edit => ({id: randomUUID(), ...edit}))},
  });

export const fetchLists = async ({token}) =>
  (await callApi('GET', '/lists', {token})).items;

/**
 * Creates a list on the server from an object of quantities by product code.
 * Returns its `listId`, and its `products` in order.
 */
export const createList = async (session, name, quantities = {}) => {
  const listId = randomUUID();
  const products = await Promise.all(
    Object.keys(quantities).map(code => fetchProduct(code, session.token)),
  );
  const lines = products.map(({id, code}) => ({
    productId: id,
    qty: quantities[code],
  }));
  await sendEdits(
    session,
    {type: 'createList', listId, name},
    {type: 'addLines', listId, lines},
  );
  return {listId, products};
};

export const openList = async (app, name) => {
  await app.openTab('Lists');
  await app.tap(name);
  await app.getButton('List options').waitFor();
};

export const chooseListOption = async (app, page, label) => {
  await app.tap('List options');
  await page.getByRole('dialog').getByRole('button', {name: label}).click();
};

/** Resolves once a stored value contains `text` under a key that contains `key`. */
export const waitForStorage = (page, key, text) =>
  page.waitForFunction(
    query =>
      Object.entries(localStorage).some(
        entry => entry[0].includes(query.key) && entry[1].includes(query.text),
      ),
    {key, text},
  );
