import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import createApiClient from '~services/apiClient';
import {getPayloadSchema} from '~services/payloadSchemas';
import openApi from '../../server/openapi.json';
import {buildAccount, buildError, buildOrder} from '../support/fixtures';

const server = new MockAdapter(axios);
const UNAUTHORIZED = buildError('unauthorized');

const createClient = overrides => {
  const options = {
    baseUrl: 'https://api.example.com',
    getToken: () => 'token',
    onUnauthorized: jest.fn(),
    onAccountNotLinked: jest.fn(),
    onInvalidPayload: jest.fn(),
    ...overrides,
  };
  return {api: createApiClient(options), ...options};
};

const getRejection = request => request.catch(error => error);

afterEach(() => server.reset());

describe('API client', () => {
  it('gives each request a 15 s timeout', async () => {
    server.onGet('/health').reply(200);
    await createClient().api.get('/health');

    expect(server.history.get[0].timeout).toBe(15000);
  });

  it('reports a 401', async () => {
    server.onGet('/account').reply(401, UNAUTHORIZED);
    const {api, onUnauthorized} = createClient();
    await getRejection(api.get('/account'));

    expect(onUnauthorized).toHaveBeenCalled();
  });

  it('ignores a late 401 for a replaced token', async () => {
    server.onGet('/account').reply(401, UNAUTHORIZED);
    const getToken = jest
      .fn()
      .mockReturnValueOnce('old')
      .mockReturnValue('new');
    const {api, onUnauthorized} = createClient({getToken});
    await getRejection(api.get('/account'));

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it("does not treat a captive portal's 403 as a refusal", async () => {
    server.onPost('/orders').reply(403, '<html>Log in to Wi-Fi</html>');
    const error = await getRejection(createClient().api.post('/orders', {}));

    expect(error.isRefusal).toBe(false);
  });

  it('rejects a payload whose amount is a float', async () => {
    server.onGet('/account').reply(200, buildAccount({balance: 1842.6}));
    const error = await getRejection(
      createClient().api.get('/account', {schemaName: 'Account'}),
    );

    expect(error.kind).toBe('payload');
  });

  it("accepts a newer server's extra keys and statuses", async () => {
    const order = buildOrder({status: 'on_hold', courier: 'Van 3'});
    server.onGet('/orders/1').reply(200, order);

    await expect(
      createClient().api.get('/orders/1', {schemaName: 'Order'}),
    ).resolves.toEqual(order);
  });

  it('has a joi schema for every schema of openapi.json', () => {
    const names = Object.keys(openApi.components.schemas);

    expect(names.filter(name => !getPayloadSchema(name))).toEqual([]);
  });
});
