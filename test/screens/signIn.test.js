import {screen} from '@testing-library/react-native';
import {buildAccount, buildError, buildUser} from '../support/fixtures';
import {
  advanceTime,
  enterText,
  openTab,
  press,
  pressAndDismiss,
  renderApp,
  server,
} from '../support/renderApp';

const buildFieldError = (field, message) =>
  buildError('invalid', message, {[field]: message});

const openEmailStep = async () => {
  const app = await renderApp();
  await openTab('Account');
  await press('Sign in');
  await screen.findByText('Your account prices');
  await press('Sign in');
  return app;
};

const submitCode = async () => {
  const app = await openEmailStep();
  await enterText('Email address', 'contractor@example.com');
  await press('Send code');
  await enterText('6-digit code', '123456');
  return app;
};

/** Gets a 401 on Orders as user 1, then signs in as `userId`. */
const signInAfterExpiry = async userId => {
  server
    .onPost('/auth/session')
    .reply(200, {token: 'new-token', user: buildUser({id: userId})});
  await renderApp({user: buildUser({id: '1'})});
  await openTab('Account');
  server.onGet('/orders').replyOnce(401, buildError('unauthorized'));
  await press(/^Orders/);
  await screen.findByText(/been signed out/);
  await press('Sign in');
  await press('Send code');
  await enterText('6-digit code', '123456');
  await advanceTime(1000);
};

beforeEach(() => {
  server.onPost('/auth/code').reply(202);
  server.onGet('/account').reply(200, buildAccount());
});

describe('sign-in', () => {
  it('refuses a malformed email address beside the field', async () => {
    await openEmailStep();
    await enterText('Email address', 'contractor@example');
    await press('Send code');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  });

  it('trims and lower-cases the email address', async () => {
    await openEmailStep();
    await enterText('Email address', ' Contractor@Example.com ');
    await press('Send code');

    expect(JSON.parse(server.history.post[0].data)).toEqual({
      email: 'contractor@example.com',
    });
  });

  it('shows the refusal of a wrong code', async () => {
    server
      .onPost('/auth/session')
      .reply(422, buildFieldError('code', 'That code is not right'));
    await submitCode();

    expect(await screen.findByText('That code is not right')).toBeOnTheScreen();
  });

  it('clears a wrong code for the next attempt', async () => {
    server
      .onPost('/auth/session')
      .reply(422, buildFieldError('code', 'That code is not right'));
    await submitCode();
    await screen.findByText('That code is not right');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('lands on Account after the first link', async () => {
    const user = buildUser({accountId: null, linkedAt: null});
    server.onPost('/auth/session').reply(200, {token: 'new-token', user});
    server.onPost('/account/link').reply(200, buildUser());
    await submitCode();
    await enterText('Account number', '100482');
    await enterText('Link code', 'CALDER');
    await press('Link account');

    expect(await screen.findByText('£1,842.60')).toBeOnTheScreen();
  });

  it('returns to sign-in on a 401', async () => {
    server.onGet('/auth/user').reply(401, buildError('unauthorized'));
    await renderApp({user: buildUser()});

    expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
  });

  it('returns the same user to their screen after a 401', async () => {
    await signInAfterExpiry('1');

    expect(screen.getByRole('heading', {name: 'Orders'})).toBeOnTheScreen();
  });

  it("closes the previous user's screens for another user", async () => {
    await signInAfterExpiry('2');

    expect(screen.getByRole('heading', {name: 'Account'})).toBeOnTheScreen();
  });

  it('revokes the session on sign-out', async () => {
    await renderApp({user: buildUser()});
    await openTab('Account');
    await press(/Sign out/);
    await pressAndDismiss('Sign out');

    expect(server.history.delete[0]).toMatchObject({
      url: '/auth/session',
      headers: {Authorization: 'Bearer token'},
    });
  });
});
