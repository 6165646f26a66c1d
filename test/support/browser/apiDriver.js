import {randomUUID} from 'node:crypto';

export const API_URL = `http://127.0.0.1:${process.env.API_PORT}`;

/** Calls the real API and returns the body. Throws unless the status is 2xx. */
export const callApi = async (method, path, {token, body} = {}) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
};

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const readSignInCode = async email => {
  const messages = await callApi('GET', '/dev/outbox');
  const {subject} = messages.find(
    message => message.to.includes(email) && /^\d{6}/.test(message.subject),
  );
  return subject.slice(0, 6);
};

/** Returns the `{accountNumber, linkCode}` of a new, empty trade account. */
export const createAccount = (options = {}) =>
  callApi('POST', '/dev/accounts', {body: options});

/**
 * Signs a new user in, and links them to `account`, which is a demo login or
 * the result of createAccount. Returns `{token, user}`.
 */
export const createSession = async account => {
  const email = createEmail();
  await callApi('POST', '/auth/code', {body: {email}});
  const code = await readSignInCode(email);
  const session = await callApi('POST', '/auth/session', {body: {email, code}});
  if (!account) {
    return session;
  }
  const {token} = session;
  const {accountNumber, linkCode} = account;
  const user = await callApi('POST', '/account/link', {
    token,
    body: {accountNumber, linkCode},
  });
  return {token, user};
};

/** Returns the product with `code`, at the prices of `token`'s account. */
export const fetchProduct = async (code, token) => {
  const {items} = await callApi('GET', `/products/barcode/${code}`, {token});
  return items[0];
};
